import {
  type AccountState,
  INITIAL_ACCOUNT_STATE,
} from "../../models/AccountState";
import type { AppState } from "../../models/AppState";
import type { AppEvent } from "../state/AppEvent";
import { omitKey } from "../state/records";
import { applySnapshot, endPlus, mergePositions } from "./applySnapshot";
import { enqueueCall, refuseCall, removeCalls } from "./outbox";

/** More than a snapshot can hold of things that cause a notification. */
const MAX_NOTIFIED_ID_COUNT = 300;

function resetAccount(account: AccountState, nowMs: number): AccountState {
  return {
    ...INITIAL_ACCOUNT_STATE,
    plusUntilMs: endPlus(account.plusUntilMs, nowMs),
    hasPushToken: account.hasPushToken,
  };
}

function reduceOutbox(
  account: AccountState,
  event: AppEvent,
  nowMs: number,
): AccountState {
  switch (event.type) {
    case "callQueued": {
      const { id, call, agreedRevision } = event;
      const agreedRevisions = agreedRevision
        ? { ...account.agreedRevisions, [call.subjectId]: agreedRevision }
        : account.agreedRevisions;
      return enqueueCall({ ...account, agreedRevisions }, id, call, nowMs);
    }
    case "callEncrypted":
      return {
        ...account,
        outbox: account.outbox.map((entry) =>
          entry.id === event.entry.id ? event.entry : entry,
        ),
      };
    case "callSent":
      return removeCalls(account, ({ id }) => id === event.id);
    case "callRefused": {
      const entry = account.outbox.find(({ id }) => id === event.id);
      return entry ? refuseCall(account, entry, event.code) : account;
    }
    case "refusalDismissed":
      return {
        ...account,
        refusals: account.refusals.filter(({ id }) => id !== event.id),
      };
    default:
      return account;
  }
}

function reduceAccountState(
  account: AccountState,
  event: AppEvent,
  nowMs: number,
): AccountState {
  switch (event.type) {
    case "sessionStarted":
      return { ...resetAccount(account, nowMs), sessionId: event.sessionId };
    case "sessionEnded":
      return event.sessionId === account.sessionId
        ? {
            ...resetAccount(account, nowMs),
            wasSessionRevoked: event.wasRevoked,
          }
        : account;
    case "accountFetched":
      return event.sessionId === account.sessionId
        ? applySnapshot(account, event.snapshot, event.verified, nowMs)
        : account;
    case "positionsFetched": {
      const { snapshot, verified } = account;
      const positions = mergePositions(
        snapshot,
        verified.positions,
        event.positions,
      );
      return { ...account, verified: { ...verified, positions } };
    }
    case "accountSyncFailed":
      return account.isStale || !account.sessionId
        ? account
        : { ...account, isStale: true };
    case "proposalApplied":
      return {
        ...account,
        agreedRevisions: omitKey(account.agreedRevisions, event.proposalId),
      };
    case "familyNotificationShown":
      return {
        ...account,
        notifiedIds: [...account.notifiedIds, event.id].slice(
          -MAX_NOTIFIED_ID_COUNT,
        ),
      };
    case "pushTokenChanged":
      return { ...account, hasPushToken: event.hasPushToken };
    default:
      return account.sessionId ? reduceOutbox(account, event, nowMs) : account;
  }
}

export function reduceAccount(
  state: AppState,
  event: AppEvent,
  nowMs: number,
): AppState {
  const account = reduceAccountState(state.account, event, nowMs);
  return account === state.account ? state : { ...state, account };
}
