import { z } from "zod";

import { idSchema, languageSchema } from "./primitives";

export const pushRegistrationSchema = z.object({
  service: z.enum(["apns", "apnsSandbox", "fcm"]),
  token: z
    .string()
    .max(1_024)
    .regex(/^[\w:-]+$/),
  language: languageSchema,
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** A push tells the app to call `getState`. It holds no name, text or position. */
export const pushPayloadSchema = z.object({
  kind: z.enum([
    "cantGoAnswer",
    "cantGoRequest",
    "joinRequest",
    "memberLeft",
    "notice",
    "nudge",
    "proposal",
    /** Silent: members, consent, Plus or a shared trip changed. */
    "stateChanged",
  ]),
  subjectId: idSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** The APNs collapse ID and FCM tag of a visible message, by which the app finds its alert. */
export function getAlertId(subjectId: string): string {
  return `push:${subjectId}`;
}
