import {
  type Coordinate,
  offsetCoordinate,
} from "@startklar/api-schema/public";
import { type ReactElement, useEffect, useState } from "react";

import { SECOND_MS } from "../../../src/core/time/units";
import type { MotionActivity } from "../../../src/models/DeviceEvent";
import type { OccurrenceWithPlan } from "../../../src/models/Occurrence";
import { SAMPLE_PLACES } from "../../region/samplePlaces";
import { ActionButton, ControlRow, Note, Toggle } from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";
import { findCurrentPlan } from "../phone/findCurrentPlan";
import { getPlannedPosition } from "../phone/getPlannedPosition";

const WALK_DISTANCES_METERS = [60, 200];
const MOVE_INTERVAL_MS = 5 * SECOND_MS;

function PositionPanel({ phone }: PanelProps): ReactElement {
  const { clock, location } = phone.device;
  const [followedOccurrence, setFollowedOccurrence] = useState<
    OccurrenceWithPlan | undefined
  >();
  const occurrence = findCurrentPlan(phone);
  const home = phone.runtime.dispatcher
    .getState()
    .places.find(({ kind }) => kind === "home");
  const origin =
    occurrence?.origin ??
    home ??
    (phone.info.isSampleRegion ? SAMPLE_PLACES.home : phone.info.center);
  const position = location.getPosition();

  useEffect(() => {
    let movedAtMs = -Infinity;
    return clock.onTick(() => {
      if (
        followedOccurrence &&
        Math.abs(clock.getNowMs() - movedAtMs) >= MOVE_INTERVAL_MS
      ) {
        movedAtMs = clock.getNowMs();
        const planned = getPlannedPosition(followedOccurrence, movedAtMs);
        location.setPosition(planned.position, planned.activity);
      }
    });
  }, [clock, followedOccurrence, location]);

  function moveTo(target: Coordinate | null, activity?: MotionActivity): void {
    setFollowedOccurrence(undefined);
    location.setPosition(target, activity);
  }

  return (
    <>
      <ControlRow>
        <ActionButton label="At the start" onClick={() => moveTo(origin)} />
        {WALK_DISTANCES_METERS.map((distanceMeters) => (
          <ActionButton
            key={distanceMeters}
            label={`Walk out ${distanceMeters} m`}
            onClick={() =>
              moveTo(offsetCoordinate(origin, 0, -distanceMeters), "walking")
            }
          />
        ))}
        <ActionButton
          label="At the destination"
          isDisabled={!occurrence}
          onClick={() => moveTo(occurrence?.destination ?? null)}
        />
        <ActionButton label="No signal" onClick={() => moveTo(null)} />
      </ControlRow>
      {(occurrence || followedOccurrence) && (
        <Toggle
          label="Walk and ride as planned"
          value={followedOccurrence !== undefined}
          onChange={(isFollowing) =>
            setFollowedOccurrence(isFollowing ? occurrence : undefined)
          }
        />
      )}
      <Note>
        {position
          ? `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`
          : "No signal"}
        . The app is {location.isTracking() ? "" : "not "}tracking.
      </Note>
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Position",
  sortIndex: 30,
  Component: PositionPanel,
};
