import type { Plus } from "@startklar/api-schema/account";

import type {
  AccountSnapshot,
  AccountState,
  ShareRecord,
  VerifiedContent,
} from "../../models/AccountState";
import { filterRecord } from "../state/records";
import { DAY_MS } from "../time/units";
import { getTripKey, isLiveTrip } from "./accountSelectors";
import { hasQueuedCalls } from "./outbox";

const RENEWAL_LEEWAY_MS = 2 * DAY_MS;

type Positions = VerifiedContent["positions"];

/** Keeps the newest position of each current trip, so that a replayed envelope changes nothing. */
export function mergePositions(
  snapshot: AccountSnapshot | null,
  known: Positions,
  received: Positions,
): Positions {
  const merged: Positions = {};
  for (const trip of snapshot?.sharedTrips ?? []) {
    const key = getTripKey(trip);
    const isNewer = (received[key]?.atMs ?? 0) > (known[key]?.atMs ?? 0);
    const position = isNewer ? received[key] : known[key];
    if (position && isLiveTrip(trip)) {
      merged[key] = position;
    }
  }
  return merged;
}

/**
 * Brings the records in line with the server's shares. `enqueueShareCalls` then registers a lost
 * share again, and updates or deletes one that an earlier session left behind.
 */
function alignShareRecords(
  account: AccountState,
  { ownShares }: AccountSnapshot,
  { isDeviceEnrolled }: VerifiedContent,
): AccountState["shares"] {
  const records = filterRecord(account.shares, (occurrenceId) =>
    hasQueuedCalls(account, occurrenceId),
  );
  const unknownRecord: ShareRecord = { registrationKey: "", reportKey: null };
  for (const { occurrenceId } of isDeviceEnrolled ? ownShares : []) {
    if (!hasQueuedCalls(account, occurrenceId)) {
      records[occurrenceId] = account.shares[occurrenceId] ?? unknownRecord;
    }
  }
  return records;
}

/** Where the server lists no subscription any more, Plus ends now instead of never having existed. */
export function endPlus(
  plusUntilMs: number | null,
  nowMs: number,
): number | null {
  return plusUntilMs === null ? null : Math.min(plusUntilMs, nowMs);
}

/** A renewing subscription lasts a little longer, until the phone has had the chance to hear of the renewal. */
function getPlusUntilMs({ plusUntil, willRenew }: Plus, nowMs: number): number {
  const paidUntilMs = Date.parse(plusUntil);
  return willRenew && nowMs < paidUntilMs
    ? paidUntilMs + RENEWAL_LEEWAY_MS
    : paidUntilMs;
}

export function applySnapshot(
  account: AccountState,
  snapshot: AccountSnapshot,
  verified: VerifiedContent,
  nowMs: number,
): AccountState {
  return {
    ...account,
    snapshot,
    verified: {
      ...verified,
      positions: mergePositions(
        snapshot,
        account.verified.positions,
        verified.positions,
      ),
    },
    plusUntilMs: snapshot.plus
      ? getPlusUntilMs(snapshot.plus, nowMs)
      : endPlus(account.plusUntilMs, nowMs),
    syncedAtMs: nowMs,
    isStale: false,
    shares: alignShareRecords(account, snapshot, verified),
    agreedRevisions: filterRecord(account.agreedRevisions, (proposalId) =>
      snapshot.proposals.some(({ id }) => id === proposalId),
    ),
  };
}
