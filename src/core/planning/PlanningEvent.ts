export type PlanningEvent = never;
