import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { LiveText } from "../../../components/LiveText";
import { formatMonth } from "../../../core/i18n/format";
import { addMonths, getMonth } from "../../../core/statistics/months";
import {
  type DaySummary,
  summarizePeriod,
} from "../../../core/statistics/summarizeRecords";
import { MonthGrid } from "./MonthGrid";
import { UncountedTrips } from "./UncountedTrips";

interface MonthCardProps {
  month: string;
  /** Of `month`. */
  days: DaySummary[];
  /** Of the whole history. */
  firstDate: string;
  today: string;
  onChangeMonth: (month: string) => void;
}

export function MonthCard({
  month,
  days,
  firstDate,
  today,
  onChangeMonth,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const { counts, onTimePercent } = summarizePeriod(days);
  return (
    <Card>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t("history.previousMonth")}
          isDisabled={month <= getMonth(firstDate)}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <View style={styles.title}>
          <LiveText role="heading" variant="subtitle" isCentered>
            {formatMonth(t, month)}
          </LiveText>
          {onTimePercent !== null && (
            <AppText variant="caption" isMuted isCentered>
              {t("statistics.onTimePercent", { percent: onTimePercent })}
            </AppText>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t("history.nextMonth")}
          isDisabled={month >= getMonth(today)}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <MonthGrid month={month} days={days} today={today} />
      <UncountedTrips counts={counts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  title: { flex: 1 },
});
