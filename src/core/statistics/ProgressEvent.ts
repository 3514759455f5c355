import type { Occurrence } from "../../models/Occurrence";
import type { BadgeCode } from "../../models/ProgressState";
import type { Suggestion } from "../learning/findSuggestions";

export type ProgressEvent =
  /** Dispatched together with the storage entry of `month`. */
  | { type: "occurrencesArchived"; occurrences: Occurrence[]; month: string }
  | { type: "badgesCelebrated"; codes: BadgeCode[] }
  | { type: "suggestionAccepted"; suggestion: Suggestion }
  | { type: "suggestionDismissed"; suggestion: Suggestion };
