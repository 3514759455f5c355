import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RouteMap } from "../../../components/RouteMap";
import { Screen } from "../../../components/Screen";
import {
  getActiveConnection,
  isFollowingConnection,
} from "../../../core/occurrence/trip/tripSelectors";
import { CantGoButton } from "../../morning/components/CantGoButton";
import { OccurrenceBanners } from "../../morning/components/OccurrenceBanners";
import type { OccurrenceScreenProps } from "../../morning/OccurrenceScreenProps";
import { LiveDataBanner } from "../components/LiveDataBanner";
import { MissedConnectionBanner } from "../components/MissedConnectionBanner";
import { TripActions } from "../components/TripActions";
import { TripCard } from "../components/TripCard";
import { TripInterruption } from "../components/TripInterruption";
import { TripTimeline } from "../components/TripTimeline";

export function TripScreen({
  occurrence,
  onCantGo,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const { origin, destination } = occurrence;

  return (
    <Screen
      title={t(`trip.title.${destination.kind}`)}
      leading="collapse"
      footer={<TripActions occurrence={occurrence} />}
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
      <CantGoButton occurrence={occurrence} onCantGo={onCantGo} />
    </Screen>
  );
}
