import { atom } from "jotai";

import { isOnlineAtom } from "./runtimeAtoms";
import { appStateAtom, occurrencesAtom } from "./stateAtoms";

export const timetableStatusesAtom = atom(
  (get) => get(appStateAtom).planning.timetableStatuses,
);
export const planNoticesAtom = atom(
  (get) => get(appStateAtom).planning.notices,
);
export const forecastsAtom = atom(
  (get) => get(appStateAtom).planning.forecasts,
);

/** Whether plans come from the cache, because the phone is offline or the server did not answer. */
export const hasNoLiveDataAtom = atom(
  (get) =>
    !get(isOnlineAtom) ||
    Object.values(get(timetableStatusesAtom)).some(
      ({ problem }) => problem === "unreachable",
    ),
);

/** The occurrence with times whose alarms come next. */
export const nextPlannedOccurrenceAtom = atom((get) =>
  get(occurrencesAtom).find(
    ({ plan, status }) => plan !== null && status === "planned",
  ),
);
