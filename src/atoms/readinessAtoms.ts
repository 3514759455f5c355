import { atom } from "jotai";

import { checkAlarmReadiness } from "../core/readiness/checkAlarmReadiness";
import {
  findLostAlarmAtMs,
  listUpcomingAlarms,
} from "../core/readiness/readinessSelectors";
import { appStateAtom } from "./stateAtoms";
import { currentMinuteMsAtom } from "./timeAtoms";

export const nextAlarmAtom = atom(
  (get) => listUpcomingAlarms(get(appStateAtom))[0] ?? null,
);

export const readinessResultsAtom = atom((get) =>
  checkAlarmReadiness(
    get(appStateAtom),
    get(nextAlarmAtom)?.occurrence ?? null,
    get(currentMinuteMsAtom),
  ),
);

export const lostAlarmAtMsAtom = atom((get) =>
  findLostAlarmAtMs(get(appStateAtom), get(currentMinuteMsAtom)),
);

export const announcesReadinessAtom = atom(
  (get) => get(appStateAtom).device.announcesReadiness,
);
