import { atom } from "jotai";

import { getMembers, getOwnMember } from "../core/account/accountSelectors";
import { appStateAtom } from "./stateAtoms";

export const accountAtom = atom((get) => get(appStateAtom).account);
export const snapshotAtom = atom((get) => get(accountAtom).snapshot);
export const membersAtom = atom((get) => getMembers(get(accountAtom)));
export const ownMemberAtom = atom((get) => getOwnMember(get(accountAtom)));
