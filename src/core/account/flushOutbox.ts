import type { AccountRouteInput } from "@startklar/api-schema/account";

import type { OutboxEntry, QueuedRouteName } from "../../models/AccountCall";
import {
  RequestRefusedError,
  ServerUnavailableError,
} from "../api/requestJson";
import { getRouteSubjectId } from "../crypto/subjectIds";
import type { AppContext } from "../state/Reconciler";
import { callAccountApi } from "./callAccountApi";
import { encryptContent } from "./encryptContent";

/** Stores the encrypted body, since a retry must repeat the request exactly. */
async function encryptRoute(
  context: AppContext,
  { plaintextRoute, ...entry }: OutboxEntry,
): Promise<OutboxEntry> {
  if (!plaintextRoute) {
    return entry;
  }
  const routeEnvelopes = await encryptContent(context, {
    recipientIds: plaintextRoute.recipientIds,
    subjectId: getRouteSubjectId(entry.subjectId),
    content: plaintextRoute.route,
  });
  const body = { ...entry.input.body, routeEnvelopes };
  const encrypted = { ...entry, input: { ...entry.input, body } };
  await context.dispatcher.dispatch({
    type: "callEncrypted",
    entry: encrypted,
  });
  return encrypted;
}

/** The error's code if sending the call again would not help, else null. */
function getFinalErrorCode(
  name: QueuedRouteName,
  error: unknown,
): string | null {
  if (error instanceof RequestRefusedError) {
    return error.code;
  }
  const code = error instanceof ServerUnavailableError ? error.code : null;
  const isLateNudge = code === "rate_limited" && name === "sendNudge";
  return isLateNudge || code === "not_configured" ? code : null;
}

async function sendEntry(
  context: AppContext,
  entry: OutboxEntry,
): Promise<void> {
  const { dependencies, dispatcher } = context;
  const { id, name } = entry;
  if (dependencies.clock.getNowMs() >= entry.expiresAtMs) {
    return dispatcher.dispatch({ type: "callRefused", id, code: "expired" });
  }
  const { input } = await encryptRoute(context, entry);
  try {
    await callAccountApi(
      context,
      name,
      input as AccountRouteInput<typeof name>,
      id,
    );
  } catch (error) {
    const code = getFinalErrorCode(name, error);
    if (code === null) {
      throw error;
    }
    return dispatcher.dispatch({ type: "callRefused", id, code });
  }
  return dispatcher.dispatch({ type: "callSent", id });
}

/**
 * Sends the queued calls in order, and rejects if the server does not answer. A call that the server
 * postpones, such as a receipt while the store is down, holds back only calls with the same subject.
 */
export async function flushOutbox(context: AppContext): Promise<void> {
  const postponedSubjectIds = new Set<string>();
  const findNextEntry = () =>
    context.dispatcher
      .getState()
      .account.outbox.find(
        ({ subjectId }) => !postponedSubjectIds.has(subjectId),
      );

  for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
    try {
      await sendEntry(context, entry);
    } catch (error) {
      if (!(error instanceof ServerUnavailableError) || error.code === null) {
        throw error;
      }
      postponedSubjectIds.add(entry.subjectId);
    }
  }
}
