import { atom } from "jotai";

import { mustAskAdminAtom } from "./morningAtoms";
import { occurrencesAtom } from "./stateAtoms";

/** From waking to leaving, an edit would let a child cancel or postpone without an admin's answer. */
export const isPlanLockedAtom = atom(
  (get) =>
    get(mustAskAdminAtom) &&
    get(occurrencesAtom).some(
      ({ status }) => status === "waking" || status === "ringing",
    ),
);
