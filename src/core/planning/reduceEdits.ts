import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import type { Place } from "../../models/Place";
import { mergePlannedOccurrences } from "../occurrence/mergePlannedOccurrences";
import { findPlace, isSameLocation } from "../places/placeSelectors";
import type { AppEvent } from "../state/AppEvent";
import { omitKey } from "../state/records";
import { getBerlinDate } from "../time/berlinTime";
import {
  addPause,
  changeDate,
  preferDeparture,
  removeExpiredRules,
  removePause,
} from "./appointmentEdits";
import { findAppointment } from "./appointmentSelectors";
import {
  findAppointmentsUsingPlace,
  removeOrigin,
  resetRoutesOfPlace,
} from "./placeUsage";
import { findRoute, setRoute } from "./routes";

function upsertById<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}

function deleteAppointment(
  state: AppState,
  appointmentId: string,
  nowMs: number,
): AppState {
  const { planning } = state;
  const appointments = state.appointments.filter(
    ({ id }) => id !== appointmentId,
  );
  return {
    ...mergePlannedOccurrences(
      { ...state, appointments },
      appointmentId,
      [],
      nowMs,
    ),
    planning: {
      ...planning,
      timetableStatuses: omitKey(planning.timetableStatuses, appointmentId),
      notices: planning.notices.filter(
        (notice) => notice.appointmentId !== appointmentId,
      ),
    },
  };
}

function saveAppointment(
  state: AppState,
  {
    appointment,
    supersededId,
  }: Extract<AppEvent, { type: "appointmentSaved" }>,
  nowMs: number,
): AppState {
  const saved = {
    ...state,
    appointments: upsertById(state.appointments, appointment),
  };
  if (supersededId === undefined) {
    return saved;
  }
  const freeTier =
    state.planning.freeTier.appointmentId === supersededId
      ? { ...state.planning.freeTier, appointmentId: appointment.id }
      : state.planning.freeTier;
  return deleteAppointment(
    { ...saved, planning: { ...state.planning, freeTier } },
    supersededId,
    nowMs,
  );
}

function deleteForecast(state: AppState, placeId: string): AppState {
  return {
    ...state,
    planning: {
      ...state.planning,
      forecasts: omitKey(state.planning.forecasts, placeId),
    },
  };
}

function savePlace(state: AppState, place: Place): AppState {
  const previous = findPlace(state.places, place.id);
  const places = upsertById(state.places, place);
  // A corrected pin keeps the stops and the walk times, which may have been learned.
  if (!previous || isSameLocation(previous, place)) {
    return { ...state, places };
  }
  const appointments = state.appointments.map((appointment) =>
    resetRoutesOfPlace(appointment, place.id, places),
  );
  return deleteForecast({ ...state, places, appointments }, place.id);
}

function deletePlace(
  state: AppState,
  placeId: string,
  nowMs: number,
): AppState {
  const { deleted, changed } = findAppointmentsUsingPlace(
    state.appointments,
    placeId,
  );
  const stateWithoutPlace = {
    ...deleteForecast(state, placeId),
    places: state.places.filter(({ id }) => id !== placeId),
    appointments: state.appointments.map((item) =>
      changed.includes(item) ? removeOrigin(item, placeId) : item,
    ),
  };
  return deleted.reduce(
    (current, { id }) => deleteAppointment(current, id, nowMs),
    stateWithoutPlace,
  );
}

/** Changes of places and appointments. The occurrences follow when the reconcilers replan. */
export function reduceEdits(
  state: AppState,
  event: AppEvent,
  nowMs: number,
): AppState {
  function updateAppointments(
    appointmentIds: string[],
    update: (appointment: Appointment) => Appointment,
  ): AppState {
    const appointments = state.appointments.map((appointment) =>
      appointmentIds.includes(appointment.id)
        ? removeExpiredRules(update(appointment), getBerlinDate(nowMs))
        : appointment,
    );
    return { ...state, appointments };
  }

  switch (event.type) {
    case "placeSaved":
      return savePlace(state, event.place);
    case "placeDeleted":
      return deletePlace(state, event.placeId, nowMs);
    case "appointmentSaved":
      return saveAppointment(state, event, nowMs);
    case "appointmentDeleted":
      return deleteAppointment(state, event.appointmentId, nowMs);
    case "dateChanged":
      return updateAppointments([event.appointmentId], (item) =>
        changeDate(item, event.date, event.changes),
      );
    case "departurePreferred":
      return updateAppointments([event.appointmentId], (item) =>
        preferDeparture(item, event.date, event.departAt),
      );
    case "pauseAdded":
      return updateAppointments(event.appointmentIds, (item) =>
        addPause(item, event.pause),
      );
    case "pauseRemoved":
      return updateAppointments(event.appointmentIds, (item) =>
        removePause(item, event.pause),
      );
    case "routeChosen": {
      // The user may have set a route, or changed a place, while the stops were compared.
      const { route, places } = event;
      const appointment = findAppointment(
        state.appointments,
        event.appointmentId,
      );
      const isStillNeeded =
        appointment?.destinationPlaceId === route.destinationPlaceId &&
        !findRoute(appointment, route.originPlaceId) &&
        places.every((place) => state.places.includes(place));
      return isStillNeeded
        ? updateAppointments([appointment.id], (item) => setRoute(item, route))
        : state;
    }
    default:
      return state;
  }
}
