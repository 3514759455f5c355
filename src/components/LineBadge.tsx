import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radii, spacing } from "../app/spacing";
import { formatLine } from "../core/i18n/format";
import type { ConnectionSummary } from "../models/Connection";
import { Chip } from "./Chip";
import { LEG_MODE_ICONS } from "./icons";
import { getLineColors } from "./lineColors";

interface LineBadgeProps {
  line: Pick<ConnectionSummary, "mode" | "routeName" | "color">;
}

export function LineBadge({ line }: LineBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { background, content } = getLineColors(line.color);
  const lineName = formatLine(t, line);
  return (
    <Chip
      icon={LEG_MODE_ICONS[line.mode]}
      label={line.routeName || lineName}
      accessibilityLabel={lineName}
      color={content}
      backgroundColor={background}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
