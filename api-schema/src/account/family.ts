import { z } from "zod";

import { isoInstantSchema } from "../common";
import { profileSchema } from "./account";
import {
  buildEnvelopeListSchema,
  envelopeSchema,
  hex32BytesSchema,
  idSchema,
} from "./primitives";

export const roleSchema = z.enum(["admin", "member"]);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  birthYear: z.number().int(),
  role: roleSchema,
  isAdult: z.boolean(),
  isChild: z.boolean(),
  /** Without an email address, only an invite signs this member in. */
  hasEmail: z.boolean(),
  consent: z
    .object({ givenById: idSchema, givenAt: isoInstantSchema })
    .nullable(),
  /** For comparison with the pinned key only: the server is not trusted with keys. */
  publicKey: hex32BytesSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const familySchema = z.object({
  id: idSchema,
  /** In order of joining, the caller included. */
  members: z.array(memberSchema),
});
export type Family = z.infer<typeof familySchema>;

export const memberUpdateSchema = z.object({
  role: roleSchema.optional(),
  isChild: z.boolean().optional(),
});

export const consentUpdateSchema = z.discriminatedUnion("consentGiven", [
  z.object({
    consentGiven: z.literal(true),
    declaresParentalResponsibility: z.literal(true),
  }),
  z.object({ consentGiven: z.literal(false) }),
]);

export const inviteRequestSchema = z.discriminatedUnion("kind", [
  /** The newcomer signs in by email first. */
  z.object({ kind: z.literal("member") }),
  /** Signs the newcomer's device in without an email address. */
  z.object({ kind: z.literal("child") }),
  /** Moves an existing member to a new phone. */
  z.object({ kind: z.literal("replacement"), memberId: idSchema }),
]);
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  kind: z.enum(["member", "child", "replacement"]),
  replacedMemberId: idSchema.nullable(),
  expiresAt: isoInstantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const joinSchema = z.object({
  inviteId: idSchema,
  publicKey: hex32BytesSchema,
  /** HMAC of `inviteId` and `publicKey` under the invite's secret, which the server never sees. */
  proof: hex32BytesSchema,
  /** Required when a child's invite is redeemed without a session. */
  profile: profileSchema.optional(),
});

/** A redeemed invite, shown to its creator for confirmation. */
export const pendingJoinSchema = z.object({
  inviteId: idSchema,
  kind: inviteSchema.shape.kind,
  /** The ID that the newcomer has after confirmation. */
  memberId: idSchema,
  displayName: z.string(),
  birthYear: z.number().int(),
  publicKey: hex32BytesSchema,
  proof: hex32BytesSchema,
  expiresAt: isoInstantSchema,
});
export type PendingJoin = z.infer<typeof pendingJoinSchema>;

/** The caller's own attempt to join. It disappears on confirmation or expiry. */
export const ownJoinSchema = z.object({
  inviteId: idSchema,
  status: z.enum(["pending", "rejected"]),
  expiresAt: isoInstantSchema,
});
export type OwnJoin = z.infer<typeof ownJoinSchema>;

export const joinConfirmationSchema = z.object({
  /** Ignored for a replacement. Always true for a child's invite. */
  isChild: z.boolean(),
  /** One for the newcomer and one for every other member, with the invite ID as subject. */
  introductions: buildEnvelopeListSchema("introduction"),
});

/** Public keys of other members, encrypted by the member who confirmed a join. */
export const introductionSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  inviteId: idSchema,
  envelope: envelopeSchema,
});
export type Introduction = z.infer<typeof introductionSchema>;
