import type { Place } from "../../models/Place";
import type { DirectRoute, Route, RouteStop } from "../../models/Route";
import type { PublicApi } from "../api/PublicApi";
import { resolveOrNull } from "../api/resolveOrNull";
import { isSameLocation } from "../places/placeSelectors";
import { getBerlinDate } from "../time/berlinTime";
import { MINUTE_MS } from "../time/units";
import { countTransfers } from "./connections";
import { fetchSearch } from "./createSearchLoader";
import {
  buildDirectRoute,
  getStopArriveByMs,
  getWalkTimes,
  listStopPairs,
  type StopPair,
} from "./routes";
import { getProxyDay, type ScheduledDay } from "./scheduledDays";
import {
  buildCandidates,
  type Candidate,
  selectCandidate,
} from "./selectConnection";
import { estimateTravelMin } from "./travelEstimates";

/** No ride beats a walk this short, so it needs no request. */
const SHORT_WALK_MIN = 5;
/** A walk up to this long is proposed where no ride is on time. */
const MAX_FALLBACK_WALK_MIN = 30;
const MAX_STOP_WALK_MIN = 45;
const COMPARED_STOP_COUNT = 4;
/** A transfer is proposed where it saves a longer walk than this. */
const TRANSFER_EFFORT_MIN = 10;
/** A date without an on-time ride costs one request per pair of stops that the route keeps. */
const OTHER_STOP_COUNT = 2;

interface RouteRequest {
  origin: Place;
  destination: Place;
  arriveByMs: number;
  localOnly: boolean;
  nowMs: number;
  /** Its walk times, which may have been learned, replace the estimates. */
  formerRoute?: Route;
}

export type RouteFailure =
  | { outcome: "noStopNearby"; placeId: string }
  | { outcome: "sameLocation" | "noConnection" | "unreachable" };

export type RouteChoice = { outcome: "chosen"; route: Route } | RouteFailure;

/** The stops within walking distance, nearest first. Rejects as `requestJson` does. */
export async function findRouteStops(
  publicApi: PublicApi,
  place: Place,
): Promise<RouteStop[]> {
  return (await publicApi.findNearbyStops(place))
    .map((stop) => ({
      id: stop.id,
      name: stop.name,
      walkMin: estimateTravelMin("walk", place, stop),
    }))
    .filter(({ walkMin }) => walkMin <= MAX_STOP_WALK_MIN)
    .sort((first, second) => first.walkMin - second.walkMin);
}

function getEffortMin({ connection, walkTimes }: Candidate): number {
  return (
    walkTimes.walkToStopMin +
    walkTimes.walkFromStopMin +
    countTransfers(connection.template) * TRANSFER_EFFORT_MIN
  );
}

async function findBestRide(
  publicApi: PublicApi,
  pairs: StopPair[],
  { arriveByMs, localOnly, nowMs }: RouteRequest,
): Promise<(Candidate & StopPair) | undefined> {
  const groups = await Promise.all(
    pairs.map(async (pair) => {
      const search = {
        arriveByMs: getStopArriveByMs(arriveByMs, pair),
        localOnly,
      };
      const { connections } = await fetchSearch(
        publicApi,
        { date: getBerlinDate(arriveByMs), ...pair, search },
        nowMs,
      );
      return buildCandidates(connections, getWalkTimes(pair)).map(
        (candidate) => ({ ...candidate, ...pair }),
      );
    }),
  );
  const rides = groups.flatMap(
    (group) => selectCandidate(group, arriveByMs) ?? [],
  );
  const latestRide = selectCandidate(rides, arriveByMs);
  if (!latestRide || latestRide.arriveEstimateMs > arriveByMs) {
    return latestRide;
  }
  // Pairs that share the first vehicle leave together, however far from the destination they end.
  return rides
    .filter(
      ({ leaveAtMs, arriveEstimateMs }) =>
        leaveAtMs === latestRide.leaveAtMs && arriveEstimateMs <= arriveByMs,
    )
    .sort((first, second) => getEffortMin(first) - getEffortMin(second))[0];
}

