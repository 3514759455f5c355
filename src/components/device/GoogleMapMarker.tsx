import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { LIGHT_PALETTE } from "../../app/palettes";
import { typeScale } from "../../app/typography";
import type { MapMarker } from "../../core/platform/interactionInterfaces";

const LABEL_HEIGHT = 20;
const RING_SIZE = 14;
const DISC_SIZE = 36;

interface GoogleMapMarkerProps {
  marker: MapMarker;
}

/** The view's centre lies on the marker's coordinate. */
export function GoogleMapMarker({
  marker: { kind, label, color },
}: GoogleMapMarkerProps): ReactElement {
  if (kind === "person") {
    return (
      <View style={[styles.disc, { backgroundColor: color }]}>
        <Text allowFontScaling={false} style={styles.initial}>
          {label}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.stop}>
      <Text
        allowFontScaling={false}
        style={[styles.label, label === "" && styles.hidden]}
      >
        {label}
      </Text>
      <View style={[styles.ring, { borderColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { alignItems: "center", paddingBottom: LABEL_HEIGHT },
  label: {
    ...typeScale.small,
    lineHeight: LABEL_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: 8,
    overflow: "hidden",
    color: LIGHT_PALETTE.onSurface,
    backgroundColor: LIGHT_PALETTE.surface,
  },
  hidden: { opacity: 0 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
    backgroundColor: LIGHT_PALETTE.surface,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    borderWidth: 3,
    borderColor: LIGHT_PALETTE.surface,
    alignItems: "center",
    justifyContent: "center",
  },
  initial: { ...typeScale.label, color: LIGHT_PALETTE.onPrimary },
});
