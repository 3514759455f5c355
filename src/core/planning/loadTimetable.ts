import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import { resolveOrNull } from "../api/resolveOrNull";
import type { AppContext } from "../state/Reconciler";
import { getBerlinDate } from "../time/berlinTime";
import type { CachedSearch } from "./CachedSearch";
import { getAlightingStop, isSelfPaced } from "./connections";
import { createSearchLoader, type SearchLoader } from "./createSearchLoader";
import { loadDaySearches } from "./loadDaySearches";
import { planAppointment } from "./planAppointment";
import { getLastNightlyReplanMs } from "./replanSchedule";
import { findRoute } from "./routes";
import { listRingingDays, type ScheduledDay } from "./scheduledDays";
import { readSearches } from "./searchCache";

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
