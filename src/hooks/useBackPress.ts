import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's back button while `isEnabled` and the screen is in front. */
export function useBackPress(
  isEnabled: boolean,
  onBackPress: () => void,
): void {
  const isFocused = useIsFocused();
  // The newest subscription wins, so subscribing again on a render would overtake an open sheet.
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
