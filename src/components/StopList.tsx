import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { getBerlinTime } from "../core/time/berlinTime";
import type { StopTime } from "../models/Connection";
import { AppText } from "./AppText";

interface StopListProps {
  stopTimes: StopTime[];
}

export function StopList({ stopTimes }: StopListProps): ReactElement {
  return (
    <View style={styles.list}>
      {stopTimes.map(({ stopName, timeMs }, index) => (
        <View key={index} accessible style={styles.stop}>
          <AppText variant="label" isMuted isTabular style={styles.time}>
            {getBerlinTime(timeMs)}
          </AppText>
          <AppText variant="caption">{stopName}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  stop: { flexDirection: "row", gap: spacing.md },
  time: { flexShrink: 0 },
});
