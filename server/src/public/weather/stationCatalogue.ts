import type { Coordinate } from "@startklar/api-schema/public";

export interface WeatherStation extends Coordinate {
  id: string;
}

/** ID, ICAO code, name (which can hold spaces), latitude, longitude and an optional elevation. */
const STATION_LINE =
  /^(?<id>\w{1,5})\s.*\s(?<lat>-?\d+\.\d\d)\s+(?<lon>-?\d+\.\d\d)(\s+-?\d+)?$/;
const HEADER_LINE = /^ID\s+ICAO\s+NAME\s+LAT\s+LON/;

/** The catalogue's `52.28` means 52 degrees and 28 minutes. */
function parseDegreesAndMinutes(text: string): number {
  const [degrees, minutes] = text.split(".").map(Number);
  return (text.startsWith("-") ? -1 : 1) * (Math.abs(degrees) + minutes / 60);
}

/** Parses DWD's `mosmix_stationskatalog.cfg`. */
export function parseStationCatalogue(text: string): WeatherStation[] {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  const headerIndex = lines.findIndex((line) => HEADER_LINE.test(line));
  if (headerIndex === -1) {
    throw new Error('lacks the header line "ID ICAO NAME LAT LON ELEV"');
  }
  return lines.flatMap((line, lineIndex) => {
    if (lineIndex <= headerIndex || /^[-\s]*$/.test(line)) {
      return [];
    }
    const fields = STATION_LINE.exec(line)?.groups;
    if (!fields) {
      throw new Error(`line ${lineIndex + 1}: "${line}" is not a station`);
    }
    return {
      id: fields.id,
      lat: parseDegreesAndMinutes(fields.lat),
      lon: parseDegreesAndMinutes(fields.lon),
    };
  });
}
