import { generateKeyPairSync } from "node:crypto";

import { jwtVerify, SignJWT } from "jose";

import { startMockServer } from "./startMockServer";

/** Google's token and key endpoints. `respond` answers API calls that carry a token for `scope`. */
export async function startGoogleMock(scope, respond) {
  const { privateKey, publicKey } = generateKeyPairSync("rsa", {
    modulusLength: 2048,
  });
  const mock = await startMockServer(async (request) => {
    if (request.url === "/oauth2.googleapis.com/token") {
      const { payload } = await jwtVerify(
        new URLSearchParams(request.body).get("assertion"),
        publicKey,
      );
      return [
        200,
        {
          access_token: `token:${payload.scope}`,
          token_type: "Bearer",
          expires_in: 3600,
        },
      ];
    }
    if (request.url === "/www.googleapis.com/oauth2/v3/certs") {
      return [
        200,
        {
          keys: [
            {
              ...publicKey.export({ format: "jwk" }),
              kid: "key",
              alg: "RS256",
            },
          ],
        },
      ];
    }
    return request.headers.authorization === `Bearer token:${scope}`
      ? respond(request)
      : [401, {}];
  });
  return {
    ...mock,
    serviceAccount: {
      project_id: "startklar",
      client_email: "server@example.org",
      private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    },
    signIdToken: (claims, key = privateKey) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: "RS256", kid: "key" })
        .sign(key),
  };
}
