import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import type { IconAction } from "./IconButton";
import { Touchable } from "./Touchable";

/** The least width of a tile at the default font size. */
const TILE_WIDTHS = { regular: 88, wide: 128 };
/** Keeps two regular tiles on a line at the largest font size. */
const MAX_WIDTH_SCALE = 1.75;

type TileSize = keyof typeof TILE_WIDTHS | "iconOnly";

interface TileProps extends IconAction {
  size: TileSize;
  /** Undefined for a tile that is an action, not a choice. */
  isSelected?: boolean;
}

function Tile({
  icon,
  label,
  onPress,
  size,
  isSelected,
}: TileProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        size === "iconOnly"
          ? styles.iconTile
          : [
              styles.labelledTile,
              {
                flexBasis:
                  TILE_WIDTHS[size] * Math.min(fontScale, MAX_WIDTH_SCALE),
              },
            ],
        {
          backgroundColor: isSelected
            ? colors.primaryContainer
            : colors.surface,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
    >
      <Icon name={icon} size={26} color={color} />
      {size !== "iconOnly" && (
        <AppText variant="label" color={color} isCentered numberOfLines={2}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

interface ChoiceTilesProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: { value: Value; icon: IconName; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  size?: TileSize;
  /** A last tile, such as "New place". */
  action?: IconAction;
}

export function ChoiceTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
  size = "regular",
  action,
}: ChoiceTilesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {options.map((option) => (
        <Tile
          key={option.value}
          icon={option.icon}
          label={option.label}
          size={size}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {action && <Tile {...action} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { alignItems: "center", justifyContent: "center", borderWidth: 2 },
  labelledTile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 68,
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 6,
    borderRadius: radii.card,
  },
  iconTile: {
    // Five to a line.
    width: "17.5%",
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget + spacing.xs,
    borderRadius: radii.tile,
  },
});
