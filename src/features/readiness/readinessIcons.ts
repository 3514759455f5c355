import type { IconName } from "../../components/Icon";
import type { ReadinessCheck } from "../../core/readiness/checkAlarmReadiness";

export const READINESS_ICONS: Record<ReadinessCheck, IconName> = {
  alarms: "alarm",
  doNotDisturb: "minus-circle-outline",
  notifications: "bell-outline",
  battery: "battery-medium",
  backgroundActivity: "sync",
  volume: "volume-medium",
  fullScreenAlarms: "cellphone",
  planAge: "calendar-clock",
  location: "map-marker-outline",
  backgroundLocation: "cellphone-marker",
  motion: "walk",
};
