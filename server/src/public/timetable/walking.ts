const WALKING_METERS_PER_SEC = 1.2;
const STATION_CHANGE_SEC = 60;

/** The time to walk a straight line between two platforms. */
export function getWalkDurationSec(
  distanceMeters: number,
  isStationChange: boolean,
): number {
  const walkSec = Math.ceil(distanceMeters / WALKING_METERS_PER_SEC);
  return walkSec + (isStationChange ? STATION_CHANGE_SEC : 0);
}
