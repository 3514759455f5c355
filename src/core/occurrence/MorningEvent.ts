export type MorningEvent = never;
