import { createAccountReconcilers } from "../account/createAccountReconcilers";
import { createPushGateway } from "../account/PushGateway";
import { createI18n, selectLanguage } from "../i18n/createI18n";
import { createNotificationReconciler } from "../notifications/createNotificationReconciler";
import { createMorningReconcilers } from "../occurrence/createMorningReconcilers";
import { createPlanningReconcilers } from "../planning/createPlanningReconcilers";
import type { AppDependencies } from "../platform/AppDependencies";
import { createThemeReconciler } from "../platform/createThemeReconciler";
import { createReadinessReconcilers } from "../readiness/createReadinessReconcilers";
import { createProgressReconcilers } from "../statistics/createProgressReconcilers";
import { loadState } from "../storage/stateStorage";
import { SECOND_MS } from "../time/units";
import { createWidgetReconciler } from "../widget/createWidgetReconciler";
import { createDispatcher } from "./createDispatcher";
import { createReconcileLoop, type ReconcileLoop } from "./createReconcileLoop";
import type { AppContext, ReconcileCause } from "./Reconciler";

/** While the app is open, reconcilers run at least this often, which also retries failed ones. */
const RECONCILE_INTERVAL_MS = 10 * SECOND_MS;

/** The app without its screens. The screens and the background task share one per process. */
export interface Runtime extends AppContext {
  reconcileLoop: ReconcileLoop;
  /** Runs every reconciler, and resolves when all are done. */
  synchronize(cause: ReconcileCause): Promise<void>;
  stop(): void;
}

/** Loads the stored state and starts to reconcile. Rejects as `loadState` does. */
export async function createRuntime(
  dependencies: AppDependencies,
): Promise<Runtime> {
  const { clock, deviceEvents, lifecycle, network, storage, systemSettings } =
    dependencies;
  const dispatcher = createDispatcher(await loadState(storage), storage, clock);
  const getLanguage = () =>
    selectLanguage(
      dispatcher.getState().settings.language,
      systemSettings.getLanguageCodes(),
    );
  const i18n = createI18n(getLanguage());
  const context = { dependencies, dispatcher, i18n };
  const reconcileLoop = createReconcileLoop({
    deadlines: () => dispatcher.dispatch({ type: "timeAdvanced" }),
    ...createMorningReconcilers(context),
    ...createReadinessReconcilers(context),
    ...createPlanningReconcilers(context),
    ...createProgressReconcilers(context),
    ...createAccountReconcilers(context),
    notifications: createNotificationReconciler(context),
    theme: createThemeReconciler(context),
    widgets: createWidgetReconciler(context),
  });
  let lastIntervalIndex: number | undefined;

  function requestRun(cause: ReconcileCause): void {
    const language = getLanguage();
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
    reconcileLoop.requestRun(cause);
  }

  /** Intervals are aligned to the clock, so a deadline on a full minute passes at the next tick. */
  function handleTick(): void {
    const intervalIndex = Math.floor(clock.getNowMs() / RECONCILE_INTERVAL_MS);
    if (intervalIndex !== lastIntervalIndex) {
      lastIntervalIndex = intervalIndex;
      requestRun("update");
    }
  }

  const subscriptions = [
    clock.onTick(handleTick),
    dispatcher.subscribe(() => requestRun("update")),
    deviceEvents.onAppend(() => requestRun("update")),
    lifecycle.onForeground(() => requestRun("refresh")),
    network.onChange(() => requestRun("refresh")),
    createPushGateway(context).onMessage(() => requestRun("refresh")),
  ];
  requestRun("refresh");

  return {
    ...context,
    reconcileLoop,
    synchronize(cause) {
      requestRun(cause);
      return reconcileLoop.waitUntilIdle();
    },
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
