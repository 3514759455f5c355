import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { LineBadge } from "../../../components/LineBadge";
import { Touchable } from "../../../components/Touchable";
import { formatDate } from "../../../core/i18n/format";
import { hasPlan } from "../../../core/occurrence/occurrenceSelectors";
import {
  getBufferMin,
  RELAXED_BUFFER_MIN,
} from "../../../core/planning/planFormulas";
import { formatSilence } from "../../../core/planning/planTexts";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type {
  Occurrence,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import { getShownArrivalMs } from "../getShownArrivalMs";
import { OccurrenceChip } from "./OccurrenceChip";

interface OverviewRowProps {
  occurrence: Occurrence;
  onPress: () => void;
}

function isUneventful(occurrence: OccurrenceWithPlan): boolean {
  return (
    occurrence.status === "planned" &&
    occurrence.plan.isConfirmed &&
    getBufferMin(occurrence.arriveByMs, getShownArrivalMs(occurrence)) >=
      RELAXED_BUFFER_MIN
  );
}

export function OverviewRow({
  occurrence,
  onPress,
}: OverviewRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { arriveByMs, date, plan, silence, title, wakeMode } = occurrence;
  const times =
    plan &&
    t("overview.times", {
      wakeLabel: t(`appointments.wake.${wakeMode}`),
      wake: getBerlinTime(plan.wakeAtMs),
      leave: getBerlinTime(plan.leaveAtMs),
    });
  const description = silence?.holidayName
    ? formatSilence(i18n, silence)
    : times;
  return (
    <Touchable
      accessibilityHint={formatDate(t, date)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <AppText variant="bodyStrong" isMuted={silence !== null}>
          {t("overview.rowTitle", { title, time: getBerlinTime(arriveByMs) })}
        </AppText>
        {plan ? (
          <LineBadge line={plan.connection.legs[0]} />
        ) : (
          <OccurrenceChip occurrence={occurrence} />
        )}
      </View>
      {description ? (
        <AppText variant="caption" isMuted isTabular>
          {description}
        </AppText>
      ) : null}
      {hasPlan(occurrence) && !isUneventful(occurrence) && (
        <View style={styles.status}>
          <OccurrenceChip occurrence={occurrence} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    minHeight: sizes.button,
    gap: 2,
    paddingVertical: spacing.md,
  },
  status: { alignItems: "flex-start", marginTop: spacing.xs },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
