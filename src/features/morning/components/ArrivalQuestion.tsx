import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { todayAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { ButtonRow } from "../../../components/ButtonRow";
import { formatRelativeDate } from "../../../core/i18n/format";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { Occurrence } from "../../../models/Occurrence";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";

interface ArrivalQuestionProps {
  occurrence: Occurrence;
  /** Aligns the text with the sheet's title. */
  isInSheet?: boolean;
}

/** The body of "Were you on time?", for a card or a sheet that has this title. */
export function ArrivalQuestion({
  occurrence: { id, arriveByMs, date, title },
  isInSheet,
}: ArrivalQuestionProps): ReactElement {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const dispatch = useOccurrenceDispatch(id);

  return (
    <>
      <AppText isMuted style={isInSheet && styles.sheetText}>
        {t("outcome.question.message", {
          date: formatRelativeDate(t, date, today),
          title,
          time: getBerlinTime(arriveByMs),
        })}
      </AppText>
      <ButtonRow
        buttons={[
          {
            label: t("outcome.question.onTime"),
            onPress: () =>
              dispatch({ type: "arrivalConfirmed", wasOnTime: true }),
          },
          {
            label: t("outcome.question.late"),
            variant: "tonal",
            onPress: () =>
              dispatch({ type: "arrivalConfirmed", wasOnTime: false }),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sheetText: { marginHorizontal: spacing.sm },
});
