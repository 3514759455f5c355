import type { KeyObject } from "node:crypto";

import type { SourcesResponse } from "@startklar/api-schema/public";

import type { Clock } from "../shared/Clock";
import type { BaseServerOptions } from "../shared/createBaseServer";
import type { GetPlaceIndex } from "./places/createPlaceIndexCache";
import type { FindFederalState } from "./places/federalStates";
import type { Geocoder } from "./places/Place";
import type { RealtimeSource } from "./realtime/RealtimeSource";
import type { SchoolHolidaysByState } from "./schoolHolidays/readSchoolHolidays";
import type { Timetable } from "./timetable/Timetable";
import type { WeatherSource } from "./weather/WeatherSource";

/** Of the sources only the timetable is required; docs/public-api.md says what each absence does. */
export interface PublicServerDependencies extends Pick<
  BaseServerOptions,
  "logger" | "trustedProxies"
> {
  clock: Clock;
  /** The active timetable, which can change between two requests. */
  getTimetable(): Timetable;
  getPlaceIndex: GetPlaceIndex;
  /** Per client address. Without it there is no limit. */
  maxRequestsPerMinute?: number;
  plusTokenPublicKey?: KeyObject;
  realtimeSource?: RealtimeSource;
  geocoder?: Geocoder;
  findFederalState?: FindFederalState;
  weatherSource?: WeatherSource;
  schoolHolidays?: SchoolHolidaysByState;
  /** The credits of the sources other than the timetable, which names its own. */
  credits?: SourcesResponse["credits"];
}
