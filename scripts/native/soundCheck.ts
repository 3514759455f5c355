import { alarmSoundSchema } from "../../src/models/AlarmSchedule";
import { findDifferences } from "./findDifferences";
import type { NativeCheck } from "./NativeCheck";
import { listFiles } from "./projectFiles";

export const soundCheck: NativeCheck = {
  name: "Each alarm sound has its file",
  findProblems: () =>
    findDifferences(
      "The project",
      alarmSoundSchema.options.map((name) => `assets/sounds/alarm_${name}.wav`),
      listFiles("assets/sounds"),
    ),
};
