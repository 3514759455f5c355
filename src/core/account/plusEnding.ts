import type { AccountState } from "../../models/AccountState";
import type { AppState } from "../../models/AppState";
import { DAY_MS } from "../time/units";
import { getMembers, getOwnMember } from "./accountSelectors";

/** The user hears of the end of Plus, or of its trial, this long ahead. */
export const PLUS_NOTICE_LEAD_DAY_COUNT = 3;

/** When Plus will end or has ended; null if it renews or never existed. */
export function getPlusEndMs(
  { plusUntilMs, snapshot }: AccountState,
  nowMs: number,
): number | null {
  const willRenew = snapshot?.plus?.willRenew && nowMs < (plusUntilMs ?? 0);
  return willRenew ? null : plusUntilMs;
}

export function isPlusEndingSoon(
  account: AccountState,
  nowMs: number,
): boolean {
  const remainingMs = (getPlusEndMs(account, nowMs) ?? 0) - nowMs;
  return remainingMs > 0 && remainingMs <= PLUS_NOTICE_LEAD_DAY_COUNT * DAY_MS;
}

/** `choose` asks for the appointment that stays active. `family` tells an admin what ends for the others. */
export function getPlusEndingKind({
  account,
  appointments,
}: Pick<AppState, "account" | "appointments">): "choose" | "family" | "ending" {
  if (appointments.length > 1) {
    return "choose";
  }
  const isAdmin = getOwnMember(account)?.role === "admin";
  return isAdmin && getMembers(account).length > 1 ? "family" : "ending";
}
