import type { Dispatcher } from "../state/createDispatcher";
import type { AppContext } from "../state/Reconciler";
import { MINUTE_MS } from "../time/units";
import { callAccountApi } from "./callAccountApi";
import { hasPlus } from "./hasPlus";

const RENEWAL_MARGIN_MS = MINUTE_MS;

const cachedTokens = new WeakMap<
  Dispatcher,
  { token: string; expiresAtMs: number }
>();

/** The anonymous token for realtime data, or null without Plus. Rejects as `requestJson` does. */
export async function getPlusToken(
  context: AppContext,
): Promise<string | null> {
  const { dependencies, dispatcher } = context;
  const { account } = dispatcher.getState();
  const nowMs = dependencies.clock.getNowMs();
  if (!account.sessionId || !hasPlus(account, nowMs)) {
    return null;
  }
  const cached = cachedTokens.get(dispatcher);
  if (cached && nowMs < cached.expiresAtMs - RENEWAL_MARGIN_MS) {
    return cached.token;
  }
  const { token, expiresAt } = await callAccountApi(
    context,
    "issuePlusToken",
    {},
  );
  cachedTokens.set(dispatcher, { token, expiresAtMs: Date.parse(expiresAt) });
  return token;
}
