import {
  schoolHolidaysQuerySchema,
  schoolHolidaysResponseSchema,
} from "@startklar/api-schema/public";

import type { ApiServer } from "../../shared/createBaseServer";
import { DAY_MS } from "../../shared/timeUnits";
import type { PublicServerDependencies } from "../PublicServerDependencies";
import { allowSharedCaching, createUnavailableError } from "./responses";

const CACHE_MAX_AGE_SEC = 86_400;
const HISTORY_MS = 31 * DAY_MS;

export function registerSchoolHolidaysRoute(
  server: ApiServer,
  { clock, schoolHolidays }: PublicServerDependencies,
): void {
  server.get(
    "/school-holidays",
    {
      schema: {
        querystring: schoolHolidaysQuerySchema,
        response: { 200: schoolHolidaysResponseSchema },
      },
    },
    async (request, reply) => {
      const holidays = schoolHolidays?.get(request.query.federalState);
      if (!holidays) {
        throw createUnavailableError("The school holiday calendar");
      }
      const earliestEndMs = clock.getNowMs() - HISTORY_MS;
      allowSharedCaching(reply, CACHE_MAX_AGE_SEC);
      return {
        holidays: holidays.filter(
          ({ endDate }) => Date.parse(endDate) >= earliestEndMs,
        ),
      };
    },
  );
}
