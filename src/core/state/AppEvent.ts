import type { AppState } from "../../models/AppState";
import type { Settings } from "../../models/Settings";
import type { AccountEvent } from "../account/AccountEvent";
import type { MorningEvent } from "../occurrence/MorningEvent";
import type { PlanningEvent } from "../planning/PlanningEvent";
import type { ReadinessEvent } from "../readiness/ReadinessEvent";
import type { ProgressEvent } from "../statistics/ProgressEvent";

/** Every way in which the state can change. */
export type AppEvent =
  /** Only lets deadlines pass, which every other event does too. */
  | { type: "timeAdvanced" }
  | { type: "settingsChanged"; changes: Partial<Settings> }
  /** An imported backup, or the deletion of all data. */
  | { type: "stateReplaced"; changes: Partial<AppState> }
  | AccountEvent
  | MorningEvent
  | PlanningEvent
  | ProgressEvent
  | ReadinessEvent;
