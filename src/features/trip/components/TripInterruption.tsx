import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { PLACE_KIND_ICONS } from "../../../components/icons";
import { Skeleton } from "../../../components/Skeleton";
import { getMissedLeg } from "../../../core/occurrence/trip/tripSelectors";
import type { Occurrence } from "../../../models/Occurrence";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";

const SKELETON_HEIGHTS = [280, 160];

interface TripInterruptionProps {
  occurrence: Occurrence;
}

/** Stands in for the trip's cards while the user follows no connection. */
export function TripInterruption({
  occurrence: { id, trip, destination },
}: TripInterruptionProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useOccurrenceDispatch(id);
  const { missedConnection, isDriven } = trip;
  if (isDriven) {
    return (
      <EmptyState
        icon="car"
        sideIcons={["bus-stop", PLACE_KIND_ICONS[destination.kind]]}
        title={t("trip.driven.title")}
        message={t("trip.driven.message")}
      >
        <Button
          variant="surface"
          icon="undo"
          label={t("trip.driven.retract")}
          onPress={() => dispatch({ type: "carRideRetracted" })}
        />
      </EmptyState>
    );
  }
  const status = missedConnection?.searchStatus;
  if (!missedConnection || (status !== "noConnection" && status !== "noData")) {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
  return (
    <EmptyState
      icon={status === "noData" ? "cloud-off-outline" : "bus-stop"}
      title={t(`trip.${status}.title`)}
      message={t(`trip.${status}.message`, {
        stop: getMissedLeg(missedConnection).stopTimes[0].stopName,
      })}
    />
  );
}
