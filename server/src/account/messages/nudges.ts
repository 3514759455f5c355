import { randomUUID } from "node:crypto";

import { type Nudge, NUDGE_MAX_AGE_MS } from "@startklar/api-schema/account";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { min } from "date-fns/min";

import { AccountError } from "../AccountError";
import { requireMembership, requireOtherMember } from "../family/membership";
import type { CallerContext, RouteInput } from "../http/Handler";
import { requirePlus } from "../plus/entitlement";
import { enqueuePush } from "../push/pushMessages";
import { enforceRateLimit } from "../rateLimits";
import type { Database } from "../store/AccountStore";

export async function sendNudge(
  context: CallerContext,
  { body }: RouteInput<"sendNudge">,
): Promise<void> {
  const { db, now } = context;
  const membership = await requireMembership(context);
  const fromMemberId = membership.self.id;
  requireOtherMember(membership, body.toMemberId);
  await requirePlus(context, fromMemberId);
  const sentAt = min([body.sentAt, now]);
  const expiresAt = addMilliseconds(sentAt, NUDGE_MAX_AGE_MS);
  if (expiresAt <= now) {
    throw new AccountError(
      "expired",
      `sentAt is more than ${NUDGE_MAX_AGE_MS} ms ago`,
    );
  }
  await enforceRateLimit(
    db,
    "nudgesPerPair",
    `${fromMemberId}:${body.toMemberId}`,
  );
  const id = randomUUID();
  await db.nudges.save({ ...body, id, fromMemberId, sentAt, expiresAt });
  await enqueuePush(
    context,
    [body.toMemberId],
    { kind: "nudge", subjectId: id },
    expiresAt,
  );
}

export async function listNudges(
  db: Database,
  toMemberId: string,
): Promise<Nudge[]> {
  const records = await db.nudges.find({ toMemberId });
  return records.map((record) => ({
    ...record,
    sentAt: record.sentAt.toISOString(),
    expiresAt: record.expiresAt.toISOString(),
  }));
}
