import { type ReactElement, useState } from "react";

import { getBerlinTime } from "../../../src/core/time/berlinTime";
import type { Disruption } from "../../servers/devControlSchema";
import { ActionButton, Choice, ControlRow, Note } from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";
import { findCurrentPlan } from "../phone/findCurrentPlan";

const VARIANTS = [
  ["regular", "Regular"],
  ["earlierBus", "10 min earlier"],
] as const;
const DISRUPTIONS: [Disruption, string][] = [
  [{}, "On time"],
  [{ delayMin: 3 }, "+3 min"],
  [{ delayMin: 12 }, "+12 min"],
  [{ isCancelled: true }, "Cancelled"],
  [{ isPlatformChanged: true }, "Other platform"],
];

function TimetablePanel({ phone, workbench }: PanelProps): ReactElement {
  const [variant, setVariant] = useState("regular");
  const ride = findCurrentPlan(phone)?.plan.connection.legs.find(
    ({ tripId }) => tripId !== "",
  );

  async function changeSource(path: string, body: unknown): Promise<void> {
    await phone.sendControl(path, body);
    await Promise.all(
      workbench
        .getPhones()
        .map(({ runtime }) => runtime.synchronize("refresh")),
    );
  }

  function disruptRide(disruption: Disruption): Promise<void> {
    const trip = ride && {
      stopId: ride.stopTimes[0].stopId,
      departureTime: getBerlinTime(ride.departureAtMs),
    };
    return changeSource("/realtime", {
      disruptions: [{ ...trip, ...disruption }],
    });
  }

  function changeVariant(nextVariant: string): Promise<void> {
    setVariant(nextVariant);
    return changeSource("/timetable", { variant: nextVariant });
  }

  return (
    <>
      {phone.info.isSampleRegion && (
        <Choice
          label="Bus 62"
          options={VARIANTS}
          value={variant}
          onChange={changeVariant}
        />
      )}
      <Note>
        Live data of{" "}
        {ride
          ? `line ${ride.routeName} at ${getBerlinTime(ride.departureAtMs)}`
          : "every trip"}
        . The app shows it with Plus.
      </Note>
      <ControlRow>
        {DISRUPTIONS.map(([disruption, label]) => (
          <ActionButton
            key={label}
            label={label}
            onClick={() => disruptRide(disruption)}
          />
        ))}
        <ActionButton
          label="No live data"
          onClick={() => changeSource("/realtime", { isAvailable: false })}
        />
      </ControlRow>
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Timetable",
  sortIndex: 50,
  Component: TimetablePanel,
};
