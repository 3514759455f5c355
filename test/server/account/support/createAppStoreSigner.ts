import { generateKeyPairSync, X509Certificate } from "node:crypto";

import { SignJWT } from "jose";
import { KJUR } from "jsrsasign";

/** Apple's library requires these marker extensions on the intermediate and the leaf. */
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const LEAF_OID = "1.2.840.113635.100.6.11.1";

function createCertificate(name, issuer, ext) {
  const { privateKey, publicKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const signer = issuer ?? { name, privateKey };
  const pem = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: publicKey.export({ type: "spki", format: "pem" }),
    ext,
    sigalg: "SHA256withECDSA",
    cakey: signer.privateKey.export({ type: "pkcs8", format: "pem" }),
  }).getPEM();
  return { name, privateKey, pem, der: new X509Certificate(pem).raw };
}

/** A certificate chain of our own in the shape of Apple's, and a function that signs with it. */
export function createAppStoreSigner() {
  const authority = { extname: "basicConstraints", cA: true };
  const buildMarker = (extname) => ({ extname, extn: "0500" });
  const root = createCertificate("Test root", null, [authority]);
  const intermediate = createCertificate("Test intermediate", root, [
    authority,
    buildMarker(INTERMEDIATE_OID),
  ]);
  const leaf = createCertificate("Test leaf", intermediate, [
    buildMarker(LEAF_OID),
  ]);
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString("base64"),
  );
  return {
    root,
    sign: (payload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.privateKey),
  };
}

export function createP8Key() {
  return generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({
    type: "pkcs8",
    format: "pem",
  });
}
