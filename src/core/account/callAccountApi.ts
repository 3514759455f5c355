import {
  type AccountRouteInput,
  type AccountRouteName,
  type AccountRouteResponse,
  accountRoutes,
  buildAccountRequest,
} from "@startklar/api-schema/account";
import type { z } from "zod";

import { requestJson, RequestRefusedError } from "../api/requestJson";
import type { AppContext } from "../state/Reconciler";

export const SESSION_TOKEN_SECRET_NAME = "sessionToken";

/** Null while signed out. Rejects if the keychain is unreadable, which is not a sign-out. */
async function readSessionToken({
  dependencies,
  dispatcher,
}: AppContext): Promise<string | null> {
  // iOS keeps the keychain across a reinstall, so a token alone is no session.
  return dispatcher.getState().account.sessionId
    ? dependencies.keychain.readSecret(SESSION_TOKEN_SECRET_NAME)
    : null;
}

/** Rejects as `requestJson` does. A refused session token also ends the session. */
export async function callAccountApi<Name extends AccountRouteName>(
  context: AppContext,
  name: Name,
  input: AccountRouteInput<Name>,
  idempotencyKey?: string,
): Promise<AccountRouteResponse<Name>> {
  const { dependencies, dispatcher } = context;
  const { sessionId } = dispatcher.getState().account;
  const token = await readSessionToken(context);
  const { method, url, headers } = buildAccountRequest(name, input, {
    token,
    idempotencyKey,
  });
  const { body } = input as { body?: unknown };
  try {
    return (await requestJson(
      dependencies.accountHttpClient,
      { method, path: url, headers, body },
      accountRoutes[name].response as z.ZodType,
    )) as AccountRouteResponse<Name>;
  } catch (error) {
    if (
      sessionId &&
      error instanceof RequestRefusedError &&
      error.code === "unauthorized"
    ) {
      await dispatcher.dispatch({
        type: "sessionEnded",
        sessionId,
        wasRevoked: true,
      });
    }
    throw error;
  }
}
