import { z } from "zod";

import { locationFixSchema, motionActivitySchema } from "./DeviceEvent";
import { instantSchema } from "./primitives";

/** The latest readings. The fixes are deleted when no occurrence is running. */
const sensorsSchema = z.object({
  latestFix: locationFixSchema.nullable(),
  previousFix: locationFixSchema.nullable(),
  /** Outlives the fixes, so that an old one is still recognised when it arrives again. */
  latestFixAtMs: instantSchema.nullable(),
  motion: z
    .object({ activity: motionActivitySchema, atMs: instantSchema })
    .nullable(),
  /** When the phone or the watch last reported movement. */
  movedAtMs: instantSchema.nullable(),
});
export type Sensors = z.infer<typeof sensorsSchema>;

const testAlarmSchema = z.object({
  startAtMs: instantSchema,
  firedAtMs: instantSchema.nullable(),
  dismissedAtMs: instantSchema.nullable(),
});
export type TestAlarm = z.infer<typeof testAlarmSchema>;

export const morningStateSchema = z.object({
  sensors: sensorsSchema,
  /** The latest one. */
  testAlarm: testAlarmSchema.nullable(),
  /** The latest watch commands, since one that arrives twice must apply once. */
  appliedCommandIds: z.array(z.string()),
});
export type MorningState = z.infer<typeof morningStateSchema>;

export const INITIAL_MORNING_STATE: MorningState = {
  sensors: {
    latestFix: null,
    previousFix: null,
    latestFixAtMs: null,
    motion: null,
    movedAtMs: null,
  },
  testAlarm: null,
  appliedCommandIds: [],
};
