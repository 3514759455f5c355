import {
  type Environment,
  SignedDataVerifier,
} from "@apple/app-store-server-library";

import type { Clock } from "../shared/Clock";
import type { Logger } from "../shared/logger";
import type { AccountDependencies } from "./AccountDependencies";
import type { NotConfigured } from "./AccountError";
import type { AccountEnvironment } from "./configuration";
import { AppStoreApiClient } from "./plus/AppStoreApiClient";
import { createAppStoreVerifier } from "./plus/appStoreVerifier";
import { createGooglePlayVerifier } from "./plus/googlePlayVerifier";
import { APNS_ORIGINS, createApnsSender } from "./push/apnsSender";
import { createFcmSender } from "./push/fcmSender";

type OptionalServices = Pick<
  AccountDependencies,
  "plusTokenPrivateKey" | "pushSenders" | "receiptVerifiers"
>;

/** Creates each service whose variables are all set, and logs the missing variables of the others. */
export function createOptionalServices(
  environment: AccountEnvironment,
  clock: Clock,
  logger: Logger,
): OptionalServices {
  const applicationId = environment.APPLICATION_ID;

  function createIfConfigured<Name extends keyof AccountEnvironment, Service>(
    feature: string,
    names: Name[],
    create: (variables: Pick<Required<AccountEnvironment>, Name>) => Service,
  ): Service | NotConfigured {
    const missingVariables = names.filter(
      (name) => environment[name] === undefined,
    );
    if (missingVariables.length > 0) {
      logger.warn(
        { feature, missingVariables },
        "feature is not configured and answers 503",
      );
      return { missingVariables };
    }
    return create(environment as Required<AccountEnvironment>);
  }

  const createApns = (name: keyof typeof APNS_ORIGINS) =>
    createIfConfigured(
      `APNs ${name}`,
      ["APNS_TEAM_ID", "APNS_KEY_ID", "APNS_PRIVATE_KEY"],
      (variables) =>
        createApnsSender({
          origin: APNS_ORIGINS[name],
          teamId: variables.APNS_TEAM_ID,
          keyId: variables.APNS_KEY_ID,
          privateKey: variables.APNS_PRIVATE_KEY,
          bundleId: applicationId,
          clock,
        }),
    );

  const fcm = createIfConfigured("FCM", ["FCM_SERVICE_ACCOUNT"], (variables) =>
    createFcmSender({
      serviceAccount: variables.FCM_SERVICE_ACCOUNT,
      clock,
      fetch,
    }),
  );

  const appStore = createIfConfigured(
    "App Store",
    [
      "PLUS_PRODUCT_IDS",
      "APP_STORE_APP_ID",
      "APP_STORE_ENVIRONMENTS",
      "APP_STORE_ISSUER_ID",
      "APP_STORE_KEY_ID",
      "APP_STORE_PRIVATE_KEY",
      "APP_STORE_ROOT_CERTIFICATES",
    ],
    (variables) => {
      const signingKey = variables.APP_STORE_PRIVATE_KEY.export({
        type: "pkcs8",
        format: "pem",
      }).toString();
      const checksRevocation = true;
      const environments = variables.APP_STORE_ENVIRONMENTS.map((name) => ({
        dataVerifier: new SignedDataVerifier(
          variables.APP_STORE_ROOT_CERTIFICATES,
          checksRevocation,
          name as Environment,
          applicationId,
          variables.APP_STORE_APP_ID,
        ),
        apiClient: new AppStoreApiClient({
          signingKey,
          keyId: variables.APP_STORE_KEY_ID,
          issuerId: variables.APP_STORE_ISSUER_ID,
          bundleId: applicationId,
          environment: name,
          fetch,
        }),
      }));
      return createAppStoreVerifier(environments, variables.PLUS_PRODUCT_IDS);
    },
  );

  const googlePlay = createIfConfigured(
    "Google Play",
    [
      "PLUS_PRODUCT_IDS",
      "GOOGLE_PLAY_SERVICE_ACCOUNT",
      "GOOGLE_PLAY_PUSH_AUDIENCE",
      "GOOGLE_PLAY_PUSH_EMAIL",
    ],
    (variables) =>
      createGooglePlayVerifier({
        serviceAccount: variables.GOOGLE_PLAY_SERVICE_ACCOUNT,
        packageName: applicationId,
        productIds: variables.PLUS_PRODUCT_IDS,
        pushAudience: variables.GOOGLE_PLAY_PUSH_AUDIENCE,
        pushEmail: variables.GOOGLE_PLAY_PUSH_EMAIL,
        clock,
        fetch,
      }),
  );

  return {
    plusTokenPrivateKey: createIfConfigured(
      "Plus token",
      ["PLUS_TOKEN_PRIVATE_KEY"],
      (variables) => variables.PLUS_TOKEN_PRIVATE_KEY,
    ),
    pushSenders: {
      apns: createApns("production"),
      apnsSandbox: createApns("sandbox"),
      fcm,
    },
    receiptVerifiers: { appStore, googlePlay },
  };
}
