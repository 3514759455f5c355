import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import {
  getLiveBuffer,
  type LiveBuffer,
} from "../../../core/occurrence/getLiveBuffer";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { useClockSelector } from "./useClockSelector";

/** Follows the clock, and tells a screen reader when the level changes. */
export function useLiveBuffer(occurrence: OccurrenceWithPlan): LiveBuffer {
  const { t } = useTranslation();
  const { haptics } = useRuntime().dependencies;
  const buffer = useClockSelector(
    useCallback((nowMs) => getLiveBuffer(occurrence, nowMs), [occurrence]),
  );
  const { level } = buffer;
  const announcedLevel = useRef(level);

  useEffect(() => {
    if (level !== announcedLevel.current) {
      announcedLevel.current = level;
      AccessibilityInfo.announceForAccessibility(t(`bufferLevel.${level}`));
      haptics.playFeedback(level === "relaxed" ? "success" : "warning");
    }
  }, [haptics, level, t]);

  return buffer;
}
