import type { Receipt } from "../platform/accountInterfaces";
import type { AppContext } from "../state/Reconciler";
import { AccountActionError } from "./AccountActionError";
import { hasPlus } from "./hasPlus";
import { submitCall, type SubmitOutcome } from "./syncService";

/** Queued, so that a purchase is not lost with the connection. */
export function submitReceipt(
  context: AppContext,
  { store, token }: Receipt,
): Promise<SubmitOutcome> {
  return submitCall(context, {
    name: "submitReceipt",
    subjectId: token,
    input: { body: { store, receipt: token } },
  });
}

async function activateReceipts(
  context: AppContext,
  receipts: Receipt[],
): Promise<SubmitOutcome> {
  const { dependencies, dispatcher } = context;
  const results = await Promise.allSettled(
    receipts.map((receipt) => submitReceipt(context, receipt)),
  );
  const { account } = dispatcher.getState();
  if (hasPlus(account, dependencies.clock.getNowMs())) {
    return "sent";
  }
  const rejection = results.find((result) => result.status === "rejected");
  if (rejection) {
    throw rejection.reason;
  }
  if (
    account.isStale ||
    account.outbox.some(({ name }) => name === "submitReceipt")
  ) {
    return "queued";
  }
  throw new AccountActionError("subscription_expired");
}

/** Needs a session. Rejects with `AccountActionError` if the store or the server refuses. */
export async function purchasePlus(
  context: AppContext,
): Promise<SubmitOutcome | "cancelled"> {
  const { snapshot } = context.dispatcher.getState().account;
  if (!snapshot) {
    throw new AccountActionError("offline");
  }
  const result = await context.dependencies.billing.purchasePlus(
    snapshot.account.storeAccountToken,
  );
  switch (result.outcome) {
    case "purchased":
      return activateReceipts(context, [result.receipt]);
    case "cancelled":
      return "cancelled";
    default:
      throw new AccountActionError(`purchase_${result.outcome}`);
  }
}

export async function restorePurchases(
  context: AppContext,
): Promise<SubmitOutcome> {
  const receipts = await context.dependencies.billing.restorePurchases();
  if (receipts.length === 0) {
    throw new AccountActionError("no_purchases");
  }
  return activateReceipts(context, receipts);
}
