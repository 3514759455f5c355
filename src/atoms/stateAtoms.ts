import { atom } from "jotai";

import { hasPlus } from "../core/account/hasPlus";
import { createRuntimeAtom } from "./runtimeAtoms";
import { currentMinuteMsAtom } from "./timeAtoms";

export const appStateAtom = createRuntimeAtom(
  ({ dispatcher }) => dispatcher.getState(),
  ({ dispatcher }, listener) => dispatcher.subscribe(listener),
);

export const settingsAtom = atom((get) => get(appStateAtom).settings);
export const placesAtom = atom((get) => get(appStateAtom).places);
export const appointmentsAtom = atom((get) => get(appStateAtom).appointments);
export const occurrencesAtom = atom((get) => get(appStateAtom).occurrences);
export const permissionsAtom = atom(
  (get) => get(appStateAtom).device.permissions,
);
export const hasPlusAtom = atom((get) =>
  hasPlus(get(appStateAtom).account, get(currentMinuteMsAtom)),
);
