import { z } from "zod";

import { cancelReasonSchema } from "./Occurrence";
import { bufferLevelSchema } from "./Plan";
import { instantSchema } from "./primitives";

/** What to show from `startAtMs` until the next entry starts. Texts are translated; unused ones are empty. */
const widgetEntrySchema = z.object({
  startAtMs: instantSchema,
  /** The live activity and the lock screen countdown show during `getReady`, `leave` and `underway`. */
  phase: z.enum([
    "empty",
    "holiday",
    "planned",
    "getReady",
    "leave",
    "underway",
    "stale",
  ]),
  occurrenceId: z.string(),
  /** "Morgen · Schule" */
  title: z.string(),
  /** "Losgehen um" */
  caption: z.string(),
  /** "06:53" */
  timeText: z.string(),
  /** The instant that a self-updating timer counts down to. */
  countdownToMs: instantSchema.nullable(),
  bufferLevel: bufferLevelSchema.nullable(),
  /** "Entspannt · 7 Min." */
  bufferText: z.string(),
  /** The current step, the connection, or the sentence of a phase without times. */
  detailText: z.string(),
});
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;

/** What widgets, the live activity and watches show. It holds no coordinate and no key. */
export const widgetSnapshotSchema = z.object({
  version: z.literal(1),
  /** Sorted by `startAtMs`, never empty. The first entry also applies before its start. */
  entries: z.array(widgetEntrySchema),
  /** The steps of the current or next occurrence. */
  steps: z.array(
    z.object({
      id: z.string(),
      occurrenceId: z.string(),
      label: z.string(),
      durationText: z.string(),
      isCompleted: z.boolean(),
    }),
  ),
  cancelReasons: z.array(
    z.object({ reason: cancelReasonSchema, label: z.string() }),
  ),
  /** The watch announces each `id` once. */
  nudge: z
    .object({ id: z.string(), text: z.string(), expiresAtMs: instantSchema })
    .nullable(),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
