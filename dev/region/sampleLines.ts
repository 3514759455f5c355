import type { Coordinate } from "@startklar/api-schema/public";

import { toCoordinate } from "./sampleGeometry";
import type { SAMPLE_STOPS } from "./samplePlaces";

/** A call at a stop, with the minutes since the first stop. */
interface SampleCall {
  stopKey: keyof typeof SAMPLE_STOPS;
  offsetMin: number;
  /** A bend of the shape between the previous stop and this one. */
  via?: Coordinate;
}

export interface SampleLine {
  name: string;
  routeType: number;
  color: string;
  serviceId: "daily" | "weekdays" | "schoolDays";
  calls: SampleCall[];
  /** Departures from the first stop, and from the last one, in minutes after midnight. */
  outboundDeparturesMin: number[];
  inboundDeparturesMin: number[];
  /** Platform codes of the outbound and the inbound direction. */
  platforms: [string, string];
}

function toMinutes(time: string): number {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
}

function listDepartures(
  firstTime: string,
  lastTime: string,
  headwayMin: number,
): number[] {
  const firstMin = toMinutes(firstTime);
  const length = Math.floor((toMinutes(lastTime) - firstMin) / headwayMin) + 1;
  return Array.from({ length }, (_, index) => firstMin + index * headwayMin);
}

const ROUTE_TYPES = { tram: 0, bus: 3, longDistance: 101, regional: 106 };

export const SAMPLE_LINES: SampleLine[] = [
  {
    name: "62",
    routeType: ROUTE_TYPES.bus,
    color: "95276E",
    serviceId: "daily",
    calls: [
      { stopKey: "birkenhof", offsetMin: 0 },
      { stopKey: "lindenplatz", offsetMin: 3 },
      { stopKey: "goethestrasse", offsetMin: 5 },
      { stopKey: "krankenhaus", offsetMin: 7 },
      { stopKey: "seniorenzentrum", offsetMin: 9 },
      { stopKey: "marktkirche", offsetMin: 10, via: toCoordinate(0, -700) },
      { stopKey: "rathaus", offsetMin: 12 },
      { stopKey: "stadtpark", offsetMin: 15 },
      { stopKey: "muehlbach", offsetMin: 18, via: toCoordinate(0, 1000) },
      { stopKey: "schulzentrum", offsetMin: 21 },
      { stopKey: "hauptbahnhof", offsetMin: 25 },
    ],
    outboundDeparturesMin: listDepartures("04:58", "23:58", 20),
    inboundDeparturesMin: listDepartures("05:10", "23:50", 20),
    platforms: ["B", "A"],
  },
  {
    name: "3",
    routeType: ROUTE_TYPES.tram,
    color: "C62828",
    serviceId: "daily",
    calls: [
      { stopKey: "westerfeld", offsetMin: 0 },
      { stopKey: "theater", offsetMin: 3, via: toCoordinate(-800, 900) },
      { stopKey: "rathaus", offsetMin: 6, via: toCoordinate(-800, 0) },
      { stopKey: "stadtwerke", offsetMin: 8 },
      { stopKey: "hallenbad", offsetMin: 11, via: toCoordinate(1500, 0) },
      { stopKey: "sportpark", offsetMin: 14 },
    ],
    outboundDeparturesMin: listDepartures("05:09", "23:49", 20),
    inboundDeparturesMin: listDepartures("05:11", "23:51", 20),
    platforms: ["1", "2"],
  },
  {
    name: "65",
    routeType: ROUTE_TYPES.bus,
    color: "00796B",
    serviceId: "daily",
    calls: [
      { stopKey: "rosenweg", offsetMin: 0 },
      { stopKey: "nordfriedhof", offsetMin: 3 },
      { stopKey: "gewerbegebiet", offsetMin: 7, via: toCoordinate(1500, 2200) },
      { stopKey: "schulzentrum", offsetMin: 11 },
      { stopKey: "hauptbahnhof", offsetMin: 15 },
    ],
    outboundDeparturesMin: listDepartures("05:34", "22:04", 30),
    inboundDeparturesMin: listDepartures("05:55", "22:25", 30),
    platforms: ["B", "A"],
  },
  {
    name: "710",
    routeType: ROUTE_TYPES.bus,
    color: "F9A825",
    serviceId: "weekdays",
    calls: [
      { stopKey: "eichenrode", offsetMin: 0 },
      { stopKey: "moorhof", offsetMin: 6 },
      { stopKey: "kleinErlenbrueck", offsetMin: 12 },
      { stopKey: "hauptbahnhof", offsetMin: 18 },
      { stopKey: "schulzentrum", offsetMin: 22 },
    ],
    outboundDeparturesMin: listDepartures("05:48", "18:48", 60),
    inboundDeparturesMin: listDepartures("07:25", "19:25", 60),
    platforms: ["A", "B"],
  },
  {
    name: "711",
    routeType: ROUTE_TYPES.bus,
    color: "1565C0",
    serviceId: "schoolDays",
    calls: [
      { stopKey: "wiesenau", offsetMin: 0 },
      { stopKey: "alteZiegelei", offsetMin: 8 },
      { stopKey: "schulzentrum", offsetMin: 20, via: toCoordinate(2600, 1000) },
    ],
    outboundDeparturesMin: ["06:56", "07:46"].map(toMinutes),
    inboundDeparturesMin: ["13:20", "15:40"].map(toMinutes),
    platforms: ["A", "B"],
  },
  {
    name: "RE 2",
    routeType: ROUTE_TYPES.regional,
    color: "37474F",
    serviceId: "daily",
    calls: [
      { stopKey: "uelzen", offsetMin: 0 },
      { stopKey: "hauptbahnhof", offsetMin: 13 },
      { stopKey: "celle", offsetMin: 34 },
      { stopKey: "hannover", offsetMin: 62 },
    ],
    outboundDeparturesMin: listDepartures("05:17", "22:17", 60),
    inboundDeparturesMin: listDepartures("05:36", "23:36", 60),
    platforms: ["2", "1"],
  },
  {
    name: "ICE 583",
    routeType: ROUTE_TYPES.longDistance,
    color: "EC0016",
    serviceId: "daily",
    calls: [
      { stopKey: "lueneburg", offsetMin: 0 },
      { stopKey: "hauptbahnhof", offsetMin: 22 },
      { stopKey: "hannover", offsetMin: 54 },
    ],
    outboundDeparturesMin: listDepartures("06:28", "20:28", 120),
    inboundDeparturesMin: listDepartures("06:59", "20:59", 120),
    platforms: ["4", "3"],
  },
];
