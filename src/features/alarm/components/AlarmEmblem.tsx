import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii } from "../../../app/spacing";
import { Icon, type IconName } from "../../../components/Icon";
import { FlexiblePicture } from "../../morning/components/FlexiblePicture";

/** With less room the emblem gives way to the texts. */
const MIN_SIZE = 56;
const MAX_SIZE = 216;
const DISC_RATIO = 0.72;
const ICON_RATIO = 0.45;
const PULSE_SCALE = 1.08;
const PULSE_DURATION_MS = 700;
/** Even, so that the halo ends at its own size. */
const PULSE_COUNT = 6;

interface AlarmEmblemProps {
  icon: IconName;
  color: string;
  discColor: string;
}

/** Pulses a few times when it appears. The animation is skipped when the system reduces motion. */
export function AlarmEmblem({
  icon,
  color,
  discColor,
}: AlarmEmblemProps): ReactElement {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(
      withRepeat(
        withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }),
        PULSE_COUNT,
        true,
      ),
    );
  }, [scale]);

  function renderEmblem(size: number): ReactElement | null {
    if (size < MIN_SIZE) {
      return null;
    }
    const discSize = size * DISC_RATIO;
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
          <Icon name={icon} size={size * ICON_RATIO} color={color} />
        </View>
      </View>
    );
  }

  return (
    <FlexiblePicture
      minSize={0}
      maxSize={MAX_SIZE}
      renderPicture={renderEmblem}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  halo: {
    borderRadius: radii.pill,
    backgroundColor: "rgba(255, 255, 255, 0.2)",
  },
});
