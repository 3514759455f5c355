import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  color?: string;
  trackColor?: string;
  /** False for a ring around a picture. */
  growsWithText?: boolean;
  /** Centred in the ring, and all that a screen reader gets. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size: baseSize = 216,
  strokeWidth = 16,
  color,
  trackColor,
  growsWithText = true,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  // The ring grows with the text inside it, as far as the screen allows.
  const size = Math.min(
    baseSize * Math.sqrt(growsWithText ? Math.max(fontScale, 1) : 1),
    width - 2 * spacing.lg,
  );
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const targetOffset = circumference * (1 - Math.min(Math.max(progress, 0), 1));
  const dashOffset = useSharedValue(targetOffset);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashOffset.get(),
  }));

  useEffect(() => {
    // `withTiming` jumps to its target when the system reduces motion.
    dashOffset.set(withTiming(targetOffset));
  }, [dashOffset, targetOffset]);

  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: "none",
  };
  return (
    <View
      style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}
    >
      <View aria-hidden style={styles.graphic}>
        <Svg width={size} height={size}>
          <Circle
            {...circleProps}
            stroke={trackColor ?? colors.surfaceVariant}
          />
          <AnimatedCircle
            {...circleProps}
            animatedProps={animatedProps}
            stroke={color ?? colors.primary}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  graphic: {
    position: "absolute",
    top: 0,
    left: 0,
    transform: [{ rotate: "-90deg" }],
  },
});
