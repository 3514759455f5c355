import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { detectionStatusAtom } from "../../../atoms/morningAtoms";
import { Banner } from "../../../components/Banner";
import { canConfirmDeparture } from "../../../core/occurrence/detection/manualDeparture";
import type { Occurrence } from "../../../models/Occurrence";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";

interface EarlyDepartureBannerProps {
  occurrence: Occurrence;
}

/** For those who leave before the leave time while the app cannot detect it. */
export function EarlyDepartureBanner({
  occurrence,
}: EarlyDepartureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const detectionStatus = useAtomValue(detectionStatusAtom);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  if (!canConfirmDeparture(occurrence, detectionStatus)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="map-marker-alert"
      message={t(
        occurrence.originProximity === "far"
          ? "alarm.far.title"
          : "alarm.detection.locationDenied",
      )}
      action={{
        label: t("alarm.confirmDeparture"),
        onPress: () => dispatch({ type: "departureConfirmed" }),
      }}
    />
  );
}
