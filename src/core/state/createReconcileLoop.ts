import type { Unsubscribe } from "../platform/systemInterfaces";
import { createEmitter } from "./createEmitter";
import type { ReconcileCause, Reconciler } from "./Reconciler";

/** Runs each reconciler on its own, so that a slow server never delays an alarm. */
export interface ReconcileLoop {
  /** A request during a run is merged into one further run. */
  requestRun(cause: ReconcileCause): void;
  waitUntilIdle(): Promise<void>;
  /** The error of each reconciler whose latest run failed, by name. */
  getFailures(): Readonly<Record<string, unknown>>;
  onFailuresChange(listener: () => void): Unsubscribe;
}

export function createReconcileLoop(
  reconcilers: Record<string, Reconciler>,
): ReconcileLoop {
  const pendingCauses = new Map<string, ReconcileCause>();
  const activeRuns = new Map<string, Promise<void>>();
  const failureChanges = createEmitter();
  let failures: Record<string, unknown> = {};

  async function runOnce(
    name: string,
    reconcile: Reconciler,
    cause: ReconcileCause,
  ): Promise<void> {
    try {
      // A failed run may have been a refresh, and leaves the outside in an unknown state.
      await reconcile(name in failures ? "refresh" : cause);
      if (name in failures) {
        failures = { ...failures };
        delete failures[name];
        failureChanges.emit();
      }
    } catch (error) {
      failures = { ...failures, [name]: error };
      failureChanges.emit();
    }
  }

  async function runWhilePending(
    name: string,
    reconcile: Reconciler,
  ): Promise<void> {
    for (
      let cause = pendingCauses.get(name);
      cause;
      cause = pendingCauses.get(name)
    ) {
      pendingCauses.delete(name);
      await runOnce(name, reconcile, cause);
    }
    activeRuns.delete(name);
  }

  return {
    requestRun(cause) {
      for (const [name, reconcile] of Object.entries(reconcilers)) {
        if (pendingCauses.get(name) !== "refresh") {
          pendingCauses.set(name, cause);
        }
        if (!activeRuns.has(name)) {
          activeRuns.set(name, runWhilePending(name, reconcile));
        }
      }
    },
    async waitUntilIdle() {
      while (activeRuns.size > 0) {
        await Promise.all(activeRuns.values());
      }
    },
    getFailures: () => failures,
    onFailuresChange: failureChanges.subscribe,
  };
}
