import type { Coordinate } from "@startklar/api-schema/public";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  type LatLng,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from "react-native-maps";

import type { MapViewProps } from "../../core/platform/interactionInterfaces";
import { GoogleMapMarker } from "./GoogleMapMarker";

/** About 500 m: street level. */
const MIN_SPAN_DEGREES = 0.005;
/** Leaves room for the labels of the outermost markers. */
const SPAN_PADDING_FACTOR = 1.6;
const LINE_WIDTH = 5;
const DOT_PATTERN = [2, 10];
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function getAxisRange(degrees: number[]): [center: number, span: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return [
    (min + max) / 2,
    Math.max(MIN_SPAN_DEGREES, (max - min) * SPAN_PADDING_FACTOR),
  ];
}

export function GoogleMap({
  visibleCoordinates,
  lines,
  markers,
  isInteractive,
  isDark,
  accessibilityLabel,
  onPressCoordinate,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [latitude, latitudeDelta] = getAxisRange(
    visibleCoordinates.map(({ lat }) => lat),
  );
  const [longitude, longitudeDelta] = getAxisRange(
    visibleCoordinates.map(({ lon }) => lon),
  );
  // Memoized by value, so that a render without a new region leaves the user's panning alone.
  const region = useMemo<Region>(
    () => ({ latitude, longitude, latitudeDelta, longitudeDelta }),
    [latitude, longitude, latitudeDelta, longitudeDelta],
  );

  useEffect(() => mapRef.current?.animateToRegion(region), [region]);

  return (
    <MapView
      // The colour scheme applies only when the native view is created.
      key={isDark ? "dark" : "light"}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={isDark ? "dark" : "light"}
      accessibilityLabel={accessibilityLabel}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressCoordinate?.({
          lat: coordinate.latitude,
          lon: coordinate.longitude,
        })
      }
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.coordinates.map(toLatLng)}
          strokeColor={line.color}
          strokeWidth={LINE_WIDTH}
          lineDashPattern={line.isDotted ? DOT_PATTERN : undefined}
        />
      ))}
      {markers.map((marker) =>
        marker.kind === "pin" ? (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker)}
            pinColor={marker.color}
            title={marker.label}
          />
        ) : (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker)}
            anchor={CENTER_ANCHOR}
          >
            <GoogleMapMarker marker={marker} />
          </Marker>
        ),
      )}
    </MapView>
  );
}
