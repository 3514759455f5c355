import { atom } from "jotai";

import { getBerlinDate } from "../core/time/berlinTime";
import { MINUTE_MS } from "../core/time/units";
import { createRuntimeAtom } from "./runtimeAtoms";

/** Changes every second. Read it only in the component that shows seconds. */
export const nowMsAtom = createRuntimeAtom(
  ({ dependencies }) => dependencies.clock.getNowMs(),
  ({ dependencies }, listener) => dependencies.clock.onTick(listener),
);

/** The start of the current minute. */
export const currentMinuteMsAtom = atom(
  (get) => Math.floor(get(nowMsAtom) / MINUTE_MS) * MINUTE_MS,
);

export const todayAtom = atom((get) => getBerlinDate(get(currentMinuteMsAtom)));
