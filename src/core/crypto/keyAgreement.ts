import { x25519 } from "@noble/curves/ed25519.js";
import { bytesToHex, hexToBytes } from "@noble/curves/utils.js";
import { Hex, HmacSHA256 } from "crypto-es";

import type { RandomSource } from "../platform/systemInterfaces";

const KEY_BYTE_COUNT = 32;

/** X25519 keys in hex. */
export interface KeyPair {
  privateKey: string;
  publicKey: string;
}

/** The AES-256 and HMAC-SHA256 keys that two devices share, in hex. */
export interface PairwiseKeys {
  cipherKey: string;
  macKey: string;
}

/** 32 random bytes in hex. */
export function createSecret(random: RandomSource): string {
  return bytesToHex(random.getRandomBytes(KEY_BYTE_COUNT));
}

export function createKeyPair(random: RandomSource): KeyPair {
  const privateKey = createSecret(random);
  const publicKey = bytesToHex(x25519.getPublicKey(hexToBytes(privateKey)));
  return { privateKey, publicKey };
}

/**
 * X25519, then HKDF-SHA256 (RFC 5869) salted with both public keys in ascending order. Throws if
 * `peerPublicKey` is a point of low order.
 */
export function derivePairwiseKeys(
  keyPair: KeyPair,
  peerPublicKey: string,
): PairwiseKeys {
  const sharedSecret = x25519.getSharedSecret(
    hexToBytes(keyPair.privateKey),
    hexToBytes(peerPublicKey),
  );
  const salt = [keyPair.publicKey, peerPublicKey].sort().join("");
  const pseudorandomKey = HmacSHA256(
    Hex.parse(bytesToHex(sharedSecret)),
    Hex.parse(salt),
  );
  // A 32-byte key is the first block of HKDF's expansion, whose counter byte is 1.
  const expandKey = (info: string) =>
    HmacSHA256(`${info}\x01`, pseudorandomKey).toString();
  return {
    cipherKey: expandKey("startklar cipher v1"),
    macKey: expandKey("startklar mac v1"),
  };
}
