import type { SharedTrip } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { accountAtom } from "../../../atoms/accountAtoms";
import { AppText } from "../../../components/AppText";
import { BufferChip } from "../../../components/BufferChip";
import { Card } from "../../../components/Card";
import { findMember, isLiveTrip } from "../../../core/account/accountSelectors";
import { getBerlinTime } from "../../../core/time/berlinTime";
import { LiveMap } from "./LiveMap";
import { MemberAvatar } from "./MemberAvatar";
import { NudgeButtons } from "./NudgeButtons";

interface SharedTripCardProps {
  trip: SharedTrip;
}

export function SharedTripCard({
  trip,
}: SharedTripCardProps): ReactElement | null {
  const { t } = useTranslation();
  const member = findMember(useAtomValue(accountAtom), trip.memberId);
  const { status, title, bufferLevel } = trip;

  if (
    !member ||
    (status !== "waking" && status !== "ringing" && status !== "underway")
  ) {
    return null;
  }
  const isUnderway = status === "underway";
  const time = getBerlinTime(
    Date.parse(isUnderway ? trip.estimatedArrivalAt : trip.leaveAt),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <MemberAvatar member={member} />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <AppText role="heading" variant="bodyBold">
              {t(`sharedTrip.${status}`, { name: member.displayName })}
            </AppText>
            <AppText variant="caption" isMuted isTabular>
              {t(isUnderway ? "sharedTrip.arrives" : "sharedTrip.leaves", {
                title,
                time,
              })}
            </AppText>
          </View>
          {bufferLevel && <BufferChip level={bufferLevel} shows="level" />}
        </View>
      </View>
      {isLiveTrip(trip) && <LiveMap trip={trip} member={member} />}
      <NudgeButtons member={member} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  texts: { flexShrink: 1 },
});
