import { z } from "zod";

export const morningStateSchema = z.object({});
export type MorningState = z.infer<typeof morningStateSchema>;

export const INITIAL_MORNING_STATE: MorningState = {};
