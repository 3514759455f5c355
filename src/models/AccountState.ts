import { accountStateSchema as accountSnapshotSchema } from "@startklar/api-schema/account";
import { z } from "zod";

import { outboxEntrySchema, refusalSchema } from "./AccountCall";
import {
  appointmentDraftSchema,
  sharedPositionSchema,
  sharedRouteSchema,
} from "./EncryptedContent";
import { instantSchema } from "./primitives";

/** The server's answer to `getState`. */
export type AccountSnapshot = z.infer<typeof accountSnapshotSchema>;

/** What this device's keys yield for a snapshot. */
const verifiedContentSchema = z.object({
  /** False if the family knows this member by the key of another phone. */
  isDeviceEnrolled: z.boolean(),
  /** Members for whom the server lists a key other than the pinned one. */
  unverifiedMemberIds: z.array(z.string()),
  /** By `getTripKey`. */
  routes: z.record(z.string(), sharedRouteSchema),
  positions: z.record(z.string(), sharedPositionSchema),
  /** By proposal ID. */
  drafts: z.record(z.string(), appointmentDraftSchema),
});
export type VerifiedContent = z.infer<typeof verifiedContentSchema>;

/** What has been queued for one shared occurrence, as strings that change when a new call is due. */
const shareRecordSchema = z.object({
  registrationKey: z.string(),
  /** Null while the recipients see nothing. */
  reportKey: z.string().nullable(),
});
export type ShareRecord = z.infer<typeof shareRecordSchema>;

export const accountStateSchema = z.object({
  plusUntilMs: instantSchema.nullable(),
  /** Random, and null while signed out. The session's token is in the keychain. */
  sessionId: z.string().nullable(),
  /** The server ended the latest session. */
  wasSessionRevoked: z.boolean(),
  /** A cache: one in an older format is fetched again instead of blocking the start. */
  snapshot: accountSnapshotSchema.nullable().catch(null),
  verified: verifiedContentSchema,
  syncedAtMs: instantSchema.nullable(),
  /** The latest attempt to reach the server failed. */
  isStale: z.boolean(),
  outbox: z.array(outboxEntrySchema),
  /** Numbers the queued calls of this session. */
  callCount: z.number().int(),
  refusals: z.array(refusalSchema),
  /** By occurrence ID. */
  shares: z.record(z.string(), shareRecordSchema),
  /** This child's unanswered requests: request ID by occurrence ID. */
  cantGoRequestIds: z.record(z.string(), z.string()),
  /** The revision that the user accepted or wrote, by proposal ID, until it is applied. */
  agreedRevisions: z.record(z.string(), z.number().int()),
  notifiedIds: z.array(z.string()),
  hasPushToken: z.boolean(),
});
export type AccountState = z.infer<typeof accountStateSchema>;

export const INITIAL_ACCOUNT_STATE: AccountState = {
  plusUntilMs: null,
  sessionId: null,
  wasSessionRevoked: false,
  snapshot: null,
  verified: {
    isDeviceEnrolled: false,
    unverifiedMemberIds: [],
    routes: {},
    positions: {},
    drafts: {},
  },
  syncedAtMs: null,
  isStale: false,
  outbox: [],
  callCount: 0,
  refusals: [],
  shares: {},
  cantGoRequestIds: {},
  agreedRevisions: {},
  notifiedIds: [],
  hasPushToken: false,
};
