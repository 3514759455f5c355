import { buildAccountNotifications } from "../account/buildAccountNotifications";
import { buildMorningNotifications } from "../occurrence/buildMorningNotifications";
import { buildPlanningNotifications } from "../planning/buildPlanningNotifications";
import { buildReadinessNotifications } from "../readiness/buildReadinessNotifications";
import { createOutputReconciler } from "../state/createOutputReconciler";
import type { AppContext, Reconciler } from "../state/Reconciler";

/** Notifee allows 50 pending notifications on Android; iOS allows 64. */
const MAX_SCHEDULED_NOTIFICATION_COUNT = 50;

const NOTIFICATION_BUILDERS = [
  buildAccountNotifications,
  buildMorningNotifications,
  buildPlanningNotifications,
  buildReadinessNotifications,
];

/** Keeps the earliest notifications of all features scheduled. */
export function createNotificationReconciler({
  dependencies,
  dispatcher,
  i18n,
}: AppContext): Reconciler {
  return createOutputReconciler(
    () => {
      const nowMs = dependencies.clock.getNowMs();
      return NOTIFICATION_BUILDERS.flatMap((build) =>
        build(dispatcher.getState(), i18n, nowMs),
      )
        .filter(({ atMs }) => atMs > nowMs)
        .sort((first, second) => first.atMs - second.atMs)
        .slice(0, MAX_SCHEDULED_NOTIFICATION_COUNT);
    },
    (notifications) =>
      dependencies.notifications.setScheduledNotifications(notifications),
  );
}
