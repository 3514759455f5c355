import type { i18n as I18n, TFunction } from "i18next";

import type {
  AlarmSchedule,
  ScheduledAlarm,
  TrackingWindow,
} from "../../../models/AlarmSchedule";
import type { AppState } from "../../../models/AppState";
import type { TestAlarm } from "../../../models/MorningState";
import type {
  Occurrence,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import { hasPlus } from "../../account/hasPlus";
import { getReplanInstants } from "../../planning/replanSchedule";
import { getReadinessCheckInstants } from "../../readiness/buildReadinessNotifications";
import { memoizeByLanguage } from "../../state/memoizeByLanguage";
import { MINUTE_MS } from "../../time/units";
import { isLocationDenied } from "../detection/manualDeparture";
import { GEOFENCE_RADIUS_METERS } from "../detection/sensorRules";
import { findActiveOccurrences, getEndAtMs } from "../occurrenceSelectors";
import {
  getAlarmId,
  getAlarmVolume,
  getAlarmWindows,
  SNOOZE_DURATION_SEC,
} from "./alarmSelectors";
import { describeAlarm } from "./describeAlarm";
import { getTestAlarmEndAtMs, getTestAlarmId } from "./testAlarm";

/** Each background run builds the schedule anew, so the nearest occurrences suffice. */
const BACKGROUND_RUN_OCCURRENCE_COUNT = 3;
/** With Plus, a cancellation that is known by then still moves the wake alarm. */
const REALTIME_CHECK_LEAD_MS = 20 * MINUTE_MS;

function buildAlarms(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
): ScheduledAlarm[] {
  return getAlarmWindows(occurrence).map(({ name, ...window }) => ({
    ...window,
    ...describeAlarm(t, occurrence, name),
    id: getAlarmId(occurrence, name),
    occurrenceId: occurrence.id,
    kind: name === "leave" ? "leave" : "wake",
    snoozeDurationSec: SNOOZE_DURATION_SEC,
    snoozeCount: occurrence.alarms[name].snoozeCount,
    snoozedUntilMs: occurrence.alarms[name].snoozedUntilMs,
    isDismissible: name !== "leave",
    volume: getAlarmVolume(occurrence, name),
  }));
}

function buildTrackingWindow(occurrence: OccurrenceWithPlan): TrackingWindow {
  const { lat, lon } =
    occurrence.status === "underway"
      ? occurrence.destination
      : occurrence.origin;
  return {
    occurrenceId: occurrence.id,
    startAtMs: occurrence.plan.wakeAtMs,
    endAtMs: getEndAtMs(occurrence),
    geofence: { lat, lon, radiusMeters: GEOFENCE_RADIUS_METERS },
  };
}

const getOccurrenceSchedule = memoizeByLanguage(
  ({ t }, occurrence: OccurrenceWithPlan) => ({
    alarms: buildAlarms(t, occurrence),
    trackingWindow: buildTrackingWindow(occurrence),
  }),
);

function buildTestAlarm(t: TFunction, testAlarm: TestAlarm): ScheduledAlarm {
  return {
    id: getTestAlarmId(testAlarm),
    occurrenceId: "",
    kind: "test",
    startAtMs: testAlarm.startAtMs,
    endAtMs: getTestAlarmEndAtMs(testAlarm),
    snoozeLimit: 0,
    snoozeDurationSec: SNOOZE_DURATION_SEC,
    snoozeCount: 0,
    snoozedUntilMs: 0,
    isDismissible: true,
    volume: "full",
    title: t("alarm.testTitle"),
    body: t("alarm.testBody"),
  };
}

/** The replans, the readiness check, and each change of status, which widgets and family members must learn of. */
function getBackgroundRunInstants(state: AppState, nowMs: number): number[] {
  const instantsMs = findActiveOccurrences(
    state.occurrences,
    BACKGROUND_RUN_OCCURRENCE_COUNT,
  ).flatMap((occurrence) => {
    const { wakeAtMs, leaveAtMs } = occurrence.plan;
    const realtimeChecksMs = hasPlus(state.account, nowMs)
      ? [wakeAtMs - REALTIME_CHECK_LEAD_MS]
      : [];
    return [...realtimeChecksMs, wakeAtMs, leaveAtMs, getEndAtMs(occurrence)];
  });
  return [
    ...new Set([
      ...getReplanInstants(state, nowMs),
      ...getReadinessCheckInstants(state, nowMs),
      ...instantsMs,
    ]),
  ]
    .filter((instantMs) => instantMs > nowMs)
    .sort((first, second) => first - second);
}

function compareStarts(
  first: { startAtMs: number },
  second: { startAtMs: number },
): number {
  return first.startAtMs - second.startAtMs;
}

const getSortedLists = memoizeByLanguage((i18n, occurrences: Occurrence[]) => {
  const schedules = findActiveOccurrences(occurrences).map((occurrence) =>
    getOccurrenceSchedule(i18n, occurrence),
  );
  return {
    alarms: schedules.flatMap(({ alarms }) => alarms).sort(compareStarts),
    trackingWindows: schedules
      .map(({ trackingWindow }) => trackingWindow)
      .sort(compareStarts),
  };
});

/** Returns `sortedItems` itself if none has ended, which makes comparing two schedules cheap. */
function dropEnded<Item extends { startAtMs: number; endAtMs: number }>(
  sortedItems: Item[],
  nowMs: number,
): Item[] {
  const decisiveItem = sortedItems.find(
    ({ startAtMs, endAtMs }) => startAtMs > nowMs || endAtMs <= nowMs,
  );
  return decisiveItem && decisiveItem.endAtMs <= nowMs
    ? sortedItems.filter(({ endAtMs }) => endAtMs > nowMs)
    : sortedItems;
}

/** Everything that native code must do from `nowMs` on, should JavaScript never run again. */
export function buildAlarmSchedule(
  state: AppState,
  i18n: I18n,
  nowMs: number,
): AlarmSchedule {
  const { t } = i18n;
  const { testAlarm } = state.morning;
  const lists = getSortedLists(i18n, state.occurrences);
  const isTestPending =
    testAlarm !== null && nowMs < getTestAlarmEndAtMs(testAlarm);
  const alarms = isTestPending
    ? [buildTestAlarm(t, testAlarm), ...lists.alarms].sort(compareStarts)
    : lists.alarms;
  return {
    version: 1,
    sound: state.settings.alarmSound,
    labels: {
      snooze: t("alarm.snooze"),
      dismiss: t("alarm.dismiss"),
      open: t("alarm.open"),
      tracking: t("alarm.tracking"),
    },
    alarms: dropEnded(alarms, nowMs),
    trackingWindows: isLocationDenied(state)
      ? []
      : dropEnded(lists.trackingWindows, nowMs),
    backgroundRunsAtMs: getBackgroundRunInstants(state, nowMs),
  };
}
