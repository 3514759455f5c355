import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { formatShortWeekday } from "../../../core/i18n/format";
import { listDatesOfMonth } from "../../../core/statistics/months";
import type { DaySummary } from "../../../core/statistics/summarizeRecords";
import { getWeekday } from "../../../core/time/calendar";
import {
  describeDay,
  getOutcomeColors,
  OUTCOME_ICONS,
} from "../describeOutcomes";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
/** A cell cannot grow with its text. */
const MAX_FONT_SCALE = 1.4;

interface MonthGridProps {
  month: string;
  days: DaySummary[];
  today: string;
}

export function MonthGrid({
  month,
  days,
  today,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();

  function renderDate(date: string): ReactElement {
    const day = days.find((candidate) => candidate.date === date);
    const colors = day && getOutcomeColors(day.outcome, theme);
    const accessibilityProps = day
      ? {
          accessible: true,
          role: "img" as const,
          "aria-label": describeDay(t, date, day),
        }
      : { "aria-hidden": true };
    return (
      <View key={date} style={styles.cell} {...accessibilityProps}>
        <View
          style={[
            styles.tile,
            { backgroundColor: colors?.container },
            date === today && { borderColor: theme.colors.primary },
          ]}
        >
          <AppText
            variant={day ? "label" : "caption"}
            color={colors?.color}
            isMuted
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {Number(date.slice(-2))}
          </AppText>
          {day && (
            <Icon
              name={OUTCOME_ICONS[day.outcome]}
              size={14}
              color={colors?.color}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} aria-hidden style={styles.cell}>
          <AppText
            variant="small"
            isMuted
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatShortWeekday(t, weekday)}
          </AppText>
        </View>
      ))}
      {WEEKDAYS.slice(0, getWeekday(`${month}-01`) - 1).map((weekday) => (
        <View key={weekday} style={styles.cell} />
      ))}
      {listDatesOfMonth(month).map(renderDate)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -2 },
  // Slightly less than a seventh, so that rounding never wraps a week early.
  cell: { width: "14.28%", padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 42,
    alignItems: "center",
    paddingTop: 1,
    borderRadius: spacing.md,
    borderWidth: 2,
    borderColor: "transparent",
  },
});
