import {
  type Coordinate,
  getDistanceMeters,
  getLonScale,
  METERS_PER_DEGREE_LAT,
} from "@startklar/api-schema/public";
import KDBush from "kdbush";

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
    const latDelta = radiusMeters / METERS_PER_DEGREE_LAT;
    const polarLat = Math.min(Math.abs(lat) + latDelta, 90);
    const lonDelta = latDelta / getLonScale(polarLat);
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
