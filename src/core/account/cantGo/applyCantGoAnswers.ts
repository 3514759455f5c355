import type { AccountState } from "../../../models/AccountState";
import type { CantGoAnswer } from "../../occurrence/MorningEvent";
import type { AppContext } from "../../state/Reconciler";
import { getOwnMember } from "../accountSelectors";
import { isAwaitingAnswer } from "./enqueueCantGoCalls";

/** The server's ways of saying that this user has nobody to ask. */
const DIRECT_CANCELLATION_CODES = [
  "child_required",
  "family_required",
  "plus_required",
];

function hasNobodyToAsk(account: AccountState, requestId?: string): boolean {
  const isLoading = account.sessionId !== null && account.snapshot === null;
  return (
    (!isLoading && !getOwnMember(account)?.isChild) ||
    account.refusals.some(
      ({ subjectId, code }) =>
        subjectId === requestId && DIRECT_CANCELLATION_CODES.includes(code),
    )
  );
}

function findAnswer(
  account: AccountState,
  occurrenceId: string,
): CantGoAnswer | null {
  const requestId = account.cantGoRequestIds[occurrenceId];
  const request = account.snapshot?.cantGoRequests.find(
    ({ id }) => id === requestId,
  );
  if (request?.answer === "okLater" && request.laterTime) {
    return { answer: "okLater", laterTime: request.laterTime };
  }
  if (request?.answer === "ok" || request?.answer === "goNow") {
    return { answer: request.answer };
  }
  return hasNobodyToAsk(account, requestId) ? { answer: "ok" } : null;
}

/** Hands the admins' answers to the occurrences that wait for them. */
export async function applyCantGoAnswers({
  dispatcher,
}: AppContext): Promise<void> {
  for (const { id } of dispatcher
    .getState()
    .occurrences.filter(isAwaitingAnswer)) {
    const answer = findAnswer(dispatcher.getState().account, id);
    if (answer) {
      await dispatcher.dispatch({
        type: "cantGoAnswered",
        occurrenceId: id,
        ...answer,
      });
    }
  }
}
