import isEqual from "fast-deep-equal";

import type { AppState } from "../../models/AppState";
import type {
  PlanningState,
  TimetableStatus,
} from "../../models/PlanningState";
import { mergePlannedOccurrences } from "../occurrence/mergePlannedOccurrences";
import type { AppEvent } from "../state/AppEvent";
import { DAY_MS } from "../time/units";
import { findAppointment } from "./appointmentSelectors";
import { trackPlusStatus } from "./freeTier";
import { planAppointment } from "./planAppointment";
import type { PlanningEvent } from "./PlanningEvent";
import { updateNotices } from "./planNotices";
import { reduceEdits } from "./reduceEdits";

const INITIAL_TIMETABLE_STATUS: TimetableStatus = {
  refreshedAtMs: null,
  isRefreshRequested: false,
  problem: null,
};

/** Keeps the same state object if `changes` changes nothing. */
function updatePlanning(
  state: AppState,
  changes: Partial<PlanningState>,
): AppState {
  const planning = { ...state.planning, ...changes };
  return isEqual(planning, state.planning) ? state : { ...state, planning };
}

function updateStatus(
  state: AppState,
  appointmentId: string,
  changes: Partial<TimetableStatus>,
): AppState {
  if (!findAppointment(state.appointments, appointmentId)) {
    return state;
  }
  const { timetableStatuses } = state.planning;
  const status = {
    ...INITIAL_TIMETABLE_STATUS,
    ...timetableStatuses[appointmentId],
    ...changes,
  };
  return updatePlanning(state, {
    timetableStatuses: { ...timetableStatuses, [appointmentId]: status },
  });
}

function replanAppointment(
  state: AppState,
  event: Extract<PlanningEvent, { type: "appointmentReplanned" }>,
  nowMs: number,
): AppState {
  const appointment = findAppointment(state.appointments, event.appointmentId);
  if (!appointment) {
    return state;
  }
  const planned = planAppointment(state, appointment, event.searches, nowMs);
  const merged = mergePlannedOccurrences(state, appointment.id, planned, nowMs);
  const noticed = updatePlanning(merged, {
    notices: updateNotices(state, merged, event, nowMs),
  });
  return event.statusChanges
    ? updateStatus(noticed, appointment.id, event.statusChanges)
    : noticed;
}

function reducePlanningState(
  state: AppState,
  event: AppEvent,
  nowMs: number,
): AppState {
  const { excludedLegs, forecasts, freeTier, notices, schoolHolidays } =
    state.planning;
  switch (event.type) {
    case "appointmentReplanned":
      return replanAppointment(state, event, nowMs);
    case "timetableRefreshRequested":
      return updateStatus(state, event.appointmentId, {
        isRefreshRequested: true,
      });
    case "legExcluded":
      return excludedLegs.some((leg) => isEqual(leg, event.leg))
        ? state
        : updatePlanning(state, {
            excludedLegs: [
              ...excludedLegs.filter(
                (leg) => leg.departureAtMs > nowMs - DAY_MS,
              ),
              event.leg,
            ],
          });
    case "freeAppointmentChosen":
      return updatePlanning(state, {
        freeTier: { ...freeTier, appointmentId: event.appointmentId },
      });
    case "planNoticesDismissed":
      return updatePlanning(state, {
        notices: notices.filter(
          ({ appointmentId }) => appointmentId !== event.appointmentId,
        ),
      });
    case "planNoticesNotified":
      return updatePlanning(state, {
        notices: notices.map((notice) =>
          event.notices.includes(notice)
            ? { ...notice, isNotified: true }
            : notice,
        ),
      });
    case "schoolHolidaysLoaded": {
      // Past periods stay, since a clock that is ahead makes current ones look past.
      const { periods } = event;
      return updatePlanning(state, {
        schoolHolidays: {
          ...schoolHolidays,
          [event.federalState]: { fetchedAtMs: nowMs, periods },
        },
      });
    }
    case "forecastLoaded":
      return updatePlanning(state, {
        forecasts: {
          ...forecasts,
          [event.placeId]: { fetchedAtMs: nowMs, hours: event.hours },
        },
      });
    default:
      return state;
  }
}

export function reducePlanning(
  state: AppState,
  event: AppEvent,
  nowMs: number,
): AppState {
  return reducePlanningState(
    reduceEdits(trackPlusStatus(state, nowMs), event, nowMs),
    event,
    nowMs,
  );
}
