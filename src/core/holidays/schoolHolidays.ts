import type { FederalState } from "@startklar/api-schema/public";

import type { PlanningState } from "../../models/PlanningState";
import { resolveOrNull } from "../planning/resolveOrNull";
import type { AppContext } from "../state/Reconciler";
import { DAY_MS } from "../time/units";
import { type HolidayRegion, SCHOOL_GROUPS_BY_STATE } from "./holidayRegion";
import type { HolidayName } from "./publicHolidays";

const MAX_AGE_MS = 7 * DAY_MS;

/** Null also where the cached data has ended or is missing, so that the alarm rings. */
export function findSchoolHoliday(
  date: string,
  { federalState, schoolGroup }: HolidayRegion,
  cache: PlanningState["schoolHolidays"],
): HolidayName | null {
  if (!federalState) {
    return null;
  }
  const group = SCHOOL_GROUPS_BY_STATE[federalState]?.includes(schoolGroup)
    ? schoolGroup
    : "general";
  const period = cache[federalState]?.periods.find(
    ({ startDate, endDate, schoolGroups }) =>
      startDate <= date &&
      date <= endDate &&
      (schoolGroups.length === 0 || schoolGroups.includes(group)),
  );
  return period?.name ?? null;
}

/** Loads the state's holidays unless the cached ones are recent. A failed request keeps the cache. */
export async function refreshSchoolHolidays(
  { dependencies, dispatcher }: AppContext,
  federalState: FederalState,
): Promise<void> {
  const cached = dispatcher.getState().planning.schoolHolidays[federalState];
  if (
    cached &&
    Math.abs(dependencies.clock.getNowMs() - cached.fetchedAtMs) < MAX_AGE_MS
  ) {
    return;
  }
  const periods = await resolveOrNull(
    dependencies.publicApi.getSchoolHolidays(federalState),
  );
  if (periods) {
    await dispatcher.dispatch({
      type: "schoolHolidaysLoaded",
      federalState,
      periods,
    });
  }
}
