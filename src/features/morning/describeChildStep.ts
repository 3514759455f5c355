import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import { STEP_KIND_ICONS } from "../../components/icons";
import { countMinutesUntil } from "../../core/occurrence/countMinutesUntil";
import {
  getCurrentStep,
  getCurrentStepEndAtMs,
} from "../../core/occurrence/routine/routineSelectors";
import { MINUTE_MS } from "../../core/time/units";
import type { OccurrenceWithPlan } from "../../models/Occurrence";

interface ChildStepContent {
  icon: IconName;
  title: string;
  timeText: string;
  /** The share of the step's time that is left, from 0 to 1. */
  remainingRatio: number;
}

/** The current step, or the wait for the leave time once all are done. */
export function describeChildStep(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): ChildStepContent {
  const { leaveAtMs } = occurrence.plan;
  const leaveText = t("morning.leaveInMinutes", {
    count: countMinutesUntil(leaveAtMs, nowMs),
  });
  const step = getCurrentStep(occurrence);
  if (!step) {
    return {
      icon: "star",
      title: t("morning.step.allDone"),
      timeText: leaveText,
      remainingRatio: 1,
    };
  }

  const endAtMs = getCurrentStepEndAtMs(occurrence, nowMs);
  const remainingMs = Math.min(endAtMs, leaveAtMs) - nowMs;
  const count = Math.min(step.durationMin, countMinutesUntil(endAtMs, nowMs));
  const stepText =
    count > 0
      ? t("morning.child.minutesLeft", { count })
      : t("morning.child.timeIsUp");
  return {
    icon: STEP_KIND_ICONS[step.kind],
    title: step.label,
    // A child who is behind must not be promised more time than is left.
    timeText: endAtMs > leaveAtMs ? leaveText : stepText,
    remainingRatio:
      count > 0 ? remainingMs / (step.durationMin * MINUTE_MS) : 0,
  };
}
