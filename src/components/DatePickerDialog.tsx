import "./pickerTranslations";

import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-paper-dates";

import { useAppTheme } from "../app/theme";
import { formatDate } from "../core/i18n/format";
import { useBackPress } from "../hooks/useBackPress";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Screen } from "./Screen";

// The app's dates are `yyyy-MM-dd`. The calendar works with days in the device's zone.

const FUTURE_YEAR_COUNT = 2;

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

interface Selection {
  startDate: Date | undefined;
  endDate?: Date;
}

function toIsoDate(localDate: Date): string {
  return lightFormat(localDate, "yyyy-MM-dd");
}

function CalendarPage({
  isRange,
  title,
  value,
  minDate,
  onConfirm,
  onCancel,
}: PickerProps<DateRange> & { isRange: boolean }): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useAppTheme();
  const [selection, setSelection] = useState<Selection>({
    startDate: parseISO(value?.startDate ?? minDate),
    endDate: isRange ? parseISO(value?.endDate ?? minDate) : undefined,
  });
  useBackPress(true, onCancel);

  const startDate = selection.startDate
    ? toIsoDate(selection.startDate)
    : minDate;
  const endDate = selection.endDate ? toIsoDate(selection.endDate) : startDate;
  const startYear = Number(minDate.slice(0, 4));
  const calendarProps = {
    locale: i18n.language,
    startWeekOnMonday: true,
    startYear,
    endYear: startYear + FUTURE_YEAR_COUNT,
    validRange: { startDate: parseISO(minDate) },
  };

  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={StyleSheet.absoluteFill}
      >
        <Screen
          title={title}
          leading="close"
          onLeadingPress={onCancel}
          isScrollable={false}
          backgroundColor={colors.surface}
          footer={
            <>
              <AppText aria-live="polite" variant="subtitle" isCentered>
                {[...new Set([startDate, endDate])]
                  .map((date) => formatDate(t, date))
                  .join(" – ")}
              </AppText>
              <Button
                label={t("common.done")}
                onPress={() => onConfirm({ startDate, endDate })}
              />
            </>
          }
        >
          {isRange ? (
            <Calendar
              {...calendarProps}
              mode="range"
              startDate={selection.startDate}
              endDate={selection.endDate}
              onChange={setSelection}
            />
          ) : (
            <Calendar
              {...calendarProps}
              mode="single"
              date={selection.startDate}
              onChange={({ date }) => setSelection({ startDate: date })}
            />
          )}
        </Screen>
      </View>
    </Overlay>
  );
}

export function DatePickerDialog({
  value,
  onConfirm,
  ...pickerProps
}: PickerProps<string>): ReactElement | null {
  return pickerProps.isVisible ? (
    <CalendarPage
      {...pickerProps}
      isRange={false}
      value={value ? { startDate: value, endDate: value } : null}
      onConfirm={({ startDate }) => onConfirm(startDate)}
    />
  ) : null;
}

/** A single picked day is a range of that day. */
export function DateRangePickerDialog(
  pickerProps: PickerProps<DateRange>,
): ReactElement | null {
  return pickerProps.isVisible ? (
    <CalendarPage {...pickerProps} isRange />
  ) : null;
}
