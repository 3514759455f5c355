import { atom } from "jotai";
import { atomWithRefresh, unwrap } from "jotai/utils";

import { findSuggestions } from "../core/learning/findSuggestions";
import { deriveStatistics } from "../core/statistics/deriveStatistics";
import { readHistory } from "../core/statistics/historyStorage";
import { runtimeAtom } from "./runtimeAtoms";
import { appointmentsAtom, appStateAtom, occurrencesAtom } from "./stateAtoms";
import { todayAtom } from "./timeAtoms";

const progressAtom = atom((get) => get(appStateAtom).progress);
const archivedMonthsAtom = atom((get) => get(progressAtom).archivedMonths);

const historyRequestAtom = atomWithRefresh((get) =>
  readHistory(
    get(runtimeAtom).dependencies.storage,
    get(archivedMonthsAtom),
  ).catch(() => "failed" as const),
);

/** Read from storage when a screen first needs it, and after each write. Setting it reads again. */
export const historyAtom = unwrap(historyRequestAtom, () => "loading" as const);

/** Null until the history has loaded. */
export const statisticsAtom = atom((get) => {
  const history = get(historyAtom);
  return typeof history === "string"
    ? null
    : deriveStatistics(history.records, get(occurrencesAtom), get(todayAtom));
});

export const suggestionsAtom = atom((get) =>
  findSuggestions(
    get(statisticsAtom)?.records ?? [],
    get(appointmentsAtom),
    get(progressAtom).dismissedSampleDates,
    get(todayAtom),
  ),
);

/** Earned, and not yet acknowledged. */
export const newBadgesAtom = atom((get) => {
  const { celebratedBadgeCodes } = get(progressAtom);
  return (get(statisticsAtom)?.badges ?? []).filter(
    ({ code, earnedDate }) =>
      earnedDate !== null && !celebratedBadgeCodes.includes(code),
  );
});
