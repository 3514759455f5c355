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
  const days = [...service.exceptions]
    .filter(([, isActive]) => isActive)
    .map(([day]) => day);
  if (service.startDay <= service.endDay) {
    days.push(service.startDay, service.endDay);
  }
  days.sort((left, right) => left - right);
  return { firstDay: days[0], lastDay: days[days.length - 1] };
}

export function compileServices(
  services: FeedService[],
): ArraysOf<"service" | "exception"> {
  const exceptions = services
    .flatMap((feedService, service) =>
      Array.from(feedService.exceptions, ([day, isActive]) => ({
        day,
        service,
        isActive,
      })),
    )
    .sort((left, right) => left.day - right.day);
  return {
    serviceWeekdayMasks: Uint8Array.from(services, (s) => s.weekdayMask),
    serviceStartDays: Int32Array.from(services, (s) => s.startDay),
    serviceEndDays: Int32Array.from(services, (s) => s.endDay),
    exceptionDays: Int32Array.from(exceptions, (e) => e.day),
    exceptionServices: Int32Array.from(exceptions, (e) => e.service),
    exceptionActiveFlags: Uint8Array.from(exceptions, (e) =>
      Number(e.isActive),
    ),
  };
}
