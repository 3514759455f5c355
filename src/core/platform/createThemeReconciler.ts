import { createOutputReconciler } from "../state/createOutputReconciler";
import type { AppContext, Reconciler } from "../state/Reconciler";

/** Gives the app's theme to what the system draws for it. A refresh reaches a window that iOS created later. */
export function createThemeReconciler({
  dependencies,
  dispatcher,
}: AppContext): Reconciler {
  return createOutputReconciler(
    () => dispatcher.getState().settings.theme,
    async (theme) => dependencies.systemSettings.setTheme(theme),
  );
}
