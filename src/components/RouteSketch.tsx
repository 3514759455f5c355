import type { Coordinate } from "@startklar/api-schema/public";
import type { ReactElement } from "react";
import Svg, { Circle, G, Polyline, Rect, Text } from "react-native-svg";

import { useAppTheme } from "../app/theme";
import { fontFamilies } from "../app/typography";
import type {
  MapLine,
  MapMarker,
} from "../core/platform/interactionInterfaces";
import { getContrastRatio, getLineColors } from "./lineColors";

const WIDTH = 358;
const HEIGHT = 132;
const PADDING_X = 40;
const PADDING_TOP = 44;
const PADDING_BOTTOM = 16;
/** WCAG's minimum for graphics. A line in a fainter colour gets an outline. */
const MIN_LINE_CONTRAST = 3;

interface RouteSketchProps {
  lines: MapLine[];
  markers: MapMarker[];
  accessibilityLabel: string;
}

/** Stretches each axis on its own: the sketch shows the course, not the scale. */
function createProjection(
  coordinates: Coordinate[],
): (coordinate: Coordinate) => [x: number, y: number] {
  const createScale = (values: number[], start: number, end: number) => {
    const minimum = Math.min(...values);
    const span = Math.max(...values) - minimum;
    return (value: number) =>
      start + (end - start) * (span === 0 ? 0.5 : (value - minimum) / span);
  };
  const scaleX = createScale(
    coordinates.map(({ lon }) => lon),
    PADDING_X,
    WIDTH - PADDING_X,
  );
  const scaleY = createScale(
    coordinates.map(({ lat }) => lat),
    HEIGHT - PADDING_BOTTOM,
    PADDING_TOP,
  );
  return ({ lat, lon }) => [scaleX(lon), scaleY(lat)];
}

function SketchLine({
  line: { color, isDotted },
  points,
}: {
  line: MapLine;
  points: string;
}): ReactElement {
  const { colors } = useAppTheme();
  const lineProps = {
    points,
    fill: "none",
    strokeLinecap: "round",
    strokeLinejoin: "round",
    strokeDasharray: isDotted ? "0.1 6" : undefined,
  } as const;
  const width = isDotted ? 3 : 5;
  const isFaint =
    getContrastRatio(color, colors.surfaceVariant) < MIN_LINE_CONTRAST;
  return (
    <>
      {isFaint && (
        <Polyline
          {...lineProps}
          stroke={colors.onSurfaceVariant}
          strokeWidth={width + 2}
        />
      )}
      <Polyline {...lineProps} stroke={color} strokeWidth={width} />
    </>
  );
}

function SketchMarker({
  marker: { color, kind, label },
}: {
  marker: MapMarker;
}): ReactElement {
  const { colors } = useAppTheme();
  const textProps = {
    textAnchor: "middle",
    fontFamily: fontFamilies.bold,
    fontSize: 12,
  } as const;
  if (kind === "person") {
    return (
      <>
        <Circle r={14} fill={color} stroke={colors.surface} strokeWidth={3} />
        <Text {...textProps} y={4} fill={getLineColors(color).content}>
          {label}
        </Text>
      </>
    );
  }
  return (
    <>
      <Circle r={6} fill={colors.surface} stroke={color} strokeWidth={3} />
      <Rect
        x={-24}
        y={-33}
        width={48}
        height={21}
        rx={8}
        fill={colors.surface}
      />
      <Text {...textProps} y={-18} fill={colors.onSurface}>
        {label}
      </Text>
    </>
  );
}

/** The route drawn on the phone, without a map service. */
export function RouteSketch({
  lines,
  markers,
  accessibilityLabel,
}: RouteSketchProps): ReactElement {
  const project = createProjection([
    ...lines.flatMap((line) => line.coordinates),
    ...markers,
  ]);
  return (
    <Svg
      role="img"
      aria-label={accessibilityLabel}
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      {lines.map((line, index) => (
        <SketchLine
          key={index}
          line={line}
          points={line.coordinates.map(project).join(" ")}
        />
      ))}
      {markers.map((marker) => (
        <G
          key={marker.id}
          transform={`translate(${project(marker).join(" ")})`}
        >
          <SketchMarker marker={marker} />
        </G>
      ))}
    </Svg>
  );
}
