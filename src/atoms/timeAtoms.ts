import { atom } from "jotai";

import { getBerlinDate } from "../core/time/berlinTime";
import { MINUTE_MS, SECOND_MS } from "../core/time/units";
import { createRuntimeAtom } from "./runtimeAtoms";

const COARSE_INTERVAL_MS = 10 * SECOND_MS;

/** Changes every second. Read it only in the component that shows seconds. */
export const nowMsAtom = createRuntimeAtom(
  ({ dependencies }) => dependencies.clock.getNowMs(),
  ({ dependencies }, listener) => dependencies.clock.onTick(listener),
);

/** For countdowns in minutes whose end does not lie on a full minute. */
export const coarseNowMsAtom = atom(
  (get) => Math.floor(get(nowMsAtom) / COARSE_INTERVAL_MS) * COARSE_INTERVAL_MS,
);

/** The start of the current minute. */
export const currentMinuteMsAtom = atom(
  (get) => Math.floor(get(nowMsAtom) / MINUTE_MS) * MINUTE_MS,
);

export const todayAtom = atom((get) => getBerlinDate(get(currentMinuteMsAtom)));
