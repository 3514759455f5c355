import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { STEP_KIND_ICONS } from "../../../components/icons";
import { Touchable } from "../../../components/Touchable";
import type { StepKind } from "../../../models/Step";

interface StepTemplateChipsProps {
  kinds: StepKind[];
  onAdd: (kind: StepKind) => void;
}

export function StepTemplateChips({
  kinds,
  onAdd,
}: StepTemplateChipsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.chips}>
      {kinds.map((kind) => {
        const label = t(`stepKind.${kind}`);
        const isOwnStep = kind === "other";
        return (
          <Touchable
            key={kind}
            aria-label={t("editor.steps.add", { label })}
            onPress={() => onAdd(kind)}
            style={[
              styles.chip,
              {
                backgroundColor: isOwnStep
                  ? colors.primaryContainer
                  : colors.surface,
              },
            ]}
          >
            <Icon
              name={isOwnStep ? "plus" : STEP_KIND_ICONS[kind]}
              size={20}
              color={colors.primary}
            />
            <AppText variant="label">{label}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
});
