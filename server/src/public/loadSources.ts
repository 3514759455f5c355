import type { SourcesResponse } from "@startklar/api-schema/public";

import type { Clock } from "../shared/Clock";
import type { Logger } from "../shared/logger";
import { readOperatorFile } from "./io/operatorFiles";
import { createPhotonGeocoder } from "./places/createPhotonGeocoder";
import { createPlaceIndexCache } from "./places/createPlaceIndexCache";
import { parseFederalStates } from "./places/federalStates";
import { parsePostcodes } from "./places/postcodes";
import type { PublicConfiguration } from "./publicConfiguration";
import type { PublicServerDependencies } from "./PublicServerDependencies";
import { readSchoolHolidays } from "./schoolHolidays/readSchoolHolidays";
import { createMosmixSource } from "./weather/createMosmixSource";
import { parseStationCatalogue } from "./weather/stationCatalogue";

type Credit = SourcesResponse["credits"][number];

type Sources = Pick<
  PublicServerDependencies,
  | "credits"
  | "findFederalState"
  | "geocoder"
  | "getPlaceIndex"
  | "schoolHolidays"
  | "weatherSource"
>;

const OPTIONAL_SOURCES: [keyof PublicConfiguration, Credit["kind"], string][] =
  [
    ["PHOTON_URL", "places", "© OpenStreetMap-Mitwirkende (ODbL)"],
    ["POSTCODES_PATH", "places", "GeoNames (CC BY 4.0)"],
    ["FEDERAL_STATES_PATH", "federalStates", "© GeoBasis-DE / BKG"],
    ["MOSMIX_URL_TEMPLATE", "weather", "Quelle: Deutscher Wetterdienst"],
    ["SCHOOL_HOLIDAYS_DIRECTORY", "schoolHolidays", "OpenHolidays API (ODbL)"],
  ];

function listCredits(configuration: PublicConfiguration): Credit[] {
  const credits = OPTIONAL_SOURCES.filter(([name]) => configuration[name]).map(
    ([, kind, text]) => ({ kind, text }),
  );
  const { REALTIME_URL, REALTIME_CREDIT } = configuration;
  return REALTIME_URL && REALTIME_CREDIT
    ? [{ kind: "realtime", text: REALTIME_CREDIT }, ...credits]
    : credits;
}

async function loadWeatherSource(
  configuration: PublicConfiguration,
  clock: Clock,
  logger: Logger,
): Promise<Sources["weatherSource"]> {
  const { MOSMIX_STATIONS_PATH, MOSMIX_URL_TEMPLATE: urlTemplate } =
    configuration;
  if (!MOSMIX_STATIONS_PATH || !urlTemplate) {
    return undefined;
  }
  const stations = await readOperatorFile(
    MOSMIX_STATIONS_PATH,
    parseStationCatalogue,
    "latin1",
  );
  return createMosmixSource({ urlTemplate, stations, clock, logger });
}

/** Loads the configured sources that do not depend on the timetable. A bad file rejects. */
export async function loadSources(
  configuration: PublicConfiguration,
  clock: Clock,
  logger: Logger,
): Promise<Sources> {
  const {
    FEDERAL_STATES_PATH,
    PHOTON_URL,
    POSTCODES_PATH,
    SCHOOL_HOLIDAYS_DIRECTORY,
  } = configuration;
  const unsetVariables = [
    "REALTIME_URL" as const,
    ...OPTIONAL_SOURCES.map(([name]) => name),
  ].filter((name) => !configuration[name]);
  if (unsetVariables.length > 0) {
    logger.warn({ unsetVariables }, "running without optional sources");
  }
  return {
    credits: listCredits(configuration),
    findFederalState: FEDERAL_STATES_PATH
      ? await readOperatorFile(FEDERAL_STATES_PATH, parseFederalStates)
      : undefined,
    geocoder: PHOTON_URL ? createPhotonGeocoder(PHOTON_URL) : undefined,
    getPlaceIndex: createPlaceIndexCache(
      POSTCODES_PATH
        ? await readOperatorFile(POSTCODES_PATH, parsePostcodes)
        : [],
    ),
    schoolHolidays: SCHOOL_HOLIDAYS_DIRECTORY
      ? await readSchoolHolidays(SCHOOL_HOLIDAYS_DIRECTORY)
      : undefined,
    weatherSource: await loadWeatherSource(configuration, clock, logger),
  };
}
