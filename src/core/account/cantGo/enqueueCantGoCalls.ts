import { MAX_TITLE_LENGTH } from "@startklar/api-schema/account";
import { v5 as deriveUuid } from "uuid";

import type { AccountState } from "../../../models/AccountState";
import type { AppState } from "../../../models/AppState";
import type { Occurrence } from "../../../models/Occurrence";
import { omitKey } from "../../state/records";
import { getBerlinTime } from "../../time/berlinTime";
import { getOwnMember } from "../accountSelectors";
import { enqueueNumberedCall, removeCalls } from "../outbox";
import { toServerText } from "../toServerText";
import { encodeCantGoReason } from "./cantGoReason";

/** A missed occurrence still counts: a late OK turns it into a cancelled one. */
export function isAwaitingAnswer({
  cantGoRequest,
  status,
}: Occurrence): boolean {
  return (
    cantGoRequest?.answer === "pending" &&
    ["planned", "waking", "ringing", "underway", "missed"].includes(status)
  );
}

function createRequest(
  account: AccountState,
  { id: occurrenceId, title, arriveByMs, cantGoRequest }: Occurrence,
  nowMs: number,
): AccountState {
  if (!cantGoRequest || !account.sessionId) {
    return account;
  }
  // The count alone starts anew for a date that was skipped and restored.
  const { requestCount, requestedAtMs } = cantGoRequest;
  const id = deriveUuid(
    `${occurrenceId}:${requestCount}:${requestedAtMs}`,
    account.sessionId,
  );
  if (account.cantGoRequestIds[occurrenceId] === id) {
    return account;
  }
  const body = {
    id,
    occurrenceId,
    title: toServerText(title, MAX_TITLE_LENGTH),
    reason: encodeCantGoReason(cantGoRequest),
    arriveAt: getBerlinTime(arriveByMs),
  };
  return enqueueNumberedCall(
    {
      ...account,
      cantGoRequestIds: { ...account.cantGoRequestIds, [occurrenceId]: id },
    },
    { name: "createCantGoRequest", subjectId: id, input: { body } },
    nowMs,
  );
}

/** Withdraws the request unless an admin has answered it. */
function closeRequest(
  account: AccountState,
  [occurrenceId, id]: [string, string],
  nowMs: number,
): AccountState {
  const closed = {
    ...removeCalls(account, ({ subjectId }) => subjectId === id),
    cantGoRequestIds: omitKey(account.cantGoRequestIds, occurrenceId),
  };
  const isAnswered = account.snapshot?.cantGoRequests.some(
    (request) => request.id === id && request.answer !== "pending",
  );
  return isAnswered || !getOwnMember(account)
    ? closed
    : enqueueNumberedCall(
        closed,
        {
          name: "withdrawCantGoRequest",
          subjectId: id,
          input: { params: { id } },
        },
        nowMs,
      );
}

/** Sends a child's new requests to the admins, and closes those that no longer wait. */
export function enqueueCantGoCalls(
  { account, occurrences }: AppState,
  nowMs: number,
): AccountState {
  const awaiting = getOwnMember(account)?.isChild
    ? occurrences.filter(isAwaitingAnswer)
    : [];
  const withoutClosed = Object.entries(account.cantGoRequestIds)
    .filter(([occurrenceId]) => !awaiting.some(({ id }) => id === occurrenceId))
    .reduce((current, entry) => closeRequest(current, entry, nowMs), account);
  return awaiting.reduce(
    (current, occurrence) => createRequest(current, occurrence, nowMs),
    withoutClosed,
  );
}
