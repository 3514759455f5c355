import type { FederalState } from "@startklar/api-schema/public";

import type { Appointment } from "../../models/Appointment";
import type { PlanningState } from "../../models/PlanningState";
import { resolveOrNull } from "../api/resolveOrNull";
import { listOriginPlaceIds } from "../planning/routes";
import type { AppContext } from "../state/Reconciler";
import { DAY_MS } from "../time/units";
import {
  findHolidayRegion,
  type HolidayRegion,
  SCHOOL_GROUPS_BY_STATE,
} from "./holidayRegion";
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
async function refreshSchoolHolidays(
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

/** Refreshes the holidays of each origin, if the appointment is silent during them. */
export async function refreshAppointmentHolidays(
  context: AppContext,
  appointment: Appointment,
): Promise<void> {
  if (!appointment.skipSchoolHolidays) {
    return;
  }
  const { places } = context.dispatcher.getState();
  const originPlaceIds = listOriginPlaceIds(appointment);
  for (const origin of places.filter(({ id }) => originPlaceIds.includes(id))) {
    const { federalState } = findHolidayRegion(origin, places);
    if (federalState) {
      await refreshSchoolHolidays(context, federalState);
    }
  }
}
