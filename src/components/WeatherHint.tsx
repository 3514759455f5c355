import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PlannedOccurrence } from "../models/Plan";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";
import { useLeaveWeather } from "./useLeaveWeather";

interface WeatherHintProps {
  occurrence: Pick<PlannedOccurrence, "origin" | "plan">;
}

/** A card with the weather at leave time and the credit that its licence requires; nothing without a forecast. */
export function WeatherHint({
  occurrence,
}: WeatherHintProps): ReactElement | null {
  const { t } = useTranslation();
  const weather = useLeaveWeather(occurrence);
  if (!weather) {
    return null;
  }
  const { icon, advice, summary } = weather;
  return (
    <RowGroup>
      <Row
        icon={icon}
        label={advice ? `${summary} · ${advice}` : summary}
        description={t("weather.credit")}
      />
    </RowGroup>
  );
}
