import { AppRegistry, Platform } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";
import BackgroundFetch from "react-native-background-fetch";

import { deviceLifecycle } from "../core/platform/device/systemAdapters";
import type { Runtime } from "../core/state/createRuntime";
import type { ReconcileCause } from "../core/state/Reconciler";
import { createWidgetTask } from "../features/widget/createWidgetTask";

const MIN_FETCH_INTERVAL_MIN = 60;

function configureRefreshTask(runRefresh: () => Promise<void>): void {
  const configuration = BackgroundFetch.configure(
    { minimumFetchInterval: MIN_FETCH_INTERVAL_MIN },
    async (taskId) => {
      await Promise.allSettled([runRefresh()]);
      BackgroundFetch.finish(taskId);
    },
    (taskId) => BackgroundFetch.finish(taskId),
  );
  // Rejects while Background App Refresh is off, which the readiness check reports.
  void Promise.allSettled([configuration]);
}

/** Lets the system run the app without its screens, on the runtime that the screens use. */
export function registerBackgroundTasks(
  loadRuntime: () => Promise<Runtime>,
): void {
  async function synchronize({
    cause,
  }: {
    cause: ReconcileCause;
  }): Promise<void> {
    await (await loadRuntime()).synchronize(cause);
  }

  if (Platform.OS === "android") {
    AppRegistry.registerHeadlessTask(
      "StartklarBackgroundTask",
      () => synchronize,
    );
    registerWidgetTaskHandler(createWidgetTask(loadRuntime));
    return;
  }
  // iOS launches the app for an alarm's intent or a geofence, possibly without rendering a screen.
  // If loading fails, the screens load again and show why.
  void Promise.allSettled([loadRuntime()]);
  const runRefresh = () => synchronize({ cause: "refresh" });
  configureRefreshTask(runRefresh);
  // The user may return from switching Background App Refresh on.
  deviceLifecycle.onForeground(() => configureRefreshTask(runRefresh));
}
