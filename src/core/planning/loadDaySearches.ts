import type { TransitRoute } from "../../models/Route";
import type { SearchLoader } from "./createSearchLoader";
import { getStopArriveByMs, listStopPairs } from "./routes";
import { getProxyDay, type ScheduledDay } from "./scheduledDays";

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
