import { TextPool } from "../collections/InternPool";
import type { TimetableArrays } from "./TimetableData";

export function getTextPool(
  arrays: TimetableArrays,
  name: "text" | "feedStopId" | "feedTripId",
): TextPool {
  return new TextPool({
    elements: arrays[`${name}Elements`],
    offsets: arrays[`${name}Offsets`],
    slots: arrays[`${name}Slots`],
  });
}
