import type { OccurrenceWithPlan } from "../../models/Occurrence";

export interface OccurrenceScreenProps {
  occurrence: OccurrenceWithPlan;
  /** Opens the sheet that asks for the reason. */
  onCantGo: () => void;
}
