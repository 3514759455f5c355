import type { TFunction } from "i18next";

import { findPlace } from "../../core/places/placeSelectors";
import {
  findBikeRoute,
  findRoute,
  listOriginPlaceIds,
} from "../../core/planning/routes";
import type { Appointment } from "../../models/Appointment";
import type { Place } from "../../models/Place";
import {
  type AppointmentFormValues,
  hasMorningArrival,
} from "./appointmentForm";
import {
  buildTemplateStep,
  getStepLabel,
  proposeStepKinds,
} from "./stepTemplates";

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

/** Leaves out the rules of unused weekdays, and those that would start at the destination. */
function selectWeekRules(
  values: AppointmentFormValues,
): Pick<Appointment, "weekdays" | "weekdayOverrides" | "alternatingOrigin"> {
  if (values.oneOffDate !== null) {
    return { weekdays: [], weekdayOverrides: [], alternatingOrigin: null };
  }
  const { weekdays, alternatingOrigin, originPlaceId, destinationPlaceId } =
    values;
  const isAlternating =
    alternatingOrigin &&
    ![originPlaceId, destinationPlaceId].includes(alternatingOrigin.placeId);
  return {
    weekdays,
    weekdayOverrides: values.weekdayOverrides
      .filter(({ weekday }) => weekdays.includes(weekday))
      .map((override) =>
        override.originPlaceId === destinationPlaceId
          ? { ...override, originPlaceId: null }
          : override,
      ),
    alternatingOrigin: isAlternating ? alternatingOrigin : null,
  };
}

function removeUnusedRoutes(draft: Appointment): Appointment {
  const originPlaceIds = listOriginPlaceIds(draft);
  return {
    ...draft,
    routes: originPlaceIds.flatMap(
      (placeId) => findRoute(draft, placeId) ?? [],
    ),
    bikeRoutes: originPlaceIds
      .flatMap((placeId) => findBikeRoute(draft, placeId) ?? [])
      .map((route) => ({
        ...route,
        weekdays: route.weekdays.filter((weekday) =>
          draft.weekdays.includes(weekday),
        ),
      })),
  };
}

/** The appointment that the form describes, with a proposal for what the user has not set. */
export function buildDraft(
  t: TFunction,
  base: AppointmentBase,
  values: AppointmentFormValues,
  places: Place[],
): Appointment {
  const destination = findPlace(places, values.destinationPlaceId);
  const weekRules = selectWeekRules(values);
  const isMorning = hasMorningArrival({ ...values, ...weekRules });

  return removeUnusedRoutes({
    ...base,
    ...values,
    ...weekRules,
    title: values.title.trim() || (destination?.name ?? ""),
    wakeMode: values.wakeMode ?? (isMorning ? "alarm" : "notification"),
    steps:
      values.steps ??
      proposeStepKinds(isMorning, destination?.kind).map((kind) =>
        buildTemplateStep(t, kind, `${base.id}-${kind}`),
      ),
    skipSchoolHolidays:
      values.skipSchoolHolidays ?? destination?.kind === "school",
  });
}

export function labelUnnamedSteps(
  t: TFunction,
  draft: Appointment,
): Appointment {
  return {
    ...draft,
    steps: draft.steps.map((step) => ({
      ...step,
      label: getStepLabel(t, step),
    })),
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
