import type { i18n } from "i18next";

import type { AppDependencies } from "../platform/AppDependencies";
import type { Dispatcher } from "./createDispatcher";

/** What services and reconcilers work with. */
export interface AppContext {
  dependencies: AppDependencies;
  dispatcher: Dispatcher;
  i18n: i18n;
}

/**
 * Why reconcilers run. `refresh` is a launch, a return to the foreground, a background task, a
 * regained network or a retry by the user: what is cached about the outside may be outdated.
 * `update` is a state change or the passing of time.
 */
export type ReconcileCause = "refresh" | "update";

/**
 * Brings something outside the state in line with it. It is idempotent, cheap when there is nothing
 * to do, and never runs twice at once. It may dispatch. After a rejection it is run again.
 */
export type Reconciler = (cause: ReconcileCause) => Promise<void>;
