import { bytesToHex } from "@noble/curves/utils.js";
import type { Envelope } from "@startklar/api-schema/account";
import { AES, Base64, CTR, Hex, NoPadding, Utf8 } from "crypto-es";

import type { RandomSource } from "../platform/systemInterfaces";
import type { PairwiseKeys } from "./keyAgreement";
import { computeMac, isValidMac } from "./mac";

const IV_BYTE_COUNT = 16;

/** Authenticated with the message, so that it is valid from this sender and for this subject only. */
export interface MessageOrigin {
  senderId: string;
  subjectId: string;
}

interface PlaintextMessage extends MessageOrigin {
  recipientId: string;
  sentAtMs: number;
  plaintext: string;
}

function getCipherOptions(iv: string) {
  return { iv: Hex.parse(iv), mode: CTR, padding: NoPadding };
}

function getMacFields(
  { iv, ciphertext, sentAtMs }: Omit<Envelope, "mac">,
  { senderId, subjectId }: MessageOrigin,
) {
  return [iv, ciphertext, senderId, subjectId, sentAtMs];
}

/** AES-256-CTR, then HMAC-SHA256. */
export function encryptMessage(
  keys: PairwiseKeys,
  message: PlaintextMessage,
  random: RandomSource,
): Envelope {
  const { recipientId, sentAtMs, plaintext } = message;
  const iv = bytesToHex(random.getRandomBytes(IV_BYTE_COUNT));
  // The key must be a WordArray: crypto-es treats a string as a passphrase.
  const ciphertext = AES.encrypt(
    Utf8.parse(plaintext),
    Hex.parse(keys.cipherKey),
    getCipherOptions(iv),
  ).toString();
  const envelope = { recipientId, sentAtMs, iv, ciphertext };
  const mac = computeMac(keys.macKey, getMacFields(envelope, message));
  return { ...envelope, mac };
}

/** Null unless the envelope is unchanged and was encrypted with `keys` for this origin. */
export function decryptMessage(
  keys: PairwiseKeys,
  envelope: Envelope,
  origin: MessageOrigin,
): string | null {
  if (!isValidMac(keys.macKey, getMacFields(envelope, origin), envelope.mac)) {
    return null;
  }
  return AES.decrypt(
    { ciphertext: Base64.parse(envelope.ciphertext) },
    Hex.parse(keys.cipherKey),
    getCipherOptions(envelope.iv),
  ).toString(Utf8);
}
