import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Row";
import {
  type DaySummary,
  summarizePeriod,
} from "../../../core/statistics/summarizeRecords";
import { BufferChart } from "./BufferChart";
import { CardHeading } from "./CardHeading";
import { UncountedTrips } from "./UncountedTrips";

interface RecentDaysCardProps {
  days: DaySummary[];
  today: string;
  onShowHistory: () => void;
}

export function RecentDaysCard({
  days,
  today,
  onShowHistory,
}: RecentDaysCardProps): ReactElement {
  const { t } = useTranslation();
  const { counts, onTimePercent } = summarizePeriod(days);
  return (
    <Card style={styles.card}>
      <CardHeading
        title={t("statistics.chart.title")}
        detail={
          onTimePercent === null
            ? null
            : t("statistics.onTimePercent", { percent: onTimePercent })
        }
      />
      <BufferChart days={days} today={today} />
      <UncountedTrips counts={counts} />
      <View style={styles.link}>
        <Divider bold />
        <Row
          icon="calendar-month-outline"
          label={t("history.open")}
          onPress={onShowHistory}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  link: { marginTop: spacing.xs },
});
