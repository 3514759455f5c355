import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { reconcileFailuresAtom, useRuntime } from "../atoms/runtimeAtoms";
import { Banner } from "../components/Banner";

/** Says that the system does not reflect the stored state yet, so an alarm may be missing. */
export function ReconcileFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const failures = useAtomValue(reconcileFailuresAtom);
  if (Object.keys(failures).length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        icon="alert-circle"
        message={t("app.reconcileFailed")}
        action={{
          label: t("common.retry"),
          onPress: () => runtime.synchronize("refresh"),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
