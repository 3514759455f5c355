import type { TFunction } from "i18next";

import type { PlaceKind } from "../../models/Place";
import type { Step, StepKind } from "../../models/Step";

const TEMPLATE_DURATIONS_MIN: Record<StepKind, number> = {
  wash: 10,
  shower: 15,
  dress: 8,
  breakfast: 13,
  teeth: 4,
  hair: 5,
  medicine: 2,
  pet: 10,
  lunchbox: 5,
  bag: 5,
  sportsGear: 10,
  shoes: 5,
  other: 5,
};
const OPTIONAL_KINDS: StepKind[] = ["breakfast", "hair"];

/** An own step starts without a label. */
export function buildTemplateStep(
  t: TFunction,
  kind: StepKind,
  id: string,
): Step {
  return {
    id,
    kind,
    label: kind === "other" ? "" : t(`stepKind.${kind}`),
    durationMin: TEMPLATE_DURATIONS_MIN[kind],
    isOptional: OPTIONAL_KINDS.includes(kind),
  };
}

/** A step without a label is named after its picture. */
export function getStepLabel(t: TFunction, { label, kind }: Step): string {
  return label.trim() || t(`stepKind.${kind}`);
}

export function proposeStepKinds(
  isMorning: boolean,
  destinationKind: PlaceKind | undefined,
): StepKind[] {
  if (isMorning) {
    return ["wash", "dress", "breakfast", "teeth", "shoes"];
  }
  return [destinationKind === "training" ? "sportsGear" : "bag", "shoes"];
}

/** Putting on shoes stays the last step. */
export function insertStep(steps: Step[], step: Step): Step[] {
  const index =
    steps.at(-1)?.kind === "shoes" ? steps.length - 1 : steps.length;
  return [...steps.slice(0, index), step, ...steps.slice(index)];
}

export function moveStep(steps: Step[], step: Step, toIndex: number): Step[] {
  const otherSteps = steps.filter(({ id }) => id !== step.id);
  return [...otherSteps.slice(0, toIndex), step, ...otherSteps.slice(toIndex)];
}
