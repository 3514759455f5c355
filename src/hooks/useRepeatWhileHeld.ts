import { useEffect, useEffectEvent, useState } from "react";
import type { PressableProps } from "react-native";

const REPEAT_INTERVAL_MS = 100;

/** The props that make a control call `onRepeat` again and again during a long press. */
export function useRepeatWhileHeld(
  isEnabled: boolean,
  onRepeat: () => void,
): Pick<PressableProps, "onLongPress" | "onPressOut"> {
  const [isHeld, setIsHeld] = useState(false);
  const handleRepeat = useEffectEvent(onRepeat);

  if (isHeld && !isEnabled) {
    // A control that is disabled meanwhile may never report the release.
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    handleRepeat();
    const timer = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return isEnabled
    ? { onLongPress: () => setIsHeld(true), onPressOut: () => setIsHeld(false) }
    : {};
}
