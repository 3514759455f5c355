import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import type { PlanningProblem } from "../../models/PlanningState";
import { findHolidayRegion } from "../holidays/holidayRegion";
import { refreshSchoolHolidays } from "../holidays/schoolHolidays";
import type { AppContext } from "../state/Reconciler";
import { getBerlinDate } from "../time/berlinTime";
import type { CachedSearch } from "./CachedSearch";
import { chooseDayRoute } from "./chooseRoute";
import { getAlightingStop, isSelfPaced } from "./connections";
import {
  createSearchLoader,
  loadDaySearches,
  type SearchLoader,
} from "./createSearchLoader";
import { planAppointment } from "./planAppointment";
import { getLastNightlyReplanMs } from "./replanSchedule";
import { resolveOrNull } from "./resolveOrNull";
import { findRoute, listOriginPlaceIds } from "./routes";
import { listScheduledDays, type ScheduledDay } from "./scheduledDays";
import { readSearches } from "./searchCache";

/** A route is chosen on the first of these days that has a ride. */
const MAX_ROUTE_DAY_COUNT = 3;

function listRingingDays(
  state: AppState,
  appointment: Appointment,
  nowMs: number,
): ScheduledDay[] {
  return listScheduledDays(state, appointment, nowMs).filter(
    ({ silence }) => !silence,
  );
}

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

async function chooseOriginRoute(
  { dependencies, dispatcher }: AppContext,
  appointment: Appointment,
  days: ScheduledDay[],
): Promise<PlanningProblem | null> {
  const options = {
    localOnly: appointment.localOnly,
    nowMs: dependencies.clock.getNowMs(),
  };
  for (const day of days.slice(0, MAX_ROUTE_DAY_COUNT)) {
    const choice = await chooseDayRoute(dependencies.publicApi, day, options);
    if (choice.outcome === "chosen") {
      await dispatcher.dispatch({
        type: "routeChosen",
        appointmentId: appointment.id,
        route: choice.route,
        places: [day.origin, day.destination],
      });
      return null;
    }
    if (choice.outcome !== "noConnection") {
      return choice.outcome;
    }
  }
  return "noConnection";
}

/** Gives each origin in use a route. Resolves to the problem of an origin that is left without. */
export async function chooseMissingRoutes(
  context: AppContext,
  appointment: Appointment,
): Promise<PlanningProblem | null> {
  const days = listRingingDays(
    context.dispatcher.getState(),
    appointment,
    context.dependencies.clock.getNowMs(),
  );
  let problem: PlanningProblem | null = null;
  for (const originPlaceId of new Set(days.map(({ origin }) => origin.id))) {
    if (!findRoute(appointment, originPlaceId)) {
      const originDays = days.filter(
        ({ origin }) => origin.id === originPlaceId,
      );
      problem =
        (await chooseOriginRoute(context, appointment, originDays)) ?? problem;
    }
  }
  return problem;
}

/** Waits for all days, so that no answer is lost to the failure of another request. */
async function loadDays(
  loader: SearchLoader,
  appointment: Appointment,
  days: ScheduledDay[],
  nowMs: number,
): Promise<boolean> {
  const results = await Promise.all(
    days.map((day) => {
      const route = findRoute(appointment, day.origin.id);
      const options = { localOnly: appointment.localOnly, nowMs };
      return route?.mode === "transit"
        ? resolveOrNull(loadDaySearches(loader, day, route, options))
        : undefined;
    }),
  );
  return !results.includes(null);
}

/** For a transfer of the next trip that is missed without a network. */
async function loadOnwardSearches(
  loader: SearchLoader,
  state: AppState,
  appointment: Appointment,
  nowMs: number,
): Promise<boolean> {
  const next = planAppointment(
    state,
    appointment,
    loader.getLoadedSearches(),
    nowMs,
  ).find(({ arriveByMs, plan }) => arriveByMs > nowMs && plan?.isConfirmed);
  if (!next?.plan) {
    return true;
  }
  const { connection } = next.plan;
  const { stopId, stopName } = getAlightingStop(connection);
  const results = await Promise.all(
    connection.legs
      .slice(1)
      .filter((leg) => !isSelfPaced(leg))
      .map(({ stopTimes: [transferStop], departureAtMs }) =>
        resolveOrNull(
          loader.loadSearch({
            date: next.date,
            from: { id: transferStop.stopId, name: transferStop.stopName },
            to: { id: stopId, name: stopName },
            search: {
              departAtMs: departureAtMs,
              localOnly: appointment.localOnly,
            },
          }),
        ),
      ),
  );
  return !results.includes(null);
}

/**
 * `probes` are fresh. A cached answer still holds if it is from their feed, whose version is a hash
 * of its content. A refusal names no feed, and holds if it is from `minFetchedAtMs` or later.
 */
function listCurrentSearches(
  cached: CachedSearch[],
  probes: CachedSearch[],
  minFetchedAtMs: number,
): CachedSearch[] {
  const feedVersion = probes.find(
    (probe) => probe.feedVersion !== null,
  )?.feedVersion;
  const current = cached.filter((search) =>
    search.feedVersion === null
      ? search.fetchedAtMs >= minFetchedAtMs
      : search.feedVersion === feedVersion,
  );
  return [...probes, ...current];
}

function isSameRequest(first: CachedSearch, second: CachedSearch): boolean {
  return (
    first.date === second.date &&
    first.fromStopId === second.fromStopId &&
    first.toStopId === second.toStopId &&
    "arriveByMs" in first.search === "arriveByMs" in second.search
  );
}

interface TimetableResult {
  /** What the cache should hold from now on. */
  searches: CachedSearch[];
  isComplete: boolean;
}

/**
 * Loads the searches that the appointment's ringing days lack. With `isRefresh`, the next day is
 * requested in any case, and tells whether the other cached days are outdated.
 */
export async function loadTimetable(
  { dependencies, dispatcher }: AppContext,
  appointment: Appointment,
  isRefresh: boolean,
): Promise<TimetableResult> {
  const { clock, publicApi, storage } = dependencies;
  const state = dispatcher.getState();
  const nowMs = clock.getNowMs();
  const today = getBerlinDate(nowMs);
  const cached = (await readSearches(storage, appointment.id)).filter(
    ({ date }) => date >= today,
  );
  const days = listRingingDays(state, appointment, nowMs).filter(
    ({ origin }) => findRoute(appointment, origin.id)?.mode === "transit",
  );

  const probeLoader = createSearchLoader(publicApi, nowMs);
  if (
    isRefresh &&
    !(await loadDays(probeLoader, appointment, days.slice(0, 1), nowMs))
  ) {
    return { searches: cached, isComplete: false };
  }
  const usable = isRefresh
    ? listCurrentSearches(
        cached,
        probeLoader.getLoadedSearches(),
        getLastNightlyReplanMs(state, nowMs),
      )
    : cached;
  const loader = createSearchLoader(publicApi, nowMs, usable);
  const isComplete =
    (await loadDays(loader, appointment, days, nowMs)) &&
    (await loadOnwardSearches(loader, state, appointment, nowMs));

  const loaded = loader.getLoadedSearches();
  // Today's searches outlive the arrival time, for a trip that runs late.
  const retained = cached.filter(
    (search) =>
      (!isComplete || (search.date === today && days[0]?.date !== today)) &&
      !loaded.some((other) => isSameRequest(search, other)),
  );
  return { searches: [...loaded, ...retained], isComplete };
}
