import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { hasNoLiveDataAtom } from "../../../atoms/planningAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { formatAge } from "../../../core/i18n/format";
import { getExpectedRides } from "../../../core/occurrence/trip/tripSelectors";
import { MINUTE_MS } from "../../../core/time/units";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";

const MAX_REALTIME_AGE_MS = 3 * MINUTE_MS;

interface LiveDataBannerProps {
  occurrence: OccurrenceWithPlan;
}

export function LiveDataBanner({
  occurrence,
}: LiveDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const hasNoLiveData = useAtomValue(hasNoLiveDataAtom);
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const realtimeAgeMs =
    occurrence.realtime && nowMs - occurrence.realtime.fetchedAtMs;
  const isRealtimeStale =
    realtimeAgeMs !== null && realtimeAgeMs > MAX_REALTIME_AGE_MS;
  if (
    (!hasNoLiveData && !isRealtimeStale) ||
    getExpectedRides(occurrence).length === 0
  ) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      title={t("trip.noLiveData.title")}
      showsAge={realtimeAgeMs !== null}
      message={
        realtimeAgeMs === null
          ? t("trip.noLiveData.timetable")
          : t("trip.noLiveData.realtime", { age: formatAge(t, realtimeAgeMs) })
      }
    />
  );
}
