import type { KeyObject } from "node:crypto";
import { once } from "node:events";
import {
  type ClientHttp2Session,
  connect,
  type OutgoingHttpHeaders,
} from "node:http2";
import { text } from "node:stream/consumers";

import { getAlertId } from "@startklar/api-schema/account";
import { SignJWT } from "jose";

import type { Clock } from "../../shared/Clock";
import { MINUTE_MS } from "../../shared/timeUnits";
import type { PushMessage, PushSender } from "./PushSender";

export const APNS_ORIGINS = {
  production: "https://api.push.apple.com",
  sandbox: "https://api.sandbox.push.apple.com",
};

/** APNs refuses a token that is renewed within 20 minutes, or is older than 60. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 8_000;

interface ApnsOptions {
  origin: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  bundleId: string;
  clock: Clock;
}

function createTokenProvider({
  teamId,
  keyId,
  privateKey,
  clock,
}: ApnsOptions): () => Promise<string> {
  let cached: { token: Promise<string>; issuedAtMs: number } | undefined;
  return () => {
    const nowMs = clock.getNowMs();
    if (!cached || nowMs - cached.issuedAtMs >= PROVIDER_TOKEN_LIFETIME_MS) {
      const token = new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid: keyId })
        .setIssuer(teamId)
        .setIssuedAt(new Date(nowMs))
        .sign(privateKey);
      cached = { token, issuedAtMs: nowMs };
    }
    return cached.token;
  };
}

function buildHeaders(
  { deviceToken, payload, alertText, expiresAtMs }: PushMessage,
  bundleId: string,
): OutgoingHttpHeaders {
  return {
    ":method": "POST",
    ":path": `/3/device/${encodeURIComponent(deviceToken)}`,
    "apns-topic": bundleId,
    "apns-push-type": alertText ? "alert" : "background",
    "apns-priority": alertText ? "10" : "5",
    "apns-expiration": String(Math.floor(expiresAtMs / 1000)),
    ...(alertText && { "apns-collapse-id": getAlertId(payload.subjectId) }),
  };
}

function buildBody({ payload, alertText }: PushMessage): string {
  const alert = alertText && {
    alert: { body: alertText },
    sound: "default",
    "interruption-level": "time-sensitive",
  };
  return JSON.stringify({
    aps: { ...alert, "content-available": 1 },
    ...payload,
  });
}

async function sendRequest(
  session: ClientHttp2Session,
  headers: OutgoingHttpHeaders,
  body: string,
): Promise<{ status: number; body: string }> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const stream = session.request(headers, { signal });
  stream.end(body);
  try {
    const [[responseHeaders], responseBody] = await Promise.all([
      once(stream, "response", { signal }),
      text(stream),
    ]);
    return { status: responseHeaders[":status"], body: responseBody };
  } catch (error) {
    // The connection may be dead without having been closed.
    session.close();
    throw error;
  }
}

/** Keeps one HTTP/2 connection open, as APNs asks, and opens another when it ends. */
export function createApnsSender(options: ApnsOptions): PushSender {
  const getProviderToken = createTokenProvider(options);
  let session: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!session || session.closed || session.destroyed) {
      const newSession = connect(options.origin);
      // The error also reaches the open requests, which report it.
      newSession.on("error", () => newSession.destroy()).unref();
      session = newSession;
    }
    return session;
  }

  return {
    async sendMessage(message) {
      const headers = {
        ...buildHeaders(message, options.bundleId),
        authorization: `bearer ${await getProviderToken()}`,
      };
      const { status, body } = await sendRequest(
        getSession(),
        headers,
        buildBody(message),
      );
      if (status === 200) {
        return "accepted";
      }
      // `BadDeviceToken` (400) is not final: it can mean the wrong environment.
      if (status === 410) {
        return "unregistered";
      }
      throw new Error(`APNs answered with status ${status}: ${body}`);
    },
  };
}
