import { encode } from "@googlemaps/polyline-codec";
import fc from "fast-check";

import { encodePolyline } from "../../../../../server/src/public/timetable/connections/encodePolyline";

it("encodes any path as Google's codec does", () => {
  const point = fc.tuple(
    fc.integer({ min: -9_000_000, max: 9_000_000 }),
    fc.integer({ min: -18_000_000, max: 18_000_000 }),
  );
  fc.assert(
    fc.property(fc.array(point), (points) => {
      const path = points.map(([lat, lon]) => [lat / 1e5, lon / 1e5]);
      expect(encodePolyline(points.flat())).toBe(encode(path));
    }),
    { seed: 1 },
  );
});
