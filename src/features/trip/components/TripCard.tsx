import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { coarseNowMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { TimeText } from "../../../components/TimeText";
import { countMinutesUntil } from "../../../core/occurrence/countMinutesUntil";
import {
  getEstimatedArrivalMs,
  getExpectedLegs,
  getTripPhase,
} from "../../../core/occurrence/trip/tripSelectors";
import { getLastStop } from "../../../core/planning/connections";
import { MINUTE_MS } from "../../../core/time/units";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { LiveBufferChip } from "../../morning/components/LiveBufferChip";
import { useLiveBuffer } from "../../morning/hooks/useLiveBuffer";
import { RideHeader } from "./RideHeader";

interface TripCardProps {
  occurrence: OccurrenceWithPlan;
}

/** The minutes until the next thing to do, and the arrival. */
export function TripCard({ occurrence }: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const nowMs = useAtomValue(coarseNowMsAtom);
  const buffer = useLiveBuffer(occurrence);
  const { kind, leg, legIndex, untilMs } = getTripPhase(occurrence, nowMs);
  const ride =
    kind === "toDestination"
      ? undefined
      : getExpectedLegs(occurrence)[legIndex];
  const minutes = countMinutesUntil(untilMs, nowMs);
  const arrivalMs = Math.max(nowMs, getEstimatedArrivalMs(occurrence));
  const targetName = {
    toStop: leg.stopTimes[0].stopName,
    riding: getLastStop(leg).stopName,
    toDestination: occurrence.destination.name,
  }[kind];

  return (
    <Card isMain>
      {ride && (
        <RideHeader
          ride={ride}
          event={kind === "toStop" ? "boarding" : "alighting"}
        />
      )}
      {minutes > 0 ? (
        <View accessible role="timer" style={ride && styles.countdown}>
          <AppText isMuted>{t(`trip.countdown.${kind}`)}</AppText>
          <View style={styles.minutes}>
            <AppText variant="hero" isTabular>
              {minutes}
            </AppText>
            <AppText variant="headline">{t("trip.minuteUnit")}</AppText>
          </View>
        </View>
      ) : (
        <AppText variant="display">{t("trip.almostThere")}</AppText>
      )}
      <AppText variant="title">{targetName}</AppText>
      <View style={[styles.arrival, { borderTopColor: colors.outlineVariant }]}>
        <View>
          <AppText variant="caption" isMuted>
            {t("trip.arrival")}
          </AppText>
          <TimeText
            variant="title"
            timeMs={Math.ceil(arrivalMs / MINUTE_MS) * MINUTE_MS}
            previousTimeMs={occurrence.plan.arriveEstimateMs}
          />
        </View>
        <LiveBufferChip buffer={buffer} shows="minutes" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  countdown: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  minutes: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  arrival: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
