import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { coarseNowMsAtom } from "../../../atoms/morningAtoms";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import {
  getEstimatedArrivalMs,
  getTripPhase,
  isFollowingConnection,
} from "../../../core/occurrence/trip/tripSelectors";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { ArrivalQuestion } from "../../morning/components/ArrivalQuestion";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";

interface TripActionsProps {
  occurrence: OccurrenceWithPlan;
}

/** The main action of the trip's phase, and "I'm here", which is always possible. */
export function TripActions({ occurrence }: TripActionsProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useAtomValue(coarseNowMsAtom);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const [isQuestionVisible, setIsQuestionVisible] = useState(false);
  const { arriveByMs, trip } = occurrence;
  const isFollowing = isFollowingConnection(occurrence);
  const isStranded = !isFollowing && !trip.isDriven;
  const hasRideAhead =
    isFollowing && getTripPhase(occurrence, nowMs).kind !== "toDestination";
  const isArrivalNext = !isStranded && !hasRideAhead;

  function confirmArrival(): void {
    // Someone who should have been on time may only be late in saying so.
    if (nowMs > arriveByMs && getEstimatedArrivalMs(occurrence) <= arriveByMs) {
      setIsQuestionVisible(true);
    } else {
      void dispatch({ type: "arrivalConfirmed" });
    }
  }

  return (
    <>
      {hasRideAhead && (
        <Button
          variant="tonal"
          icon="bus-alert"
          label={t("trip.reportMissed")}
          onPress={() => dispatch({ type: "missedConnectionReported" })}
        />
      )}
      {isStranded && (
        <Button
          icon="car"
          label={t("trip.reportCarRide")}
          onPress={() => dispatch({ type: "carRideReported" })}
        />
      )}
      <Button
        variant={isArrivalNext ? "primary" : "text"}
        size={isArrivalNext ? "regular" : "compact"}
        icon={isArrivalNext ? "flag-checkered" : undefined}
        label={t("trip.confirmArrival")}
        onPress={confirmArrival}
      />
      <Sheet
        isVisible={isQuestionVisible}
        title={t("outcome.question.title")}
        onClose={() => setIsQuestionVisible(false)}
      >
        <ArrivalQuestion occurrence={occurrence} />
      </Sheet>
    </>
  );
}
