import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import type { StackParams } from "./routeTypes";

export const Stack = createNativeStackNavigator<StackParams>();

/**
 * Slides up like a modal but stays in the stack. A native modal on iOS would cover the snackbar,
 * and turn every screen opened from it into another modal, the alarm included.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
};
