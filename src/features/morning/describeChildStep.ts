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
  const step = getCurrentStep(occurrence);
  if (!step) {
    return {
      icon: "star",
      title: t("morning.step.allDone"),
      timeText: t("morning.leaveInMinutes", {
        count: countMinutesUntil(occurrence.plan.leaveAtMs, nowMs),
      }),
      remainingRatio: 1,
    };
  }
  const endAtMs = getCurrentStepEndAtMs(occurrence, nowMs);
  const count = Math.min(step.durationMin, countMinutesUntil(endAtMs, nowMs));
  return {
    icon: STEP_KIND_ICONS[step.kind],
    title: step.label,
    timeText:
      count > 0
        ? t("morning.child.minutesLeft", { count })
        : t("morning.child.timeIsUp"),
    remainingRatio:
      count > 0 ? (endAtMs - nowMs) / (step.durationMin * MINUTE_MS) : 0,
  };
}
