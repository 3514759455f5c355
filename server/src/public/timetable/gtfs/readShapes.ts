import { GroupedRows } from "../collections/GroupedRows";
import {
  IntegerPool,
  NOT_FOUND,
  type TextPool,
} from "../collections/InternPool";
import { SHAPE_UNITS_PER_DEGREE } from "../storage/TimetableData";
import type { FeedReader } from "./FeedReader";

export interface FeedShapes {
  /** Each entry alternates latitude and longitude, in `SHAPE_UNITS_PER_DEGREE`. */
  shapePoints: IntegerPool;
  /** Parallel to `shapeIds`: the entry of `shapePoints`, which is empty for an undefined shape. */
  shapeEntries: number[];
}

const POINT_SEQUENCE = 0;
const LAT = 1;
const LON = 2;
const COLUMN_COUNT = 3;

/** Reads the shapes that trips refer to. */
export async function readShapes(
  reader: FeedReader,
  shapeIds: TextPool,
): Promise<FeedShapes> {
  const points = new GroupedRows(shapeIds.size, COLUMN_COUNT);
  const values = new Int32Array(COLUMN_COUNT);
  await reader.readOptionalTable(
    {
      fileName: "shapes.txt",
      requiredColumns: [
        "shape_id",
        "shape_pt_lat",
        "shape_pt_lon",
        "shape_pt_sequence",
      ],
    },
    (row) => {
      const shape = row.findId("shape_id", shapeIds);
      if (shape !== NOT_FOUND) {
        const lat = row.getDegrees("shape_pt_lat", 90);
        const lon = row.getDegrees("shape_pt_lon", 180);
        values[POINT_SEQUENCE] = row.getInteger("shape_pt_sequence");
        values[LAT] = Math.round(lat * SHAPE_UNITS_PER_DEGREE);
        values[LON] = Math.round(lon * SHAPE_UNITS_PER_DEGREE);
        points.addRow(shape, values);
      }
    },
  );

  const shapePoints = new IntegerPool();
  const shapeEntries = Array.from({ length: shapeIds.size }, (_, shape) => {
    const rows = points.getSortedRows(shape);
    const entry = new Int32Array(rows.length * 2);
    rows.forEach((row, index) => {
      entry[index * 2] = points.getValue(row, LAT);
      entry[index * 2 + 1] = points.getValue(row, LON);
    });
    return shapePoints.internRange(entry, 0, entry.length);
  });
  return { shapePoints, shapeEntries };
}
