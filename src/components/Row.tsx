import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface RowContent {
  label: string;
  description?: string;
  icon?: IconName;
  /** In place of `icon`, such as an `IconTile`. */
  leading?: ReactNode;
}

interface RowProps extends RowContent {
  value?: string;
  /** In place of the chevron. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  hidesChevron?: boolean;
  onPress?: () => void;
  role?: "button" | "link" | "switch" | "radio" | "checkbox";
  isChecked?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

export function Row({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  hidesChevron,
  onPress,
  role,
  isChecked,
  isDisabled,
  isDestructive,
}: RowProps): ReactElement {
  const { colors } = useAppTheme();
  const hasChevron = onPress && !isDestructive && !hidesChevron;

  const content = (
    <>
      {leading ??
        (icon && (
          <Icon
            name={icon}
            color={isDestructive ? colors.error : colors.onSurfaceVariant}
          />
        ))}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText
            variant={leading ? "bodyStrong" : "bodyMedium"}
            color={isDestructive ? colors.error : undefined}
          >
            {label}
          </AppText>
          {value ? (
            <AppText variant="bodyStrong" isMuted={Boolean(leading)}>
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="caption" isMuted>
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing ??
        (hasChevron && (
          <Icon
            name="chevron-right"
            size={22}
            color={colors.onSurfaceVariant}
          />
        ))}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  disabled: { opacity: 0.45 },
});
