import { type AppState, INITIAL_APP_STATE } from "../../models/AppState";
import { endSession, signOut } from "../account/sessionService";
import { deleteKeyring } from "../crypto/keyring";
import type { AppContext } from "../state/Reconciler";
import { runWithHistoryLock } from "../statistics/historyStorage";

/** A session that the server has already ended needs no sign-out. */
async function signOutIfNeeded(context: AppContext): Promise<void> {
  const isSignedIn = () =>
    context.dispatcher.getState().account.sessionId !== null;
  try {
    await (isSignedIn() ? signOut(context) : endSession(context));
  } catch (error) {
    if (isSignedIn()) {
      throw error;
    }
    await endSession(context);
  }
}

/** Keeps what describes the system rather than the user, which the reconcilers rely on. */
function buildEmptyState({ account, device }: AppState): AppState {
  return {
    ...INITIAL_APP_STATE,
    account: {
      ...INITIAL_APP_STATE.account,
      hasPushToken: account.hasPushToken,
    },
    device: { ...INITIAL_APP_STATE.device, permissions: device.permissions },
  };
}

/**
 * Returns the app to its first launch; the reconcilers then remove alarms, scheduled notifications
 * and widget content. If the sign-out fails, it rejects before anything is deleted.
 */
export async function deleteAllData(context: AppContext): Promise<void> {
  const { dependencies, dispatcher } = context;
  const { keychain, notifications, storage } = dependencies;
  await signOutIfNeeded(context);
  await deleteKeyring(keychain);
  await notifications.removeDeliveredNotifications();
  await runWithHistoryLock(storage, async () => {
    const keys = await storage.readKeys();
    await dispatcher.dispatch(
      {
        type: "stateReplaced",
        changes: buildEmptyState(dispatcher.getState()),
      },
      Object.fromEntries(keys.map((key) => [key, null])),
    );
  });
}
