import type { AppContext, Reconciler } from "../state/Reconciler";
import { createArchiveReconciler } from "./createArchiveReconciler";

export function createProgressReconcilers(
  context: AppContext,
): Record<string, Reconciler> {
  return { archive: createArchiveReconciler(context) };
}
