import type { ReactElement } from "react";

import type {
  PermissionKind,
  PermissionStatus,
} from "../../../src/models/DeviceStatus";
import { Choice, Toggle } from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";

const KINDS: [PermissionKind, string][] = [
  ["location", "Location"],
  ["backgroundLocation", "Location always"],
  ["notifications", "Notifications"],
  ["alarms", "Alarms"],
  ["fullScreenAlarms", "Full screen"],
  ["motion", "Motion"],
  ["camera", "Camera"],
];
const STATUSES = [
  ["requestable", "Ask"],
  ["granted", "Yes"],
  ["blocked", "No"],
] as const;

function PermissionsPanel({ phone }: PanelProps): ReactElement {
  const { statuses, refusedKinds } = phone.device.permissions;

  function changeStatus(
    kind: PermissionKind,
    status: PermissionStatus,
  ): Promise<void> {
    statuses[kind] = status;
    return phone.runtime.synchronize("refresh");
  }

  function setRefusesPrompts(refusesPrompts: boolean): void {
    KINDS.forEach(([kind]) =>
      refusesPrompts ? refusedKinds.add(kind) : refusedKinds.delete(kind),
    );
  }

  return (
    <>
      <Toggle
        label="Refuse system prompts"
        value={refusedKinds.size > 0}
        onChange={setRefusesPrompts}
      />
      {KINDS.map(([kind, label]) => (
        <Choice
          key={kind}
          label={label}
          options={STATUSES}
          value={statuses[kind]}
          onChange={(status) => changeStatus(kind, status)}
        />
      ))}
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Permissions",
  sortIndex: 80,
  Component: PermissionsPanel,
};
