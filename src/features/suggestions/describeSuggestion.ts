import type { TFunction } from "i18next";

import { formatDuration, formatRelativeDate } from "../../core/i18n/format";
import type { Suggestion } from "../../core/learning/findSuggestions";
import type { SuggestionEffect } from "../../core/learning/getSuggestionEffect";
import type { LearningTarget } from "../../core/learning/learningTargets";
import { getBerlinTime } from "../../core/time/berlinTime";
import { MINUTE_MS } from "../../core/time/units";

export function formatTargetName(
  t: TFunction,
  { kind, label }: LearningTarget,
): string {
  return kind === "step" ? label : t(`suggestions.${kind}`, { stop: label });
}

export function describeEffect(
  t: TFunction,
  { proposedMin, target }: Suggestion,
  { wakeShiftMin, occurrence }: SuggestionEffect,
  today: string,
): { title: string; message?: string } {
  if (wakeShiftMin === null) {
    const key = proposedMin > target.currentMin ? "mayBeEarlier" : "mayBeLater";
    return { title: t(`suggestions.effect.${key}`) };
  }
  if (wakeShiftMin === 0) {
    return { title: t("suggestions.effect.same") };
  }
  return {
    title: t(`suggestions.effect.${wakeShiftMin < 0 ? "earlier" : "later"}`, {
      duration: formatDuration(t, Math.abs(wakeShiftMin)),
    }),
    message:
      occurrence &&
      t("suggestions.effect.example", {
        date: formatRelativeDate(t, occurrence.date, today),
        time: getBerlinTime(
          occurrence.plan.wakeAtMs + wakeShiftMin * MINUTE_MS,
        ),
        previousTime: getBerlinTime(occurrence.plan.wakeAtMs),
      }),
  };
}
