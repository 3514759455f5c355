import { ceilToMinute, floorToMinute, type Journey } from "./Journey";
import type { Router } from "./Router";
import type { SearchRequest } from "./SearchScope";

type JourneyRequest = Omit<SearchRequest, "startEpochSec" | "durationSec">;

const WINDOW_SEC = 6 * 3600;
const LONG_JOURNEY_SEC = WINDOW_SEC / 2;
/** The latest on-time journey and three before it. */
const MAX_ON_TIME_COUNT = 4;
const MAX_LATER_COUNT = 12;
const DEFAULT_HEADWAY_SEC = 300;
const RANGE_MARGIN_FACTOR = 1.2;
const RANGE_GROWTH_FACTOR = 3;

function estimateRangeSec(journeyCount: number, headwaySec: number): number {
  return ceilToMinute(journeyCount * headwaySec * RANGE_MARGIN_FACTOR);
}

/**
 * The first `count` departures from `startSec` to `endSec`, each with its fewest transfers. A range
 * is searched from its end, so each is only as long as the headway suggests.
 */
function findNextJourneys(
  router: Router,
  startSec: number,
  endSec: number,
  count: number,
  expectedHeadwaySec: number,
): Journey[] {
  const journeys: Journey[] = [];
  let rangeSec = estimateRangeSec(count, expectedHeadwaySec);
  let rangeStartSec = startSec;
  while (journeys.length < count && rangeStartSec <= endSec) {
    const rangeEndSec = Math.min(rangeStartSec + rangeSec, endSec + 60);
    const departures = [...router.findDepartures(rangeStartSec, rangeEndSec)];
    journeys.push(...departures.reverse().map(([journey]) => journey));
    rangeStartSec = rangeEndSec;
    const headwaySec = (rangeEndSec - startSec) / journeys.length;
    rangeSec =
      departures.length === 0
        ? rangeSec * RANGE_GROWTH_FACTOR
        : estimateRangeSec(count - journeys.length + 1, headwaySec);
  }
  return journeys.slice(0, count);
}

/**
 * The time by which the started search's window must grow. The window covers a journey from
 * departure to arrival, which bounds the wait at a transfer stop, but a long journey would
 * not fit.
 */
function getWindowExtensionSec(router: Router): number {
  const minDurationSec = router.getMinDurationSec() ?? 0;
  return minDurationSec > LONG_JOURNEY_SEC ? floorToMinute(minDurationSec) : 0;
}

/** The latest on-time journey with up to 3 before and 12 after it, sorted by departure. */
export function findJourneysArrivingBy(
  router: Router,
  request: JourneyRequest,
  arriveByEpochSec: number,
): Journey[] {
  const deadlineEpochSec = floorToMinute(arriveByEpochSec);
  let startEpochSec = ceilToMinute(arriveByEpochSec) - WINDOW_SEC;
  let durationSec = deadlineEpochSec + WINDOW_SEC - startEpochSec;
  router.startSearch({ ...request, startEpochSec, durationSec });
  const extensionSec = getWindowExtensionSec(router);
  if (extensionSec > 0) {
    startEpochSec -= extensionSec;
    durationSec += extensionSec;
    router.startSearch({ ...request, startEpochSec, durationSec });
  }
  const deadlineSec = deadlineEpochSec - startEpochSec;

  const onTimeJourneys: Journey[] = [];
  const lateJourneys: Journey[] = [];
  const afterDeadlineSec = deadlineSec + 60;
  for (const journeys of router.findDepartures(0, afterDeadlineSec)) {
    const onTimeJourney = journeys.find(
      ({ arrivalSec }) => arrivalSec <= deadlineSec,
    );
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
  const extensionSec = getWindowExtensionSec(router);
  if (extensionSec > 0) {
    const extendedSec = durationSec + extensionSec;
    router.startSearch({ ...request, startEpochSec, durationSec: extendedSec });
  }
  return findNextJourneys(
    router,
    0,
    durationSec,
    MAX_LATER_COUNT,
    DEFAULT_HEADWAY_SEC,
  );
}
