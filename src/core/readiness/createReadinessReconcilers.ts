import type { AppContext, Reconciler } from "../state/Reconciler";
import { MINUTE_MS } from "../time/units";
import { refreshPermissions } from "./permissionService";

/** Volume and charging change while the app is open. */
const CONDITION_MAX_AGE_MS = MINUTE_MS;

/** Reads the system's permissions and condition into the state. */
export function createReadinessReconcilers(
  context: AppContext,
): Record<string, Reconciler> {
  const { dependencies, dispatcher } = context;
  return {
    async permissions(cause) {
      if (cause === "refresh") {
        await refreshPermissions(context);
      }
    },
    async condition(cause) {
      const ageMs =
        dependencies.clock.getNowMs() -
        (dispatcher.getState().device.condition?.readAtMs ?? 0);
      if (
        cause === "refresh" ||
        (ageMs >= CONDITION_MAX_AGE_MS &&
          dependencies.lifecycle.isInForeground())
      ) {
        const condition = await dependencies.systemSettings.getCondition();
        await dispatcher.dispatch({ type: "conditionRead", condition });
      }
    },
  };
}
