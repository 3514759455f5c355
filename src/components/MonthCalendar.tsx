import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing } from "../app/spacing";
import {
  formatFullDate,
  formatMonth,
  formatWeekday,
} from "../core/i18n/format";
import { addMonths, getMonth } from "../core/statistics/months";
import { getWeekday } from "../core/time/calendar";
import { CalendarGrid } from "./CalendarGrid";
import { GridCell } from "./GridCell";
import { IconButton } from "./IconButton";
import { LiveText } from "./LiveText";

const FUTURE_MONTH_COUNT = 24;

interface MonthCalendarProps {
  /** The selected dates, both included. */
  startDate: string;
  endDate: string;
  /** The earliest date that can be pressed. */
  minDate: string;
  onDatePress: (date: string) => void;
}

/** One month at a time, at first that of `startDate`. */
export function MonthCalendar({
  startDate,
  endDate,
  minDate,
  onDatePress,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(startDate));
  const minMonth = getMonth(minDate);
  // On a narrow phone, a week of touch targets takes the screen's side padding too.
  const needsSidePadding =
    useWindowDimensions().width < 7 * sizes.touchTarget + 2 * spacing.lg;

  function renderDate(date: string): ReactElement {
    return (
      <GridCell
        role="checkbox"
        text={String(Number(date.slice(-2)))}
        label={`${formatWeekday(t, getWeekday(date))}, ${formatFullDate(t, date)}`}
        isSelected={startDate <= date && date <= endDate}
        isInsideRange={startDate < date && date < endDate}
        isDisabled={date < minDate}
        onPress={() => onDatePress(date)}
      />
    );
  }

  return (
    <View style={[styles.calendar, needsSidePadding && styles.wideCalendar]}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t("history.previousMonth")}
          isDisabled={month <= minMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <LiveText variant="subtitle" isCentered>
          {formatMonth(t, month)}
        </LiveText>
        <IconButton
          icon="chevron-right"
          label={t("history.nextMonth")}
          isDisabled={month >= addMonths(minMonth, FUTURE_MONTH_COUNT)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <CalendarGrid month={month} renderDate={renderDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.sm },
  wideCalendar: { marginHorizontal: -spacing.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
