import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii } from "../../../app/spacing";
import { Icon, type IconName } from "../../../components/Icon";

const MAX_SIZE = 216;
const HEIGHT_RATIO = 0.24;
const DISC_RATIO = 0.72;
const PULSE_SCALE = 1.08;
const PULSE_DURATION_MS = 700;
/** Even, so that the halo ends at its own size. */
const PULSE_COUNT = 6;

interface AlarmEmblemProps {
  icon: IconName;
  color: string;
  discColor: string;
  /** Half the size, to make room for a question. */
  isCompact?: boolean;
}

/** Pulses a few times when it appears. The animation is skipped when the system reduces motion. */
export function AlarmEmblem({
  icon,
  color,
  discColor,
  isCompact,
}: AlarmEmblemProps): ReactElement {
  const { height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const size = Math.min(MAX_SIZE, height * HEIGHT_RATIO) / (isCompact ? 2 : 1);
  const discSize = size * DISC_RATIO;

  useEffect(() => {
    scale.set(
      withRepeat(
        withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }),
        PULSE_COUNT,
        true,
      ),
    );
  }, [scale]);

  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.halo, pulseStyle]}
      />
      <View
        style={[
          styles.circle,
          { width: discSize, height: discSize, backgroundColor: discColor },
        ]}
      >
        <Icon name={icon} size={discSize * 0.62} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  halo: {
    borderRadius: radii.pill,
    backgroundColor: "rgba(255, 255, 255, 0.2)",
  },
});
