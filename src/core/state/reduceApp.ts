import type { AppState } from "../../models/AppState";
import { enqueueSharedChanges } from "../account/enqueueSharedChanges";
import { reduceAccount } from "../account/reduceAccount";
import { reduceMorning } from "../occurrence/reduceMorning";
import { reducePlanning } from "../planning/reducePlanning";
import { reduceReadiness } from "../readiness/reduceReadiness";
import { reduceProgress } from "../statistics/reduceProgress";
import type { AppEvent } from "./AppEvent";

function reduceRoot(state: AppState, event: AppEvent): AppState {
  switch (event.type) {
    case "settingsChanged":
      return { ...state, settings: { ...state.settings, ...event.changes } };
    case "stateReplaced":
      return { ...state, ...event.changes };
    default:
      return state;
  }
}

/** Each sees every event, and returns the same object if it has nothing to change. */
const REDUCERS = [
  reduceRoot,
  reduceAccount,
  reduceProgress,
  reducePlanning,
  reduceMorning,
  reduceReadiness,
];

export function reduceApp(
  state: AppState,
  event: AppEvent,
  nowMs: number,
): AppState {
  const nextState = REDUCERS.reduce(
    (current, reduce) => reduce(current, event, nowMs),
    state,
  );
  return enqueueSharedChanges(state, nextState, nowMs);
}
