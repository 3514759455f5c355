import type {
  RealtimeResponse,
  RealtimeStop,
} from "@startklar/api-schema/public";

import type { Leg, StopTime } from "../../../models/Connection";
import type { LegRealtime } from "../../../models/TripProgress";

/** A loop calls at one stop twice, so the call nearest to the scheduled time is the one meant. */
function findCall(
  calls: RealtimeStop[],
  { stopId, timeMs }: StopTime,
): RealtimeStop | undefined {
  const getOffsetMs = (call: RealtimeStop) =>
    Math.abs(Date.parse(call.scheduledDepartureAt) - timeMs);
  return calls
    .filter((call) => call.stopId === stopId)
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second))[0];
}

/** Narrows the realtime data of a whole trip to the stops of `leg`. */
export function toLegRealtime(
  leg: Leg,
  response: RealtimeResponse,
): LegRealtime {
  const calls = leg.stopTimes.map((stopTime) =>
    findCall(response.stops, stopTime),
  );
  const [boardingCall] = calls;
  const lastIndex = calls.length - 1;
  return {
    tripId: leg.tripId,
    isCancelled:
      response.cancelled ||
      boardingCall?.cancelled === true ||
      calls[lastIndex]?.cancelled === true,
    delaysSec: calls.map(
      (call, index) =>
        (index === lastIndex ? call?.arrivalDelaySec : null) ??
        call?.delaySec ??
        0,
    ),
    platform: boardingCall?.platform ?? null,
    isPlatformChanged: boardingCall?.platformChanged ?? false,
  };
}
