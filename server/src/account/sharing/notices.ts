import { randomUUID } from "node:crypto";

import type { Notice } from "@startklar/api-schema/account";
import { addHours } from "date-fns/addHours";

import type {
  CallerContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import { hasPlus } from "../plus/entitlement";
import { enqueuePush } from "../push/pushMessages";
import type { Database } from "../store/AccountStore";
import type { NoticeRecord, ShareRecord } from "../store/records";

const NOTICE_RETENTION_HOURS = 24;

export async function createNotices(
  context: TransactionContext,
  share: ShareRecord,
  event: Pick<NoticeRecord, "kind" | "title" | "reportedAt">,
): Promise<void> {
  const { db, now } = context;
  for (const recipientId of share.recipientIds) {
    const id = randomUUID();
    await db.notices.save({
      ...event,
      id,
      recipientId,
      memberId: share.memberId,
      occurrenceId: share.occurrenceId,
      createdAt: now,
      expiresAt: addHours(now, NOTICE_RETENTION_HOURS),
    });
    await enqueuePush(context, [recipientId], {
      kind: "notice",
      subjectId: id,
    });
  }
}

/** Tells the recipients if a share's deadline has passed without a departure. */
export async function checkDeadline(
  context: TransactionContext,
  shareId: string,
): Promise<void> {
  const { db, now } = context;
  const share = await db.shares.get(shareId);
  if (!share?.checkAt || share.checkAt > now) {
    return;
  }
  await db.shares.update({ id: shareId }, { checkAt: null });
  const isAwaitingDeparture = ["planned", "waking", "ringing"].includes(
    share.status,
  );
  // Without Plus the phone's reports are refused, so its silence would mean nothing.
  if (isAwaitingDeparture && (await hasPlus(context, share.memberId))) {
    await createNotices(context, share, {
      kind: share.status === "ringing" ? "notLeft" : "noNews",
      title: (await db.trips.get(shareId))?.details.title ?? null,
      reportedAt: share.reportedAt ?? share.registeredAt,
    });
  }
}

export function dismissNotice(
  { db, caller }: CallerContext,
  { params }: RouteInput<"dismissNotice">,
): Promise<void> {
  return db.notices.delete({ id: params.id, recipientId: caller.account.id });
}

export async function listNotices(
  db: Database,
  recipientId: string,
): Promise<Notice[]> {
  const records = await db.notices.find({ recipientId });
  return records.map(
    ({ id, kind, memberId, occurrenceId, title, reportedAt, createdAt }) => ({
      id,
      kind,
      memberId,
      occurrenceId,
      title,
      reportedAt: reportedAt.toISOString(),
      createdAt: createdAt.toISOString(),
    }),
  );
}
