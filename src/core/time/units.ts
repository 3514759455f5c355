export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. A calendar day can be 23 or 25 hours long: step through dates with `addCalendarDays`. */
export const DAY_MS = 24 * HOUR_MS;
