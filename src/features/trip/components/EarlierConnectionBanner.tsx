import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { formatLine } from "../../../core/i18n/format";
import { listReachableEarlierConnections } from "../../../core/occurrence/trip/earlierConnections";
import { canTakeEarlierConnection } from "../../../core/occurrence/trip/tripSelectors";
import { getArriveEstimateMs } from "../../../core/planning/planFormulas";
import { getBerlinTime } from "../../../core/time/berlinTime";
import { MINUTE_MS } from "../../../core/time/units";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";

/** The offer stays this long after the departure, for someone who looks only once on board. */
const OFFER_GRACE_MS = 5 * MINUTE_MS;

interface EarlierConnectionBannerProps {
  occurrence: OccurrenceWithPlan;
}

/** Offers someone who left early the next connection before the planned one. */
export function EarlierConnectionBanner({
  occurrence,
}: EarlierConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const { value: connections } = useAsyncValue(
    listReachableEarlierConnections,
    canTakeEarlierConnection(occurrence) ? occurrence : null,
  );
  const connection =
    connections?.find(({ departureAtMs }) => departureAtMs >= nowMs) ??
    connections
      ?.filter(({ departureAtMs }) => departureAtMs + OFFER_GRACE_MS >= nowMs)
      .at(-1);
  if (!connection || nowMs >= occurrence.plan.connection.departureAtMs) {
    return null;
  }

  return (
    <Banner
      tone="success"
      icon="clock-fast"
      title={t("trip.earlier.title")}
      message={t("trip.earlier.message", {
        line: formatLine(t, connection.legs[0]),
        time: getBerlinTime(connection.departureAtMs),
        arrival: getBerlinTime(
          getArriveEstimateMs(
            connection.arrivalAtMs,
            occurrence.plan.walkFromStopMin,
          ),
        ),
      })}
      action={{
        label: t("trip.earlier.accept"),
        onPress: () => dispatch({ type: "earlierConnectionTaken", connection }),
      }}
    />
  );
}
