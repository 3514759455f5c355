import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";

export function AppointmentsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t("tabs.appointments")}>{null}</Screen>;
}
