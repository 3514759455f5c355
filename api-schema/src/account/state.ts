import { z } from "zod";

import { isoInstantSchema } from "../common";
import { accountSchema, plusSchema, subscriptionSchema } from "./account";
import {
  familySchema,
  introductionSchema,
  inviteSchema,
  ownJoinSchema,
  pendingJoinSchema,
} from "./family";
import { cantGoRequestSchema, nudgeSchema, proposalSchema } from "./messages";
import { noticeSchema, ownShareSchema, sharedTripSchema } from "./sharing";

/** Everything that the app shows about the account and its family. Lists are oldest first. */
export const accountStateSchema = z.object({
  serverTime: isoInstantSchema,
  account: accountSchema,
  /** The account's own subscription. */
  subscription: subscriptionSchema.nullable(),
  /** Plus is active while `plusUntil` is in the future. */
  plus: plusSchema.nullable(),
  family: familySchema.nullable(),
  ownJoin: ownJoinSchema.nullable(),
  /** The caller's unused invites. */
  invites: z.array(inviteSchema),
  pendingJoins: z.array(pendingJoinSchema),
  introductions: z.array(introductionSchema),
  ownShares: z.array(ownShareSchema),
  sharedTrips: z.array(sharedTripSchema),
  /** A child's own requests; for an admin, those of all children. */
  cantGoRequests: z.array(cantGoRequestSchema),
  proposals: z.array(proposalSchema),
  /** Received and not expired. */
  nudges: z.array(nudgeSchema),
  notices: z.array(noticeSchema),
});
export type AccountState = z.infer<typeof accountStateSchema>;
