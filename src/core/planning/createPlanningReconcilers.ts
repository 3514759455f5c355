import type { AppContext, Reconciler } from "../state/Reconciler";
import { createWeatherReconciler } from "../weather/createWeatherReconciler";
import { createNoticeReconciler } from "./createNoticeReconciler";
import { createPlanReconciler } from "./createPlanReconciler";
import { createReplanner } from "./createReplanner";
import { createTimetableReconciler } from "./createTimetableReconciler";

export function createPlanningReconcilers(
  context: AppContext,
): Record<string, Reconciler> {
  const replanner = createReplanner(context);
  return {
    plans: createPlanReconciler(context, replanner),
    timetable: createTimetableReconciler(context, replanner),
    planNotices: createNoticeReconciler(context),
    weather: createWeatherReconciler(context),
  };
}
