import { z } from "zod";

import { isoInstantSchema } from "../common";
import {
  buildEnvelopeListSchema,
  envelopeSchema,
  hasNoDuplicates,
  idSchema,
  MAX_FAMILY_SIZE,
  occurrenceIdSchema,
  titleSchema,
} from "./primitives";

/** The server refuses an older position. */
export const LOCATION_MAX_AGE_MS = 2 * 60_000;

/** Sharing ends at the latest this long after the estimated arrival. */
export const SHARING_GRACE_MS = 30 * 60_000;

/** All that the server learns about an occurrence before its `wakeAt`. */
export const shareRegistrationSchema = z.object({
  recipientIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_FAMILY_SIZE - 1)
    .refine(hasNoDuplicates, "Duplicate recipient ID"),
  /** The recipients get a notice if no departure has been reported by then. */
  deadlineAt: isoInstantSchema,
});
export type ShareRegistration = z.infer<typeof shareRegistrationSchema>;

export const ownShareSchema = shareRegistrationSchema.extend({
  occurrenceId: occurrenceIdSchema,
  /** Whether the recipients can see the trip now. */
  isVisible: z.boolean(),
});
export type OwnShare = z.infer<typeof ownShareSchema>;

export const tripDetailsSchema = z.object({
  title: titleSchema,
  shareMode: z.enum(["status", "liveMap"]),
  /** Recipients see the trip while it is `waking`, `ringing` or `underway`. */
  status: z.enum([
    "planned",
    "waking",
    "ringing",
    "underway",
    "arrived",
    "missed",
    "cancelled",
    "skippedHoliday",
  ]),
  bufferLevel: z.enum(["relaxed", "tight", "hurry"]).nullable(),
  leaveAt: isoInstantSchema,
  estimatedArrivalAt: isoInstantSchema,
  /** When the device observed this status. An older report than the last one is ignored. */
  reportedAt: isoInstantSchema.refine(
    (instant) => Date.parse(instant) >= 0,
    "Must not be before 1970",
  ),
});

export const statusReportSchema = tripDetailsSchema.extend({
  /** An increase creates a `missedConnection` notice. */
  missedConnectionCount: z.number().int().min(0).max(100),
  /** Live map only, with the occurrence ID as subject. If omitted, the stored route stays. */
  routeEnvelopes: buildEnvelopeListSchema("route").optional(),
});
export type StatusReport = z.infer<typeof statusReportSchema>;

/** Another member's trip that the caller may see now. */
export const sharedTripSchema = tripDetailsSchema.extend({
  memberId: idSchema,
  occurrenceId: occurrenceIdSchema,
  route: envelopeSchema.nullable(),
  location: envelopeSchema.nullable(),
});
export type SharedTrip = z.infer<typeof sharedTripSchema>;

export const locationUploadSchema = z.object({
  occurrenceId: occurrenceIdSchema,
  envelopes: buildEnvelopeListSchema("location").min(1),
});
export type LocationUpload = z.infer<typeof locationUploadSchema>;

export const sharedLocationSchema = z.object({
  memberId: idSchema,
  occurrenceId: occurrenceIdSchema,
  envelope: envelopeSchema,
});
export type SharedLocation = z.infer<typeof sharedLocationSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum([
    /** At the deadline, the last report was `ringing`. */
    "notLeft",
    /** At the deadline, the phone had reported neither `ringing` nor a departure. */
    "noNews",
    "missedConnection",
    "arrived",
    "missed",
    "cancelled",
  ]),
  memberId: idSchema,
  occurrenceId: occurrenceIdSchema,
  /** Null if the phone never reported a status. */
  title: z.string().nullable(),
  /** The time of the event; for `notLeft` and `noNews`, of the phone's last report. */
  reportedAt: isoInstantSchema,
  createdAt: isoInstantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
