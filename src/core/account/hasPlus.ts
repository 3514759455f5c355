import type { AccountState } from "../../models/AccountState";

export function hasPlus({ plusUntilMs }: AccountState, nowMs: number): boolean {
  return plusUntilMs !== null && nowMs < plusUntilMs;
}
