import type { AppState } from "../../models/AppState";
import type { AppEvent } from "../state/AppEvent";

export function reducePlanning(
  state: AppState,
  _event: AppEvent,
  _nowMs: number,
): AppState {
  return state;
}
