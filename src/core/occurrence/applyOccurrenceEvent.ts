import type { AppState } from "../../models/AppState";
import { mustAskAdminToCancel } from "../account/accountSelectors";
import { getDetectionStatus } from "./detection/manualDeparture";
import type { OccurrenceEvent } from "./MorningEvent";
import { reduceOccurrence } from "./reduceOccurrence";
import { updateOccurrence } from "./updateOccurrences";

export function applyOccurrenceEvent(
  state: AppState,
  occurrenceId: string,
  event: OccurrenceEvent,
  atMs: number,
): AppState {
  const context = {
    atMs,
    detectionStatus: getDetectionStatus(state, atMs),
    mustAskAdminToCancel: mustAskAdminToCancel(state.account, atMs),
  };
  return updateOccurrence(state, occurrenceId, (occurrence) =>
    reduceOccurrence(occurrence, event, context),
  );
}
