import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { RouteMap } from "../../../components/RouteMap";
import { Screen } from "../../../components/Screen";
import { getExpectedConnection } from "../../../core/occurrence/trip/getExpectedConnection";
import {
  getExpectedRides,
  getTripPhase,
  isFollowingConnection,
} from "../../../core/occurrence/trip/tripSelectors";
import { CantGoButton } from "../../morning/components/CantGoButton";
import { LongLabelButton } from "../../morning/components/LongLabelButton";
import { OccurrenceBanners } from "../../morning/components/OccurrenceBanners";
import { useClockSelector } from "../../morning/hooks/useClockSelector";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";
import type { OccurrenceScreenProps } from "../../morning/OccurrenceScreenProps";
import { ArrivalButton } from "../components/ArrivalButton";
import { EarlierConnectionBanner } from "../components/EarlierConnectionBanner";
import { LiveDataBanner } from "../components/LiveDataBanner";
import { MissedConnectionBanner } from "../components/MissedConnectionBanner";
import { TripCard } from "../components/TripCard";
import { TripInterruption } from "../components/TripInterruption";
import { TripTimeline } from "../components/TripTimeline";

export function TripScreen({
  occurrence,
  onCantGo,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const isAfterLastRide = useClockSelector(
    useCallback(
      (nowMs) => getTripPhase(occurrence, nowMs).kind === "toDestination",
      [occurrence],
    ),
  );
  const { origin, destination, trip } = occurrence;
  const isFollowing = isFollowingConnection(occurrence);
  const isArrivalNext = isFollowing ? isAfterLastRide : trip.isDriven;

  const missedButton = getExpectedRides(occurrence).length > 0 && (
    <LongLabelButton
      variant={isArrivalNext ? "surface" : "tonal"}
      icon="bus-alert"
      label={t("trip.action.missedConnectionReported")}
      onPress={() => dispatch({ type: "missedConnectionReported" })}
    />
  );
  const carRideButton = (
    <Button
      icon="car"
      label={t("trip.action.carRideReported")}
      // It takes the place of the button that started the search, so a double tap would hit it.
      isDisabled={trip.missedConnection?.searchStatus === "searching"}
      onPress={() => dispatch({ type: "carRideReported" })}
    />
  );
  const arrivalButton = (
    <ArrivalButton occurrence={occurrence} isMain={isArrivalNext} />
  );
  const rideButton = isFollowing ? missedButton : carRideButton;

  return (
    <Screen
      title={t(`trip.title.${destination.kind}`)}
      leading="collapse"
      footer={isArrivalNext ? arrivalButton : rideButton}
    >
      <OccurrenceBanners occurrence={occurrence} />
      <MissedConnectionBanner occurrence={occurrence} />
      <EarlierConnectionBanner occurrence={occurrence} />
      {isFollowing ? (
        <>
          <TripCard occurrence={occurrence} />
          <LiveDataBanner occurrence={occurrence} />
          <TripTimeline occurrence={occurrence} />
          <RouteMap
            connection={getExpectedConnection(occurrence)}
            origin={origin}
            destination={destination}
          />
        </>
      ) : (
        <TripInterruption occurrence={occurrence} />
      )}
      {isArrivalNext ? isFollowing && missedButton : arrivalButton}
      <CantGoButton occurrence={occurrence} onCantGo={onCantGo} />
    </Screen>
  );
}
