import {
  IDEMPOTENCY_KEY_LIFETIME_MS,
  NUDGE_MAX_AGE_MS,
} from "@startklar/api-schema/account";

import type {
  AccountCall,
  OutboxEntry,
  QueuedRouteName,
} from "../../models/AccountCall";
import type { AccountState } from "../../models/AccountState";
import { DAY_MS, HOUR_MS } from "../time/units";

const MAX_REFUSAL_COUNT = 5;

/** Any other call is retried for as long as the server remembers its idempotency key. */
const LIFETIMES_MS: Partial<Record<QueuedRouteName, number>> = {
  sendNudge: NUDGE_MAX_AGE_MS,
  reportStatus: HOUR_MS,
  createCantGoRequest: DAY_MS,
};

/** Refusals of a background call that the next snapshot explains or repairs. */
const UNREPORTED_CODES = ["already_answered", "expired", "not_found"];

const BACKGROUND_ROUTE_NAMES: QueuedRouteName[] = [
  "deleteShare",
  "dismissNotice",
  "registerShare",
  "reportStatus",
  "withdrawCantGoRequest",
];

export function enqueueCall(
  account: AccountState,
  id: string,
  call: AccountCall,
  nowMs: number,
): AccountState {
  const lifetimeMs = LIFETIMES_MS[call.name] ?? IDEMPOTENCY_KEY_LIFETIME_MS;
  const entry: OutboxEntry = { ...call, id, expiresAtMs: nowMs + lifetimeMs };
  const replaced = account.outbox.find(
    ({ name, subjectId }) => name === call.name && subjectId === call.subjectId,
  );
  return {
    ...account,
    callCount: account.callCount + 1,
    outbox: replaced
      ? account.outbox.map((other) => (other === replaced ? entry : other))
      : [...account.outbox, entry],
  };
}

/** For reducers, which have no random source: the ID derives from the session's random ID. */
export function enqueueNumberedCall(
  account: AccountState,
  call: AccountCall,
  nowMs: number,
): AccountState {
  const id = `${account.sessionId}:${account.callCount}`;
  return enqueueCall(account, id, call, nowMs);
}

export function hasQueuedCalls(
  { outbox }: AccountState,
  subjectId: string,
): boolean {
  return outbox.some((entry) => entry.subjectId === subjectId);
}

export function removeCalls(
  account: AccountState,
  isRemoved: (entry: OutboxEntry) => boolean,
): AccountState {
  const outbox = account.outbox.filter((entry) => !isRemoved(entry));
  return { ...account, outbox };
}

/** True for a call that the app makes by itself. */
export function isBackgroundCall(name: QueuedRouteName): boolean {
  return BACKGROUND_ROUTE_NAMES.includes(name);
}

/** Takes the call out of the outbox and keeps the reason for the user, once per route and reason. */
export function refuseCall(
  account: AccountState,
  { id, name, subjectId }: OutboxEntry,
  code: string,
): AccountState {
  const remaining = removeCalls(account, (entry) => entry.id === id);
  if (isBackgroundCall(name) && UNREPORTED_CODES.includes(code)) {
    return remaining;
  }
  const otherRefusals = account.refusals.filter(
    (refusal) => refusal.name !== name || refusal.code !== code,
  );
  const refusals = [...otherRefusals, { id, name, subjectId, code }];
  return { ...remaining, refusals: refusals.slice(-MAX_REFUSAL_COUNT) };
}
