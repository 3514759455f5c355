import type { AppState } from "../../models/AppState";
import type { AppContext, Reconciler } from "../state/Reconciler";
import { MINUTE_MS, SECOND_MS } from "../time/units";
import { isSharingNow } from "./accountSelectors";
import { refreshAccount, sendQueuedCalls } from "./syncService";

const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** A push can be late or lost, so the app asks by itself while it expects news. */
function getPollIntervalMs({ account, occurrences }: AppState): number {
  const isAwaitingAnswer =
    occurrences.some(
      ({ id, status }) => id in account.cantGoRequestIds && status !== "missed",
    ) || account.snapshot?.ownJoin?.status === "pending";
  if (isAwaitingAnswer) {
    return 10 * SECOND_MS;
  }

  return isSharingNow(account) ? MINUTE_MS : 15 * MINUTE_MS;
}

function isSnapshotDue(state: AppState, nowMs: number): boolean {
  const { snapshot, syncedAtMs, isStale } = state.account;
  return (
    isStale ||
    !snapshot ||
    Math.abs(nowMs - (syncedAtMs ?? 0)) >= getPollIntervalMs(state)
  );
}

/** Sends the outbox and polls, with exponential backoff. A refresh or a new call skips the wait. */
export function createSyncReconciler(context: AppContext): Reconciler {
  const { dependencies, dispatcher } = context;
  let backoff: { delayMs: number; untilMs: number; callCount: number } | null =
    null;

  return async (cause) => {
    const state = dispatcher.getState();
    const { account } = state;
    const nowMs = dependencies.clock.getNowMs();
    const isWaiting =
      backoff?.callCount === account.callCount && nowMs < backoff.untilMs;
    if (!account.sessionId || (isWaiting && cause === "update")) {
      return;
    }
    if (cause === "refresh" || isSnapshotDue(state, nowMs)) {
      await refreshAccount(context);
    } else if (account.outbox.length > 0) {
      await sendQueuedCalls(context);
    }

    const { isStale, outbox } = dispatcher.getState().account;
    const hasFailed =
      isStale ||
      outbox.some(({ id }) => account.outbox.some((entry) => entry.id === id));
    const delayMs = backoff
      ? Math.min(backoff.delayMs * 2, MAX_RETRY_DELAY_MS)
      : FIRST_RETRY_DELAY_MS;
    backoff = hasFailed
      ? { delayMs, untilMs: nowMs + delayMs, callCount: account.callCount }
      : null;
  };
}
