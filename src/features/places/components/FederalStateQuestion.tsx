import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { LiveText } from "../../../components/LiveText";
import type { HolidayRegion } from "../../../core/holidays/holidayRegion";
import { FederalStateSheet } from "./FederalStateSheet";

interface FederalStateQuestionProps {
  value: HolidayRegion;
  onChange: (region: HolidayRegion) => void;
}

/** Stands beside the save button, since the field can be out of view and a wrong state silences a school day. */
export function FederalStateQuestion({
  value,
  onChange,
}: FederalStateQuestionProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { federalState } = value;

  return (
    <View style={styles.line}>
      <LiveText variant="bodyStrong" style={styles.question}>
        {federalState
          ? t("placeEditor.confirmState", {
              state: t(`federalState.${federalState}`),
            })
          : t("placeEditor.askState")}
      </LiveText>
      <Button
        variant="text"
        size="compact"
        label={t(
          federalState ? "placeEditor.rejectState" : "placeEditor.chooseState",
        )}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <FederalStateSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.xs,
  },
  question: { flex: 1, marginLeft: spacing.sm },
});
