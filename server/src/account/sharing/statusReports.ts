import {
  type Notice,
  SHARING_GRACE_MS,
  type StatusReport,
  tripDetailsSchema,
} from "@startklar/api-schema/account";
import { addHours } from "date-fns/addHours";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { min } from "date-fns/min";

import type {
  CallerContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import { requirePlus } from "../plus/entitlement";
import { enqueueStateChange } from "../push/pushMessages";
import type { ShareRecord } from "../store/records";
import { createNotices } from "./notices";
import { requireOwnShare } from "./shares";

/** Bounds a trip whose estimate is wrong. */
const MAX_TRIP_HOURS = 24;

function isInProgress(status: StatusReport["status"]): boolean {
  return status === "waking" || status === "ringing" || status === "underway";
}

function getSharingEnd(report: StatusReport): Date {
  return addMilliseconds(report.estimatedArrivalAt, SHARING_GRACE_MS);
}

function getNoticeKind(
  share: ShareRecord,
  report: StatusReport,
): Notice["kind"] | null {
  if (isInProgress(report.status)) {
    return report.missedConnectionCount > share.missedConnectionCount
      ? "missedConnection"
      : null;
  }
  if (report.status === share.status) {
    return null;
  }
  switch (report.status) {
    case "missed":
      return "missed";
    case "arrived":
      // An arrival that the user confirms after sharing has ended is not announced.
      return new Date(report.reportedAt) <= getSharingEnd(report)
        ? "arrived"
        : null;
    case "cancelled":
      // Nor is a cancellation before sharing has started.
      return share.status === "planned" ? null : "cancelled";
    default:
      return null;
  }
}

async function saveTrip(
  context: TransactionContext,
  share: ShareRecord,
  report: StatusReport,
): Promise<void> {
  const { db, now } = context;
  const previous = await db.trips.get(share.id);
  if (!previous) {
    await requirePlus(context, share.memberId);
  }
  const { shareMode, status } = report;
  const isLiveMap = shareMode === "liveMap";
  const acceptsLocations = isLiveMap && status === "underway";
  const routeEnvelopes = isLiveMap
    ? (report.routeEnvelopes ?? previous?.routeEnvelopes ?? [])
    : [];
  await db.trips.save({
    id: share.id,
    memberId: share.memberId,
    details: tripDetailsSchema.parse(report),
    acceptsLocations,
    routeEnvelopes: routeEnvelopes.filter(({ recipientId }) =>
      share.recipientIds.includes(recipientId),
    ),
    locationEnvelopes: acceptsLocations
      ? (previous?.locationEnvelopes ?? [])
      : [],
    locationSentAt: previous?.locationSentAt ?? null,
    expiresAt: min([getSharingEnd(report), addHours(now, MAX_TRIP_HOURS)]),
  });
}

export async function reportStatus(
  context: CallerContext,
  { params, body: report }: RouteInput<"reportStatus">,
): Promise<void> {
  const { db, now } = context;
  const share = await requireOwnShare(context, params.occurrenceId);
  // Capped, so that a wrong device clock cannot block the reports that follow.
  const reportedAt = min([report.reportedAt, now]);
  if (share.reportedAt && reportedAt < share.reportedAt) {
    return;
  }
  const { status, missedConnectionCount, title } = report;
  await db.shares.update(
    { id: share.id },
    { status, missedConnectionCount, reportedAt },
  );
  if (isInProgress(status) && getSharingEnd(report) > now) {
    await saveTrip(context, share, report);
  } else {
    await db.trips.delete({ id: share.id });
  }

  const kind = getNoticeKind(share, report);
  if (kind) {
    await createNotices(context, share, { kind, title, reportedAt });
  } else if (status !== share.status) {
    await enqueueStateChange(context, share.recipientIds);
  }
}
