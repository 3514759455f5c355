import {
  billingStoreSchema,
  emptyObjectSchema,
  errorResponseSchema,
} from "@startklar/api-schema/account";
import { z } from "zod";

import type { ApiServer } from "../../shared/createBaseServer";
import type { AccountDependencies } from "../AccountDependencies";
import { applyStoreNotification } from "../plus/receipts";
import { getBearerToken } from "./apiRoutes";

/** The stores call this on renewal, expiry and refund, and repeat the call until it succeeds. */
export function registerStoreNotificationRoutes(
  server: ApiServer,
  dependencies: AccountDependencies,
): void {
  const schema = {
    operationId: "receiveStoreNotification",
    summary:
      "Receive an App Store Server Notification or a Google Play Pub/Sub push",
    params: z.object({ store: billingStoreSchema }),
    body: z.looseObject({}),
    response: { 200: emptyObjectSchema, default: errorResponseSchema },
  };
  server.post("/store-notifications/:store", { schema }, async (request) => {
    await applyStoreNotification(dependencies, request.params.store, {
      body: request.body,
      bearerToken: getBearerToken(request),
    });
    return {};
  });
}
