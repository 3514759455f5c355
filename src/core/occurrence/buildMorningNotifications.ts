import type { i18n as I18n, TFunction } from "i18next";

import type { AppState } from "../../models/AppState";
import type { OccurrenceWithPlan } from "../../models/Occurrence";
import type { ScheduledNotification } from "../platform/alarmInterfaces";
import { buildFallbackNotifications } from "./alarms/buildFallbackNotifications";
import { describeAlarm } from "./alarms/describeAlarm";
import { MORNING_LINK } from "./morningLink";
import {
  findActiveOccurrences,
  isBeforeDeparture,
} from "./occurrenceSelectors";
import { buildAlightNotifications } from "./trip/buildAlightNotifications";

const NOTIFIED_OCCURRENCE_COUNT = 10;

function buildGetReadyNotifications(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
): ScheduledNotification[] {
  const { id, plan, status, wakeMode } = occurrence;
  if (
    wakeMode !== "notification" ||
    status !== "planned" ||
    plan.wakeAtMs === plan.leaveAtMs
  ) {
    return [];
  }
  const { body } = describeAlarm(t, occurrence, "wake");
  return [
    {
      id: `${id}/getReady`,
      atMs: plan.wakeAtMs,
      channel: "reminder",
      title: t("alarm.getReady"),
      body,
      link: MORNING_LINK,
    },
  ];
}

function needsFallback(
  { device: { permissions } }: AppState,
  { alarms }: OccurrenceWithPlan,
): boolean {
  return (
    (permissions !== null && permissions.alarms !== "granted") ||
    Object.values(alarms).some(({ hasFailed }) => hasFailed)
  );
}

/** Only the next occurrence's stand-in alarms repeat, which leaves room for the later days. */
export function buildMorningNotifications(
  state: AppState,
  { t }: I18n,
): ScheduledNotification[] {
  const occurrences = findActiveOccurrences(
    state.occurrences,
    NOTIFIED_OCCURRENCE_COUNT,
  );
  const nextOccurrence = occurrences.find(isBeforeDeparture);
  return occurrences.flatMap((occurrence) => [
    ...buildGetReadyNotifications(t, occurrence),
    ...buildAlightNotifications(t, occurrence),
    ...(needsFallback(state, occurrence)
      ? buildFallbackNotifications(t, occurrence, occurrence === nextOccurrence)
      : []),
  ]);
}
