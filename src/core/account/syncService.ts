import type { AccountCall } from "../../models/AccountCall";
import { createId } from "../platform/createId";
import { createSerializer } from "../state/createSerializer";
import type { AppContext } from "../state/Reconciler";
import { AccountActionError, isServerError } from "./AccountActionError";
import { fetchPositions, fetchSnapshot } from "./fetchAccount";
import { flushOutbox } from "./flushOutbox";

/** One exchange with the server at a time, so that no snapshot is older than a sent call. */
export const runExclusively = createSerializer();

/** Marks the data as stale instead of rejecting when the server is unreachable or refuses. */
function runExchange(
  { dispatcher }: AppContext,
  exchange: () => Promise<void>,
): Promise<void> {
  return runExclusively(dispatcher, async () => {
    try {
      await exchange();
    } catch (error) {
      await dispatcher.dispatch({ type: "accountSyncFailed" });
      if (!isServerError(error)) {
        throw error;
      }
    }
  });
}

export function sendQueuedCalls(context: AppContext): Promise<void> {
  return runExchange(context, () => flushOutbox(context));
}

/** Sends what is queued, then reads the server's state. Does nothing while signed out. */
export function refreshAccount(context: AppContext): Promise<void> {
  return runExchange(context, async () => {
    await flushOutbox(context);
    await fetchSnapshot(context);
  });
}

export function refreshPositions(context: AppContext): Promise<void> {
  return runExchange(context, () => fetchPositions(context));
}

export type SubmitOutcome = "sent" | "queued";

/** Queues a user's call and tries to send it at once. Rejects with `AccountActionError` if it is refused. */
export async function submitCall(
  context: AppContext,
  call: AccountCall,
  agreedRevision?: number,
): Promise<SubmitOutcome> {
  const { dependencies, dispatcher } = context;
  const id = createId(dependencies.random);
  await dispatcher.dispatch({ type: "callQueued", id, call, agreedRevision });
  await refreshAccount(context);

  const { sessionId, outbox, refusals } = dispatcher.getState().account;
  const refusal = refusals.find((other) => other.id === id);
  if (refusal) {
    await dispatcher.dispatch({ type: "refusalDismissed", id });
    throw new AccountActionError(refusal.code);
  }
  if (!sessionId) {
    throw new AccountActionError("unauthorized");
  }
  return outbox.some((entry) => entry.id === id) ? "queued" : "sent";
}
