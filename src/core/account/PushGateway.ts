import { languageSchema, type Nudge } from "@startklar/api-schema/account";

import type { PushToken } from "../platform/accountInterfaces";
import type { Unsubscribe } from "../platform/systemInterfaces";
import type { AppContext } from "../state/Reconciler";
import { callAccountApi } from "./callAccountApi";
import { submitCall, type SubmitOutcome } from "./syncService";

/** Push as the app sees it. Delivery through APNs and FCM is the server's concern. */
interface PushGateway {
  registerToken(token: PushToken): Promise<void>;
  /** The message waits in the outbox while offline, and expires there rather than arrive late. */
  sendMessage(
    memberId: string,
    payload: Pick<Nudge, "kind">,
  ): Promise<SubmitOutcome>;
  /** A message carries no content: it signals that the account API has news. */
  onMessage(handler: () => void): Unsubscribe;
}

export function createPushGateway(context: AppContext): PushGateway {
  const { dependencies, i18n } = context;
  return {
    async registerToken(token) {
      const language = languageSchema.parse(i18n.language);
      await callAccountApi(context, "registerPushToken", {
        body: { ...token, language },
      });
    },
    sendMessage(toMemberId, { kind }) {
      const sentAt = new Date(dependencies.clock.getNowMs()).toISOString();
      return submitCall(context, {
        name: "sendNudge",
        subjectId: `nudge:${toMemberId}`,
        input: { body: { toMemberId, kind, sentAt } },
      });
    },
    onMessage: (handler) => dependencies.push.onMessage(handler),
  };
}
