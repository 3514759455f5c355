import { createPrivateKey, X509Certificate } from "node:crypto";

import { z } from "zod";

import { baseEnvironmentSchema } from "../shared/configuration";
import { plusPrivateKeySchema } from "../shared/plusToken";
import { serviceAccountSchema } from "./googleApi";

function buildParsingSchema<Value>(
  parse: (text: string) => Value,
  message: string,
) {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

function splitList(list: string): string[] {
  return list.split(",").map((entry) => entry.trim());
}

/** Many secret stores keep a value on one line, with a literal \n for each line break. */
function restoreLineBreaks(pem: string): string {
  return pem.replaceAll("\\n", "\n");
}

const appleKeySchema = buildParsingSchema(
  (pem) => createPrivateKey(restoreLineBreaks(pem)),
  "must be the content of a .p8 key file",
).refine(
  (key) => key.asymmetricKeyType === "ec",
  "must be an elliptic-curve key",
);

const certificatesSchema = buildParsingSchema(
  (pem) =>
    restoreLineBreaks(pem)
      .trim()
      .split(/(?=-----BEGIN CERTIFICATE-----)/)
      .map((part) => new X509Certificate(part).raw),
  "must be one or more certificates in PEM format",
);

const serviceAccountKeySchema = buildParsingSchema(
  (json) => serviceAccountSchema.parse(JSON.parse(json)),
  "must be the content of a service account's JSON key file",
);

const optionalVariablesSchema = z.object({
  PLUS_TOKEN_PRIVATE_KEY: plusPrivateKeySchema,
  PLUS_PRODUCT_IDS: z.string().transform(splitList),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: appleKeySchema,
  APP_STORE_ROOT_CERTIFICATES: certificatesSchema,
  // The library's other environments skip the signature check.
  APP_STORE_ENVIRONMENTS: z
    .string()
    .transform(splitList)
    .pipe(z.array(z.enum(["Production", "Sandbox"]))),
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccountKeySchema,
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: appleKeySchema,
  FCM_SERVICE_ACCOUNT: serviceAccountKeySchema,
});

export const accountEnvironmentSchema = baseEnvironmentSchema.extend({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, "must start with smtp:// or smtps://"),
  MAIL_FROM: z.string().includes("@", "must contain an email address"),
  APPLICATION_ID: z.string().default("de.startklar.app"),
  ...optionalVariablesSchema.partial().shape,
});

export type AccountEnvironment = z.output<typeof accountEnvironmentSchema>;
