import { z } from "zod";

/** Milliseconds since the Unix epoch. */
export const instantSchema = z.number();

/** A calendar date in Europe/Berlin, `yyyy-MM-dd`. */
export const dateSchema = z.iso.date();

/** A wall-clock time in Europe/Berlin, `HH:mm`. */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** ISO weekday: 1 is Monday, 7 is Sunday. */
export const weekdaySchema = z.number().int().min(1).max(7);

export const durationMinSchema = z.number().int().min(0).max(1440);
