import type { AppState } from "../../models/AppState";
import type {
  Clock,
  KeyValueStorage,
  Unsubscribe,
} from "../platform/systemInterfaces";
import {
  serializeStateChanges,
  type StorageEntries,
} from "../storage/stateStorage";
import type { AppEvent } from "./AppEvent";
import { createEmitter } from "./createEmitter";
import { createSerializer } from "./createSerializer";
import { reduceApp } from "./reduceApp";

/** The only writer of the app's state. */
export interface Dispatcher {
  getState(): AppState;
  /**
   * Resolves once the resulting state is stored. If the write fails it rejects and the state stays
   * as it was. `extraEntries` are written in the same transaction.
   */
  dispatch(event: AppEvent, extraEntries?: StorageEntries): Promise<void>;
  /** Calls after each stored change. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createDispatcher(
  initialState: AppState,
  storage: KeyValueStorage,
  clock: Clock,
): Dispatcher {
  const changes = createEmitter();
  const runSerially = createSerializer();
  let state = initialState;

  async function applyEvent(
    event: AppEvent,
    extraEntries?: StorageEntries,
  ): Promise<void> {
    const nextState = reduceApp(state, event, clock.getNowMs());
    if (nextState === state && !extraEntries) {
      return;
    }
    await storage.writeEntries({
      ...extraEntries,
      ...serializeStateChanges(state, nextState),
    });
    state = nextState;
    changes.emit();
  }

  return {
    getState: () => state,
    dispatch: (event, extraEntries) =>
      runSerially(storage, () => applyEvent(event, extraEntries)),
    subscribe: changes.subscribe,
  };
}
