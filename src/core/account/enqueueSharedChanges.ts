import type { AppState } from "../../models/AppState";

export function enqueueSharedChanges(
  _previous: AppState,
  next: AppState,
  _nowMs: number,
): AppState {
  return next;
}
