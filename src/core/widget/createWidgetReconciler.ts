import { createOutputReconciler } from "../state/createOutputReconciler";
import type { AppContext, Reconciler } from "../state/Reconciler";
import { buildWidgetSnapshot } from "./buildWidgetSnapshot";

export function createWidgetReconciler({
  dependencies,
  dispatcher,
  i18n,
}: AppContext): Reconciler {
  return createOutputReconciler(
    () =>
      buildWidgetSnapshot(
        dispatcher.getState(),
        i18n,
        dependencies.clock.getNowMs(),
      ),
    (snapshot) => dependencies.widgets.setSnapshot(snapshot),
  );
}
