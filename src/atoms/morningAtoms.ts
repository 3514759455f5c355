import isEqual from "fast-deep-equal";
import { atom } from "jotai";
import { selectAtom } from "jotai/utils";

import { mustAskAdminToCancel } from "../core/account/accountSelectors";
import { getDetectionStatus } from "../core/occurrence/detection/manualDeparture";
import { getUsableFix } from "../core/occurrence/detection/sensorRules";
import { isArrivalUnconfirmed } from "../core/occurrence/occurrenceSelectors";
import { selectMorningViews } from "../core/occurrence/selectMorningViews";
import { getBerlinOffsetMs } from "../core/time/berlinTime";
import { runtimeAtom } from "./runtimeAtoms";
import { appStateAtom, occurrencesAtom } from "./stateAtoms";
import { currentMinuteMsAtom, nowMsAtom } from "./timeAtoms";

export const morningViewsAtom = selectAtom(
  atom((get) => selectMorningViews(get(appStateAtom), get(nowMsAtom))),
  (views) => views,
  isEqual,
);

export const unconfirmedArrivalsAtom = atom((get) =>
  get(occurrencesAtom).filter(isArrivalUnconfirmed),
);

export const detectionStatusAtom = atom((get) =>
  getDetectionStatus(get(appStateAtom), get(nowMsAtom)),
);

export const usableFixAtom = atom((get) =>
  getUsableFix(get(appStateAtom).morning.sensors, get(nowMsAtom)),
);

export const mustAskAdminAtom = atom((get) =>
  mustAskAdminToCancel(get(appStateAtom).account, get(currentMinuteMsAtom)),
);

/** Whether the phone's clock shows another time than the timetable's. */
export const isInForeignTimeZoneAtom = atom((get) => {
  const nowMs = get(currentMinuteMsAtom);
  return (
    get(runtimeAtom).dependencies.systemSettings.getUtcOffsetMs(nowMs) !==
    getBerlinOffsetMs(nowMs)
  );
});
