import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../app/theme";
import { formatDate } from "../core/i18n/format";
import { useBackPress } from "../hooks/useBackPress";
import { Button } from "./Button";
import { LiveText } from "./LiveText";
import { MonthCalendar } from "./MonthCalendar";
import { Overlay } from "./Overlay";
import { Screen } from "./Screen";

/** `yyyy-MM-dd`, both included. */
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

function CalendarPage({
  isRange,
  title,
  value,
  minDate,
  onConfirm,
  onCancel,
}: PickerProps<DateRange> & { isRange: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [{ startDate, endDate }, setSelection] = useState(
    value ?? { startDate: minDate, endDate: minDate },
  );
  const [isEndAwaited, setIsEndAwaited] = useState(false);
  const isSingleDay = startDate === endDate;
  useBackPress(true, onCancel);

  /** In a range, a press sets the start, and the next one on a later date sets the end. */
  function selectDate(date: string): void {
    const isEnd = isEndAwaited && date > startDate;
    setSelection({ startDate: isEnd ? startDate : date, endDate: date });
    setIsEndAwaited(isRange && !isEnd);
  }

  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onCancel}
        style={StyleSheet.absoluteFill}
      >
        <Screen
          title={title}
          leading="close"
          onLeadingPress={onCancel}
          backgroundColor={colors.surface}
          footer={
            <>
              <LiveText variant="subtitle" isCentered>
                {[...new Set([startDate, endDate])]
                  .map((date) => formatDate(t, date))
                  .join(" – ")}
              </LiveText>
              <Button
                label={t("common.done")}
                onPress={() => onConfirm({ startDate, endDate })}
              />
            </>
          }
        >
          <MonthCalendar
            startDate={startDate}
            endDate={endDate}
            minDate={minDate}
            onDatePress={selectDate}
          />
          {isRange && isSingleDay && (
            <LiveText isMuted isCentered>
              {t(isEndAwaited ? "datePicker.pickEnd" : "datePicker.pickStart")}
            </LiveText>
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
