import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { LineBadge } from "../../../components/LineBadge";
import { RealtimeChips } from "./RealtimeChips";

export function RideHeader({
  ride,
  event,
}: Pick<ComponentProps<typeof RealtimeChips>, "ride" | "event">): ReactElement {
  const { t } = useTranslation();
  const { headsign } = ride.leg;
  return (
    <View style={styles.header}>
      <LineBadge line={ride.leg} />
      <AppText variant="caption" isMuted style={styles.direction}>
        {headsign && t("trip.direction", { headsign })}
      </AppText>
      <RealtimeChips ride={ride} event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  direction: { flexGrow: 1 },
});
