import { atom } from "jotai";

import { hasPlan, isFinished } from "../core/occurrence/occurrenceSelectors";
import { addCalendarDays } from "../core/time/calendar";
import type { Occurrence } from "../models/Occurrence";
import { isOnlineAtom } from "./runtimeAtoms";
import { appStateAtom, occurrencesAtom } from "./stateAtoms";
import { currentMinuteMsAtom, todayAtom } from "./timeAtoms";

export const timetableStatusesAtom = atom(
  (get) => get(appStateAtom).planning.timetableStatuses,
);
export const forecastsAtom = atom(
  (get) => get(appStateAtom).planning.forecasts,
);
export const planNoticesAtom = atom(
  (get) => get(appStateAtom).planning.notices,
);

export const upcomingNoticesAtom = atom((get) => {
  const openIds = get(occurrencesAtom).flatMap((occurrence) =>
    isFinished(occurrence) ? [] : [occurrence.id],
  );
  return get(planNoticesAtom).filter(({ occurrenceId }) =>
    openIds.includes(occurrenceId),
  );
});

/** Whether plans come from the cache, because the phone is offline or the server did not answer. */
export const hasNoLiveDataAtom = atom(
  (get) =>
    !get(isOnlineAtom) ||
    Object.values(get(timetableStatusesAtom)).some(
      ({ problem }) => problem === "unreachable",
    ),
);

/** The occurrence whose alarms come next. */
export const nextPlannedOccurrenceAtom = atom((get) =>
  get(occurrencesAtom)
    .filter(hasPlan)
    .find(({ status }) => status === "planned"),
);

/** By appointment ID: the first occurrence that is running or to come, else the first silent one from today. */
export const nextOccurrencesAtom = atom((get) => {
  const today = get(todayAtom);
  const occurrences = get(occurrencesAtom);
  const openOccurrences = occurrences.filter(
    (occurrence) =>
      !isFinished(occurrence) && (occurrence.plan || occurrence.date >= today),
  );
  const silentOccurrences = occurrences.filter(
    ({ date, silence }) => silence && date >= today,
  );
  const nextOccurrences = new Map<string, Occurrence>();
  for (const occurrence of [...openOccurrences, ...silentOccurrences]) {
    if (!nextOccurrences.has(occurrence.appointmentId)) {
      nextOccurrences.set(occurrence.appointmentId, occurrence);
    }
  }
  return nextOccurrences;
});

/** Each appointment's first date up to tomorrow that is silent and could still ring. */
export const imminentSilentOccurrencesAtom = atom((get) => {
  const nowMs = get(currentMinuteMsAtom);
  const tomorrow = addCalendarDays(get(todayAtom), 1);
  return get(occurrencesAtom)
    .filter(
      ({ arriveByMs, date, silence }) =>
        silence &&
        silence.reason !== "plusRequired" &&
        arriveByMs > nowMs &&
        date <= tomorrow,
    )
    .filter(
      ({ appointmentId }, index, all) =>
        all.findIndex((other) => other.appointmentId === appointmentId) ===
        index,
    );
});
