import isEqual from "fast-deep-equal";

import type { Appointment } from "../../models/Appointment";
import type { Plan } from "../../models/Plan";
import type { Route } from "../../models/Route";
import { resolveOrNull } from "../api/resolveOrNull";
import { refreshAppointmentHolidays } from "../holidays/schoolHolidays";
import { isSameLocation } from "../places/placeSelectors";
import type { AppContext } from "../state/Reconciler";
import { findAppointment, findDateChange } from "./appointmentSelectors";
import {
  chooseDayRoute,
  type RouteChoice,
  type RouteFailure,
} from "./chooseRoute";
import { findClosedOccurrence, needsNewAppointmentId } from "./closedDates";
import { createSearchLoader } from "./createSearchLoader";
import { loadDaySearches } from "./loadDaySearches";
import { planUnconfirmedDay } from "./planAppointment";
import { planDay } from "./planDay";
import { findBikeRoute, findRoute, setRoute } from "./routes";
import { listRingingDays, type ScheduledDay } from "./scheduledDays";

/** Today can be out of reach, and the day after it without service. */
const MAX_PREVIEW_DAY_COUNT = 3;

export type AppointmentPreview =
  | {
      outcome: "onTime" | "late";
      /** Undefined if the bike serves every day and no other route was found. */
      route: Route | undefined;
      date: string;
      arriveByMs: number;
      plan: Plan;
    }
  | { outcome: "noDate" }
  | RouteFailure;

/** What the comparison of the stops depends on, besides the two places. */
function listRouteInputs({
  arriveAt,
  weekdays,
  oneOffDate,
  weekdayOverrides,
  localOnly,
}: Appointment): unknown[] {
  const weekdayTimes = weekdays.map((weekday) => [
    weekday,
    weekdayOverrides.find((override) => override.weekday === weekday)
      ?.arriveAt ?? arriveAt,
  ]);
  return [arriveAt, weekdayTimes, oneOffDate, localOnly];
}

/** Keeps the draft's route, unless the planner proposed it for other times and finds a new one. */
async function resolveRoute(
  { dependencies, dispatcher }: AppContext,
  draft: Appointment,
  day: ScheduledDay,
): Promise<RouteChoice> {
  const formerRoute = findRoute(draft, day.origin.id);
  const chooseNewRoute = () =>
    chooseDayRoute(dependencies.publicApi, day, {
      localOnly: draft.localOnly,
      nowMs: dependencies.clock.getNowMs(),
      formerRoute,
    });
  if (!formerRoute) {
    return chooseNewRoute();
  }
  const saved = findAppointment(dispatcher.getState().appointments, draft.id);
  const isOutdated =
    formerRoute.isProposed &&
    !(saved && isEqual(listRouteInputs(saved), listRouteInputs(draft)));
  const choice = isOutdated ? await chooseNewRoute() : null;
  return choice?.outcome === "chosen"
    ? choice
    : { outcome: "chosen", route: formerRoute };
}

function buildPreview(
  { date, arriveByMs }: ScheduledDay,
  plan: Plan,
  route?: Route,
): AppointmentPreview {
  const outcome = plan.arriveEstimateMs <= arriveByMs ? "onTime" : "late";
  return { outcome, route, date, arriveByMs, plan };
}

/** Null unless every weekday goes by bike. A date without the bike keeps its times, unconfirmed. */
function previewBikeDay(
  appointment: Appointment,
  day: ScheduledDay,
): AppointmentPreview | null {
  const bikeRoute = findBikeRoute(appointment, day.origin.id);
  const isAlwaysByBike =
    bikeRoute &&
    (day.isByBike ||
      findDateChange(appointment, day.date)?.isByBike === false) &&
    appointment.weekdays.every((weekday) =>
      bikeRoute.weekdays.includes(weekday),
    );
  const plan =
    isAlwaysByBike &&
    planDay(
      { appointment, searches: [], excludedLegs: [] },
      { ...day, isByBike: true },
    );
  return plan
    ? buildPreview(day, { ...plan, isConfirmed: day.isByBike })
    : null;
}

async function previewDay(
  context: AppContext,
  draft: Appointment,
  day: ScheduledDay,
): Promise<AppointmentPreview> {
  if (isSameLocation(day.origin, day.destination)) {
    return { outcome: "sameLocation" };
  }
  const choice = await resolveRoute(context, draft, day);
  if (choice.outcome !== "chosen") {
    return previewBikeDay(draft, day) ?? choice;
  }
  const { route } = choice;
  const { dependencies } = context;
  const nowMs = dependencies.clock.getNowMs();
  const options = { localOnly: draft.localOnly, nowMs };

  const loader = createSearchLoader(dependencies.publicApi, nowMs);
  if (
    route.mode === "transit" &&
    (await resolveOrNull(loadDaySearches(loader, day, route, options))) === null
  ) {
    return { outcome: "unreachable" };
  }
  const input = {
    appointment: setRoute(draft, route),
    searches: loader.getLoadedSearches(),
    excludedLegs: [],
  };
  const plan = planDay(input, day) ?? planUnconfirmedDay(input, day, [], nowMs);
  return plan ? buildPreview(day, plan, route) : { outcome: "noConnection" };
}

/** Plans the next reachable date of an appointment that need not be saved. */
export async function previewAppointment(
  context: AppContext,
  draft: Appointment,
): Promise<AppointmentPreview> {
  await refreshAppointmentHolidays(context, draft);
  const nowMs = context.dependencies.clock.getNowMs();
  // As the only appointment, the draft is never locked by the free tier.
  const state = { ...context.dispatcher.getState(), appointments: [draft] };
  const isNew = needsNewAppointmentId(state, draft);
  const days = listRingingDays(state, draft, nowMs).filter(
    ({ date }) => isNew || !findClosedOccurrence(state, draft.id, date),
  );
  let result: AppointmentPreview = { outcome: "noDate" };
  for (const day of days.slice(0, MAX_PREVIEW_DAY_COUNT)) {
    const preview = await previewDay(context, draft, day);
    if (preview.outcome === "noConnection") {
      result = preview;
    } else if (!("plan" in preview) || preview.plan.leaveAtMs > nowMs) {
      return preview;
    }
  }
  return result;
}
