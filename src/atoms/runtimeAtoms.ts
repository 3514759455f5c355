import { type Atom, atom, createStore, useAtomValue } from "jotai";

import type { Unsubscribe } from "../core/platform/systemInterfaces";
import type { Runtime } from "../core/state/createRuntime";

const storedRuntimeAtom = atom<Runtime | null>(null);

export const runtimeAtom = atom((get) => {
  const runtime = get(storedRuntimeAtom);
  if (!runtime) {
    throw new Error(
      "runtimeAtom was read outside a store from createAtomStore",
    );
  }
  return runtime;
});

/** One store per app; hand it to Jotai's `Provider`. */
export function createAtomStore(
  runtime: Runtime,
): ReturnType<typeof createStore> {
  const store = createStore();
  store.set(storedRuntimeAtom, runtime);
  return store;
}

export function useRuntime(): Runtime {
  return useAtomValue(runtimeAtom);
}

/** A read-only atom that follows a value of the runtime while it is mounted. */
export function createRuntimeAtom<Value>(
  readValue: (runtime: Runtime) => Value,
  subscribe: (runtime: Runtime, listener: () => void) => Unsubscribe,
): Atom<Value> {
  const revisionAtom = atom(0);
  const valueAtom = atom(
    (get) => {
      get(revisionAtom);
      return readValue(get(runtimeAtom));
    },
    (get, set) => {
      const invalidate = () => set(revisionAtom, (revision) => revision + 1);
      // The value can have changed while the atom was not mounted.
      invalidate();
      return subscribe(get(runtimeAtom), invalidate);
    },
  );
  valueAtom.onMount = (startFollowing) => startFollowing();
  return valueAtom;
}

export const isOnlineAtom = createRuntimeAtom(
  ({ dependencies }) => dependencies.network.isOnline(),
  ({ dependencies }, listener) => dependencies.network.onChange(listener),
);

export const reconcileFailuresAtom = createRuntimeAtom(
  ({ reconcileLoop }) => reconcileLoop.getFailures(),
  ({ reconcileLoop }, listener) => reconcileLoop.onFailuresChange(listener),
);
