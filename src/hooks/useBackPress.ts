import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's back button while `isEnabled` and the screen is in front. */
export function useBackPress(
  isEnabled: boolean,
  onBackPress: () => void,
): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, isFocused, onBackPress]);
}
