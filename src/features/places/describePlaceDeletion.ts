import type { TFunction } from "i18next";

import { findAppointmentsUsingPlace } from "../../core/planning/placeUsage";
import type { Appointment } from "../../models/Appointment";
import type { Place } from "../../models/Place";

/** One paragraph for each consequence of deleting `place`. */
export function describePlaceDeletion(
  t: TFunction,
  place: Place,
  places: Place[],
  appointments: Appointment[],
): string {
  const { deleted, changed } = findAppointmentsUsingPlace(
    appointments,
    place.id,
  );
  const describeUsage = (
    usage: "deleted" | "changed",
    affected: Appointment[],
  ) =>
    affected.length > 0 &&
    t(`placeEditor.deletion.${usage}`, {
      count: affected.length,
      titles: affected.map(({ title }) => title).join(", "),
    });
  const isLastRegion =
    place.federalState !== null &&
    places.every(
      ({ id, federalState }) => id === place.id || federalState === null,
    );
  const paragraphs = [
    describeUsage("deleted", deleted),
    describeUsage("changed", changed),
    isLastRegion && t("placeEditor.deletion.lastHome"),
  ].filter(Boolean);
  return paragraphs.join("\n\n") || t("placeEditor.deletion.unused");
}
