import { createRemoteJWKSet, customFetch, errors, jwtVerify } from "jose";
import { z } from "zod";

import type { Clock } from "../../shared/Clock";
import { AccountError } from "../AccountError";
import type { StoreNotification } from "./ReceiptVerifier";

const GOOGLE_KEYS_URL = new URL("https://www.googleapis.com/oauth2/v3/certs");
const SUBSCRIPTION_REVOKED = 12;
/** jose's errors for a key set that could not be loaded, which say nothing about the token. */
const KEY_OUTAGE_CODES = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

const pubSubPushSchema = z.object({ message: z.object({ data: z.base64() }) });

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z
    .object({ notificationType: z.number(), purchaseToken: z.string() })
    .optional(),
  voidedPurchaseNotification: z
    .object({ purchaseToken: z.string() })
    .optional(),
});

export interface PubSubOptions {
  packageName: string;
  /** The audience and the service account set on the Pub/Sub push subscription. */
  pushAudience: string;
  pushEmail: string;
  clock: Clock;
  fetch: typeof fetch;
}

interface PurchaseEvent {
  purchaseToken: string;
  isRefund: boolean;
}

function parseEvent(body: unknown, packageName: string): PurchaseEvent | null {
  let notification;
  try {
    const { data } = pubSubPushSchema.parse(body).message;
    notification = developerNotificationSchema.parse(
      JSON.parse(Buffer.from(data, "base64").toString()),
    );
  } catch {
    throw new AccountError(
      "invalid_request",
      "message.data is not a Google Play developer notification",
    );
  }
  const { subscriptionNotification, voidedPurchaseNotification } = notification;
  const purchaseToken = (subscriptionNotification ?? voidedPurchaseNotification)
    ?.purchaseToken;
  if (!purchaseToken || notification.packageName !== packageName) {
    return null;
  }
  const isRefund =
    !subscriptionNotification ||
    subscriptionNotification.notificationType === SUBSCRIPTION_REVOKED;
  return { purchaseToken, isRefund };
}

/** Returns a function that authenticates a Pub/Sub push and reads which purchase changed, if any. */
export function createNotificationReader(
  options: PubSubOptions,
): (notification: StoreNotification) => Promise<PurchaseEvent | null> {
  const keys = createRemoteJWKSet(GOOGLE_KEYS_URL, {
    [customFetch]: options.fetch,
  });

  async function isFromPubSub(token: string): Promise<boolean> {
    try {
      const { payload } = await jwtVerify(token, keys, {
        algorithms: ["RS256"],
        issuer: ["https://accounts.google.com", "accounts.google.com"],
        audience: options.pushAudience,
        currentDate: new Date(options.clock.getNowMs()),
      });
      return (
        payload.email === options.pushEmail && payload.email_verified === true
      );
    } catch (error) {
      if (
        error instanceof errors.JOSEError &&
        !KEY_OUTAGE_CODES.includes(error.code)
      ) {
        return false;
      }
      throw error;
    }
  }

  return async ({ body, bearerToken = "" }) => {
    if (!(await isFromPubSub(bearerToken))) {
      throw new AccountError(
        "unauthorized",
        "The bearer token is not from the configured Pub/Sub subscription",
      );
    }
    return parseEvent(body, options.packageName);
  };
}
