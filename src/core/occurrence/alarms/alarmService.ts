import { createOutputReconciler } from "../../state/createOutputReconciler";
import type { AppContext, Reconciler } from "../../state/Reconciler";
import { buildAlarmSchedule } from "./buildAlarmSchedule";

/** Acknowledges entries only once their effect is stored, so a crash repeats them and loses none. */
async function drainDeviceEvents({
  dependencies,
  dispatcher,
}: AppContext): Promise<void> {
  const events = await dependencies.deviceEvents.readEvents();
  if (events.length > 0) {
    await dispatcher.dispatch({ type: "deviceEventsRead", events });
    await dependencies.deviceEvents.acknowledgeEvents(
      events.map(({ id }) => id),
    );
  }
}

export function createAlarmReconciler(context: AppContext): Reconciler {
  const { dependencies, dispatcher, i18n } = context;
  const setSchedule = createOutputReconciler(
    () =>
      buildAlarmSchedule(
        dispatcher.getState(),
        i18n,
        dependencies.clock.getNowMs(),
      ),
    (schedule) => dependencies.alarms.setSchedule(schedule),
  );
  return async (cause) => {
    try {
      await drainDeviceEvents(context);
    } finally {
      // What is stored must ring even while the log or the storage fails.
      await setSchedule(cause);
    }
  };
}

/** Reads the native log first, so that snoozes from the notification count against the limit. */
export async function snoozeAlarm(
  context: AppContext,
  occurrenceId: string,
): Promise<void> {
  await drainDeviceEvents(context);
  await context.dispatcher.dispatch({ type: "snoozePressed", occurrenceId });
}
