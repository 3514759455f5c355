import { z } from "zod";

export const MAX_FAMILY_SIZE = 6;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 100;
export const MAX_MESSAGE_LENGTH = 500;

/** PostgreSQL stores neither U+0000 nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes("\0") && !/[\ud800-\udfff]/u.test(text);
}

/** `maxLength` counts code points, as JSON Schema does. */
export function buildTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .refine(
      (text) => [...text].length <= maxLength,
      `Text has more than ${maxLength} code points`,
    )
    .refine(isStorableText, "Text contains U+0000 or an unpaired surrogate")
    .meta({ maxLength });
}

/** A UUID in lower case. A member's ID is the ID of their account. */
export const idSchema = z.guid().lowercase().meta({ format: "uuid" });

export const idObjectSchema = z.object({ id: idSchema });

export const emptyObjectSchema = z.object({});

/** `<appointment ID>:<yyyy-mm-dd>`, unique per member. */
export const occurrenceIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}:\d{4}-\d{2}-\d{2}$/);

export function getOccurrenceDate(occurrenceId: string): string {
  return occurrenceId.slice(occurrenceId.lastIndexOf(":") + 1);
}

export const titleSchema = buildTextSchema(1, MAX_TITLE_LENGTH);

export const messageSchema = buildTextSchema(0, MAX_MESSAGE_LENGTH);

export const languageSchema = z.enum(["de", "en"]);
export type Language = z.infer<typeof languageSchema>;

/** 32 bytes in lower-case hex: an X25519 public key or an HMAC-SHA256. */
export const hex32BytesSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** Longest Base64 ciphertext of each kind of envelope, in characters. */
export const MAX_CIPHERTEXT_LENGTHS = {
  location: 512,
  introduction: 4_096,
  proposal: 16_384,
  route: 32_768,
} as const;

/**
 * One message, encrypted on the device for one recipient. The server relays it unchanged.
 * `mac` covers the IV, the ciphertext, the sender, the subject ID and `sentAtMs`.
 */
export const envelopeSchema = z.object({
  recipientId: idSchema,
  sentAtMs: z.number().int().min(0).max(8.64e15),
  iv: z.string().regex(/^[0-9a-f]{32}$/),
  ciphertext: z.string(),
  mac: hex32BytesSchema,
});
export type Envelope = z.infer<typeof envelopeSchema>;

export function buildEnvelopeSchema(
  kind: keyof typeof MAX_CIPHERTEXT_LENGTHS,
): typeof envelopeSchema {
  return envelopeSchema.extend({
    ciphertext: z
      .string()
      .max(MAX_CIPHERTEXT_LENGTHS[kind])
      .regex(/^[A-Za-z0-9+/]+={0,2}$/),
  });
}

export function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** At most one envelope for each other member of the family. */
export function buildEnvelopeListSchema(
  kind: keyof typeof MAX_CIPHERTEXT_LENGTHS,
): z.ZodArray<typeof envelopeSchema> {
  return z
    .array(buildEnvelopeSchema(kind))
    .max(MAX_FAMILY_SIZE - 1)
    .refine(
      (envelopes) => hasNoDuplicates(envelopes.map((item) => item.recipientId)),
      "Duplicate recipientId",
    );
}
