import { z } from "zod";

import { AccountError } from "../../server/src/account/AccountError";
import type {
  ReceiptVerifier,
  StoreSubscription,
} from "../../server/src/account/plus/ReceiptVerifier";
import { parseFakeReceipt } from "./fakeReceipt";

async function verifyReceipt(receipt: string): Promise<StoreSubscription> {
  const purchase = parseFakeReceipt(receipt);
  if (!purchase || purchase.kind === "refused") {
    throw new AccountError("receipt_invalid", "The store refused the receipt");
  }
  return {
    id: purchase.accountToken,
    storeAccountToken: purchase.accountToken,
    replacedId: null,
    paidUntil: new Date(purchase.paidUntilMs),
    isTrial: purchase.kind === "trial",
    isRefunded: purchase.kind === "refunded",
    willRenew: purchase.kind === "trial" || purchase.kind === "active",
    needsAcknowledgement: false,
  };
}

/** Accepts the receipts of `buildFakeReceipt`, and `{ receipt }` as a store's notification. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt,
  verifyNotification: ({ body }) =>
    verifyReceipt(z.object({ receipt: z.string() }).parse(body).receipt),
};
