import { type ReactElement, useEffect, useState } from "react";

import { getCurrentStep } from "../../../src/core/occurrence/routine/routineSelectors";
import type { OccurrenceWithPlan } from "../../../src/models/Occurrence";
import {
  actOutMorning,
  applyScenario,
  type MorningScenario,
} from "../../examples/actOutMorning";
import { ActionButton, ControlRow, Note, Toggle } from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";
import { findCurrentPlan } from "../phone/findCurrentPlan";

/** A minute per second. */
const PLAYBACK_SPEED = 60;

const SCENARIOS: [MorningScenario, string][] = [
  ["onTime", "On time"],
  ["missBus", "Miss the bus"],
  ["stayHome", "Stay home"],
];

function MorningPanel({ phone, workbench }: PanelProps): ReactElement {
  const { device, runtime } = phone;
  const [script, setScript] = useState<OccurrenceWithPlan | null>(null);
  const occurrence = findCurrentPlan(phone);
  const step = occurrence && getCurrentStep(occurrence);

  useEffect(() => {
    if (!script) {
      return undefined;
    }
    workbench.setSpeed(PLAYBACK_SPEED);
    const unsubscribe = device.clock.onTick(async () => {
      if (await actOutMorning(phone.runtime, device, script)) {
        setScript(null);
      }
    });
    return () => {
      unsubscribe();
      workbench.setSpeed(1);
    };
  }, [device, phone, script, workbench]);

  async function playScenario(
    played: OccurrenceWithPlan,
    scenario: MorningScenario,
  ): Promise<void> {
    device.location.setPosition(played.origin);
    await workbench.setNowMs(
      Math.max(played.plan.wakeAtMs, device.clock.getNowMs()),
    );
    setScript(applyScenario(played, scenario));
  }

  if (!occurrence) {
    return <Note>Save an appointment to play its morning.</Note>;
  }
  return (
    <>
      <ControlRow label="Play">
        {script ? (
          <ActionButton label="Stop playing" onClick={() => setScript(null)} />
        ) : (
          SCENARIOS.map(([scenario, label]) => (
            <ActionButton
              key={scenario}
              label={label}
              onClick={() => playScenario(occurrence, scenario)}
            />
          ))
        )}
      </ControlRow>
      <ControlRow label="Watch">
        <ActionButton
          label="Tick off the step"
          isDisabled={!step}
          onClick={() =>
            step &&
            device.deviceEvents.appendEvent({
              type: "watchStepCompleted",
              occurrenceId: occurrence.id,
              stepId: step.id,
            })
          }
        />
        <ActionButton
          label="Can't go"
          onClick={() =>
            device.deviceEvents.appendEvent({
              type: "watchTripCancelled",
              occurrenceId: occurrence.id,
              reason: "sick",
            })
          }
        />
      </ControlRow>
      <Toggle
        label="Child mode"
        value={runtime.dispatcher.getState().settings.isChildMode}
        onChange={(isChildMode) =>
          runtime.dispatcher.dispatch({
            type: "settingsChanged",
            changes: { isChildMode },
          })
        }
      />
      <Note>
        {occurrence.title} on {occurrence.date}: {occurrence.status}
      </Note>
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Morning",
  sortIndex: 20,
  Component: MorningPanel,
};
