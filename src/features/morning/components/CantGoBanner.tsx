import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { isMutedByRequest } from "../../../core/occurrence/alarms/alarmSelectors";
import { isBeforeDeparture } from "../../../core/occurrence/occurrenceSelectors";
import type { Occurrence } from "../../../models/Occurrence";

interface CantGoBannerProps {
  occurrence: Occurrence;
}

/** The state of a child's request to the adults. */
export function CantGoBanner({
  occurrence,
}: CantGoBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { cantGoRequest } = occurrence;
  if (cantGoRequest?.answer === "pending") {
    const isQuiet =
      isMutedByRequest(occurrence) && isBeforeDeparture(occurrence);
    return (
      <Banner
        tone="info"
        icon="account-clock"
        title={t("cantGo.pendingTitle")}
        message={t(isQuiet ? "cantGo.pendingQuiet" : "cantGo.pendingLoud")}
      />
    );
  }
  if (
    (cantGoRequest?.answer !== "goNow" &&
      cantGoRequest?.answer !== "okLater") ||
    !isBeforeDeparture(occurrence)
  ) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="message-text"
      title={t(`cantGo.${cantGoRequest.answer}`, {
        time: cantGoRequest.laterTime,
      })}
    />
  );
}
