import type { AppContext, Reconciler } from "../state/Reconciler";

export function createMorningReconcilers(
  _context: AppContext,
): Record<string, Reconciler> {
  return {};
}
