import type { TFunction } from "i18next";
import type { ComponentProps } from "react";

import { LEG_MODE_ICONS, PLACE_KIND_ICONS } from "../../components/icons";
import type { TimelineRow } from "../../components/TimelineRow";
import { formatLine } from "../../core/i18n/format";
import { getExpectedStopTimes } from "../../core/occurrence/trip/getExpectedConnection";
import {
  type ExpectedLeg,
  getEstimatedArrivalMs,
  getExpectedRides,
  getTripPhase,
} from "../../core/occurrence/trip/tripSelectors";
import type { OccurrenceWithPlan } from "../../models/Occurrence";

type TimelineRowProps = ComponentProps<typeof TimelineRow>;

/** The current ride shows the stop just passed and all that follow; a later one only its two ends. */
function buildRideRows(
  t: TFunction,
  ride: ExpectedLeg,
  isCurrent: boolean,
  nowMs: number,
): TimelineRowProps[] {
  const { leg, stopTimesMs } = ride;
  const lastIndex = leg.stopTimes.length - 1;
  const nextIndex = stopTimesMs.findIndex((timeMs) => timeMs > nowMs);
  return getExpectedStopTimes(ride).flatMap(
    ({ stopName, timeMs }, index): TimelineRowProps[] => {
      const isShown = isCurrent
        ? index >= nextIndex - 1
        : index === 0 || index === lastIndex;
      if (!isShown) {
        return [];
      }
      const row = {
        title: stopName,
        timeMs,
        lineColor: leg.color,
        node: "line",
        rail: "ride",
      } as const;
      if (index < nextIndex) {
        return [{ ...row, node: "passed", rail: "passed", icon: "check" }];
      }
      if (index === lastIndex) {
        return [
          {
            ...row,
            rail: "walk",
            icon: "bell-ring",
            description: t("trip.reminderHint"),
          },
        ];
      }
      const description =
        index === 0
          ? t("trip.board", { line: formatLine(t, leg) })
          : t("trip.nextStop");
      return [
        index === nextIndex
          ? { ...row, icon: LEG_MODE_ICONS[leg.mode], description }
          : row,
      ];
    },
  );
}

/** The rest of the way, down to the destination. Empty once no ride is left. */
export function buildTimelineRows(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): TimelineRowProps[] {
  const phase = getTripPhase(occurrence, nowMs);
  if (phase.kind === "toDestination") {
    return [];
  }
  const { name, kind } = occurrence.destination;
  return [
    ...getExpectedRides(occurrence)
      .filter(({ legIndex }) => legIndex >= phase.legIndex)
      .flatMap((ride) =>
        buildRideRows(
          t,
          ride,
          phase.kind === "riding" && ride.legIndex === phase.legIndex,
          nowMs,
        ),
      ),
    {
      title: name,
      timeMs: getEstimatedArrivalMs(occurrence),
      icon: PLACE_KIND_ICONS[kind],
    },
  ];
}
