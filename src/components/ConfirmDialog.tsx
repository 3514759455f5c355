import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Modal } from "react-native-paper";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Overlay } from "./Overlay";

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t("common.close")}
        contentContainerStyle={[
          styles.dialog,
          { backgroundColor: colors.elevation.level3 },
        ]}
      >
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={styles.texts}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText isMuted>{message}</AppText>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant="text"
              size="compact"
              label={cancelLabel ?? t("common.cancel")}
              onPress={onCancel}
            />
            <Button
              variant={isDestructive ? "destructive" : "text"}
              size="compact"
              label={confirmLabel}
              onPress={onConfirm}
            />
          </View>
        </View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    margin: spacing.xl,
    maxHeight: "90%",
    borderRadius: radii.mainCard,
  },
  body: { flexShrink: 1, paddingTop: spacing.xl },
  texts: { gap: spacing.md, paddingHorizontal: spacing.xl },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    padding: spacing.md,
  },
});
