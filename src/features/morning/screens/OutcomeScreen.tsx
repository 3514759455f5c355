import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAppTheme } from "../../../app/theme";
import { nextPlannedOccurrenceAtom } from "../../../atoms/planningAtoms";
import { newBadgesAtom } from "../../../atoms/progressAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import {
  formatBufferMinutes,
  formatRelativeDate,
} from "../../../core/i18n/format";
import { getBufferMin } from "../../../core/planning/planFormulas";
import { getBerlinTime } from "../../../core/time/berlinTime";
import { useBackPress } from "../../../hooks/useBackPress";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { ArrivalRewards } from "../../statistics/components/ArrivalRewards";
import { OccurrenceBanners } from "../components/OccurrenceBanners";
import { describeOutcome } from "../describeOutcome";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";
import type { OccurrenceScreenProps } from "../OccurrenceScreenProps";

/** How an occurrence ended: arrived, missed, or cancelled with an adult's OK. */
export function OutcomeScreen({
  occurrence,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const { relaxed } = useAppTheme().buffer;
  const today = useAtomValue(todayAtom);
  const next = useAtomValue(nextPlannedOccurrenceAtom);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const dispatchEvent = useDispatchEvent();
  const hasArrived = occurrence.status === "arrived";
  const badges = useAtomValue(newBadgesAtom).filter(
    ({ earnedDate }) => hasArrived && earnedDate === occurrence.date,
  );

  async function acknowledge(): Promise<void> {
    if (
      (await dispatch({ type: "outcomeAcknowledged" })) &&
      badges.length > 0
    ) {
      await dispatchEvent({
        type: "badgesCelebrated",
        codes: badges.map(({ code }) => code),
      });
    }
  }

  useBackPress(true, acknowledge);
  const { arriveByMs, arrivedAtMs } = occurrence;

  return (
    <Screen
      footer={<Button label={t("outcome.acknowledge")} onPress={acknowledge} />}
    >
      <EmptyState {...describeOutcome(t, occurrence)}>
        {arrivedAtMs !== null && (
          <Chip
            icon="timer-outline"
            {...(arrivedAtMs <= arriveByMs && {
              color: relaxed.color,
              backgroundColor: relaxed.container,
            })}
            label={formatBufferMinutes(
              t,
              getBufferMin(arriveByMs, arrivedAtMs),
            )}
            style={styles.chip}
          />
        )}
        {hasArrived && (
          <ArrivalRewards date={occurrence.date} badges={badges} />
        )}
        <OccurrenceBanners occurrence={occurrence} />
      </EmptyState>
      {next?.plan && (
        <AppText variant="caption" isMuted isCentered>
          {t("outcome.nextAlarm", {
            date: formatRelativeDate(t, next.date, today),
            time: getBerlinTime(next.plan.leaveAtMs),
          })}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "center" },
});
