import { languageSchema, type Profile } from "@startklar/api-schema/account";

import { deleteKeyring } from "../crypto/keyring";
import { createId } from "../platform/createId";
import type { AppContext } from "../state/Reconciler";
import { callAccountApi, SESSION_TOKEN_SECRET_NAME } from "./callAccountApi";
import { refreshAccount, runExclusively } from "./syncService";

export async function requestSignInCode(
  context: AppContext,
  email: string,
): Promise<void> {
  const language = languageSchema.parse(context.i18n.language);
  await callAccountApi(context, "requestCode", { body: { email, language } });
}

export async function startSession(
  context: AppContext,
  token: string,
): Promise<void> {
  const { dependencies, dispatcher } = context;
  await dependencies.keychain.writeSecret(SESSION_TOKEN_SECRET_NAME, token);
  await dispatcher.dispatch({
    type: "sessionStarted",
    sessionId: createId(dependencies.random),
  });
  await refreshAccount(context);
}

export async function signIn(
  context: AppContext,
  email: string,
  code: string,
): Promise<void> {
  const { token } = await callAccountApi(context, "verifyCode", {
    body: { email, code },
  });
  await startSession(context, token);
}

export async function updateProfile(
  context: AppContext,
  profile: Profile,
): Promise<void> {
  await callAccountApi(context, "updateProfile", { body: profile });
  await refreshAccount(context);
}

/** Forgets the session on this device only. */
export async function endSession({
  dependencies,
  dispatcher,
}: AppContext): Promise<void> {
  const { sessionId } = dispatcher.getState().account;
  if (sessionId) {
    await dispatcher.dispatch({
      type: "sessionEnded",
      sessionId,
      wasRevoked: false,
    });
  }
  await dependencies.keychain.deleteSecret(SESSION_TOKEN_SECRET_NAME);
}

/**
 * Needs the network, since shares left on the server would alert the family. The keyring stays, so
 * that signing in again on this phone needs no new invite.
 */
export async function signOut(context: AppContext): Promise<void> {
  await refreshAccount(context);
  // No queued call may register a share between its deletion and the sign-out.
  await runExclusively(context.dispatcher, async () => {
    const { shares } = context.dispatcher.getState().account;
    for (const occurrenceId of Object.keys(shares)) {
      await callAccountApi(context, "deleteShare", {
        params: { occurrenceId },
      });
    }
    await callAccountApi(context, "signOut", {});
    await endSession(context);
  });
}

export async function deleteAccount(context: AppContext): Promise<void> {
  await callAccountApi(context, "deleteAccount", {});
  await endSession(context);
  await deleteKeyring(context.dependencies.keychain);
}
