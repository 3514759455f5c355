import type { AppContext, Reconciler } from "../state/Reconciler";

export function createAccountReconcilers(
  _context: AppContext,
): Record<string, Reconciler> {
  return {};
}
