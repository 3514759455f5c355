import isEqual from "fast-deep-equal";

import type { AppState } from "../../models/AppState";
import type { AppEvent } from "../state/AppEvent";

export function reduceReadiness(
  state: AppState,
  event: AppEvent,
  _nowMs: number,
): AppState {
  if (
    event.type === "permissionsRead" &&
    !isEqual(event.permissions, state.device.permissions)
  ) {
    return {
      ...state,
      device: { ...state.device, permissions: event.permissions },
    };
  }
  return state;
}
