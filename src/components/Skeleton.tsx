import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";

const LINE_WIDTHS = ["45%", "85%", "65%"] as const;
const LINE_PITCH = 28;

interface SkeletonProps {
  /** The height of each block that will appear. */
  heights: number[];
}

export function Skeleton({ heights }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.blocks}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={[styles.block, { height, backgroundColor: colors.surface }]}
        >
          {LINE_WIDTHS.slice(
            0,
            Math.max(1, (height - spacing.lg) / LINE_PITCH),
          ).map((width) => (
            <View
              key={width}
              style={[
                styles.line,
                { width, backgroundColor: colors.surfaceVariant },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md, alignSelf: "stretch" },
  block: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  line: { height: LINE_PITCH - spacing.md, borderRadius: radii.pill },
});
