import type { AppContext, Reconciler } from "../state/Reconciler";
import { MINUTE_MS } from "../time/units";
import { createPushGateway } from "./PushGateway";

const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Keeps a push token registered while signed in, and none otherwise. */
export function createPushReconciler(context: AppContext): Reconciler {
  const { dependencies, dispatcher, i18n } = context;
  let registeredKey: string | null = null;
  let registeredToken: string | undefined;
  let retryAtMs = 0;

  async function registerToken(key: string): Promise<void> {
    if (!dispatcher.getState().account.hasPushToken) {
      await dispatcher.dispatch({
        type: "pushTokenChanged",
        hasPushToken: true,
      });
    }
    const token = await dependencies.push.requestToken();
    if (token && (key !== registeredKey || token.token !== registeredToken)) {
      await createPushGateway(context).registerToken(token);
    }
    registeredKey = key;
    registeredToken = token?.token;
  }

  async function deleteToken(): Promise<void> {
    await dependencies.push.deleteToken();
    await dispatcher.dispatch({
      type: "pushTokenChanged",
      hasPushToken: false,
    });
  }

  return async (cause) => {
    const { snapshot, sessionId, hasPushToken } = dispatcher.getState().account;
    const nowMs = dependencies.clock.getNowMs();
    // The account's ID changes when the join of a replaced phone is confirmed.
    const key =
      snapshot && [sessionId, snapshot.account.id, i18n.language].join();
    if (cause === "update" && nowMs < retryAtMs) {
      return;
    }
    try {
      // The push service can replace the token at any time, which causes a refresh.
      if (key && (key !== registeredKey || cause === "refresh")) {
        await registerToken(key);
      } else if (!sessionId && hasPushToken) {
        await deleteToken();
      }
    } catch {
      // Push is optional, since polling covers for it, so a failure is retried without a banner.
      retryAtMs = nowMs + RETRY_DELAY_MS;
    }
  };
}
