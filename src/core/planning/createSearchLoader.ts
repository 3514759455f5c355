import isEqual from "fast-deep-equal";

import type { StopReference } from "../../models/Connection";
import type { ConnectionSearch, TimetableSource } from "../api/PublicApi";
import { RequestRefusedError } from "../api/requestJson";
import type { CachedSearch } from "./CachedSearch";
import { compactConnection } from "./connections";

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
