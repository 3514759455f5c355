import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatShortWeekday } from "../core/i18n/format";
import { listDatesOfMonth } from "../core/statistics/months";
import { getWeekday, WEEKDAYS } from "../core/time/calendar";
import { AppText } from "./AppText";

/** A cell cannot grow with its text. */
export const CELL_MAX_FONT_SCALE = 1.4;

interface CalendarGridProps {
  /** `yyyy-MM` */
  month: string;
  renderDate: (date: string) => ReactElement;
}

/** The dates of a month in weeks from Monday, below the weekdays' names. */
export function CalendarGrid({
  month,
  renderDate,
}: CalendarGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} aria-hidden style={[styles.cell, styles.heading]}>
          <AppText
            variant="small"
            isMuted
            isCentered
            maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
          >
            {formatShortWeekday(t, weekday)}
          </AppText>
        </View>
      ))}
      {WEEKDAYS.slice(0, getWeekday(`${month}-01`) - 1).map((weekday) => (
        <View key={weekday} style={styles.cell} />
      ))}
      {listDatesOfMonth(month).map((date) => (
        <View key={date} style={styles.cell}>
          {renderDate(date)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -2 },
  // Slightly less than a seventh, so that rounding never wraps a week early.
  cell: { width: "14.28%" },
  heading: { paddingVertical: 2 },
});
