import type { FederalState, SchoolHoliday } from "@startklar/api-schema/public";

import type { Appointment, DateChange, Pause } from "../../models/Appointment";
import type { Place } from "../../models/Place";
import type {
  ExcludedLeg,
  ForecastHour,
  PlanNotice,
  TimetableStatus,
} from "../../models/PlanningState";
import type { Route } from "../../models/Route";
import type { CachedSearch } from "./CachedSearch";

export type PlanningEvent =
  /** Adds the place, or replaces the one with its ID. */
  | { type: "placeSaved"; place: Place }
  /** Also deletes the appointments whose destination or main origin it is. */
  | { type: "placeDeleted"; placeId: string }
  /** Adds the appointment, or replaces the one with its ID. Deletes the one with `supersededId`. */
  | {
      type: "appointmentSaved";
      appointment: Appointment;
      supersededId?: string;
    }
  | { type: "appointmentDeleted"; appointmentId: string }
  | {
      type: "dateChanged";
      appointmentId: string;
      date: string;
      changes: Partial<Omit<DateChange, "date">>;
    }
  /** For every date with the origin and arrival time of `date`. Null restores the proposal. */
  | {
      type: "departurePreferred";
      appointmentId: string;
      date: string;
      departAt: string | null;
    }
  | { type: "pauseAdded"; appointmentIds: string[]; pause: Pause }
  | { type: "pauseRemoved"; appointmentIds: string[]; pause: Pause }
  | { type: "freeAppointmentChosen"; appointmentId: string }
  /** Replans without the leg, from the cache. */
  | { type: "legExcluded"; leg: ExcludedLeg }
  /** Loads the appointment's connections again, and replans. */
  | { type: "timetableRefreshRequested"; appointmentId: string }
  | { type: "planNoticesDismissed"; appointmentId: string }
  | { type: "planNoticesNotified"; notices: PlanNotice[] }
  /** `places` are the two that the route was computed for. */
  | {
      type: "routeChosen";
      appointmentId: string;
      route: Route;
      places: Place[];
    }
  | {
      type: "appointmentReplanned";
      appointmentId: string;
      searches: CachedSearch[];
      /** Whether moved times come from the timetable, as opposed to an edit by the user. */
      isTimetableUpdate: boolean;
      statusChanges?: Partial<TimetableStatus>;
    }
  | {
      type: "schoolHolidaysLoaded";
      federalState: FederalState;
      periods: SchoolHoliday[];
    }
  | { type: "forecastLoaded"; placeId: string; hours: ForecastHour[] };
