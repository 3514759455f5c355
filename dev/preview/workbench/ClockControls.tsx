import {
  type FormEvent,
  type ReactElement,
  useState,
  useSyncExternalStore,
} from "react";

import {
  getBerlinDate,
  getBerlinTime,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/core/time/units";
import { ActionButton, Choice, ControlRow } from "../controls/controls";
import type { Workbench } from "./createWorkbench";

const SPEEDS = [
  [0, "Pause"],
  [1, "1×"],
  [10, "10×"],
  [60, "60×"],
  [300, "300×"],
] as const;
const JUMPS = [
  [MINUTE_MS, "+1 min"],
  [10 * MINUTE_MS, "+10 min"],
  [HOUR_MS, "+1 h"],
  [DAY_MS, "+1 day"],
] as const;

const dateFormat = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "full",
  timeZone: "Europe/Berlin",
});
const timeFormat = new Intl.DateTimeFormat("en-GB", {
  timeStyle: "medium",
  timeZone: "Europe/Berlin",
});

function findNextAlarmAtMs(workbench: Workbench): number | undefined {
  return workbench
    .getPhones()
    .flatMap(({ device }) => device.alarms.getSchedule()?.alarms ?? [])
    .map(({ startAtMs }) => startAtMs)
    .sort((first, second) => first - second)
    .find((startAtMs) => startAtMs > workbench.clock.getNowMs());
}

export function ClockControls({
  workbench,
}: {
  workbench: Workbench;
}): ReactElement {
  const [initialNowMs] = useState(workbench.clock.getNowMs);
  const nowMs = useSyncExternalStore(
    workbench.clock.onTick,
    workbench.clock.getNowMs,
  );
  const speed = useSyncExternalStore(
    workbench.clock.onTick,
    workbench.getSpeed,
  );
  const nextAlarmAtMs = useSyncExternalStore(workbench.clock.onTick, () =>
    findNextAlarmAtMs(workbench),
  );

  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const [date, timeOfDay] = String(
      new FormData(event.currentTarget).get("dateTime"),
    ).split("T");
    void workbench.setNowMs(toBerlinInstant(date, timeOfDay));
  }

  return (
    <section className="section clock" aria-label="Clock">
      <div>
        <time>{timeFormat.format(nowMs)}</time>
        <p>{dateFormat.format(nowMs)}, Berlin</p>
      </div>
      <div className="clock-controls">
        <ControlRow>
          <ActionButton
            label="Jump to next alarm"
            isDisabled={nextAlarmAtMs === undefined}
            onClick={() => nextAlarmAtMs && workbench.setNowMs(nextAlarmAtMs)}
          />
          {JUMPS.map(([durationMs, label]) => (
            <ActionButton
              key={label}
              label={label}
              onClick={() =>
                workbench.setNowMs(workbench.clock.getNowMs() + durationMs)
              }
            />
          ))}
        </ControlRow>
        <ControlRow>
          <Choice
            options={SPEEDS}
            value={speed}
            onChange={workbench.setSpeed}
          />
          <form className="row" onSubmit={handleSubmit}>
            <input
              required
              type="datetime-local"
              name="dateTime"
              aria-label="Date and time"
              defaultValue={`${getBerlinDate(initialNowMs)}T${getBerlinTime(initialNowMs)}`}
            />
            <button>Set</button>
          </form>
        </ControlRow>
      </div>
    </section>
  );
}
