import { generateKeyPairSync } from "node:crypto";

import { decodeJwt } from "jose";

import {
  plusPrivateKeySchema,
  plusPublicKeySchema,
  signPlusToken,
  verifyPlusToken,
} from "../../../server/src/shared/plusToken";

const { privateKey, publicKey } = generateKeyPairSync("ed25519");
const createClock = (instant) => ({ getNowMs: () => Date.parse(instant) });
const clock = createClock("2027-01-12T06:10:00Z");
const publicPem = publicKey.export({ type: "spki", format: "pem" });
const privatePem = privateKey.export({ type: "pkcs8", format: "pem" });

test("a token is valid until its expiry", async () => {
  const { token, expiresAtMs } = await signPlusToken(privateKey, clock);
  const verifyAt = (instant) =>
    verifyPlusToken(token, publicKey, createClock(instant));
  expect(expiresAtMs).toBe(Date.parse("2027-01-12T18:00:00Z"));
  expect(await verifyAt("2027-01-12T17:59:59Z")).toBe(true);
  expect(await verifyAt("2027-01-12T18:00:00Z")).toBe(false);
});

test("tokens of the same hour are identical and hold no identity", async () => {
  const first = await signPlusToken(privateKey, clock);
  const second = await signPlusToken(
    privateKey,
    createClock("2027-01-12T06:55:00Z"),
  );
  expect(second.token).toBe(first.token);
  expect(Object.keys(decodeJwt(first.token)).sort()).toEqual(["aud", "exp"]);
});

test("a token of another key, or text that is no token, is invalid", async () => {
  const otherKey = generateKeyPairSync("ed25519").privateKey;
  const { token } = await signPlusToken(otherKey, clock);
  expect(await verifyPlusToken(token, publicKey, clock)).toBe(false);
  expect(await verifyPlusToken("a.b.c", publicKey, clock)).toBe(false);
});

test("keys are read from PEM, also with escaped line breaks", () => {
  const oneLinePem = publicPem.replaceAll("\n", "\\n");
  expect(plusPublicKeySchema.parse(oneLinePem).equals(publicKey)).toBe(true);
  expect(plusPrivateKeySchema.parse(privatePem).equals(privateKey)).toBe(true);
});

test.each([
  ["the private key", privatePem],
  ["damaged PEM", publicPem.slice(0, 40)],
  [
    "another algorithm's key",
    generateKeyPairSync("x25519").publicKey.export({
      type: "spki",
      format: "pem",
    }),
  ],
])("%s is refused as the public key", (_, pem) => {
  expect(() => plusPublicKeySchema.parse(pem)).toThrow(
    "must be an Ed25519 key",
  );
});
