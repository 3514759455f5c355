import {
  type AccountRouteInput,
  type AccountRouteName,
} from "@startklar/api-schema/account";
import { z } from "zod";

import { sharedRouteSchema } from "./EncryptedContent";
import { instantSchema } from "./primitives";

/** The routes whose calls survive a lost connection and a restart. */
const queuedRouteNameSchema = z.enum([
  "acceptProposal",
  "answerCantGoRequest",
  "counterProposal",
  "createCantGoRequest",
  "createProposal",
  "deleteShare",
  "dismissNotice",
  "registerShare",
  "rejectProposal",
  "reportStatus",
  "sendNudge",
  "submitReceipt",
  "updateConsent",
  "withdrawCantGoRequest",
] satisfies AccountRouteName[]);
export type QueuedRouteName = z.infer<typeof queuedRouteNameSchema>;

export const outboxEntrySchema = z.object({
  /** Sent as the idempotency key. */
  id: z.string(),
  name: queuedRouteNameSchema,
  /** Calls with the same subject are sent in order, and a newer one to the same route replaces an older one. */
  subjectId: z.string(),
  input: z.object({
    params: z.record(z.string(), z.string()).optional(),
    body: z.record(z.string(), z.unknown()).optional(),
  }),
  expiresAtMs: instantSchema,
  /** Encrypted into the body before the first attempt, since a reducer cannot read the keychain. */
  plaintextRoute: z
    .object({ recipientIds: z.array(z.string()), route: sharedRouteSchema })
    .optional(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** A call to add to the outbox, with the input type of its route. */
export type AccountCall = {
  [Name in QueuedRouteName]: {
    name: Name;
    input: AccountRouteInput<Name>;
  } & Pick<OutboxEntry, "subjectId" | "plaintextRoute">;
}[QueuedRouteName];

/** A queued call that will not be sent again. `code` is the server's error code, or `expired`. */
export const refusalSchema = outboxEntrySchema
  .pick({ id: true, name: true, subjectId: true })
  .extend({ code: z.string() });
