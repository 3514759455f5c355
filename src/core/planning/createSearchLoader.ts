import isEqual from "fast-deep-equal";

import type { StopReference } from "../../models/Connection";
import type { TransitRoute } from "../../models/Route";
import type { ConnectionSearch, TimetableSource } from "../api/PublicApi";
import { RequestRefusedError } from "../api/requestJson";
import type { CachedSearch } from "./CachedSearch";
import { compactConnection } from "./connections";
import { getStopArriveByMs } from "./planDay";
import { listStopPairs } from "./routes";
import { getProxyDay, type ScheduledDay } from "./scheduledDays";

interface SearchRequest {
  date: string;
  from: StopReference;
  to: StopReference;
  search: ConnectionSearch;
}

export interface SearchLoader {
  /** Answers from the cache where it can. Rejects with `ServerUnavailableError`. */
  loadSearch(request: SearchRequest): Promise<CachedSearch>;
  /** Every search that was asked for and answered. */
  getLoadedSearches(): CachedSearch[];
}

/** A refusal, such as a date outside the feed or an unknown stop, is an answer without connections. */
export async function fetchSearch(
  source: TimetableSource,
  { date, from, to, search }: SearchRequest,
  nowMs: number,
): Promise<CachedSearch> {
  const request = {
    date,
    fromStopId: from.id,
    toStopId: to.id,
    search,
    fetchedAtMs: nowMs,
  };
  try {
    const { feedVersion, connections } = await source.findConnections(
      from,
      to,
      search,
    );
    return {
      ...request,
      feedVersion,
      isDateOutOfRange: false,
      connections: connections.map(compactConnection),
    };
  } catch (error) {
    if (error instanceof RequestRefusedError) {
      return {
        ...request,
        feedVersion: null,
        isDateOutOfRange: error.code === "date_out_of_range",
        connections: [],
      };
    }
    throw error;
  }
}

export function createSearchLoader(
  source: TimetableSource,
  nowMs: number,
  cachedSearches: CachedSearch[] = [],
): SearchLoader {
  const loadedSearches = new Set<CachedSearch>();
  return {
    async loadSearch(request) {
      const search =
        [...loadedSearches, ...cachedSearches].find(
          (item) =>
            item.fromStopId === request.from.id &&
            item.toStopId === request.to.id &&
            isEqual(item.search, request.search),
        ) ?? (await fetchSearch(source, request, nowMs));
      loadedSearches.add(search);
      return search;
    },
    getLoadedSearches: () => [...loadedSearches],
  };
}

/** Tries the stop pairs until one is on time. Resolves to whether the timetable covers the day. */
async function loadStopPairs(
  loader: SearchLoader,
  day: ScheduledDay,
  route: TransitRoute,
  localOnly: boolean,
): Promise<boolean> {
  for (const pair of listStopPairs(route)) {
    const arriveByMs = getStopArriveByMs(day.arriveByMs, pair);
    const { connections, isDateOutOfRange } = await loader.loadSearch({
      date: day.date,
      ...pair,
      search: { arriveByMs, localOnly },
    });
    if (
      isDateOutOfRange ||
      connections.some(({ arrivalAtMs }) => arrivalAtMs <= arriveByMs)
    ) {
      return !isDateOutOfRange;
    }
  }
  return true;
}

/** Loads what `planDay` needs, or the day's proxy if the timetable ends before it. */
export async function loadDaySearches(
  loader: SearchLoader,
  day: ScheduledDay,
  route: TransitRoute,
  { localOnly, nowMs }: { localOnly: boolean; nowMs: number },
): Promise<void> {
  if (!(await loadStopPairs(loader, day, route, localOnly))) {
    await loadStopPairs(loader, getProxyDay(day, nowMs), route, localOnly);
  }
}
