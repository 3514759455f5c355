import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";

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
          style={[
            styles.block,
            { height, backgroundColor: colors.surfaceVariant },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md, alignSelf: "stretch" },
  block: { borderRadius: radii.card },
});
