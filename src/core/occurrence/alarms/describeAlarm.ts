import type { TFunction } from "i18next";

import type { AlarmName, OccurrenceWithPlan } from "../../../models/Occurrence";
import { formatLine } from "../../i18n/format";
import { isSelfPaced } from "../../planning/connections";
import { getBerlinTime } from "../../time/berlinTime";

export interface AlarmText {
  title: string;
  body: string;
}

/** "Guten Morgen" until 11:00, "Mach dich fertig" afterwards. */
export function getGreeting(
  t: TFunction,
  { plan }: OccurrenceWithPlan,
): string {
  return t(
    getBerlinTime(plan.wakeAtMs) < "11:00"
      ? "alarm.goodMorning"
      : "alarm.getReady",
  );
}

/** The text of an alarm outside the app, which stays true however long it rings. */
export function describeAlarm(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
  name: AlarmName,
): AlarmText {
  const { title, plan, arriveByMs } = occurrence;
  if (name !== "leave") {
    return {
      title:
        name === "wake" ? getGreeting(t, occurrence) : t("alarm.repeatTitle"),
      body: t("alarm.wakeBody", { title, time: getBerlinTime(plan.leaveAtMs) }),
    };
  }
  const [leg] = plan.connection.legs;
  return {
    title: t("alarm.leaveTitle"),
    body: isSelfPaced(leg)
      ? t("alarm.selfPacedBody", { title, time: getBerlinTime(arriveByMs) })
      : t("alarm.rideBody", {
          line: formatLine(t, leg),
          time: getBerlinTime(leg.departureAtMs),
          stop: leg.stopTimes[0].stopName,
        }),
  };
}
