import type { AccountState, ShareRecord } from "../../../models/AccountState";
import type { AppState } from "../../../models/AppState";
import type { Occurrence } from "../../../models/Occurrence";
import { isFinished, isRunning } from "../../occurrence/occurrenceSelectors";
import { omitKey } from "../../state/records";
import { enqueueNumberedCall, removeCalls } from "../outbox";
import {
  buildDeletionCall,
  buildRegistrationCall,
  buildReportCall,
  getRegistrationKey,
  getReportKey,
  type Share,
} from "./buildShareCalls";
import { listShares } from "./listShares";

function updateShare(
  account: AccountState,
  share: Share,
  nowMs: number,
): AccountState {
  const { id } = share.occurrence;
  const previous = account.shares[id];
  const record: ShareRecord = {
    registrationKey: getRegistrationKey(share),
    reportKey: isRunning(share.occurrence) ? getReportKey(share, nowMs) : null,
  };
  let updated = account;
  if (record.registrationKey !== previous?.registrationKey) {
    updated = enqueueNumberedCall(updated, buildRegistrationCall(share), nowMs);
  }
  // A key that returns to null reports `planned`, which hides the trip again.
  if (record.reportKey !== (previous?.reportKey ?? null)) {
    // It must follow a queued registration, or it would go to the previous recipients.
    updated = enqueueNumberedCall(
      removeCalls(
        updated,
        ({ name, subjectId }) => name === "reportStatus" && subjectId === id,
      ),
      buildReportCall(share, nowMs),
      nowMs,
    );
  }
  return updated === account
    ? account
    : { ...updated, shares: { ...updated.shares, [id]: record } };
}

/** An unconfirmed arrival is not announced, nor is a cancellation in free time. */
function isOutcomeAnnounced(
  { status, arrivedAtMs }: Occurrence,
  { reportKey }: ShareRecord,
): boolean {
  return (
    status === "missed" ||
    (status === "arrived" && arrivedAtMs !== null) ||
    (status === "cancelled" && reportKey !== null)
  );
}

/** `share` is undefined if the occurrence is gone or no longer shared. */
function endShare(
  account: AccountState,
  [occurrenceId, record]: [string, ShareRecord],
  share: Share | undefined,
  nowMs: number,
): AccountState {
  const isAnnounced = share && isOutcomeAnnounced(share.occurrence, record);
  const withoutObsoleteCalls = removeCalls(
    account,
    ({ subjectId, name }) =>
      subjectId === occurrenceId && (!isAnnounced || name === "deleteShare"),
  );
  const calls = [
    ...(isAnnounced ? [buildReportCall(share, nowMs)] : []),
    buildDeletionCall(occurrenceId),
  ];
  return calls.reduce(
    (current, call) => enqueueNumberedCall(current, call, nowMs),
    { ...withoutObsoleteCalls, shares: omitKey(account.shares, occurrenceId) },
  );
}

/** Queues the calls that bring the server's shares in line with the occurrences. */
export function enqueueShareCalls(
  state: AppState,
  nowMs: number,
): AccountState {
  const sharesById = new Map(
    listShares(state, nowMs).map((share) => [share.occurrence.id, share]),
  );
  let { account } = state;
  for (const entry of Object.entries(account.shares)) {
    const share = sharesById.get(entry[0]);
    if (!share || isFinished(share.occurrence)) {
      account = endShare(account, entry, share, nowMs);
    }
  }
  for (const share of sharesById.values()) {
    if (!isFinished(share.occurrence)) {
      account = updateShare(account, share, nowMs);
    }
  }
  return account;
}
