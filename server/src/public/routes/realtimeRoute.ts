import {
  realtimeQuerySchema,
  realtimeResponseSchema,
} from "@startklar/api-schema/public";
import type { FastifyReply, FastifyRequest } from "fastify";

import { ApiError } from "../../shared/ApiError";
import type { ApiServer } from "../../shared/createBaseServer";
import { verifyPlusToken } from "../../shared/plusToken";
import type { PublicServerDependencies } from "../PublicServerDependencies";
import { getTripStatus } from "../realtime/getTripStatus";
import { createUnavailableError, forbidCaching } from "./responses";

export function registerRealtimeRoute(
  server: ApiServer,
  dependencies: PublicServerDependencies,
): void {
  const { clock, getTimetable, plusTokenPublicKey, realtimeSource } =
    dependencies;

  async function requirePlusToken(
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    if (!plusTokenPublicKey) {
      throw createUnavailableError("Realtime data");
    }
    const token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? "",
    )?.[1];
    if (!token || !(await verifyPlusToken(token, plusTokenPublicKey, clock))) {
      reply.header("www-authenticate", "Bearer");
      throw new ApiError(
        401,
        "invalid_plus_token",
        "authorization: a valid Plus token is required",
      );
    }
  }

  server.get(
    "/realtime",
    {
      // Not onRequest, which would run before the rate limit.
      preValidation: requirePlusToken,
      schema: {
        querystring: realtimeQuerySchema,
        response: { 200: realtimeResponseSchema },
      },
    },
    async (request, reply) => {
      const timetable = getTimetable();
      const trip = timetable.getTrip(request.query.tripId);
      if (!trip) {
        throw new ApiError(
          410,
          "trip_outdated",
          "tripId: is not a trip of the active timetable",
        );
      }
      const report = realtimeSource?.getReport(trip) ?? null;
      forbidCaching(reply);
      return getTripStatus(trip, report, timetable, clock.getNowMs());
    },
  );
}
