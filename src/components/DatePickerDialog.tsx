import "./pickerTranslations";

import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DatePickerModal } from "react-native-paper-dates";

// The app's dates are `yyyy-MM-dd`. The picker works with midnight in the device's zone.

interface DateRange {
  startDate: string;
  endDate: string;
}

interface PickerProps<Value> {
  isVisible: boolean;
  title: string;
  value: Value | null;
  /** The earliest date that can be picked. */
  minDate: string;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
}

function toIsoDate(localDate: Date): string {
  return lightFormat(localDate, "yyyy-MM-dd");
}

function useModalProps<Value>({
  title,
  minDate,
  onCancel,
}: PickerProps<Value>) {
  const { t, i18n } = useTranslation();
  const startYear = Number(minDate.slice(0, 4));
  return {
    visible: true,
    locale: i18n.language,
    label: title,
    saveLabel: t("common.done"),
    startWeekOnMonday: true,
    inputEnabled: false,
    startYear,
    endYear: startYear + 2,
    validRange: { startDate: parseISO(minDate) },
    onDismiss: onCancel,
  };
}

export function DatePickerDialog(
  props: PickerProps<string>,
): ReactElement | null {
  const modalProps = useModalProps(props);
  const { isVisible, value, minDate, onConfirm, onCancel } = props;
  if (!isVisible) {
    return null;
  }
  return (
    <DatePickerModal
      {...modalProps}
      mode="single"
      date={parseISO(value ?? minDate)}
      onConfirm={({ date }) => (date ? onConfirm(toIsoDate(date)) : onCancel())}
    />
  );
}

/** A single picked day is a range of that day. */
export function DateRangePickerDialog(
  props: PickerProps<DateRange>,
): ReactElement | null {
  const { t } = useTranslation();
  const modalProps = useModalProps(props);
  const { isVisible, value, minDate, onConfirm, onCancel } = props;
  if (!isVisible) {
    return null;
  }
  return (
    <DatePickerModal
      {...modalProps}
      mode="range"
      startLabel={t("common.from")}
      endLabel={t("common.until")}
      startDate={parseISO(value?.startDate ?? minDate)}
      endDate={value ? parseISO(value.endDate) : undefined}
      onConfirm={({ startDate, endDate }) =>
        startDate
          ? onConfirm({
              startDate: toIsoDate(startDate),
              endDate: toIsoDate(endDate ?? startDate),
            })
          : onCancel()
      }
    />
  );
}
