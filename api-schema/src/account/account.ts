import { z } from "zod";

import { isoInstantSchema } from "../common";
import {
  buildTextSchema,
  idSchema,
  languageSchema,
  MAX_DISPLAY_NAME_LENGTH,
} from "./primitives";

/** zod's email pattern in lower case, with Latin letters such as umlauts in the domain. */
const EMAIL_PATTERN =
  /^(?!\.)(?!.*\.\.)[\w'+.-]*[\w+-]@([a-z0-9ß-öø-ž][a-z0-9ß-öø-ž-]*\.)+[a-z]{2,}$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  .regex(EMAIL_PATTERN)
  .meta({ format: "idn-email" });

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ""))
  .regex(/^\d{6}$/);

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default("de"),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const profileSchema = z.object({
  displayName: buildTextSchema(1, MAX_DISPLAY_NAME_LENGTH),
  /** The server also refuses a year in the future. */
  birthYear: z.number().int().min(1900).max(2200),
});
export type Profile = z.infer<typeof profileSchema>;

export interface AgeGroup {
  isAdult: boolean;
  isChild: boolean;
}

/** Only the birth year is known, so this year's birthday counts as not yet reached. */
export function getAgeGroupByYear(
  birthYear: number,
  currentYear: number,
): AgeGroup {
  const minimumAge = currentYear - birthYear - 1;
  return { isAdult: minimumAge >= 18, isChild: minimumAge < 16 };
}

export const accountSchema = z.object({
  id: idSchema,
  /** Null for a device that a child's invite signed in. */
  email: z.string().nullable(),
  /** Null until sign-up is completed with `updateProfile`. */
  profile: profileSchema.nullable(),
  /** Certainly 18 or older, and not marked as a child by an admin. */
  isAdult: z.boolean(),
  /** Possibly under 16, or marked as a child by an admin. */
  isChild: z.boolean(),
  /** Passed to the store as `appAccountToken` or `obfuscatedAccountId`. */
  storeAccountToken: idSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const billingStoreSchema = z.enum(["appStore", "googlePlay"]);
export type BillingStore = z.infer<typeof billingStoreSchema>;

export const receiptSchema = z.object({
  store: billingStoreSchema,
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  receipt: z
    .string()
    .max(16_384)
    .regex(/^[\w.:-]+$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const subscriptionSchema = z.object({
  store: billingStoreSchema,
  status: z.enum(["trial", "active", "expired", "refunded"]),
  expiresAt: isoInstantSchema,
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The subscription that lasts longest among the account's and its family's. It may have lapsed. */
export const plusSchema = z.object({
  plusUntil: isoInstantSchema,
  subscriptionOwnerId: idSchema,
  isTrial: z.boolean(),
  willRenew: z.boolean(),
});
export type Plus = z.infer<typeof plusSchema>;

export const plusTokenResponseSchema = z.object({
  token: z.string(),
  expiresAt: isoInstantSchema,
});
