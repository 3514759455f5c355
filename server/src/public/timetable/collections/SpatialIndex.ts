import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";
import KDBush from "kdbush";

/** Rounded down, so that a bounding box is never too small. */
const METERS_PER_DEGREE = 111_000;

/** Radius search over points given as parallel arrays of degrees. */
export class SpatialIndex {
  private readonly tree: KDBush;

  constructor(
    private readonly lats: ArrayLike<number>,
    private readonly lons: ArrayLike<number>,
  ) {
    this.tree = new KDBush(lats.length);
    for (let index = 0; index < lats.length; index++) {
      this.tree.add(lons[index], lats[index]);
    }
    this.tree.finish();
  }

  /** Indexes of the points within `radiusMeters`, nearest first. */
  findWithin(center: Coordinate, radiusMeters: number): number[] {
    const { lat, lon } = center;
    const latDelta = radiusMeters / METERS_PER_DEGREE;
    const polarLat = Math.min(Math.abs(lat) + latDelta, 90);
    const lonDelta = latDelta / Math.cos((polarLat * Math.PI) / 180);
    return this.tree
      .range(lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta)
      .map((index) => ({
        index,
        distanceMeters: getDistanceMeters(center, {
          lat: this.lats[index],
          lon: this.lons[index],
        }),
      }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
      .sort((left, right) => left.distanceMeters - right.distanceMeters)
      .map(({ index }) => index);
  }
}
