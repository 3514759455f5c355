import {
  connectionsQuerySchema,
  connectionsResponseSchema,
  sourcesResponseSchema,
} from "@startklar/api-schema/public";

import type { ApiServer } from "../../shared/createBaseServer";
import type { PublicServerDependencies } from "../PublicServerDependencies";
import { allowSharedCaching } from "./responses";

const CACHE_MAX_AGE_SEC = 300;

export function registerTimetableRoutes(
  server: ApiServer,
  { getTimetable, credits = [] }: PublicServerDependencies,
): void {
  server.get(
    "/connections",
    {
      schema: {
        querystring: connectionsQuerySchema,
        response: { 200: connectionsResponseSchema },
      },
      // The router's result is already typed, and checking its stop times again is a quarter of the request's CPU time.
      serializerCompiler: () => (body) => JSON.stringify(body),
    },
    async (request, reply) => {
      const timetable = getTimetable();
      const connections = timetable.findConnections(request.query);
      allowSharedCaching(reply, CACHE_MAX_AGE_SEC);
      return { feedVersion: timetable.feedVersion, connections };
    },
  );

  server.get(
    "/sources",
    { schema: { response: { 200: sourcesResponseSchema } } },
    async (_request, reply) => {
      const { feedVersion, validFrom, validUntil, credit } = getTimetable();
      allowSharedCaching(reply, CACHE_MAX_AGE_SEC);
      return {
        feedVersion,
        validFrom,
        validUntil,
        credits: [{ kind: "timetable" as const, text: credit }, ...credits],
      };
    },
  );
}
