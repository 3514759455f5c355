import { z } from "zod";

export const planningStateSchema = z.object({});
export type PlanningState = z.infer<typeof planningStateSchema>;

export const INITIAL_PLANNING_STATE: PlanningState = {};
