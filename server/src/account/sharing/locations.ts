import {
  type Envelope,
  LOCATION_MAX_AGE_MS,
  type LocationUpload,
  type SharedLocation,
  type SharedTrip,
} from "@startklar/api-schema/account";

import { AccountError } from "../AccountError";
import { loadCaller } from "../auth/sessions";
import {
  getIds,
  getOtherMemberIds,
  type Membership,
  requireMembership,
} from "../family/membership";
import type {
  CallerContext,
  RequestContext,
  RouteInput,
} from "../http/Handler";
import type { Database } from "../store/AccountStore";
import { buildShareId, requireOwnShare } from "./shares";

async function explainRefusal(
  context: CallerContext,
  upload: LocationUpload,
): Promise<AccountError> {
  const share = await requireOwnShare(context, upload.occurrenceId);
  const trip = await context.db.trips.get(share.id);
  const isForRecipients = upload.envelopes.every(({ recipientId }) =>
    share.recipientIds.includes(recipientId),
  );
  return trip?.acceptsLocations && isForRecipients
    ? new AccountError(
        "stale_update",
        "sentAtMs is not later than the stored position's",
      )
    : new AccountError(
        "not_sharing",
        `No live map of ${upload.occurrenceId} is underway for these recipients`,
      );
}

/**
 * The most frequent call, so it is one conditional write. That needs no check of membership or
 * consent, because losing either deletes the member's trips.
 */
export async function uploadLocation(
  { dependencies: { store }, now, session }: RequestContext,
  { body }: RouteInput<"uploadLocation">,
): Promise<Record<string, never>> {
  const sentAtMs = Math.min(
    ...body.envelopes.map((envelope) => envelope.sentAtMs),
  );
  if (Math.abs(now.getTime() - sentAtMs) > LOCATION_MAX_AGE_MS) {
    throw new AccountError(
      "expired",
      `sentAtMs differs from the server's time by more than ${LOCATION_MAX_AGE_MS} ms`,
    );
  }
  const isStored = await store.replaceLocation({
    tripId: buildShareId(session.accountId, body.occurrenceId),
    envelopes: body.envelopes,
    sentAt: new Date(sentAtMs),
  });
  if (!isStored) {
    throw await store.readSnapshot(async (db) =>
      explainRefusal(
        { db, now, caller: await loadCaller(db, session.id) },
        body,
      ),
    );
  }
  return {};
}

export async function listSharedTrips(
  db: Database,
  membership: Membership,
): Promise<SharedTrip[]> {
  const viewerId = membership.self.id;
  const trips = await db.trips.find({
    memberId: getOtherMemberIds(membership),
  });
  const shares = await db.shares.find({ id: getIds(trips) });
  const findOwnEnvelope = (envelopes: Envelope[]) =>
    envelopes.find(({ recipientId }) => recipientId === viewerId) ?? null;
  return trips.flatMap((trip) => {
    const share = shares.find(({ id }) => id === trip.id);
    if (!share?.recipientIds.includes(viewerId)) {
      return [];
    }
    return {
      ...trip.details,
      memberId: share.memberId,
      occurrenceId: share.occurrenceId,
      route: findOwnEnvelope(trip.routeEnvelopes),
      location: findOwnEnvelope(trip.locationEnvelopes),
    };
  });
}

export async function getLocations(
  context: CallerContext,
): Promise<{ locations: SharedLocation[] }> {
  const trips = await listSharedTrips(
    context.db,
    await requireMembership(context),
  );
  return {
    locations: trips.flatMap(({ memberId, occurrenceId, location }) =>
      location ? { memberId, occurrenceId, envelope: location } : [],
    ),
  };
}
