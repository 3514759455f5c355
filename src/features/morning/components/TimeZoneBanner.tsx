import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isInForeignTimeZoneAtom } from "../../../atoms/morningAtoms";
import { Banner } from "../../../components/Banner";

/** Renders nothing while the phone's clock shows the timetable's time. */
export function TimeZoneBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useAtomValue(isInForeignTimeZoneAtom) ? (
    <Banner icon="earth" message={t("morning.germanTime")} />
  ) : null;
}
