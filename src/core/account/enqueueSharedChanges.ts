import type { AccountState } from "../../models/AccountState";
import type { AppState } from "../../models/AppState";
import { isSharingNow } from "./accountSelectors";
import { enqueueCantGoCalls } from "./cantGo/enqueueCantGoCalls";
import { enqueueShareCalls } from "./sharing/enqueueShareCalls";

function setAccount(state: AppState, account: AccountState): AppState {
  return account === state.account ? state : { ...state, account };
}

/** Adds the calls that an event makes necessary to the outbox, so that both are stored in one write. */
export function enqueueSharedChanges(
  previous: AppState,
  next: AppState,
  nowMs: number,
): AppState {
  if (!next.account.snapshot) {
    return next;
  }
  const hasChanged =
    next.occurrences !== previous.occurrences ||
    next.appointments !== previous.appointments ||
    next.account.snapshot !== previous.account.snapshot;
  // The report of a running trip also depends on the time.
  if (!hasChanged && !isSharingNow(next.account)) {
    return next;
  }
  const state = setAccount(next, enqueueShareCalls(next, nowMs));
  return setAccount(state, enqueueCantGoCalls(state, nowMs));
}
