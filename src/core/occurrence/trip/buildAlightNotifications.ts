import type { TFunction } from "i18next";

import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { formatLine } from "../../i18n/format";
import { getLastStop } from "../../planning/connections";
import type { ScheduledNotification } from "../../platform/alarmInterfaces";
import { getBerlinTime } from "../../time/berlinTime";
import { MORNING_LINK } from "../morningLink";
import { getAlightReminders } from "./tripSelectors";

export function buildAlightNotifications(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
): ScheduledNotification[] {
  return getAlightReminders(occurrence).map(({ atMs, ride, nextRide }) => {
    const stop = getLastStop(ride.leg).stopName;
    return {
      id: `${occurrence.id}/alight/${ride.leg.arrivalAtMs}`,
      atMs,
      channel: "reminder",
      title: t(
        nextRide ? "trip.reminder.transferTitle" : "trip.reminder.alightTitle",
      ),
      body: nextRide
        ? t("trip.reminder.transferBody", {
            stop,
            line: formatLine(t, nextRide.leg),
            time: getBerlinTime(nextRide.departureAtMs),
          })
        : t("trip.reminder.alightBody", {
            stop,
            time: getBerlinTime(ride.arrivalAtMs),
          }),
      link: MORNING_LINK,
    };
  });
}
