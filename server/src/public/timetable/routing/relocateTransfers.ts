import type { TimetableArrays } from "../storage/TimetableData";
import type { Journey, Ride } from "./Journey";
import type { TripTimes } from "./TripTimes";

/** The calls at which changing from `from` to `to` leaves the most time to spare. */
function findSafestTransfer(
  arrays: TimetableArrays,
  tripTimes: TripTimes,
  from: Ride,
  to: Ride,
) {
  const { callStops, patternCallOffsets, transferOffsets, tripPatterns } =
    arrays;
  const fromFirstCall = patternCallOffsets[tripPatterns[from.trip]];
  const fromEndCall = patternCallOffsets[tripPatterns[from.trip] + 1];
  const toFirstCall = patternCallOffsets[tripPatterns[to.trip]];
  const boardingCallsByStop = new Map<number, number>();
  for (let call = toFirstCall; call < to.alightingCall; call++) {
    if (arrays.callBoardingFlags[call]) {
      boardingCallsByStop.set(callStops[call], call);
    }
  }

  let safest = {
    alightingCall: from.alightingCall,
    boardingCall: to.boardingCall,
    slackSec: -1,
  };
  for (let call = from.boardingCall + 1; call < fromEndCall; call++) {
    const stop = callStops[call];
    const arrivalSec =
      from.day.offsetSec +
      tripTimes.getArrivalSec(from.trip, call - fromFirstCall);
    for (let i = transferOffsets[stop]; i < transferOffsets[stop + 1]; i++) {
      const boardingCall = boardingCallsByStop.get(arrays.transferTargets[i]);
      if (boardingCall !== undefined && arrays.callAlightingFlags[call]) {
        const departureSec =
          to.day.offsetSec +
          tripTimes.getDepartureSec(to.trip, boardingCall - toFirstCall);
        const slackSec =
          departureSec - arrivalSec - arrays.transferDurationsSec[i];
        if (slackSec > safest.slackSec) {
          safest = { alightingCall: call, boardingCall, slackSec };
        }
      }
    }
  }
  return safest;
}

/**
 * Lists a journey's rides in order. Where two of its trips meet more than once, the search takes
 * any transfer that works; this moves it to where a delay is least likely to break it.
 */
export function relocateTransfers(
  arrays: TimetableArrays,
  tripTimes: TripTimes,
  { lastRide }: Journey,
): Ride[] {
  const rides: Ride[] = [];
  for (let ride: Ride | null = lastRide; ride; ride = ride.previous) {
    // Journeys share their earlier rides, so each is copied.
    rides.unshift({ ...ride });
  }
  for (let index = 1; index < rides.length; index++) {
    const from = rides[index - 1];
    const to = rides[index];
    const transfer = findSafestTransfer(arrays, tripTimes, from, to);
    from.alightingCall = transfer.alightingCall;
    to.boardingCall = transfer.boardingCall;
  }
  return rides;
}
