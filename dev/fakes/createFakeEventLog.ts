import type { DeviceEventLog } from "../../src/core/platform/alarmInterfaces";
import type { Clock } from "../../src/core/platform/systemInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";
import type { DeviceEvent } from "../../src/models/DeviceEvent";

type NewEvent<Event = DeviceEvent> = Event extends DeviceEvent
  ? Omit<Event, "id" | "atMs"> & { atMs?: number }
  : never;

export interface FakeEventLog extends DeviceEventLog {
  /** `atMs` defaults to the current time. */
  appendEvent(event: NewEvent): void;
}

export function createFakeEventLog(clock: Clock): FakeEventLog {
  const appends = createEmitter();
  let events: DeviceEvent[] = [];
  let eventCount = 0;
  return {
    readEvents: async () => events,
    async acknowledgeEvents(eventIds) {
      events = events.filter(({ id }) => !eventIds.includes(id));
    },
    onAppend: appends.subscribe,
    appendEvent(event) {
      eventCount += 1;
      events = [
        ...events,
        { id: `event-${eventCount}`, atMs: clock.getNowMs(), ...event },
      ];
      appends.emit();
    },
  };
}
