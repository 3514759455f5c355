import type { AccountState } from "../../models/AccountState";
import type { AppState } from "../../models/AppState";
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
  // Shares also depend on the time, requests on the state alone.
  const state = setAccount(next, enqueueShareCalls(next, nowMs));
  const mayAffectRequests =
    next.occurrences !== previous.occurrences ||
    next.account.snapshot !== previous.account.snapshot;
  return mayAffectRequests
    ? setAccount(state, enqueueCantGoCalls(state, nowMs))
    : state;
}
