import { atom } from "jotai";

import {
  countPendingDecisions,
  getMembers,
  getOwnMember,
} from "../core/account/accountSelectors";
import { appStateAtom } from "./stateAtoms";
import { todayAtom } from "./timeAtoms";

export const accountAtom = atom((get) => get(appStateAtom).account);
export const snapshotAtom = atom((get) => get(accountAtom).snapshot);
export const membersAtom = atom((get) => getMembers(get(accountAtom)));
export const ownMemberAtom = atom((get) => getOwnMember(get(accountAtom)));
export const pendingDecisionCountAtom = atom((get) =>
  countPendingDecisions(get(accountAtom)),
);
export const currentYearAtom = atom((get) =>
  Number(get(todayAtom).slice(0, 4)),
);
