import { z } from "zod";

import type { AppDependencies } from "../platform/AppDependencies";
import type { Keychain } from "../platform/systemInterfaces";
import { createSerializer } from "../state/createSerializer";
import { createKeyPair, derivePairwiseKeys } from "./keyAgreement";

const KEYRING_SECRET_NAME = "keyring";

const keyringSchema = z.object({
  privateKey: z.string(),
  publicKey: z.string(),
  /** By member ID. The derived keys are stored because X25519 is slow on Hermes. */
  peers: z.record(
    z.string(),
    z.object({
      publicKey: z.string(),
      pinnedAtMs: z.number(),
      cipherKey: z.string(),
      macKey: z.string(),
    }),
  ),
  /** This device's open invites, by invite ID. */
  invites: z.record(
    z.string(),
    z.object({
      secret: z.string(),
      replacedMemberId: z.string().nullable(),
      expiresAtMs: z.number(),
    }),
  ),
});

/** All of this device's keys. It is one keychain entry. */
export type Keyring = z.infer<typeof keyringSchema>;

const runSerially = createSerializer();

/** Null until the device founds or joins a family. */
export async function readKeyring(keychain: Keychain): Promise<Keyring | null> {
  const json = await keychain.readSecret(KEYRING_SECRET_NAME);
  return json === null ? null : keyringSchema.parse(JSON.parse(json));
}

/** Creates the device's key pair on first use. */
export function updateKeyring(
  { keychain, random }: Pick<AppDependencies, "keychain" | "random">,
  update: (keyring: Keyring) => Keyring,
): Promise<Keyring> {
  return runSerially(keychain, async () => {
    const stored = await readKeyring(keychain);
    const keyring = update(
      stored ?? { ...createKeyPair(random), peers: {}, invites: {} },
    );
    if (keyring !== stored) {
      await keychain.writeSecret(KEYRING_SECRET_NAME, JSON.stringify(keyring));
    }
    return keyring;
  });
}

export function deleteKeyring(keychain: Keychain): Promise<void> {
  return runSerially(keychain, () =>
    keychain.deleteSecret(KEYRING_SECRET_NAME),
  );
}

/** Keeps a key that was pinned later, so that a replayed introduction cannot restore an old one. */
export function pinPublicKey(
  keyring: Keyring,
  memberId: string,
  publicKey: string,
  pinnedAtMs: number,
): Keyring {
  const peer = keyring.peers[memberId];
  if (peer && (peer.publicKey === publicKey || peer.pinnedAtMs > pinnedAtMs)) {
    return keyring;
  }
  const keys = derivePairwiseKeys(keyring, publicKey);
  return {
    ...keyring,
    peers: { ...keyring.peers, [memberId]: { publicKey, pinnedAtMs, ...keys } },
  };
}
