import type { Envelope } from "@startklar/api-schema/account";
import type { z } from "zod";

import type { RandomSource } from "../platform/systemInterfaces";
import { decryptMessage, encryptMessage, type MessageOrigin } from "./envelope";
import type { Keyring } from "./keyring";

interface OutgoingMessage extends MessageOrigin {
  recipientIds: string[];
  sentAtMs: number;
  content: unknown;
}

/** One envelope for each recipient whose key is pinned. */
export function encryptForMembers(
  keyring: Keyring | null,
  { recipientIds, content, ...header }: OutgoingMessage,
  random: RandomSource,
): Envelope[] {
  const plaintext = JSON.stringify(content);
  return recipientIds.flatMap((recipientId) => {
    const keys = keyring?.peers[recipientId];
    return keys
      ? [encryptMessage(keys, { ...header, recipientId, plaintext }, random)]
      : [];
  });
}

interface IncomingMessage extends MessageOrigin {
  envelope: Envelope;
  /** The other party; by default the sender. An author reads their own message with the recipient's keys. */
  peerId?: string;
}

/** Null if the other party's key is not pinned, the envelope is not authentic, or the content is invalid. */
export function decryptFromMember<Content>(
  keyring: Keyring,
  { envelope, peerId, ...origin }: IncomingMessage,
  schema: z.ZodType<Content>,
): Content | null {
  const keys = keyring.peers[peerId ?? origin.senderId];
  try {
    const plaintext = keys && decryptMessage(keys, envelope, origin);
    return plaintext ? schema.parse(JSON.parse(plaintext)) : null;
  } catch {
    // Authentic, but not UTF-8, JSON or `schema`. One such message must not block all others.
    return null;
  }
}
