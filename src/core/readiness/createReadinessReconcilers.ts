import type { AppContext, Reconciler } from "../state/Reconciler";
import { refreshPermissions } from "./permissionService";

export function createReadinessReconcilers(
  context: AppContext,
): Record<string, Reconciler> {
  return {
    async permissions(cause) {
      if (cause === "refresh") {
        await refreshPermissions(context);
      }
    },
  };
}
