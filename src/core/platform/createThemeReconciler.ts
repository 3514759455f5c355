import type { Settings } from "../../models/Settings";
import type { AppContext, Reconciler } from "../state/Reconciler";

/** Gives the app's theme to what the system draws for it. A refresh reaches a window that iOS created later. */
export function createThemeReconciler({
  dependencies,
  dispatcher,
}: AppContext): Reconciler {
  let appliedTheme: Settings["theme"] | null = null;
  return async (cause) => {
    const { theme } = dispatcher.getState().settings;
    if (cause === "refresh" || theme !== appliedTheme) {
      dependencies.systemSettings.setTheme(theme);
      appliedTheme = theme;
    }
  };
}
