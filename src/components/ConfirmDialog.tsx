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
        <ScrollView
          role="alertdialog"
          aria-label={title}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText isMuted>{message}</AppText>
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
        </ScrollView>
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
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginRight: -spacing.md,
  },
});
