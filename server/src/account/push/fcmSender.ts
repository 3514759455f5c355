import { getAlertId } from "@startklar/api-schema/account";
import { z } from "zod";

import type { Clock } from "../../shared/Clock";
import { createGoogleApi, type GoogleApiOptions } from "../googleApi";
import type { PushMessage, PushSender } from "./PushSender";

const fcmErrorSchema = z.object({
  error: z.object({
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z
          .array(z.object({ field: z.string().optional() }))
          .optional(),
      }),
    ),
  }),
});

/** `INVALID_ARGUMENT` alone can also mean a bad payload, so the violated field decides. */
function isTokenError(responseBody: unknown): boolean {
  const details =
    fcmErrorSchema.safeParse(responseBody).data?.error.details ?? [];
  return details.some(
    ({ errorCode, fieldViolations }) =>
      errorCode === "UNREGISTERED" ||
      fieldViolations?.some(({ field }) => field === "message.token"),
  );
}

function buildFcmMessage(
  { deviceToken, payload, alertText, expiresAtMs }: PushMessage,
  nowMs: number,
): object {
  return {
    token: deviceToken,
    data: payload,
    ...(alertText && { notification: { title: "Startklar", body: alertText } }),
    android: {
      // Android throttles apps whose high-priority messages show no notification.
      priority: alertText ? "HIGH" : "NORMAL",
      ttl: `${Math.max(0, Math.floor((expiresAtMs - nowMs) / 1000))}s`,
      ...(alertText && {
        notification: { tag: getAlertId(payload.subjectId) },
      }),
    },
  };
}

export function createFcmSender(
  options: GoogleApiOptions & { clock: Clock },
): PushSender {
  const callApi = createGoogleApi(
    options,
    "https://www.googleapis.com/auth/firebase.messaging",
  );
  const url = `https://fcm.googleapis.com/v1/projects/${options.serviceAccount.project_id}/messages:send`;
  return {
    async sendMessage(message) {
      const { status, data } = await callApi("POST", url, {
        message: buildFcmMessage(message, options.clock.getNowMs()),
      });
      if (status === 200) {
        return "accepted";
      }
      if (isTokenError(data)) {
        return "unregistered";
      }
      throw new Error(`FCM answered with status ${status}`);
    },
  };
}
