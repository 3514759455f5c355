import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { useLeaveWeather } from "../../../components/useLeaveWeather";
import type { Occurrence } from "../../../models/Occurrence";
import { PlanAge } from "../../plan/components/PlanAge";

interface PlanSourcesProps {
  occurrence: Occurrence;
}

/** The small print of the main card. */
export function PlanSources({ occurrence }: PlanSourcesProps): ReactElement {
  const { t } = useTranslation();
  const weather = useLeaveWeather(occurrence);
  return (
    <View>
      <PlanAge occurrence={occurrence} />
      {weather && (
        <AppText variant="small" isMuted isCentered>
          {t("weather.condition.unknown")} · {t("weather.credit")}
        </AppText>
      )}
    </View>
  );
}
