import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { todayAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { LEG_MODE_ICONS } from "../../../components/icons";
import { TimeText } from "../../../components/TimeText";
import { useLeaveWeather } from "../../../components/useLeaveWeather";
import {
  formatDuration,
  formatLine,
  formatRelativeDate,
} from "../../../core/i18n/format";
import {
  getLegDurationMin,
  isSelfPaced,
} from "../../../core/planning/connections";
import { getBufferMin } from "../../../core/planning/planFormulas";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { OccurrenceChip } from "../../plan/components/OccurrenceChip";
import { PlanBufferChip } from "../../plan/components/PlanBufferChip";
import { getShownArrivalMs } from "../../plan/getShownArrivalMs";
import { WAKE_MODE_ICONS } from "../../plan/planIcons";
import { TimeTile } from "./TimeTile";

/** A second digit would push the chip below the time, so a larger buffer shows its level. */
const MAX_SHOWN_BUFFER_MIN = 9;

interface NextPlanCardProps {
  occurrence: OccurrenceWithPlan;
  onPress: () => void;
}

export function NextPlanCard({
  occurrence,
  onPress,
}: NextPlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { hero, onHero } = useAppTheme().colors;
  const today = useAtomValue(todayAtom);
  const weather = useLeaveWeather(occurrence);
  const { arriveByMs, date, plan, title, wakeMode } = occurrence;
  const [firstLeg] = plan.connection.legs;
  const arrivalMs = getShownArrivalMs(occurrence);
  const showsMinutes =
    plan.isConfirmed &&
    getBufferMin(arriveByMs, arrivalMs) <= MAX_SHOWN_BUFFER_MIN;

  return (
    <Card isMain backgroundColor={hero} onPress={onPress} style={styles.card}>
      <AppText variant="bodyStrong" color={onHero}>
        {t("appointments.nextTitle", {
          date: formatRelativeDate(t, date, today),
          title,
          time: getBerlinTime(arriveByMs),
        })}
      </AppText>
      <View>
        <View style={styles.labelLine}>
          <AppText color={onHero}>{t("appointments.leaveAt")}</AppText>
          {weather && (
            <View
              accessible
              role="img"
              aria-label={weather.summary}
              style={styles.weather}
            >
              <Icon name={weather.icon} size={20} color={onHero} />
              <AppText color={onHero} isTabular>
                {weather.temperatureCelsius}°
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.leaveLine}>
          <TimeText timeMs={plan.leaveAtMs} variant="hero" color={onHero} />
          {showsMinutes ? (
            <PlanBufferChip occurrence={occurrence} shows="minutes" />
          ) : (
            <OccurrenceChip occurrence={occurrence} />
          )}
        </View>
      </View>
      <View style={styles.tiles}>
        <TimeTile
          icon={WAKE_MODE_ICONS[wakeMode]}
          value={getBerlinTime(plan.wakeAtMs)}
          label={t(`appointments.wake.${wakeMode}`)}
        />
        <TimeTile
          icon={LEG_MODE_ICONS[firstLeg.mode]}
          value={
            isSelfPaced(firstLeg)
              ? formatDuration(t, getLegDurationMin(firstLeg))
              : getBerlinTime(firstLeg.departureAtMs)
          }
          label={formatLine(t, firstLeg)}
        />
        <TimeTile
          icon="flag-checkered"
          value={getBerlinTime(arrivalMs)}
          label={t("appointments.arrival")}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  labelLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  weather: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  leaveLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
