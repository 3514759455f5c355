import type { IconName } from "../../components/Icon";
import type { SystemSettingsPage } from "../../core/platform/systemInterfaces";
import type {
  PermissionKind,
  PermissionStatuses,
} from "../../models/DeviceStatus";

export type PermissionStep =
  "location" | "backgroundLocation" | "notifications" | "alarms" | "motion";

interface PermissionStepDefinition {
  /** Requested in this order, as far as the device has them. */
  kinds: PermissionKind[];
  icon: IconName;
  sideIcons?: [IconName, IconName];
  settingsPage: SystemSettingsPage;
}

export const PERMISSION_STEPS: Record<
  PermissionStep,
  PermissionStepDefinition
> = {
  location: {
    kinds: ["location"],
    icon: "map-marker",
    sideIcons: ["home", "bus"],
    settingsPage: "app",
  },
  backgroundLocation: {
    kinds: ["backgroundLocation"],
    icon: "cellphone-marker",
    settingsPage: "app",
  },
  notifications: {
    kinds: ["notifications"],
    icon: "bell-ring",
    settingsPage: "notifications",
  },
  alarms: {
    kinds: ["alarms", "criticalAlerts", "fullScreenAlarms"],
    icon: "alarm",
    settingsPage: "alarms",
  },
  motion: {
    kinds: ["motion"],
    icon: "walk",
    sideIcons: ["door-open", "bus"],
    settingsPage: "app",
  },
};

export function listMissingKinds(
  step: PermissionStep,
  statuses: PermissionStatuses,
): PermissionKind[] {
  return PERMISSION_STEPS[step].kinds.filter((kind) => {
    // Critical alerts only stand in for alarms that the system rings itself.
    const isNeeded = kind !== "criticalAlerts" || statuses.alarms !== "granted";
    return (
      isNeeded &&
      (statuses[kind] === "requestable" || statuses[kind] === "blocked")
    );
  });
}

export const PERMISSION_STEP_ORDER = Object.keys(
  PERMISSION_STEPS,
) as PermissionStep[];

/** The first step that has something to ask for and that the user has not skipped. */
export function findOpenStep(
  statuses: PermissionStatuses,
  skippedSteps: PermissionStep[],
): PermissionStep | undefined {
  return PERMISSION_STEP_ORDER.find((step) => {
    const canBeAsked =
      step !== "backgroundLocation" || statuses.location === "granted";
    return (
      canBeAsked &&
      !skippedSteps.includes(step) &&
      listMissingKinds(step, statuses).length > 0
    );
  });
}
