import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";

export function QueuedNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner icon="send-clock-outline" message={t("family.queuedAnswer")} />
  );
}
