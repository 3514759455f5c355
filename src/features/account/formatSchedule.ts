import type { TFunction } from "i18next";

import { formatDate, formatWeekdays } from "../../core/i18n/format";
import type { Appointment } from "../../models/Appointment";

/** "Mo–Fr · 07:30" or "Di, 12. Jan. · 07:30" */
export function formatSchedule(
  t: TFunction,
  {
    weekdays,
    oneOffDate,
    arriveAt,
  }: Pick<Appointment, "weekdays" | "oneOffDate" | "arriveAt">,
): string {
  return `${oneOffDate ? formatDate(t, oneOffDate) : formatWeekdays(t, weekdays)} · ${arriveAt}`;
}
