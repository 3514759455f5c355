import { z } from "zod";

export const progressStateSchema = z.object({});
export type ProgressState = z.infer<typeof progressStateSchema>;

export const INITIAL_PROGRESS_STATE: ProgressState = {};
