import type { IconName } from "../../components/Icon";
import type { PlannedOccurrence, Silence } from "../../models/Plan";

export const SILENCE_ICONS: Record<Silence["reason"], IconName> = {
  publicHoliday: "party-popper",
  schoolHoliday: "beach",
  skipped: "alarm-off",
  paused: "pause-circle-outline",
  plusRequired: "lock-outline",
};

export const WAKE_MODE_ICONS: Record<PlannedOccurrence["wakeMode"], IconName> =
  {
    alarm: "alarm",
    notification: "bell-outline",
  };
