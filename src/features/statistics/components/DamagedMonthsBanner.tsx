import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { historyAtom } from "../../../atoms/progressAtoms";
import { Banner } from "../../../components/Banner";
import { formatMonth } from "../../../core/i18n/format";

export function DamagedMonthsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const history = useAtomValue(historyAtom);
  if (typeof history === "string" || history.damagedMonths.length === 0) {
    return null;
  }
  const months = history.damagedMonths.map((month) => formatMonth(t, month));
  return (
    <Banner
      icon="folder-alert"
      tone="warning"
      message={t("statistics.damaged", { months: months.join(", ") })}
    />
  );
}
