import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import type { Badge } from "../../../core/statistics/listBadges";
import { useLiveRegionFallback } from "../../../hooks/useLiveRegionFallback";
import { BadgeEmblem } from "./BadgeEmblem";

const SPRING = { duration: 700, dampingRatio: 0.5 };

interface BadgeCelebrationProps {
  /** At least one. */
  badges: Badge[];
  children?: ReactNode;
}

export function BadgeCelebration({
  badges,
  children,
}: BadgeCelebrationProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { haptics } = useRuntime().dependencies;
  const title = t("badges.new", { count: badges.length });
  useLiveRegionFallback(useIsFocused() ? title : undefined);
  const entrance = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: entrance.get() },
      { rotate: `${(entrance.get() - 1) * 90}deg` },
    ],
  }));

  useEffect(() => {
    // `withSpring` jumps to its target when the system reduces motion.
    entrance.set(withSpring(1, SPRING));
    haptics.playFeedback("success");
  }, [entrance, haptics]);

  return (
    <Card backgroundColor={colors.primaryContainer}>
      <View style={styles.content}>
        {badges.map((badge) => (
          <Animated.View key={badge.code} style={entranceStyle}>
            <BadgeEmblem badge={badge} size={72} />
          </Animated.View>
        ))}
        <View aria-live="polite">
          <AppText
            role="heading"
            variant="subtitle"
            color={colors.onPrimaryContainer}
          >
            {title}
          </AppText>
          <AppText color={colors.onPrimaryContainer}>
            {badges.map(({ code }) => t(`badges.name.${code}`)).join(" · ")}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.md,
  },
});
