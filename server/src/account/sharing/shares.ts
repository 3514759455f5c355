import type { OwnShare } from "@startklar/api-schema/account";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { isEqual } from "date-fns/isEqual";
import { max } from "date-fns/max";

import { DAY_MS } from "../../shared/timeUnits";
import { AccountError } from "../AccountError";
import {
  getIds,
  getOtherMemberIds,
  requireConsent,
  requireMembership,
} from "../family/membership";
import type { CallerContext, RouteInput } from "../http/Handler";
import { requirePlus } from "../plus/entitlement";
import type { Database } from "../store/AccountStore";
import type { ShareRecord } from "../store/records";

const MAX_SHARE_COUNT = 500;
const MAX_DEADLINE_LEAD_DAYS = 400;
const SHARE_RETENTION_HOURS = 24;
/** Lets the status reports that are queued behind a late registration arrive before the check. */
const MIN_CHECK_DELAY_MIN = 1;

export function buildShareId(memberId: string, occurrenceId: string): string {
  return `${memberId}/${occurrenceId}`;
}

function validateDeadline(deadlineAt: Date, now: Date): void {
  if (addHours(deadlineAt, SHARE_RETENTION_HOURS) <= now) {
    throw new AccountError(
      "expired",
      `deadlineAt is more than ${SHARE_RETENTION_HOURS} hours ago`,
    );
  }
  if (deadlineAt.getTime() - now.getTime() > MAX_DEADLINE_LEAD_DAYS * DAY_MS) {
    throw new AccountError(
      "invalid_request",
      `deadlineAt is more than ${MAX_DEADLINE_LEAD_DAYS} days ahead`,
    );
  }
}

async function deleteShares(db: Database, shareIds: string[]): Promise<void> {
  await db.trips.delete({ id: shareIds });
  await db.shares.delete({ id: shareIds });
}

/** Deletes the trip's envelopes for members who are no longer recipients. */
async function pruneEnvelopes(
  db: Database,
  shareId: string,
  recipientIds: string[],
): Promise<void> {
  const trip = await db.trips.get(shareId);
  if (trip) {
    const isForRecipient = ({ recipientId }: { recipientId: string }) =>
      recipientIds.includes(recipientId);
    await db.trips.update(
      { id: shareId },
      {
        routeEnvelopes: trip.routeEnvelopes.filter(isForRecipient),
        locationEnvelopes: trip.locationEnvelopes.filter(isForRecipient),
      },
    );
  }
}

export async function registerShare(
  context: CallerContext,
  { params, body }: RouteInput<"registerShare">,
): Promise<void> {
  const { db, now } = context;
  const membership = await requireMembership(context);
  const memberId = membership.self.id;
  requireConsent(membership);
  // A queued call can name someone who has left the family since.
  const recipientIds = body.recipientIds.filter((id) =>
    getOtherMemberIds(membership).includes(id),
  );
  if (recipientIds.length === 0) {
    throw new AccountError(
      "not_found",
      "recipientIds names no other member of the caller's family",
    );
  }
  const deadlineAt = new Date(body.deadlineAt);
  validateDeadline(deadlineAt, now);

  const id = buildShareId(memberId, params.occurrenceId);
  const previous = await db.shares.get(id);
  if (!previous) {
    await requirePlus(context, memberId);
    if ((await db.shares.find({ memberId })).length >= MAX_SHARE_COUNT) {
      throw new AccountError(
        "limit_reached",
        `A member shares at most ${MAX_SHARE_COUNT} occurrences`,
      );
    }
  }
  const keepsDeadline = previous && isEqual(previous.deadlineAt, deadlineAt);
  await db.shares.save({
    id,
    memberId,
    occurrenceId: params.occurrenceId,
    status: "planned",
    missedConnectionCount: 0,
    reportedAt: null,
    ...previous,
    recipientIds,
    deadlineAt,
    checkAt: keepsDeadline
      ? previous.checkAt
      : max([deadlineAt, addMinutes(now, MIN_CHECK_DELAY_MIN)]),
    registeredAt: now,
    expiresAt: addHours(deadlineAt, SHARE_RETENTION_HOURS),
  });
  await pruneEnvelopes(db, id, recipientIds);
}

export function deleteShare(
  { db, caller }: CallerContext,
  { params }: RouteInput<"deleteShare">,
): Promise<void> {
  return deleteShares(db, [
    buildShareId(caller.account.id, params.occurrenceId),
  ]);
}

export async function deleteOwnShares(
  db: Database,
  memberId: string,
): Promise<void> {
  await db.trips.delete({ memberId });
  await db.shares.delete({ memberId });
}

/** Removes a recipient from the shares of `sharerIds`, and deletes the shares that have no other. */
export async function removeRecipient(
  db: Database,
  sharerIds: string[],
  recipientId: string,
): Promise<void> {
  const shares = await db.shares.find({ memberId: sharerIds });
  for (const share of shares.filter(({ recipientIds }) =>
    recipientIds.includes(recipientId),
  )) {
    const recipientIds = share.recipientIds.filter((id) => id !== recipientId);
    if (recipientIds.length === 0) {
      await deleteShares(db, [share.id]);
    } else {
      await db.shares.update({ id: share.id }, { recipientIds });
      await pruneEnvelopes(db, share.id, recipientIds);
    }
  }
}

/** Also refuses a child without consent, so that the answer names the reason. */
export async function requireOwnShare(
  context: CallerContext,
  occurrenceId: string,
): Promise<ShareRecord> {
  const membership = await requireMembership(context);
  requireConsent(membership);
  const share = await context.db.shares.get(
    buildShareId(membership.self.id, occurrenceId),
  );
  if (!share) {
    throw new AccountError(
      "not_found",
      `Occurrence ${occurrenceId} is not registered`,
    );
  }
  return share;
}

export async function listOwnShares(
  db: Database,
  memberId: string,
): Promise<OwnShare[]> {
  const shares = await db.shares.find({ memberId });
  const visibleIds = getIds(await db.trips.find({ memberId }));
  return shares.map((share) => ({
    occurrenceId: share.occurrenceId,
    recipientIds: share.recipientIds,
    deadlineAt: share.deadlineAt.toISOString(),
    isVisible: visibleIds.includes(share.id),
  }));
}
