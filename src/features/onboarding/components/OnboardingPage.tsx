import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { PERMISSION_STEP_ORDER } from "../permissionSteps";

/** The audience, each permission and the completion. */
export const PAGE_COUNT = PERMISSION_STEP_ORDER.length + 2;

interface OnboardingPageProps {
  /** From 1 to `PAGE_COUNT`. */
  pageNumber: number;
  onBack: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  pageNumber,
  onBack,
  footer,
  children,
}: OnboardingPageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Screen footer={footer}>
      <View style={styles.header}>
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={onBack}
        />
        <View
          accessible
          role="progressbar"
          aria-label={t("onboarding.progress", {
            pageNumber,
            pageCount: PAGE_COUNT,
          })}
          style={styles.segments}
        >
          {Array.from({ length: PAGE_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                {
                  backgroundColor:
                    index < pageNumber ? colors.primary : colors.outlineVariant,
                },
              ]}
            />
          ))}
        </View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: 6,
    marginBottom: -spacing.md,
    marginLeft: -spacing.sm,
    marginRight: sizes.touchTarget,
  },
  segments: { flex: 1, flexDirection: "row", gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
