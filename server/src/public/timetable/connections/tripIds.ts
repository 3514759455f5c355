/** A public trip ID names one compiled trip on one service date. */
interface TripIdParts {
  feedVersion: string;
  epochDay: number;
  trip: number;
}

export function formatTripId({
  feedVersion,
  epochDay,
  trip,
}: TripIdParts): string {
  return `${feedVersion}-${epochDay}-${trip}`;
}

export function parseTripId(tripId: string): TripIdParts | null {
  const match = /^(\w+)-(\d{1,7})-(\d{1,9})$/.exec(tripId);
  return (
    match && {
      feedVersion: match[1],
      epochDay: Number(match[2]),
      trip: Number(match[3]),
    }
  );
}
