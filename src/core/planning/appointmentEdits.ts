import isEqual from "fast-deep-equal";

import type { Appointment, DateChange, Pause } from "../../models/Appointment";
import { countDaysBetween, WEEKDAYS } from "../time/calendar";
import { findDateChange, isInPause } from "./appointmentSelectors";
import { findRoute, upsertRoute } from "./routes";
import { resolveDateRules } from "./scheduledDays";

export const NO_DATE_CHANGE: Omit<DateChange, "date"> = {
  arriveAt: null,
  originPlaceId: null,
  ringMode: "default",
  departAt: null,
  isByBike: null,
};

/** Turns an origin's bike route into bike days on all weekdays, so that replanning chooses another route beside it. */
function convertToBikeDays(
  appointment: Appointment,
  originPlaceId: string,
): Appointment {
  const route = findRoute(appointment, originPlaceId);
  if (route?.mode !== "bike") {
    return appointment;
  }
  return {
    ...appointment,
    routes: appointment.routes.filter((other) => other !== route),
    bikeRoutes: upsertRoute(appointment.bikeRoutes, {
      ...route,
      weekdays: WEEKDAYS,
    }),
  };
}

/** A new arrival time or origin also discards the connection that was chosen for the date. */
export function changeDate(
  appointment: Appointment,
  date: string,
  changes: Partial<Omit<DateChange, "date">>,
): Appointment {
  const isNewTrip =
    changes.arriveAt !== undefined || changes.originPlaceId !== undefined;
  const dateChange = {
    ...NO_DATE_CHANGE,
    ...findDateChange(appointment, date),
    ...(isNewTrip && { departAt: null }),
    ...changes,
    date,
  };
  const otherChanges = appointment.dateChanges.filter(
    (change) => change.date !== date,
  );
  const isEmpty = isEqual(dateChange, { ...NO_DATE_CHANGE, date });
  const changed = {
    ...appointment,
    dateChanges: isEmpty ? otherChanges : [...otherChanges, dateChange],
  };
  return changes.isByBike === false
    ? convertToBikeDays(changed, resolveDateRules(changed, date).originPlaceId)
    : changed;
}

/** Discards each chosen connection whose origin, destination or arrival time differs from those in `saved`. */
export function discardOutdatedDepartures(
  edited: Appointment,
  saved: Appointment,
): Appointment {
  const isSameDestination =
    edited.destinationPlaceId === saved.destinationPlaceId;
  const isSameTrip = (date: string) => {
    const editedRules = resolveDateRules(edited, date);
    const savedRules = resolveDateRules(saved, date);
    return (
      isSameDestination &&
      editedRules.arriveAt === savedRules.arriveAt &&
      editedRules.originPlaceId === savedRules.originPlaceId
    );
  };
  return edited.dateChanges
    .filter(({ date }) => !isSameTrip(date))
    .reduce(
      (current, { date }) => changeDate(current, date, { departAt: null }),
      isSameDestination ? edited : { ...edited, preferredDepartures: [] },
    );
}

/** Sets the departure for every date with the origin and arrival time of `date`. */
export function preferDeparture(
  appointment: Appointment,
  date: string,
  departAt: string | null,
): Appointment {
  const { arriveAt, originPlaceId } = resolveDateRules(appointment, date);
  const others = appointment.preferredDepartures.filter(
    (preference) =>
      preference.arriveAt !== arriveAt ||
      preference.originPlaceId !== originPlaceId,
  );
  return {
    ...changeDate(appointment, date, { departAt: null }),
    preferredDepartures:
      departAt === null
        ? others
        : [...others, { arriveAt, originPlaceId, departAt }],
  };
}

export function removePause(
  appointment: Appointment,
  pause: Pause,
): Appointment {
  return {
    ...appointment,
    pauses: appointment.pauses.filter((other) => !isEqual(other, pause)),
  };
}

/** Also revokes each "ring anyway" within the pause, which would override it. */
export function addPause(appointment: Appointment, pause: Pause): Appointment {
  const silenced = appointment.dateChanges
    .filter(
      ({ date, ringMode }) => ringMode === "ring" && isInPause(pause, date),
    )
    .reduce(
      (current, { date }) => changeDate(current, date, { ringMode: "default" }),
      appointment,
    );
  return {
    ...silenced,
    pauses: [...removePause(appointment, pause).pauses, pause],
  };
}

export function removeExpiredRules(
  appointment: Appointment,
  today: string,
): Appointment {
  return {
    ...appointment,
    dateChanges: appointment.dateChanges.filter(({ date }) => date >= today),
    pauses: appointment.pauses.filter(({ endDate }) => endDate >= today),
  };
}

export interface PauseGroup {
  pause: Pause;
  appointments: Appointment[];
}

/** The pauses that have not ended, by start date, each with the appointments that have it. */
export function groupPauses(
  appointments: Appointment[],
  today: string,
): PauseGroup[] {
  const groups = new Map<string, PauseGroup>();
  for (const appointment of appointments) {
    for (const pause of removeExpiredRules(appointment, today).pauses) {
      const key = `${pause.startDate}/${pause.endDate}`;
      groups.set(key, {
        pause,
        appointments: [...(groups.get(key)?.appointments ?? []), appointment],
      });
    }
  }
  return [...groups.values()].sort((first, second) =>
    countDaysBetween(second.pause.startDate, first.pause.startDate),
  );
}
