import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { TimelineRow } from "../../../components/TimelineRow";
import { formatDuration } from "../../../core/i18n/format";
import {
  type ExpectedLeg,
  getExpectedRides,
} from "../../../core/occurrence/trip/tripSelectors";
import { BOARDING_MARGIN_MIN } from "../../../core/planning/planFormulas";
import { MINUTE_MS } from "../../../core/time/units";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import type { PlanNotice } from "../../../models/PlanningState";
import { getShownArrivalMs } from "../getShownArrivalMs";
import { WAKE_MODE_ICONS } from "../planIcons";
import { PlanBufferChip } from "./PlanBufferChip";
import { RideRows } from "./RideRows";

interface PlanTimelineProps {
  occurrence: OccurrenceWithPlan;
  /** Shown struck through. */
  previousTimes?: PlanNotice["previous"];
}

export function PlanTimeline({
  occurrence,
  previousTimes,
}: PlanTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { destination, plan, status, steps, wakeMode } = occurrence;
  const hasBuffer = status !== "missed" && status !== "cancelled";
  const { legs } = plan.connection;
  const rides = getExpectedRides(occurrence);
  const formatSpan = (startMs: number, endMs: number) =>
    formatDuration(t, Math.round((endMs - startMs) / MINUTE_MS));
  const firstWalk =
    rides.length === 0
      ? formatSpan(legs[0].departureAtMs, legs[0].arrivalAtMs)
      : formatDuration(t, plan.walkToStopMin);

  function describeAlighting(
    ride: ExpectedLeg,
    nextRide: ExpectedLeg | undefined,
  ): string {
    if (!nextRide) {
      return t("plan.walk", {
        duration: formatDuration(t, plan.walkFromStopMin),
      });
    }
    const hasWalk = nextRide.legIndex > ride.legIndex + 1;
    const duration = formatSpan(
      Math.min(ride.arrivalAtMs, nextRide.departureAtMs),
      nextRide.departureAtMs,
    );
    return t(hasWalk ? "plan.transferWithWalk" : "plan.transfer", { duration });
  }

  return (
    <Card>
      <View>
        <TimelineRow
          timeMs={plan.wakeAtMs}
          previousTimeMs={previousTimes?.wakeAtMs}
          title={t(`plan.wake.${wakeMode}`)}
          description={t("plan.steps", {
            count: steps.length,
            duration: formatSpan(plan.wakeAtMs, plan.leaveAtMs),
          })}
          icon={WAKE_MODE_ICONS[wakeMode]}
          rail="wait"
        />
        <TimelineRow
          timeMs={plan.leaveAtMs}
          previousTimeMs={previousTimes?.leaveAtMs}
          title={t("plan.leave")}
          description={t(
            legs[0].mode === "bike"
              ? "plan.bikeWithMargin"
              : "plan.walkWithMargin",
            {
              walk: firstWalk,
              margin: formatDuration(t, BOARDING_MARGIN_MIN),
            },
          )}
          icon={legs[0].mode === "bike" ? "bike" : "door-open"}
          rail="walk"
        />
        {rides.map((ride, index) => (
          <RideRows
            key={index}
            ride={ride}
            previousDepartureAtMs={
              index === 0 ? previousTimes?.departureAtMs : undefined
            }
            alightDescription={describeAlighting(ride, rides[index + 1])}
          />
        ))}
        <TimelineRow
          timeMs={getShownArrivalMs(occurrence)}
          previousTimeMs={plan.arriveEstimateMs}
          title={destination.name}
          icon="flag-checkered"
          trailing={
            hasBuffer && (
              <PlanBufferChip occurrence={occurrence} shows="minutes" />
            )
          }
        />
      </View>
    </Card>
  );
}
