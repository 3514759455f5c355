import { titleSchema } from "@startklar/api-schema/account";
import type { ParseKeys } from "i18next";
import { z } from "zod";

import { findPlace, isSameLocation } from "../../core/places/placeSelectors";
import { toBerlinInstant } from "../../core/time/berlinTime";
import {
  type Appointment,
  APPOINTMENT_DEFAULTS,
  appointmentSchema,
} from "../../models/Appointment";
import type { Place } from "../../models/Place";
import { hasImplausibleRide } from "./manualRoutes";

/** Counts only where the steps take less. */
export const DEFAULT_WAKE_OFFSET_MIN = 10;
const NOON = "12:00";

const { bikeRoutes, wakeMode, steps, skipSchoolHolidays } =
  appointmentSchema.shape;

/** An empty title and the three nullable fields follow the proposal until the user sets them. */
const fieldsSchema = appointmentSchema
  .omit({
    id: true,
    createdAtMs: true,
    dateChanges: true,
    pauses: true,
    preferredDepartures: true,
  })
  .extend({
    title: z.string(),
    bikeRoutes: bikeRoutes.unwrap(),
    wakeMode: wakeMode.nullable(),
    steps: steps.nullable(),
    skipSchoolHolidays: skipSchoolHolidays.nullable(),
  });

export type AppointmentFormValues = z.infer<typeof fieldsSchema>;

export function hasMorningArrival({
  arriveAt,
  weekdayOverrides,
}: Pick<Appointment, "arriveAt" | "weekdayOverrides">): boolean {
  return [
    arriveAt,
    ...weekdayOverrides.map((override) => override.arriveAt),
  ].some((time) => time !== null && time < NOON);
}

export interface FormProblem {
  field: keyof AppointmentFormValues;
  messageKey: ParseKeys;
}

/** The rules of the form. The preview shows the first problem, and saving marks them all. */
export function listFormProblems(
  draft: Appointment,
  places: Place[],
  nowMs: number,
): FormProblem[] {
  const { title, arriveAt, weekdays, oneOffDate, routes } = draft;
  const origin = findPlace(places, draft.originPlaceId);
  const destination = findPlace(places, draft.destinationPlaceId);
  const rules: [isBroken: boolean, FormProblem["field"], ParseKeys][] = [
    [!destination, "destinationPlaceId", "editor.error.destination"],
    [!origin, "originPlaceId", "editor.error.origin"],
    [
      Boolean(origin && destination && isSameLocation(origin, destination)),
      "originPlaceId",
      "editor.error.sameLocation",
    ],
    [
      oneOffDate === null && weekdays.length === 0,
      "weekdays",
      "editor.error.weekdays",
    ],
    [
      oneOffDate !== null && toBerlinInstant(oneOffDate, arriveAt) <= nowMs,
      "oneOffDate",
      "editor.error.date",
    ],
    [routes.some(hasImplausibleRide), "routes", "editor.error.ride"],
    [
      title !== "" && !titleSchema.safeParse(title).success,
      "title",
      "editor.error.title",
    ],
  ];
  return rules
    .filter(([isBroken]) => isBroken)
    .map(([, field, messageKey]) => ({ field, messageKey }));
}

/** The messages are translation keys. */
export function buildAppointmentFormSchema(
  listProblems: (values: AppointmentFormValues) => FormProblem[],
): z.ZodType<AppointmentFormValues, AppointmentFormValues> {
  return fieldsSchema.superRefine((values, context) => {
    for (const { field, messageKey } of listProblems(values)) {
      context.addIssue({ code: "custom", path: [field], message: messageKey });
    }
  });
}

export function toAppointmentFormValues(
  appointment: Appointment,
  places: Place[],
): AppointmentFormValues {
  const isDefaultTitle =
    appointment.title ===
    findPlace(places, appointment.destinationPlaceId)?.name;
  // An appointment that moves from the afternoon to the morning must wake again.
  const isProposedNotification =
    appointment.wakeMode === "notification" && !hasMorningArrival(appointment);
  return fieldsSchema.parse({
    ...appointment,
    title: isDefaultTitle ? "" : appointment.title,
    wakeMode: isProposedNotification ? null : appointment.wakeMode,
  });
}

/** 07:30 on weekdays, to the first place that is no home, preferably one without an appointment. */
export function buildNewAppointmentFormValues(
  home: Place,
  places: Place[],
  appointments: Appointment[],
): AppointmentFormValues {
  const destinations = places.filter(({ kind }) => kind !== "home");
  const destination =
    destinations.find(({ id }) =>
      appointments.every(({ destinationPlaceId }) => destinationPlaceId !== id),
    ) ?? destinations[0];
  return fieldsSchema.parse({
    ...APPOINTMENT_DEFAULTS,
    title: "",
    originPlaceId: home.id,
    destinationPlaceId: destination?.id ?? "",
    arriveAt: "07:30",
    weekdays: [1, 2, 3, 4, 5],
    wakeOffsetMin: DEFAULT_WAKE_OFFSET_MIN,
    wakeMode: null,
    steps: null,
    skipSchoolHolidays: null,
  });
}
