import type { AppContext, Reconciler } from "../state/Reconciler";

export function createProgressReconcilers(
  _context: AppContext,
): Record<string, Reconciler> {
  return {};
}
