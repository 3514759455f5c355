import { generateKeyPairSync, type KeyPairKeyObjectResult } from "node:crypto";

import {
  FEDERAL_STATES,
  type FederalState,
  type SchoolHoliday,
} from "@startklar/api-schema/public";

import { buildPublicServer } from "../../server/src/public/buildPublicServer";
import type { PublicServerDependencies } from "../../server/src/public/PublicServerDependencies";
import type { Timetable } from "../../server/src/public/timetable/Timetable";
import type { Clock } from "../../server/src/shared/Clock";
import type { ApiServer } from "../../server/src/shared/createBaseServer";
import type { Logger } from "../../server/src/shared/logger";
import {
  type PlusToken,
  signPlusToken,
} from "../../server/src/shared/plusToken";
import type { HttpClient } from "../../src/core/api/HttpClient";
import { getBerlinDate } from "../../src/core/time/berlinTime";
import { buildSampleSchoolHolidays } from "../region/sampleCalendar";
import { createFakeRealtimeSource } from "./createFakeRealtimeSource";
import { createFakeWeatherSource } from "./createFakeWeatherSource";
import { createInjectingClient } from "./createInjectingClient";
import type { FakeWeather, RealtimeSettings } from "./devControlSchema";

export interface DevPublicServerOptions {
  clock: Clock;
  /** The account server's pair; by default a new one. */
  plusTokenKeys?: KeyPairKeyObjectResult;
  logger?: Logger;
}

export interface DevPublicServer {
  server: ApiServer;
  httpClient: HttpClient;
  plusTokenKeys: KeyPairKeyObjectResult;
  getTimetable(): Timetable;
  createPlusToken(): Promise<PlusToken>;
  /** Replaces the previous settings; `{}` puts every trip on time again. */
  setRealtime(settings: RealtimeSettings): void;
  setWeather(weather: FakeWeather): void;
  /** For all states. The timetable's school-day service does not follow. */
  setSchoolHolidays(holidays: SchoolHoliday[]): void;
}

const FAKE_SOURCE_CREDIT = "Beispieldaten";

/** Builds the real server on the given sources, with fakes for realtime, weather and school holidays. */
export async function createDevPublicServer(
  options: DevPublicServerOptions,
  sources: Omit<PublicServerDependencies, "clock">,
): Promise<DevPublicServer> {
  const {
    clock,
    logger,
    plusTokenKeys = generateKeyPairSync("ed25519"),
  } = options;
  let realtimeSettings: RealtimeSettings = {};
  let fakeWeather: FakeWeather = { condition: "rain", temperatureCelsius: 4 };
  const schoolHolidays = new Map<FederalState, SchoolHoliday[]>();

  function setSchoolHolidays(holidays: SchoolHoliday[]): void {
    for (const federalState of FEDERAL_STATES) {
      schoolHolidays.set(federalState, holidays);
    }
  }
  setSchoolHolidays(buildSampleSchoolHolidays(getBerlinDate(clock.getNowMs())));

  const server = await buildPublicServer({
    ...sources,
    clock,
    credits: [
      { kind: "realtime", text: FAKE_SOURCE_CREDIT },
      { kind: "weather", text: FAKE_SOURCE_CREDIT },
      { kind: "schoolHolidays", text: FAKE_SOURCE_CREDIT },
    ],
    logger,
    plusTokenPublicKey: plusTokenKeys.publicKey,
    realtimeSource: createFakeRealtimeSource(clock, () => realtimeSettings),
    schoolHolidays,
    weatherSource: createFakeWeatherSource(clock, () => fakeWeather),
  });

  return {
    server,
    httpClient: createInjectingClient(server),
    plusTokenKeys,
    getTimetable: sources.getTimetable,
    createPlusToken: () => signPlusToken(plusTokenKeys.privateKey, clock),
    setRealtime(settings) {
      realtimeSettings = settings;
    },
    setWeather(weather) {
      fakeWeather = weather;
    },
    setSchoolHolidays,
  };
}
