import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { todayAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { PLACE_KIND_ICONS } from "../../../components/icons";
import { IconTile } from "../../../components/IconTile";
import { formatRelativeDate, formatWeekdays } from "../../../core/i18n/format";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { Appointment } from "../../../models/Appointment";
import type { Occurrence } from "../../../models/Occurrence";
import type { PlaceKind } from "../../../models/Place";
import { OccurrenceChip } from "../../plan/components/OccurrenceChip";

interface AppointmentCardProps {
  appointment: Appointment;
  destinationKind: PlaceKind;
  /** Undefined once a one-off appointment is over. */
  nextOccurrence: Occurrence | undefined;
  onPress: () => void;
}

export function AppointmentCard({
  appointment,
  destinationKind,
  nextOccurrence,
  onPress,
}: AppointmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const today = useAtomValue(todayAtom);
  const { oneOffDate, title, weekdays } = appointment;
  const repetition =
    oneOffDate === null ? formatWeekdays(t, weekdays) : t("appointments.once");
  const date = nextOccurrence?.date ?? oneOffDate;
  const leaveTime =
    nextOccurrence?.plan && getBerlinTime(nextOccurrence.plan.leaveAtMs);

  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={PLACE_KIND_ICONS[destinationKind]} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="subtitle">{title}</AppText>
          {leaveTime && (
            <AppText
              variant="title"
              isTabular
              aria-label={`${t("appointments.leaveAt")} ${leaveTime}`}
            >
              {leaveTime}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" isMuted>
            {date === null
              ? repetition
              : `${repetition} · ${formatRelativeDate(t, date, today)}`}
          </AppText>
          {nextOccurrence && <OccurrenceChip occurrence={nextOccurrence} />}
          {!nextOccurrence && oneOffDate !== null && (
            <Chip
              label={t("appointments.over")}
              color={colors.onSurfaceVariant}
              backgroundColor={colors.surfaceVariant}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
