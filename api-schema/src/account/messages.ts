import { z } from "zod";

import { isoInstantSchema } from "../common";
import {
  buildEnvelopeSchema,
  envelopeSchema,
  idSchema,
  messageSchema,
  occurrenceIdSchema,
  titleSchema,
} from "./primitives";

/** A nudge is neither accepted nor shown later than this after its `sentAt`. */
export const NUDGE_MAX_AGE_MS = 5 * 60_000;

/** The admins are notified again of a request that is still pending after this time. */
export const CANT_GO_REMINDER_DELAY_MS = 5 * 60_000;

/** The device chooses `id`, which is the subject of `appointmentDraft`. */
export const proposalCreationSchema = z.object({
  id: idSchema,
  toMemberId: idSchema,
  message: messageSchema,
  appointmentDraft: buildEnvelopeSchema("proposal"),
});

/** The revision that the caller has read. */
export const proposalRevisionSchema = z.object({
  revision: z.number().int().min(1),
});

export const counterProposalSchema = proposalRevisionSchema.extend({
  message: messageSchema,
  appointmentDraft: buildEnvelopeSchema("proposal"),
});

export const proposalSchema = z.object({
  id: idSchema,
  fromMemberId: idSchema,
  /** The member whose appointment it would be. A counter-proposal does not change this. */
  toMemberId: idSchema,
  /** Who wrote the current revision. The other member answers it. */
  authorId: idSchema,
  revision: z.number().int(),
  status: z.enum(["open", "countered", "accepted", "rejected"]),
  message: z.string(),
  appointmentDraft: envelopeSchema,
  updatedAt: isoInstantSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;

export function getOtherPartyId(
  { fromMemberId, toMemberId }: Pick<Proposal, "fromMemberId" | "toMemberId">,
  ownId: string | undefined,
): string {
  return toMemberId === ownId ? fromMemberId : toMemberId;
}

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** The device chooses `id`, so it can withdraw a request that is still queued. */
export const cantGoCreationSchema = z.object({
  id: idSchema,
  occurrenceId: occurrenceIdSchema,
  title: titleSchema,
  reason: messageSchema,
  /** The planned time to be there, as `HH:mm` in Europe/Berlin. Earlier app versions omit it. */
  arriveAt: timeOfDaySchema.optional(),
});

export const cantGoAnswerSchema = z.discriminatedUnion("answer", [
  z.object({ answer: z.enum(["ok", "goNow"]) }),
  /** `laterTime` is the new time to be there, as `HH:mm` in Europe/Berlin. */
  z.object({ answer: z.literal("okLater"), laterTime: timeOfDaySchema }),
]);
export type CantGoAnswer = z.infer<typeof cantGoAnswerSchema>;

export const cantGoRequestSchema = cantGoCreationSchema.extend({
  childId: idSchema,
  arriveAt: timeOfDaySchema.nullable().default(null),
  answer: z.enum(["pending", "ok", "goNow", "okLater"]),
  laterTime: timeOfDaySchema.nullable(),
  answeredById: idSchema.nullable(),
  createdAt: isoInstantSchema,
});
export type CantGoRequest = z.infer<typeof cantGoRequestSchema>;

export const nudgeCreationSchema = z.object({
  toMemberId: idSchema,
  kind: z.enum(["goNow", "allOk"]),
  sentAt: isoInstantSchema,
});

export const nudgeSchema = nudgeCreationSchema.extend({
  id: idSchema,
  fromMemberId: idSchema,
  expiresAt: isoInstantSchema,
});
export type Nudge = z.infer<typeof nudgeSchema>;
