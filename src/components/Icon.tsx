import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactElement } from "react";

import { useAppTheme } from "../app/theme";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurface}
    />
  );
}
