import {
  type Coordinate,
  type FederalState,
  formatStopId,
  type PlaceSearchResult,
} from "@startklar/api-schema/public";

import { SAMPLE_CENTER, toCoordinate } from "./sampleGeometry";

export const SAMPLE_TOWN = {
  name: "Erlenbrück",
  postcode: "29399",
  federalState: "NI" as FederalState,
  ...SAMPLE_CENTER,
};

export interface SamplePlace extends Coordinate {
  kind: PlaceSearchResult["kind"];
  name: string;
  /** Street and house number. */
  address: string;
}

function createPlace(
  kind: SamplePlace["kind"],
  name: string,
  address: string,
  position: Coordinate,
): SamplePlace {
  return { kind, name, address, ...position };
}

function createAddress(address: string, position: Coordinate): SamplePlace {
  return createPlace("address", address, address, position);
}

export const SAMPLE_PLACES = {
  /** 6 minutes from Lindenplatz. */
  home: createAddress("Ahornweg 12", toCoordinate(-2100, -470)),
  /** 3 minutes from Rosenweg; bus 65 goes to the school. */
  secondHome: createAddress("Rosenweg 4", toCoordinate(-820, 2290)),
  /** Served by the hourly bus 710, Monday to Friday. */
  villageHome: createAddress("Dorfstraße 7", toCoordinate(7620, 5300)),
  /** Served by bus 711, on school days only. */
  farmHome: createAddress("Hinter den Höfen 2", toCoordinate(6600, -3150)),
  /** No stop within 6 km. */
  remoteHome: createAddress("Forsthaus 1", toCoordinate(-8000, 5500)),
  /** 4 minutes from Schulzentrum. */
  school: createPlace(
    "school",
    "Marie-Curie-Schule",
    "Schulstraße 1",
    toCoordinate(1620, 1155),
  ),
  /** From home: bus 62, then tram 3 from Rathaus. */
  sportsGround: createPlace(
    "poi",
    "Sportplatz TSV Erlenbrück",
    "Am Sportpark 3",
    toCoordinate(1700, -1650),
  ),
  /** Between home and Lindenplatz. */
  bakery: createPlace(
    "poi",
    "Bäckerei Brandt",
    "Ahornweg 2",
    toCoordinate(-2080, -660),
  ),
  /** Near enough to home that walking beats the bus. */
  musicSchool: createPlace(
    "school",
    "Musikschule Erlenbrück",
    "Goethestraße 41",
    toCoordinate(-1700, -660),
  ),
  office: createPlace(
    "poi",
    "Stadtwerke Erlenbrück",
    "Lange Straße 58",
    toCoordinate(860, 110),
  ),
};

export interface SampleStop extends Coordinate {
  /** The public API's stop ID. */
  id: string;
  name: string;
}

function createStop(name: string, position: Coordinate): SampleStop {
  return { id: formatStopId(position), name, ...position };
}

export const SAMPLE_STOPS = {
  birkenhof: createStop("Birkenhof", toCoordinate(-3100, -700)),
  lindenplatz: createStop("Lindenplatz", toCoordinate(-1900, -700)),
  goethestrasse: createStop("Goethestraße", toCoordinate(-1350, -700)),
  krankenhaus: createStop("Kreiskrankenhaus", toCoordinate(-850, -700)),
  seniorenzentrum: createStop(
    "Seniorenzentrum St. Elisabeth/Annette-von-Droste-Hülshoff-Straße",
    toCoordinate(-350, -700),
  ),
  marktkirche: createStop("Marktkirche", toCoordinate(0, -450)),
  rathaus: createStop("Rathaus", toCoordinate(0, 0)),
  stadtpark: createStop("Stadtpark", toCoordinate(0, 700)),
  muehlbach: createStop("Am Mühlbach", toCoordinate(700, 1000)),
  schulzentrum: createStop("Schulzentrum", toCoordinate(1500, 1000)),
  hauptbahnhof: createStop("Hauptbahnhof", toCoordinate(2600, 1000)),
  westerfeld: createStop("Westerfeld", toCoordinate(-1700, 900)),
  theater: createStop("Theater", toCoordinate(-800, 450)),
  stadtwerke: createStop("Stadtwerke", toCoordinate(800, 0)),
  hallenbad: createStop("Hallenbad", toCoordinate(1500, -600)),
  sportpark: createStop("Sportpark", toCoordinate(1500, -1500)),
  rosenweg: createStop("Rosenweg", toCoordinate(-700, 2200)),
  nordfriedhof: createStop("Nordfriedhof", toCoordinate(300, 2200)),
  gewerbegebiet: createStop("Gewerbegebiet Nord", toCoordinate(1500, 2000)),
  eichenrode: createStop("Eichenrode Dorfplatz", toCoordinate(7500, 5200)),
  moorhof: createStop("Abzw. Moorhof", toCoordinate(5500, 3500)),
  kleinErlenbrueck: createStop("Klein Erlenbrück", toCoordinate(3800, 2200)),
  wiesenau: createStop("Wiesenau Feuerwehr", toCoordinate(6500, -3000)),
  alteZiegelei: createStop("Alte Ziegelei", toCoordinate(4200, -1200)),
  hannover: createStop("Hannover Hbf", { lat: 52.37676, lon: 9.74102 }),
  celle: createStop("Celle", { lat: 52.62117, lon: 10.0627 }),
  uelzen: createStop("Uelzen", { lat: 52.96978, lon: 10.55306 }),
  lueneburg: createStop("Lüneburg", { lat: 53.24966, lon: 10.41989 }),
};

export interface SampleStreet {
  name: string;
  path: Coordinate[];
}

function createStreet(
  name: string,
  ...offsets: [eastMeters: number, northMeters: number][]
): SampleStreet {
  return { name, path: offsets.map((offset) => toCoordinate(...offset)) };
}

export const SAMPLE_STREETS = [
  createStreet("Goethestraße", [-3400, -700], [0, -700]),
  createStreet("Ahornweg", [-2100, -700], [-2100, 200]),
  createStreet("Marktstraße", [0, -1300], [0, 2200]),
  createStreet("Am Mühlbach", [0, 1000], [1500, 1000]),
  createStreet("Bahnhofstraße", [1500, 1000], [2600, 1000]),
  createStreet("Schulstraße", [1500, 0], [1500, 2200]),
  createStreet("Lange Straße", [-800, 0], [1500, 0]),
  createStreet("Theaterwall", [-800, -700], [-800, 900], [-1900, 900]),
  createStreet("Am Sportpark", [1500, 0], [1500, -1650], [1900, -1650]),
  createStreet("Rosenweg", [-1000, 2200], [1500, 2200]),
  createStreet(
    "Dorfstraße",
    [2600, 1000],
    [3800, 2200],
    [5500, 3500],
    [7500, 5200],
    [7800, 5450],
  ),
  createStreet(
    "Hinter den Höfen",
    [2600, 1000],
    [4200, -1200],
    [6500, -3000],
    [6700, -3250],
  ),
];
