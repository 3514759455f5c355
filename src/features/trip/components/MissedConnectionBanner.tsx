import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { formatLine } from "../../../core/i18n/format";
import {
  getEstimatedArrivalMs,
  getExpectedLegs,
  getMissedLeg,
} from "../../../core/occurrence/trip/tripSelectors";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";

interface MissedConnectionBannerProps {
  occurrence: OccurrenceWithPlan;
}

/** Names the lost ride and the one to take instead, until that one has left. */
export function MissedConnectionBanner({
  occurrence,
}: MissedConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const { missedConnection, isDriven } = occurrence.trip;
  if (!missedConnection || isDriven) {
    return null;
  }
  const { cause, legIndex, searchStatus } = missedConnection;
  const missedLeg = getMissedLeg(missedConnection);
  const nextRide =
    searchStatus === "found"
      ? getExpectedLegs(occurrence)[legIndex]
      : undefined;
  if (nextRide && nextRide.departureAtMs < nowMs) {
    return null;
  }
  const isRetractable = cause === "reported" || cause === "detected";

  return (
    <Banner
      tone="warning"
      icon="bus-alert"
      title={t(`trip.missed.${cause}`, {
        line: formatLine(t, missedLeg),
        time: getBerlinTime(missedLeg.departureAtMs),
      })}
      message={
        nextRide &&
        t("trip.missed.found", {
          line: formatLine(t, nextRide.leg),
          time: getBerlinTime(nextRide.departureAtMs),
          arrival: getBerlinTime(getEstimatedArrivalMs(occurrence)),
        })
      }
      action={
        isRetractable
          ? {
              label: t("trip.retractMissed"),
              onPress: () => dispatch({ type: "missedConnectionRetracted" }),
            }
          : undefined
      }
    />
  );
}
