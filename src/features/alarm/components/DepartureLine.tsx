import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { coarseNowMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { LineBadge } from "../../../components/LineBadge";
import { formatDuration } from "../../../core/i18n/format";
import { describeAlarm } from "../../../core/occurrence/alarms/describeAlarm";
import { countMinutesUntil } from "../../../core/occurrence/countMinutesUntil";
import {
  getBoardingStop,
  isSelfPaced,
} from "../../../core/planning/connections";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";

interface DepartureLineProps {
  occurrence: OccurrenceWithPlan;
  color: string;
}

/** The planned ride until it has left, and then the next one. Times are the timetable's. */
export function DepartureLine({
  occurrence,
  color,
}: DepartureLineProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useAtomValue(coarseNowMsAtom);
  const { connection, laterConnections } = occurrence.plan;
  const [firstLeg] = connection.legs;
  const ride = isSelfPaced(firstLeg)
    ? undefined
    : [firstLeg, ...laterConnections].find(
        ({ departureAtMs }) => departureAtMs >= nowMs,
      );

  function getText(): string {
    if (!ride) {
      return isSelfPaced(firstLeg)
        ? describeAlarm(t, occurrence, "leave").body
        : t("alarm.noConnection");
    }
    const duration = formatDuration(
      t,
      countMinutesUntil(ride.departureAtMs, nowMs),
    );
    return t("alarm.leavesIn", {
      duration,
      stop: getBoardingStop(connection).stopName,
    });
  }

  return (
    <View style={styles.line}>
      {ride && <LineBadge line={ride} />}
      <AppText variant="subtitle" color={color} isCentered>
        {getText()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
});
