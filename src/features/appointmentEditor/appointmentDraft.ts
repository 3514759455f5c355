import type { TFunction } from "i18next";

import { findPlace } from "../../core/places/placeSelectors";
import { listOriginPlaceIds } from "../../core/planning/routes";
import type { Appointment } from "../../models/Appointment";
import type { Place } from "../../models/Place";
import type { AppointmentFormValues } from "./appointmentForm";
import {
  buildTemplateStep,
  getStepLabel,
  proposeStepKinds,
} from "./stepTemplates";

const NOON = "12:00";

/** The fields that the editor leaves as they are. */
export type AppointmentBase = Omit<Appointment, keyof AppointmentFormValues>;

type WeekdayOverride = Appointment["weekdayOverrides"][number];

export function findWeekdayOverride(
  { weekdayOverrides }: Appointment,
  weekday: number,
): WeekdayOverride {
  return (
    weekdayOverrides.find((override) => override.weekday === weekday) ?? {
      weekday,
      arriveAt: null,
      originPlaceId: null,
    }
  );
}

/** An override that changes nothing is removed. */
export function changeWeekdayOverride(
  draft: Appointment,
  weekday: number,
  changes: Partial<WeekdayOverride>,
): WeekdayOverride[] {
  return draft.weekdays
    .map((day) => ({
      ...findWeekdayOverride(draft, day),
      ...(day === weekday && changes),
    }))
    .filter(
      ({ arriveAt, originPlaceId }) =>
        arriveAt !== null || originPlaceId !== null,
    );
}

/** The appointment that the form describes: with the proposals, without rules that do not apply. */
export function buildDraft(
  t: TFunction,
  base: AppointmentBase,
  values: AppointmentFormValues,
  places: Place[],
): Appointment {
  const destination = findPlace(places, values.destinationPlaceId);
  const isOneOff = values.oneOffDate !== null;
  const weekdays = isOneOff ? [] : values.weekdays;
  const weekdayOverrides = values.weekdayOverrides.filter(({ weekday }) =>
    weekdays.includes(weekday),
  );
  const isMorning = [values, ...weekdayOverrides].some(
    ({ arriveAt }) => arriveAt !== null && arriveAt < NOON,
  );
  const isAlternating =
    !isOneOff && values.alternatingOrigin?.placeId !== values.originPlaceId;

  return {
    ...base,
    ...values,
    title: values.title.trim() || (destination?.name ?? ""),
    weekdays,
    weekdayOverrides,
    alternatingOrigin: isAlternating ? values.alternatingOrigin : null,
    wakeMode: values.wakeMode ?? (isMorning ? "alarm" : "notification"),
    steps:
      values.steps ??
      proposeStepKinds(isMorning, destination?.kind).map((kind) =>
        buildTemplateStep(t, kind, `${base.id}-${kind}`),
      ),
    skipSchoolHolidays:
      values.skipSchoolHolidays ?? destination?.kind === "school",
  };
}

/** Names the unnamed steps, and drops what was chosen for a former origin or destination. */
export function finalizeDraft(
  t: TFunction,
  draft: Appointment,
  saved: Appointment | undefined,
): Appointment {
  const originPlaceIds = listOriginPlaceIds(draft);
  const hasNewDestination =
    draft.destinationPlaceId !== saved?.destinationPlaceId;
  return {
    ...draft,
    ...(hasNewDestination && {
      preferredDepartures: [],
      dateChanges: draft.dateChanges.map((change) => ({
        ...change,
        departAt: null,
      })),
    }),
    steps: draft.steps.map((step) => ({
      ...step,
      label: getStepLabel(t, step),
    })),
    routes: draft.routes.filter(
      ({ originPlaceId, destinationPlaceId }) =>
        originPlaceIds.includes(originPlaceId) &&
        destinationPlaceId === draft.destinationPlaceId,
    ),
  };
}

/** The draft as if every date started at `originPlaceId`. */
export function restrictToOrigin(
  draft: Appointment,
  originPlaceId: string,
): Appointment {
  return {
    ...draft,
    originPlaceId,
    alternatingOrigin: null,
    weekdayOverrides: draft.weekdayOverrides.map((override) => ({
      ...override,
      originPlaceId: null,
    })),
    dateChanges: [],
  };
}
