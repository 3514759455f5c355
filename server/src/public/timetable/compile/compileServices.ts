import { groupIndexes } from "../collections/groupIndexes";
import { getWeekdayBit } from "../epochDays";
import type { FeedService } from "../gtfs/readServices";
import type { ArraysOf } from "../storage/TimetableData";

/** Epoch days, both inclusive. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

function hasActiveDay(service: FeedService): boolean {
  const { endDay, exceptions, startDay, weekdayMask } = service;
  for (let day = startDay; weekdayMask !== 0 && day <= endDay; day++) {
    if (weekdayMask & getWeekdayBit(day) && exceptions.get(day) !== false) {
      return true;
    }
  }
  return [...exceptions.values()].includes(true);
}

/** The period that the service describes, or null if it never runs. */
export function getServiceRange(service: FeedService): DayRange | null {
  if (!hasActiveDay(service)) {
    return null;
  }
  const { endDay, exceptions, startDay } = service;
  const range =
    startDay <= endDay
      ? { firstDay: startDay, lastDay: endDay }
      : { firstDay: Infinity, lastDay: -Infinity };
  exceptions.forEach((isActive, day) => {
    if (isActive) {
      range.firstDay = Math.min(range.firstDay, day);
      range.lastDay = Math.max(range.lastDay, day);
    }
  });
  return range;
}

function compileExceptions(services: FeedService[]): ArraysOf<"exception"> {
  const days: number[] = [];
  const serviceIndexes: number[] = [];
  const activeFlags: number[] = [];
  services.forEach(({ exceptions }, service) =>
    exceptions.forEach((isActive, day) => {
      days.push(day);
      serviceIndexes.push(service);
      activeFlags.push(Number(isActive));
    }),
  );
  const exceptionDays = new Int32Array(days).sort();
  const firstDay = exceptionDays.at(0) ?? 0;
  const lastDay = exceptionDays.at(-1) ?? 0;
  const { members: rowsByDay } = groupIndexes(
    days.map((day) => day - firstDay),
    lastDay - firstDay + 1,
  );
  return {
    exceptionDays,
    exceptionServices: rowsByDay.map((row) => serviceIndexes[row]),
    exceptionActiveFlags: new Uint8Array(
      rowsByDay.map((row) => activeFlags[row]),
    ),
  };
}

export function compileServices(
  services: FeedService[],
): ArraysOf<"service" | "exception"> {
  return {
    serviceWeekdayMasks: Uint8Array.from(
      services,
      (service) => service.weekdayMask,
    ),
    serviceStartDays: Int32Array.from(services, (service) => service.startDay),
    serviceEndDays: Int32Array.from(services, (service) => service.endDay),
    ...compileExceptions(services),
  };
}
