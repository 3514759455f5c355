import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { radii, sizes } from "../app/spacing";
import { useRepeatWhileHeld } from "../hooks/useRepeatWhileHeld";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface IconAction {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
}

interface IconButtonProps extends IconAction {
  color?: string;
  backgroundColor?: string;
  iconSize?: number;
  isDisabled?: boolean;
  repeatsWhileHeld?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  iconSize,
  isDisabled = false,
  repeatsWhileHeld = false,
  style,
}: IconButtonProps): ReactElement {
  const repeatProps = useRepeatWhileHeld(
    repeatsWhileHeld && !isDisabled,
    onPress,
  );
  return (
    <Touchable
      {...repeatProps}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.38 },
});
