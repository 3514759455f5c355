import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useClockSelector } from "../../../atoms/morningAtoms";
import { Button } from "../../../components/Button";
import { RouteMap } from "../../../components/RouteMap";
import { Screen } from "../../../components/Screen";
import {
  getActiveConnection,
  getTripPhase,
  isFollowingConnection,
} from "../../../core/occurrence/trip/tripSelectors";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { CantGoButton } from "../../morning/components/CantGoButton";
import { OccurrenceBanners } from "../../morning/components/OccurrenceBanners";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";
import type { OccurrenceScreenProps } from "../../morning/OccurrenceScreenProps";
import { ArrivalButton } from "../components/ArrivalButton";
import { LiveDataBanner } from "../components/LiveDataBanner";
import { MissedConnectionBanner } from "../components/MissedConnectionBanner";
import { TripCard } from "../components/TripCard";
import { TripInterruption } from "../components/TripInterruption";
import { TripTimeline } from "../components/TripTimeline";

const MAIN_BUTTONS = {
  missedConnectionReported: { variant: "tonal", icon: "bus-alert" },
  carRideReported: { variant: "primary", icon: "car" },
} as const;

function getMainAction(
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): keyof typeof MAIN_BUTTONS | "arrival" {
  if (!isFollowingConnection(occurrence)) {
    return occurrence.trip.isDriven ? "arrival" : "carRideReported";
  }
  return getTripPhase(occurrence, nowMs).kind === "toDestination"
    ? "arrival"
    : "missedConnectionReported";
}

export function TripScreen({
  occurrence,
  onCantGo,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const mainAction = useClockSelector(
    useCallback((nowMs) => getMainAction(occurrence, nowMs), [occurrence]),
  );
  const { origin, destination } = occurrence;

  return (
    <Screen
      title={t(`trip.title.${destination.kind}`)}
      leading="collapse"
      footer={
        mainAction === "arrival" ? (
          <ArrivalButton occurrence={occurrence} isMain />
        ) : (
          <Button
            {...MAIN_BUTTONS[mainAction]}
            label={t(`trip.action.${mainAction}`)}
            onPress={() => dispatch({ type: mainAction })}
          />
        )
      }
    >
      <OccurrenceBanners occurrence={occurrence} />
      <MissedConnectionBanner occurrence={occurrence} />
      {isFollowingConnection(occurrence) ? (
        <>
          <TripCard occurrence={occurrence} />
          <LiveDataBanner occurrence={occurrence} />
          <TripTimeline occurrence={occurrence} />
          <RouteMap
            connection={getActiveConnection(occurrence)}
            origin={origin}
            destination={destination}
          />
        </>
      ) : (
        <TripInterruption occurrence={occurrence} />
      )}
      {mainAction !== "arrival" && <ArrivalButton occurrence={occurrence} />}
      <CantGoButton occurrence={occurrence} onCantGo={onCantGo} />
    </Screen>
  );
}
