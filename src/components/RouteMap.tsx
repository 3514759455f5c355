import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useRuntime } from "../atoms/runtimeAtoms";
import { settingsAtom } from "../atoms/stateAtoms";
import {
  getAlightingStop,
  getBoardingStop,
} from "../core/planning/connections";
import type { MapMarker } from "../core/platform/interactionInterfaces";
import type { Connection } from "../models/Connection";
import { Button } from "./Button";
import {
  buildRouteLines,
  buildStopMarkers,
  type RouteEnds,
} from "./routeShapes";
import { RouteSketch } from "./RouteSketch";
import { StopList } from "./StopList";

const MAP_HEIGHT = 240;

interface RouteMapProps extends RouteEnds {
  connection: Connection;
  extraMarkers?: MapMarker[];
}

/**
 * A sketch of the route until the user asks for the map, which loads from Google. Without a map
 * key, the same button lists the stops.
 */
export function RouteMap({
  connection,
  origin,
  destination,
  extraMarkers = [],
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { MapView } = useRuntime().dependencies;
  const { loadsMapsAutomatically } = useAtomValue(settingsAtom);
  const [isExpanded, setIsExpanded] = useState(false);
  // The times of all stops overlap until the user zooms in.
  const [showsAllTimes, setShowsAllTimes] = useState(false);
  const frameStyle = [styles.frame, { backgroundColor: colors.surfaceVariant }];
  const markers = [
    ...buildStopMarkers(connection, showsAllTimes ? "allStops" : "keyStops"),
    ...extraMarkers,
  ];
  const lines = buildRouteLines(
    connection,
    { origin, destination },
    colors.onSurfaceVariant,
  );
  const label = t("routeMap.label", {
    from: getBoardingStop(connection).stopName,
    to: getAlightingStop(connection).stopName,
  });

  if (MapView && (isExpanded || loadsMapsAutomatically)) {
    return (
      <View style={frameStyle}>
        <View style={styles.map}>
          <MapView
            visibleCoordinates={[
              ...lines.flatMap((line) => line.coordinates),
              ...extraMarkers,
            ]}
            lines={lines}
            markers={markers}
            isInteractive
            isDark={dark}
            accessibilityLabel={label}
          />
        </View>
        {connection.legs.some((leg) => leg.stopTimes.length > 2) && (
          <Button
            variant="text"
            size="compact"
            icon="clock-outline"
            label={t(
              showsAllTimes ? "routeMap.fewerTimes" : "routeMap.allTimes",
            )}
            onPress={() => setShowsAllTimes(!showsAllTimes)}
          />
        )}
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      <RouteSketch lines={lines} markers={markers} accessibilityLabel={label} />
      {isExpanded && (
        <View style={styles.stops}>
          <StopList
            stopTimes={connection.legs.flatMap((leg) => leg.stopTimes)}
          />
        </View>
      )}
      <Button
        variant="text"
        size="compact"
        {...(MapView
          ? { icon: "map-outline", label: t("routeMap.load") }
          : {
              icon: isExpanded ? "chevron-up" : "chevron-down",
              label: t(isExpanded ? "common.collapse" : "routeMap.stopList"),
            })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: "hidden" },
  map: { height: MAP_HEIGHT },
  stops: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
