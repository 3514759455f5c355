import isEqual from "fast-deep-equal";
import { type Atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useMemo } from "react";

import { coarseNowMsAtom } from "../../../atoms/timeAtoms";

/** Renders again only when the selected value changes. `select` must be memoized. */
export function useClockSelector<Value>(
  select: (nowMs: number) => Value,
  clockAtom: Atom<number> = coarseNowMsAtom,
): Value {
  return useAtomValue(
    useMemo(() => selectAtom(clockAtom, select, isEqual), [clockAtom, select]),
  );
}
