import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { coarseNowMsAtom } from "../../../atoms/morningAtoms";
import { occurrencesAtom } from "../../../atoms/stateAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { countMinutesUntil } from "../../../core/occurrence/countMinutesUntil";
import { getLiveBuffer } from "../../../core/occurrence/getLiveBuffer";
import {
  getRunningOccurrences,
  isArrivalUnconfirmed,
} from "../../../core/occurrence/occurrenceSelectors";
import type {
  Occurrence,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import { SharingIndicator } from "../../family/components/SharingIndicator";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";
import { ArrivalQuestion } from "./ArrivalQuestion";
import { LiveBufferChip } from "./LiveBufferChip";

function ReturnCard({
  occurrence,
}: {
  occurrence: OccurrenceWithPlan;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const navigation = useNavigation();
  const nowMs = useAtomValue(coarseNowMsAtom);
  const buffer = getLiveBuffer(occurrence, nowMs);
  const isUnderway = occurrence.status === "underway";
  const { solid, onSolid: color } =
    theme.buffer[occurrence.trip.isDriven ? "relaxed" : buffer.level];

  return (
    <Card
      backgroundColor={solid}
      onPress={() =>
        navigation.navigate("Morning", { occurrenceId: occurrence.id })
      }
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="caption" color={color}>
          {t(isUnderway ? "morning.card.trip" : "morning.card.steps")}
        </AppText>
        <AppText variant="title" color={color}>
          {isUnderway
            ? t(`trip.title.${occurrence.destination.kind}`)
            : t("morning.leaveInMinutes", {
                count: countMinutesUntil(occurrence.plan.leaveAtMs, nowMs),
              })}
        </AppText>
        {buffer.bufferMin !== null && (
          <LiveBufferChip buffer={buffer} isOnSolid />
        )}
      </View>
      <Icon name="chevron-up" size={28} color={color} />
    </Card>
  );
}

function UnconfirmedArrivalCard({
  occurrence,
}: {
  occurrence: Occurrence;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useOccurrenceDispatch(occurrence.id);
  return (
    <Card>
      <View style={styles.row}>
        <AppText role="heading" variant="subtitle" style={styles.texts}>
          {t("outcome.question.title")}
        </AppText>
        <IconButton
          icon="close"
          label={t("outcome.question.dismiss")}
          onPress={() => dispatch({ type: "outcomeAcknowledged" })}
          style={styles.closeButton}
        />
      </View>
      <ArrivalQuestion occurrence={occurrence} />
    </Card>
  );
}

/** On the main screen: leads back to each minimised morning or trip, and asks about the latest unconfirmed arrival. */
export function RunningOccurrenceCard(): ReactElement {
  const occurrences = useAtomValue(occurrencesAtom);
  const unconfirmed = occurrences
    .filter(
      (occurrence) =>
        isArrivalUnconfirmed(occurrence) && !occurrence.isOutcomeAcknowledged,
    )
    .at(-1);
  return (
    <>
      {getRunningOccurrences(occurrences).map((occurrence) => (
        <Fragment key={occurrence.id}>
          <ReturnCard occurrence={occurrence} />
          <SharingIndicator occurrence={occurrence} />
        </Fragment>
      ))}
      {unconfirmed && <UnconfirmedArrivalCard occurrence={unconfirmed} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
  closeButton: { margin: -spacing.md },
});
