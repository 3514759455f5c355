export type TimePart = "hours" | "minutes";

/** The two fields as typed. */
export type TimeInput = Record<TimePart, string>;

export function padTimePart(value: number): string {
  return String(value).padStart(2, "0");
}

/** Null unless `text` is a number in the part's range. Hour 24 is midnight. */
export function parseTimePart(part: TimePart, text: string): number | null {
  if (!/^\d{1,2}$/.test(text.trim())) {
    return null;
  }
  const value = Number(text);
  if (part === "hours") {
    return value <= 24 ? value % 24 : null;
  }
  return value < 60 ? value : null;
}

/** Whether no further digit could follow, as after "7" or "12". */
export function isHourComplete(text: string): boolean {
  return (
    parseTimePart("hours", text) !== null &&
    (text.length === 2 || Number(text) > 2)
  );
}
