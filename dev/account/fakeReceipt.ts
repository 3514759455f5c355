import { DAY_MS } from "../../src/core/time/units";

const DURATIONS_MS = {
  trial: 7 * DAY_MS,
  active: 365 * DAY_MS,
  /** Still paid for, but not renewing. */
  cancelled: 2 * DAY_MS,
  expired: -DAY_MS,
  refunded: 30 * DAY_MS,
  refused: 0,
};

export type FakePurchaseKind = keyof typeof DURATIONS_MS;

interface FakePurchase {
  kind: FakePurchaseKind;
  /** Also the subscription's ID, so an account's later receipt supersedes its earlier one. */
  accountToken: string;
  paidUntilMs: number;
}

/** A receipt that the fake verifier understands. This module also runs in the browser. */
export function buildFakeReceipt(
  kind: FakePurchaseKind,
  accountToken: string,
  purchasedAtMs: number,
): string {
  return `fake:${kind}:${accountToken}:${Math.floor(purchasedAtMs + DURATIONS_MS[kind])}`;
}

export function parseFakeReceipt(receipt: string): FakePurchase | null {
  const [prefix, kind, accountToken, paidUntil] = receipt.split(":");
  const paidUntilMs = Number(paidUntil);
  if (
    prefix !== "fake" ||
    !(kind in DURATIONS_MS) ||
    !Number.isSafeInteger(paidUntilMs)
  ) {
    return null;
  }
  return { kind: kind as FakePurchaseKind, accountToken, paidUntilMs };
}
