import { createPrivateKey, createPublicKey, type KeyObject } from "node:crypto";

import { errors, jwtVerify, SignJWT } from "jose";
import { z } from "zod";

import type { Clock } from "./Clock";
import { HOUR_MS } from "./timeUnits";

const ALGORITHM = "EdDSA";
const AUDIENCE = "startklar-realtime";
const LIFETIME_MS = 12 * HOUR_MS;

export interface PlusToken {
  token: string;
  expiresAtMs: number;
}

/**
 * The only claims are the audience and the expiry. The expiry is rounded down to the hour and
 * Ed25519 is deterministic, so all subscribers get the same token within an hour, and the public
 * API cannot tell them apart.
 */
export async function signPlusToken(
  privateKey: KeyObject,
  clock: Clock,
): Promise<PlusToken> {
  const expiresAtMs =
    Math.floor((clock.getNowMs() + LIFETIME_MS) / HOUR_MS) * HOUR_MS;
  const token = await new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(AUDIENCE)
    .setExpirationTime(expiresAtMs / 1000)
    .sign(privateKey);
  return { token, expiresAtMs };
}

/** Resolves to false for a malformed, forged or expired token. */
export async function verifyPlusToken(
  token: string,
  publicKey: KeyObject,
  clock: Clock,
): Promise<boolean> {
  try {
    await jwtVerify(token, publicKey, {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      requiredClaims: ["exp"],
      currentDate: new Date(clock.getNowMs()),
    });
    return true;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return false;
    }
    throw error;
  }
}

function buildKeySchema(label: string, createKey: (pem: string) => KeyObject) {
  const message = `must be an Ed25519 key in PEM format, starting with "-----BEGIN ${label}-----"`;
  return z
    .string()
    .includes(`-----BEGIN ${label}-----`, message)
    .transform((pem, context) => {
      try {
        // Many secret stores keep a value on one line, with a literal \n for each line break.
        return createKey(pem.replaceAll("\\n", "\n"));
      } catch {
        context.addIssue(message);
        return z.NEVER;
      }
    })
    .refine((key) => key.asymmetricKeyType === "ed25519", message);
}

/** For `PLUS_TOKEN_PRIVATE_KEY` of the account API. */
export const plusPrivateKeySchema = buildKeySchema(
  "PRIVATE KEY",
  createPrivateKey,
);

/** For `PLUS_TOKEN_PUBLIC_KEY` of the public API. */
export const plusPublicKeySchema = buildKeySchema(
  "PUBLIC KEY",
  createPublicKey,
);
