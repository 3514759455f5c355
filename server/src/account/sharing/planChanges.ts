import {
  getOccurrenceDate,
  type PlanChange,
} from "@startklar/api-schema/account";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";

import { getAdminIds, getIds, type Membership } from "../family/membership";
import type { TransactionContext } from "../http/Handler";
import { hasPlus } from "../plus/entitlement";
import { enqueueStateChange } from "../push/pushMessages";
import type { ShareRecord } from "../store/records";
import { createNotices } from "./notices";

/** The app registers this far ahead. It also deletes a later share when an earlier trip appears. */
const MAX_LEAD_DAYS = 14;
/** Most timetable changes move a leave time by less. */
const MIN_POSTPONEMENT_MIN = 20;
/** One edit, such as a pause, arrives as one call per date. */
const COALESCING_WINDOW_MIN = 5;

/** The answer to a can't-go request that causes each kind of change. */
const APPROVING_ANSWERS = { removed: "ok", postponed: "okLater" } as const;

async function notifyAdmins(
  context: TransactionContext,
  share: ShareRecord,
  kind: PlanChange["kind"],
  adminIds: string[],
): Promise<void> {
  const { db, now } = context;
  const { memberId, occurrenceId } = share;
  // The end of Plus also removes shares, and the app announces that by itself.
  if (adminIds.length === 0 || !(await hasPlus(context, memberId))) {
    return;
  }
  const approvals = await db.cantGoRequests.find({
    childId: memberId,
    occurrenceId,
    answer: APPROVING_ANSWERS[kind],
  });
  if (approvals.length > 0) {
    return;
  }
  const notifiedIds = (await db.notices.find({ memberId, kind }))
    .filter(
      (notice) =>
        addMinutes(notice.createdAt, COALESCING_WINDOW_MIN) > now &&
        getOccurrenceDate(notice.occurrenceId) <=
          getOccurrenceDate(occurrenceId),
    )
    .map((notice) => notice.recipientId);
  const recipientIds = adminIds.filter((id) => !notifiedIds.includes(id));
  await createNotices(
    context,
    { ...share, recipientIds },
    { kind, title: null, reportedAt: now },
  );
}

/**
 * Tells the admins among the recipients when a child removes or postpones a coming trip, since they
 * rely on its deadline. `next` is null if `share` is being deleted.
 */
export async function announcePlanChange(
  context: TransactionContext,
  { self, members }: Membership,
  share: ShareRecord,
  next: Pick<ShareRecord, "recipientIds" | "deadlineAt"> | null,
): Promise<void> {
  const { now } = context;
  const isUpcoming =
    share.status === "planned" &&
    share.deadlineAt > now &&
    share.deadlineAt <= addDays(now, MAX_LEAD_DAYS);
  if (!self.isChild || !share.announcesChanges || !isUpcoming) {
    return;
  }
  const adminIds = getAdminIds(members).filter((id) =>
    share.recipientIds.includes(id),
  );
  const keptIds = adminIds.filter((id) => next?.recipientIds.includes(id));
  const droppedIds = adminIds.filter((id) => !keptIds.includes(id));
  await notifyAdmins(context, share, "removed", droppedIds);
  if (
    next &&
    next.deadlineAt >= addMinutes(share.deadlineAt, MIN_POSTPONEMENT_MIN)
  ) {
    await notifyAdmins(context, share, "postponed", keptIds);
  }
}

/** Deletes the `removed` notices of a trip that is shared with their recipients again. */
export async function retractRemoval(
  context: TransactionContext,
  {
    memberId,
    occurrenceId,
    recipientIds,
  }: Pick<ShareRecord, "memberId" | "occurrenceId" | "recipientIds">,
): Promise<void> {
  const notices = await context.db.notices.find({
    kind: "removed",
    memberId,
    occurrenceId,
    recipientId: recipientIds,
  });
  await context.db.notices.delete({ id: getIds(notices) });
  await enqueueStateChange(
    context,
    notices.map(({ recipientId }) => recipientId),
  );
}