/** Makes `stop` the chosen one, and keeps the first others of `stops` as fallbacks. */
export function chooseStop(
  stops: RouteStop[],
  stop: RouteStop,
): [RouteStop, ...RouteStop[]] {
  return [
    stop,
    ...stops.filter(({ id }) => id !== stop.id).slice(0, OTHER_STOP_COUNT),
  ];
}

function getWalkRoute({
  origin,
  destination,
  formerRoute,
}: RouteRequest): DirectRoute {
  return formerRoute?.mode === "walk"
    ? formerRoute
    : buildDirectRoute("walk", origin, destination);
}

async function compareStopPairs(
  publicApi: PublicApi,
  request: RouteRequest,
): Promise<RouteChoice> {
  const { origin, destination, arriveByMs, formerRoute } = request;
  const formerTransitRoute =
    formerRoute?.mode === "transit" ? formerRoute : undefined;
  const findNearestStops = async (
    place: Place,
    formerStops: RouteStop[] = [],
  ) =>
    (await findRouteStops(publicApi, place))
      .slice(0, COMPARED_STOP_COUNT)
      .map((stop) => formerStops.find(({ id }) => id === stop.id) ?? stop);
  const [originStops, destinationStops] = await Promise.all([
    findNearestStops(origin, formerTransitRoute?.originStops),
    findNearestStops(destination, formerTransitRoute?.destinationStops),
  ]);
  const ride = await findBestRide(
    publicApi,
    listStopPairs({ originStops, destinationStops }),
    request,
  );
  const walk = getWalkRoute(request);
  const maxWalkMin =
    ride && ride.arriveEstimateMs <= arriveByMs
      ? (ride.arriveEstimateMs - ride.leaveAtMs) / MINUTE_MS
      : MAX_FALLBACK_WALK_MIN;
  if (walk.durationMin <= maxWalkMin) {
    return { outcome: "chosen", route: walk };
  }
  if (originStops.length === 0 || destinationStops.length === 0) {
    return {
      outcome: "noStopNearby",
      placeId: originStops.length === 0 ? origin.id : destination.id,
    };
  }
  if (!ride) {
    return { outcome: "noConnection" };
  }
  return {
    outcome: "chosen",
    route: {
      mode: "transit",
      originPlaceId: origin.id,
      destinationPlaceId: destination.id,
      originStops: chooseStop(originStops, ride.from),
      destinationStops: chooseStop(destinationStops, ride.to),
    },
  };
}

/** The stop pair with the latest leave time, or a walk where that is faster. */
async function chooseRoute(
  publicApi: PublicApi,
  request: RouteRequest,
): Promise<RouteChoice> {
  if (isSameLocation(request.origin, request.destination)) {
    return { outcome: "sameLocation" };
  }
  const walk = getWalkRoute(request);
  if (walk.durationMin <= SHORT_WALK_MIN) {
    return { outcome: "chosen", route: walk };
  }
  return (
    (await resolveOrNull(compareStopPairs(publicApi, request))) ?? {
      outcome: "unreachable",
    }
  );
}

/** Chooses on `day`, and on its proxy if the timetable has no ride then. */
export async function chooseDayRoute(
  publicApi: PublicApi,
  day: ScheduledDay,
  options: Pick<RouteRequest, "localOnly" | "nowMs" | "formerRoute">,
): Promise<RouteChoice> {
  const dayChoice = await chooseRoute(publicApi, { ...day, ...options });
  const proxyDay = getProxyDay(day, options.nowMs);
  const choice =
    dayChoice.outcome === "noConnection" && proxyDay.date !== day.date
      ? await chooseRoute(publicApi, { ...proxyDay, ...options })
      : dayChoice;
  return choice.outcome === "chosen"
    ? { ...choice, route: { ...choice.route, isProposed: true } }
    : choice;
}
