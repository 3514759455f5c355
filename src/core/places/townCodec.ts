import {
  type Coordinate,
  FEDERAL_STATES,
  type FederalState,
  federalStateSchema,
} from "@startklar/api-schema/public";

// The list is one string of records: federal state (1 digit), latitude (2), longitude (2), name.
// It is ASCII, since Hermes stores any other string at two bytes a character.

const RECORD_SEPARATOR = ";";
const RADIX = 36;
/** Two digits from `GRID_ORIGIN` cover Germany, to within 550 m. */
const GRID_STEP_DEGREES = 0.008;
const GRID_ORIGIN = { lat: 47, lon: 5.5 };

export interface Town extends Coordinate {
  name: string;
  federalState: FederalState;
}

function encodeDegrees(offsetDegrees: number): string {
  return Math.round(offsetDegrees / GRID_STEP_DEGREES)
    .toString(RADIX)
    .padStart(2, "0");
}

function decodeDegrees(digits: string): number {
  return parseInt(digits, RADIX) * GRID_STEP_DEGREES;
}

export function encodeTowns(towns: Town[]): string {
  return towns
    .map(({ federalState, lat, lon, name }) =>
      [
        FEDERAL_STATES.indexOf(federalState).toString(RADIX),
        encodeDegrees(lat - GRID_ORIGIN.lat),
        encodeDegrees(lon - GRID_ORIGIN.lon),
        name.replace(/[^ -~]/g, encodeURIComponent),
      ].join(""),
    )
    .join(RECORD_SEPARATOR);
}

export function decodeTowns(encodedTowns: string): Town[] {
  return decodeURIComponent(encodedTowns)
    .split(RECORD_SEPARATOR)
    .map((record) => ({
      federalState: federalStateSchema.parse(
        FEDERAL_STATES[parseInt(record.slice(0, 1), RADIX)],
      ),
      lat: GRID_ORIGIN.lat + decodeDegrees(record.slice(1, 3)),
      lon: GRID_ORIGIN.lon + decodeDegrees(record.slice(3, 5)),
      name: record.slice(5),
    }));
}
