import type { Envelope } from "@startklar/api-schema/account";

import { encryptForMembers } from "../crypto/familyMessages";
import { readKeyring } from "../crypto/keyring";
import type { AppContext } from "../state/Reconciler";

interface OutgoingContent {
  recipientIds: string[];
  subjectId: string;
  content: unknown;
}

/** Encrypts as the signed-in member, once for each recipient whose key is pinned. */
export async function encryptContent(
  { dependencies, dispatcher }: AppContext,
  message: OutgoingContent,
): Promise<Envelope[]> {
  const keyring = await readKeyring(dependencies.keychain);
  const senderId = dispatcher.getState().account.snapshot?.account.id;
  const sentAtMs = dependencies.clock.getNowMs();
  return senderId
    ? encryptForMembers(
        keyring,
        { ...message, senderId, sentAtMs },
        dependencies.random,
      )
    : [];
}
