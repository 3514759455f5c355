import { generateKeyPairSync } from "node:crypto";

import { createFakeAccountBackend } from "../../../dev/account/createFakeAccountBackend";
import { createAccount } from "../../../server/src/account/accounts/accounts";
import { createSession } from "../../../server/src/account/auth/sessions";
import { accountEnvironmentSchema } from "../../../server/src/account/configuration";
import { createOptionalServices } from "../../../server/src/account/createOptionalServices";
import { systemClock as clock } from "../../../server/src/shared/Clock";
import { parseEnvironment } from "../../../server/src/shared/configuration";
import { createRecordingLogger } from "../createRecordingLogger";
import { createApiClient } from "./support/apiClient";
import {
  createAppStoreSigner,
  createP8Key,
} from "./support/createAppStoreSigner";

const REQUIRED_VARIABLES = {
  PORT: "0",
  DATABASE_URL: "postgres://127.0.0.1/unused",
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "startklar@example.org",
};

const parseVariables = (variables) =>
  parseEnvironment(accountEnvironmentSchema, {
    ...REQUIRED_VARIABLES,
    ...variables,
  });

describe("account API configuration", () => {
  it.each([
    ["DATABASE_URL", ""],
    ["SMTP_URL", "mail.example.org"],
    ["APP_STORE_ENVIRONMENTS", "Production,Xcode"],
    ["APP_STORE_ROOT_CERTIFICATES", "not a certificate"],
    ["APNS_PRIVATE_KEY", "not a key"],
    ["FCM_SERVICE_ACCOUNT", "{}"],
  ])("names %s when it is %j", (name, value) => {
    expect(() => parseVariables({ [name]: value })).toThrow(name);
  });

  it("creates every service from a complete environment", () => {
    const serviceAccount = JSON.stringify({
      project_id: "startklar",
      client_email: "server@example.org",
      private_key: "unused",
    });
    const { root } = createAppStoreSigner();
    const environment = parseVariables({
      PLUS_TOKEN_PRIVATE_KEY: generateKeyPairSync("ed25519").privateKey.export({
        type: "pkcs8",
        format: "pem",
      }),
      PLUS_PRODUCT_IDS: "plus.monthly, plus.yearly",
      APP_STORE_APP_ID: "1234",
      APP_STORE_ENVIRONMENTS: "Production,Sandbox",
      APP_STORE_ISSUER_ID: "issuer",
      APP_STORE_KEY_ID: "key",
      APP_STORE_PRIVATE_KEY: createP8Key(),
      APP_STORE_ROOT_CERTIFICATES: root.pem + root.pem,
      GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccount,
      GOOGLE_PLAY_PUSH_AUDIENCE: "audience",
      GOOGLE_PLAY_PUSH_EMAIL: "pubsub@example.org",
      APNS_TEAM_ID: "team",
      APNS_KEY_ID: "key",
      APNS_PRIVATE_KEY: createP8Key().replaceAll("\n", "\\n"),
      FCM_SERVICE_ACCOUNT: serviceAccount,
    });
    const { logger, getOutput } = createRecordingLogger();

    expect(
      JSON.stringify(createOptionalServices(environment, clock, logger)),
    ).not.toContain("missingVariables");
    expect(environment.APP_STORE_ROOT_CERTIFICATES).toHaveLength(2);
    expect(getOutput()).toBe("");
  });

  it.each([
    ["issuePlusToken", undefined, "PLUS_TOKEN_PRIVATE_KEY"],
    [
      "submitReceipt",
      { store: "appStore", receipt: "receipt" },
      "APP_STORE_PRIVATE_KEY",
    ],
    [
      "submitReceipt",
      { store: "googlePlay", receipt: "receipt" },
      "GOOGLE_PLAY_SERVICE_ACCOUNT",
    ],
    [
      "registerPushToken",
      { service: "apns", token: "token", language: "de" },
      "APNS_PRIVATE_KEY",
    ],
    [
      "registerPushToken",
      { service: "fcm", token: "token", language: "de" },
      "FCM_SERVICE_ACCOUNT",
    ],
  ])(
    "answers %s %j with 503 and logs %s",
    async (routeName, body, variableName) => {
      const { logger, getOutput } = createRecordingLogger();
      const services = createOptionalServices(
        parseVariables({}),
        clock,
        createRecordingLogger().logger,
      );
      const { server, dependencies } = await createFakeAccountBackend({
        ...services,
        clock,
        logger,
      });
      const account = await createAccount(dependencies.store, {
        email: null,
        profile: null,
        expiresAt: null,
      });
      const { token } = await createSession(
        { db: dependencies.store, now: new Date() },
        account.id,
      );
      const response = await createApiClient(server, token).send(routeName, {
        body,
      });

      expect(response).toMatchObject({
        status: 503,
        body: { code: "not_configured" },
      });
      expect(getOutput()).toContain(variableName);
    },
  );
});
