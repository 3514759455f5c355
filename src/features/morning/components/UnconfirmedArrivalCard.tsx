import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import type { Occurrence } from "../../../models/Occurrence";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";
import { ArrivalQuestion } from "./ArrivalQuestion";

interface UnconfirmedArrivalCardProps {
  occurrence: Occurrence;
}

export function UnconfirmedArrivalCard({
  occurrence,
}: UnconfirmedArrivalCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useOccurrenceDispatch(occurrence.id);
  return (
    <Card>
      <View style={styles.row}>
        <AppText role="heading" variant="subtitle" style={styles.title}>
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

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  closeButton: { margin: -spacing.md },
});
