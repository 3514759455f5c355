import { ceilToMinute, floorToMinute, type Journey } from "./Journey";
import type { Router } from "./Router";
import type { SearchRequest } from "./SearchScope";

type JourneyRequest = Omit<SearchRequest, "startEpochSec" | "durationSec">;

const WINDOW_SEC = 6 * 3600;
/** The latest on-time journey and three before it. */
const MAX_ON_TIME_COUNT = 4;
const MAX_LATER_COUNT = 12;
const DEFAULT_HEADWAY_SEC = 300;
const RANGE_MARGIN_FACTOR = 1.5;
const RANGE_GROWTH_FACTOR = 3;

/**
 * The first `count` departures from `startSec` to `endSec`, each with its fewest transfers. A range
 * is searched from its end, so the first is only as long as `expectedHeadwaySec` suggests.
 */
function findNextJourneys(
  router: Router,
  startSec: number,
  endSec: number,
  count: number,
  expectedHeadwaySec: number,
): Journey[] {
  const journeys: Journey[] = [];
  let rangeSec = ceilToMinute(count * expectedHeadwaySec * RANGE_MARGIN_FACTOR);
  let rangeStartSec = startSec;
  while (journeys.length < count && rangeStartSec <= endSec) {
    const rangeEndSec = Math.min(rangeStartSec + rangeSec, endSec + 60);
    const departures = [...router.findDepartures(rangeStartSec, rangeEndSec)];
    journeys.push(...departures.reverse().map(([journey]) => journey));
    rangeStartSec = rangeEndSec;
    rangeSec *= RANGE_GROWTH_FACTOR;
  }
  return journeys.slice(0, count);
}

/** The latest on-time journey with up to 3 before and 12 after it, sorted by departure. */
export function findJourneysArrivingBy(
  router: Router,
  request: JourneyRequest,
  arriveByEpochSec: number,
): Journey[] {
  const startEpochSec = ceilToMinute(arriveByEpochSec) - WINDOW_SEC;
  const deadlineSec = floorToMinute(arriveByEpochSec) - startEpochSec;
  const durationSec = deadlineSec + WINDOW_SEC;
  router.startSearch({ ...request, startEpochSec, durationSec });

  const onTimeJourneys: Journey[] = [];
  const lateJourneys: Journey[] = [];
  const afterDeadlineSec = deadlineSec + 60;
  for (const journeys of router.findDepartures(0, afterDeadlineSec)) {
    const onTimeJourney = journeys.find((j) => j.arrivalSec <= deadlineSec);
    if (!onTimeJourney) {
      lateJourneys.unshift(journeys[0]);
    } else if (onTimeJourneys.unshift(onTimeJourney) === MAX_ON_TIME_COUNT) {
      break;
    }
  }
  const journeys = [
    ...onTimeJourneys,
    ...lateJourneys.slice(0, MAX_LATER_COUNT),
  ];
  const missingCount = Math.max(MAX_LATER_COUNT - lateJourneys.length, 0);
  const headwaySec =
    (afterDeadlineSec - (journeys[0]?.departureSec ?? 0)) /
    Math.max(journeys.length, 1);
  return [
    ...journeys,
    ...findNextJourneys(
      router,
      afterDeadlineSec,
      durationSec,
      missingCount,
      headwaySec,
    ),
  ];
}

/** The next 12 journeys, sorted by departure. */
export function findJourneysDepartingAt(
  router: Router,
  request: JourneyRequest,
  departAtEpochSec: number,
): Journey[] {
  const startEpochSec = ceilToMinute(departAtEpochSec);
  const durationSec =
    floorToMinute(departAtEpochSec) + WINDOW_SEC - startEpochSec;
  router.startSearch({ ...request, startEpochSec, durationSec });
  return findNextJourneys(
    router,
    0,
    durationSec,
    MAX_LATER_COUNT,
    DEFAULT_HEADWAY_SEC,
  );
}
