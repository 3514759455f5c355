import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useAppTheme } from "../app/theme";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

const WIDTH = 276;
const HEIGHT = 196;

/** On a short screen, or with large text, the picture gives way to the words. */
const COMPACT_BELOW_HEIGHT = 720;
const COMPACT_SCALE = 0.55;

interface IllustrationProps {
  icon: IconName;
  /** A start and a destination, which a dotted path joins through `icon`. */
  sideIcons?: readonly [IconName, IconName];
}

export function Illustration({
  icon,
  sideIcons,
}: IllustrationProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_BELOW_HEIGHT;
  const sideTileProps = {
    size: 64,
    color: colors.primary,
    backgroundColor: dark ? colors.surfaceVariant : colors.surface,
  };
  return (
    <View
      aria-hidden
      style={[styles.illustration, isCompact && styles.compact]}
    >
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={138} cy={98} r={96} fill={colors.primaryContainer} />
        <Circle cx={210} cy={40} r={22} fill={colors.accent} />
        {sideIcons && (
          <Path
            d="M60 140 Q 118 62 220 122"
            fill="none"
            stroke={colors.primary}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray="2 12"
          />
        )}
      </Svg>
      <View>
        <IconTile
          icon={icon}
          size={sideIcons ? 68 : 88}
          color={colors.onPrimary}
          backgroundColor={colors.primary}
        />
      </View>
      {sideIcons && (
        <>
          <View style={styles.startTile}>
            <IconTile icon={sideIcons[0]} {...sideTileProps} />
          </View>
          <View style={styles.endTile}>
            <IconTile icon={sideIcons[1]} {...sideTileProps} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  compact: {
    transform: [{ scale: COMPACT_SCALE }],
    marginVertical: (HEIGHT * (COMPACT_SCALE - 1)) / 2,
  },
  startTile: { position: "absolute", left: 0, top: 116 },
  endTile: { position: "absolute", right: 0, top: 98 },
});
