import type { Language, PushPayload } from "@startklar/api-schema/account";
import { addHours } from "date-fns/addHours";

import type { AccountDependencies } from "../AccountDependencies";
import { requireConfigured } from "../AccountError";
import type {
  RequestContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import type { Job } from "../store/AccountStore";

const PUSH_LIFETIME_HOURS = 1;

const NO_PUSH_REGISTRATION = {
  pushToken: null,
  pushService: null,
  pushLanguage: null,
};

/** Generic on purpose: Apple and Google can read these texts. */
const ALERT_TEXTS: Record<
  PushPayload["kind"],
  Record<Language, string> | null
> = {
  cantGoAnswer: {
    de: "Deine Anfrage wurde beantwortet.",
    en: "Your request has been answered.",
  },
  cantGoRequest: {
    de: "Eine Anfrage wartet auf deine Antwort.",
    en: "A request is waiting for your answer.",
  },
  joinRequest: {
    de: "Jemand möchte deiner Familie beitreten.",
    en: "Someone wants to join your family.",
  },
  memberLeft: {
    de: "Jemand hat deine Familie verlassen.",
    en: "Someone has left your family.",
  },
  notice: {
    de: "Es gibt Neues zu einer geteilten Fahrt.",
    en: "There's news about a shared trip.",
  },
  nudge: {
    de: "Deine Familie stupst dich an.",
    en: "Your family is nudging you.",
  },
  proposal: {
    de: "Es gibt Neues zu einem Terminvorschlag.",
    en: "There's news about a proposed appointment.",
  },
  stateChanged: null,
};

export async function registerPushToken(
  { dependencies: { store, pushSenders }, session }: RequestContext,
  { body }: RouteInput<"registerPushToken">,
): Promise<Record<string, never>> {
  requireConfigured(pushSenders[body.service]);
  await store.runTransaction(async (db) => {
    // A phone that changed hands must not get its previous user's messages.
    await db.sessions.update({ pushToken: body.token }, NO_PUSH_REGISTRATION);
    await db.sessions.update(
      { id: session.id },
      {
        pushToken: body.token,
        pushService: body.service,
        pushLanguage: body.language,
      },
    );
  });
  return {};
}

/** Enqueues one job per registered device, in the caller's transaction. */
export async function enqueuePush(
  { db, now }: TransactionContext,
  accountIds: string[],
  payload: PushPayload,
  expiresAt: Date = addHours(now, PUSH_LIFETIME_HOURS),
): Promise<void> {
  const sessions = await db.sessions.find({ accountId: accountIds });
  for (const session of sessions.filter(({ pushToken }) => pushToken)) {
    await db.enqueueJob({
      type: "sendPush",
      sessionId: session.id,
      payload,
      expiresAtMs: expiresAt.getTime(),
    });
  }
}

/** Silently asks each account's devices to read the state again. */
export async function enqueueStateChange(
  context: TransactionContext,
  accountIds: string[],
): Promise<void> {
  for (const accountId of accountIds) {
    await enqueuePush(context, [accountId], {
      kind: "stateChanged",
      subjectId: accountId,
    });
  }
}

export async function deliverPush(
  { store, clock, pushSenders }: AccountDependencies,
  { sessionId, payload, expiresAtMs }: Extract<Job, { type: "sendPush" }>,
): Promise<void> {
  const { pushToken, pushService, pushLanguage } =
    (await store.sessions.get(sessionId)) ?? NO_PUSH_REGISTRATION;
  if (
    !pushToken ||
    !pushService ||
    !pushLanguage ||
    expiresAtMs <= clock.getNowMs()
  ) {
    return;
  }
  const outcome = await requireConfigured(pushSenders[pushService]).sendMessage(
    {
      deviceToken: pushToken,
      payload,
      alertText: ALERT_TEXTS[payload.kind]?.[pushLanguage] ?? null,
      expiresAtMs,
    },
  );
  if (outcome === "unregistered") {
    await store.sessions.update(
      { id: sessionId, pushToken },
      NO_PUSH_REGISTRATION,
    );
  }
}
