export type ProgressEvent = never;
