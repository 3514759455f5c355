import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";

/** Takes the place of a card's buttons while their call waits in the outbox. */
export function QueuedNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner icon="send-clock-outline" message={t("family.queuedAnswer")} />
  );
}
