import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import type { PeriodSummary } from "../../../core/statistics/summarizeRecords";
import { OUTCOME_ICONS } from "../describeOutcomes";
import { IconLine } from "./IconLine";

const UNCOUNTED_OUTCOMES = ["cancelled", "unconfirmed"] as const;

interface UncountedTripsProps {
  counts: PeriodSummary["counts"];
}

/** What the on-time rate leaves out. */
export function UncountedTrips({ counts }: UncountedTripsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      {UNCOUNTED_OUTCOMES.filter((outcome) => counts[outcome] > 0).map(
        (outcome) => (
          <IconLine
            key={outcome}
            icon={OUTCOME_ICONS[outcome]}
            color={colors.onSurfaceVariant}
          >
            {t(`statistics.${outcome}Count`, { count: counts[outcome] })}
          </IconLine>
        ),
      )}
    </>
  );
}
