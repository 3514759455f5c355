import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isInForeignTimeZoneAtom } from "../../../atoms/morningAtoms";
import { Banner } from "../../../components/Banner";
import type { Occurrence } from "../../../models/Occurrence";
import { SharingIndicator } from "../../family/components/SharingIndicator";

interface OccurrenceBannersProps {
  occurrence: Occurrence;
}

function CantGoBanner({
  occurrence: { cantGoRequest, status },
}: OccurrenceBannersProps): ReactElement | null {
  const { t } = useTranslation();
  if (cantGoRequest?.answer === "pending") {
    const isQuiet =
      cantGoRequest.requestCount === 1 &&
      status !== "underway" &&
      status !== "missed";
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
    (status !== "waking" && status !== "ringing")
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

/** What every screen of a running occurrence says above its content. */
export function OccurrenceBanners({
  occurrence,
}: OccurrenceBannersProps): ReactElement {
  const { t } = useTranslation();
  const isInForeignTimeZone = useAtomValue(isInForeignTimeZoneAtom);
  return (
    <>
      <SharingIndicator occurrence={occurrence} />
      <CantGoBanner occurrence={occurrence} />
      {isInForeignTimeZone && (
        <Banner icon="earth" message={t("morning.germanTime")} />
      )}
    </>
  );
}
