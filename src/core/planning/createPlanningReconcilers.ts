import type { AppContext, Reconciler } from "../state/Reconciler";

export function createPlanningReconcilers(
  _context: AppContext,
): Record<string, Reconciler> {
  return {};
}
