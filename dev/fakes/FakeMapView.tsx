import type { Coordinate } from "@startklar/api-schema/public";
import { type ReactElement, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Polyline, Rect, Text } from "react-native-svg";

import { fontFamilies } from "../../src/app/typography";
import type {
  MapMarker,
  MapViewProps,
} from "../../src/core/platform/interactionInterfaces";
import { toCoordinate } from "../region/sampleGeometry";
import { SAMPLE_STREETS } from "../region/samplePlaces";
import { createMapProjection } from "./mapProjection";

const RIVER = [
  [-9000, -2600],
  [-3000, -1500],
  [-1200, -1150],
  [300, -1750],
  [1200, -2400],
  [9000, -4600],
].map(([east, north]) => toCoordinate(east, north));
const LIGHT_COLORS = {
  land: "#E8ECE4",
  street: "#FFFFFF",
  water: "#BBD7EE",
  label: "#FFFFFF",
  text: "#1B1B20",
};
const DARK_COLORS = {
  land: "#262B2A",
  street: "#3C4241",
  water: "#24405A",
  label: "#131317",
  text: "#E4E1E7",
};
const LINE_PROPS = {
  fill: "none",
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;
const TEXT_PROPS = {
  fontFamily: fontFamilies.bold,
  textAnchor: "middle",
} as const;

function MarkerShape({
  marker: { kind, label, color },
  colors,
}: {
  marker: MapMarker;
  colors: typeof LIGHT_COLORS;
}): ReactElement {
  if (kind === "person") {
    return (
      <>
        <Circle r={15} fill={color} stroke="#FFFFFF" strokeWidth={2.5} />
        <Text {...TEXT_PROPS} y={5} fontSize={15} fill="#FFFFFF">
          {label}
        </Text>
      </>
    );
  }
  const labelWidth = label.length * 7 + 12;
  return (
    <>
      {kind === "pin" ? (
        <Path
          d="M0 0 L-9 -14 A11 11 0 1 1 9 -14 Z M0 -24 a4 4 0 1 0 0.01 0 Z"
          fill={color}
          fillRule="evenodd"
        />
      ) : (
        <Circle r={6} fill={colors.label} stroke={color} strokeWidth={3} />
      )}
      {label !== "" && (
        <>
          <Rect
            x={-labelWidth / 2}
            y={10}
            width={labelWidth}
            height={20}
            rx={7}
            fill={colors.label}
          />
          <Text {...TEXT_PROPS} y={24} fontSize={12} fill={colors.text}>
            {label}
          </Text>
        </>
      )}
    </>
  );
}

/** Draws the sample region's streets in place of Google's map. It neither pans nor zooms. */
export function FakeMapView({
  visibleCoordinates,
  lines,
  markers,
  isDark,
  accessibilityLabel,
  onPressCoordinate,
}: MapViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 358, height: 200 });
  const projection = createMapProjection(visibleCoordinates, width, height);
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const toPoints = (path: Coordinate[]) =>
    path
      .map(projection.toPoint)
      .flatMap(({ x, y }) => [x, y])
      .join(" ");

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    onPressCoordinate?.(
      projection.toCoordinate(nativeEvent.locationX, nativeEvent.locationY),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => onPressCoordinate !== undefined}
      onResponderRelease={handleRelease}
      style={[styles.map, { backgroundColor: colors.land }]}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Polyline
          {...LINE_PROPS}
          points={toPoints(RIVER)}
          stroke={colors.water}
          strokeWidth={14}
        />
        {SAMPLE_STREETS.map(({ name, path }) => (
          <Polyline
            key={name}
            {...LINE_PROPS}
            points={toPoints(path)}
            stroke={colors.street}
            strokeWidth={6}
          />
        ))}
        {lines.map(({ coordinates, color, isDotted }, index) => (
          <Polyline
            key={index}
            {...LINE_PROPS}
            points={toPoints(coordinates)}
            stroke={color}
            strokeWidth={4.5}
            strokeDasharray={isDotted ? "0.1 8" : undefined}
          />
        ))}
        {markers.map((marker) => (
          <G key={marker.id} transform={`translate(${toPoints([marker])})`}>
            <MarkerShape marker={marker} colors={colors} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
