import { z } from "zod";

import type { CancelReason } from "./Occurrence";

/** `unconfirmed` is a departure without a known arrival time. */
export const outcomeSchema = z.enum([
  "onTime",
  "late",
  "missed",
  "unconfirmed",
  "cancelled",
]);
export type Outcome = z.infer<typeof outcomeSchema>;

/** How long a step or a walk took. `targetKey` identifies it within its appointment. */
export interface Measurement {
  targetKey: string;
  durationSec: number;
}

/** What remains of a finished occurrence. It outlives its appointment. */
export interface HistoryRecord {
  appointmentId: string;
  date: string;
  arriveAt: string;
  title: string;
  outcome: Outcome;
  /** Null without an arrival time. */
  bufferMin: number | null;
  cancelReason: CancelReason | null;
  measurements: Measurement[];
}
