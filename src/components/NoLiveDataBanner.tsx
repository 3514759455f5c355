import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { hasNoLiveDataAtom } from "../atoms/planningAtoms";
import { Banner } from "./Banner";

/** Renders nothing while the timetable can be reached. */
export function NoLiveDataBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasNoLiveData = useAtomValue(hasNoLiveDataAtom);
  return hasNoLiveData ? (
    <Banner
      icon="cloud-off-outline"
      title={t("noLiveData.title")}
      message={t("noLiveData.message")}
    />
  ) : null;
}
