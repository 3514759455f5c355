import { useMappingHelper } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { RowGroup } from "../../../components/RowGroup";
import { formatDate, formatShortWeekday } from "../../../core/i18n/format";
import { getWeekday } from "../../../core/time/calendar";
import type { Occurrence } from "../../../models/Occurrence";
import { OverviewRow } from "./OverviewRow";

interface OverviewDayProps {
  date: string;
  isToday: boolean;
  occurrences: Occurrence[];
  onOpen: (occurrenceId: string) => void;
}

export function OverviewDay({
  date,
  isToday,
  occurrences,
  onOpen,
}: OverviewDayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { getMappingKey } = useMappingHelper();
  const isEmpty = occurrences.length === 0;
  const color = isToday ? colors.primary : undefined;
  return (
    <View style={styles.day}>
      <View
        accessible
        role="heading"
        aria-label={formatDate(t, date)}
        style={[styles.date, !isEmpty && styles.dateBesideCard]}
      >
        <AppText variant="small" isMuted color={color}>
          {formatShortWeekday(t, getWeekday(date))}
        </AppText>
        <AppText variant="title" isMuted={isEmpty} color={color} isTabular>
          {Number(date.slice(8))}
        </AppText>
      </View>
      <View style={styles.content}>
        {isEmpty ? (
          <AppText variant="caption" isMuted style={styles.emptyText}>
            {t(isToday ? "overview.nothingLeft" : "overview.noAppointment")}
          </AppText>
        ) : (
          <RowGroup>
            {occurrences.map((occurrence, index) => (
              <OverviewRow
                key={getMappingKey(occurrence.id, index)}
                occurrence={occurrence}
                onPress={() => onOpen(occurrence.id)}
              />
            ))}
          </RowGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: "row", gap: spacing.sm, marginBottom: spacing.sm },
  date: { alignItems: "center", minWidth: sizes.touchTarget - spacing.md },
  dateBesideCard: { marginTop: spacing.md },
  content: { flex: 1, justifyContent: "center" },
  emptyText: { marginLeft: spacing.lg },
});
