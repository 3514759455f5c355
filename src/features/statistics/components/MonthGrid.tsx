import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import {
  CalendarGrid,
  CELL_MAX_FONT_SCALE,
} from "../../../components/CalendarGrid";
import { Icon } from "../../../components/Icon";
import type { DaySummary } from "../../../core/statistics/summarizeRecords";
import {
  describeDay,
  getOutcomeColors,
  OUTCOME_ICONS,
} from "../describeOutcomes";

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
      <View style={styles.cell} {...accessibilityProps}>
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
            maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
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

  return <CalendarGrid month={month} renderDate={renderDate} />;
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: spacing.md,
    borderWidth: 2,
    borderColor: "transparent",
  },
});
