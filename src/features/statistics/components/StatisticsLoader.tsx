import { useAtom, useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { historyAtom, statisticsAtom } from "../../../atoms/progressAtoms";
import { ErrorState } from "../../../components/ErrorState";
import { Skeleton } from "../../../components/Skeleton";
import type { Statistics } from "../../../core/statistics/deriveStatistics";

interface StatisticsLoaderProps {
  children: (statistics: Statistics) => ReactNode;
}

export function StatisticsLoader({
  children,
}: StatisticsLoaderProps): ReactElement {
  const { t } = useTranslation();
  const [history, reloadHistory] = useAtom(historyAtom);
  const statistics = useAtomValue(statisticsAtom);

  if (history === "failed") {
    return (
      <ErrorState
        message={t("statistics.loadFailed")}
        onRetry={reloadHistory}
      />
    );
  }
  return statistics ? (
    <>{children(statistics)}</>
  ) : (
    <Skeleton heights={[180, 220, 160]} />
  );
}
