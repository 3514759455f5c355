import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { coarseNowMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { countMinutesUntil } from "../../../core/occurrence/countMinutesUntil";
import { getLiveBuffer } from "../../../core/occurrence/getLiveBuffer";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { LiveBufferChip } from "./LiveBufferChip";

interface ReturnCardProps {
  occurrence: OccurrenceWithPlan;
}

/** Leads back to a minimised morning or trip. */
export function ReturnCard({ occurrence }: ReturnCardProps): ReactElement {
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

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
});
