import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../app/spacing";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { permissionsAtom } from "../../../atoms/stateAtoms";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import type { QrScannerProps } from "../../../core/platform/interactionInterfaces";
import { requestPermission } from "../../../core/readiness/permissionService";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

/** The scanner, or what is needed to get it. */
export function CameraPane({ onScan }: QrScannerProps): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runAction } = useAsyncAction();
  const status = useAtomValue(permissionsAtom)?.camera;
  const { QrScanner, systemSettings } = runtime.dependencies;

  if (status === "unavailable") {
    return null;
  }
  if (status === "granted") {
    return (
      <>
        <View style={styles.camera}>
          <QrScanner onScan={onScan} />
          <View style={styles.viewfinder} />
        </View>
        <AppText isMuted isCentered>
          {t("scan.instruction")}
        </AppText>
      </>
    );
  }
  const isBlocked = status === "blocked";
  return (
    <Card isMain style={styles.card}>
      <IconTile
        icon={isBlocked ? "camera-off-outline" : "qrcode-scan"}
        size={56}
      />
      <AppText role="heading" variant="title">
        {t("scan.permission.title")}
      </AppText>
      <AppText isMuted>
        {t(isBlocked ? "scan.permission.blocked" : "scan.permission.message")}
      </AppText>
      <Button
        label={t(isBlocked ? "common.openSettings" : "scan.permission.action")}
        onPress={() =>
          runAction(() =>
            isBlocked
              ? systemSettings.openPage("app")
              : requestPermission(runtime, "camera"),
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1, overflow: "hidden", borderRadius: radii.mainCard },
  viewfinder: {
    position: "absolute",
    inset: "16%",
    borderWidth: 3,
    borderColor: "white",
    borderRadius: radii.card,
  },
  card: { gap: spacing.md },
});
