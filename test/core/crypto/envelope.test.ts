import {
  createDecipheriv,
  createHmac,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
  randomBytes,
} from "node:crypto";

import fc from "fast-check";

import {
  decryptMessage,
  encryptMessage,
} from "../../../src/core/crypto/envelope";
import {
  createKeyPair,
  derivePairwiseKeys,
} from "../../../src/core/crypto/keyAgreement";

const random = {
  getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
};
const [sender, recipient, outsider] = [1, 2, 3].map(() =>
  createKeyPair(random),
);
const senderKeys = derivePairwiseKeys(sender, recipient.publicKey);
const recipientKeys = derivePairwiseKeys(recipient, sender.publicKey);
const origin = { senderId: "sender", subjectId: "location:a:2027-01-12" };

function encryptText(plaintext, source = random) {
  const message = {
    ...origin,
    recipientId: "recipient",
    sentAtMs: 1000,
    plaintext,
  };
  return encryptMessage(senderKeys, message, source);
}

function changeFirstCharacter(text) {
  return (text[0] === "a" ? "b" : "a") + text.slice(1);
}

function toJwk({ privateKey, publicKey }) {
  const encode = (hex) => Buffer.from(hex, "hex").toString("base64url");
  const key = {
    kty: "OKP",
    crv: "X25519",
    x: encode(publicKey),
    d: encode(privateKey),
  };
  return { format: "jwk", key };
}

describe("compared with Node's crypto", () => {
  it("derives the keys by X25519 and HKDF-SHA256", () => {
    const sharedSecret = diffieHellman({
      privateKey: createPrivateKey(toJwk(sender)),
      publicKey: createPublicKey(toJwk(recipient)),
    });
    const salt = Buffer.from(
      [sender.publicKey, recipient.publicKey].sort().join(""),
      "hex",
    );
    const deriveKey = (info) =>
      Buffer.from(hkdfSync("sha256", sharedSecret, salt, info, 32)).toString(
        "hex",
      );

    expect(senderKeys).toEqual({
      cipherKey: deriveKey("startklar cipher v1"),
      macKey: deriveKey("startklar mac v1"),
    });
    expect(recipientKeys).toEqual(senderKeys);
  });

  it("encrypts any text with AES-256-CTR", () => {
    const fixedRandom = {
      getRandomBytes: (count) => new Uint8Array(count).fill(0x9c),
    };
    fc.assert(
      fc.property(
        fc.string({ unit: "grapheme", minLength: 1, maxLength: 200 }),
        (text) => {
          const envelope = encryptText(text, fixedRandom);
          const decipher = createDecipheriv(
            "aes-256-ctr",
            Buffer.from(senderKeys.cipherKey, "hex"),
            Buffer.from(envelope.iv, "hex"),
          );

          expect(
            decipher.update(envelope.ciphertext, "base64").toString(),
          ).toBe(text);
          expect(decryptMessage(recipientKeys, envelope, origin)).toBe(text);
        },
      ),
      { seed: 5, numRuns: 100 },
    );
  });

  it("authenticates the IV, ciphertext, sender, subject and timestamp with HMAC-SHA256", () => {
    const { iv, ciphertext, mac } = encryptText("52.5,13.4");
    const expectedMac = createHmac(
      "sha256",
      Buffer.from(senderKeys.macKey, "hex"),
    )
      .update(
        JSON.stringify([
          iv,
          ciphertext,
          origin.senderId,
          origin.subjectId,
          1000,
        ]),
      )
      .digest("hex");

    expect(mac).toBe(expectedMac);
  });
});

it("takes keys and IVs from the given random source", () => {
  const source = { getRandomBytes: (count) => new Uint8Array(count).fill(7) };

  expect(createKeyPair(source).privateKey).toBe("07".repeat(32));
  expect(encryptText("text", source).iv).toBe("07".repeat(16));
});

it.each(["iv", "ciphertext", "mac"])("rejects a changed %s", (field) => {
  const envelope = encryptText("52.5,13.4");
  const changed = {
    ...envelope,
    [field]: changeFirstCharacter(envelope[field]),
  };

  expect(decryptMessage(recipientKeys, changed, origin)).toBeNull();
});

it("rejects an envelope replayed with a later timestamp", () => {
  const replayed = { ...encryptText("52.5,13.4"), sentAtMs: 2000 };

  expect(decryptMessage(recipientKeys, replayed, origin)).toBeNull();
});

it.each([{ subjectId: "location:a:2027-01-13" }, { senderId: "recipient" }])(
  "rejects an envelope replayed with %j",
  (change) => {
    const envelope = encryptText("52.5,13.4");

    expect(
      decryptMessage(recipientKeys, envelope, { ...origin, ...change }),
    ).toBeNull();
  },
);

it("is unreadable for a member who was not chosen", () => {
  const outsiderKeys = derivePairwiseKeys(outsider, sender.publicKey);

  expect(
    decryptMessage(outsiderKeys, encryptText("52.5,13.4"), origin),
  ).toBeNull();
});

it("refuses a public key of low order", () => {
  expect(() => derivePairwiseKeys(sender, "00".repeat(32))).toThrow();
});
