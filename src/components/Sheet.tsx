import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useBackPress } from "../hooks/useBackPress";
import { AppText } from "./AppText";
import { ContrastingStatusBar } from "./ContrastingStatusBar";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { SheetContext } from "./SheetContext";

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Mounted anew each time that the sheet opens. */
  children: ReactNode;
}

/** A modal bottom sheet as high as its content, which scrolls if it is higher than the screen. */
export function Sheet({
  isVisible,
  title,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  useBackPress(isVisible, onClose);

  if (!isVisible) {
    return null;
  }
  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <ContrastingStatusBar backgroundColor={colors.scrim} />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        />
        <BottomSheet
          // The defaults would merge the sheet's content into one slider for a screen reader.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.sm}
          onClose={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.background },
            // In the dark theme, the dimmed screen is almost as dark as the sheet.
            dark && { boxShadow: `0 -1px 0 ${colors.outlineVariant}` },
          ]}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {
                paddingBottom: insets.bottom + spacing.lg,
                paddingLeft: insets.left + spacing.lg,
                paddingRight: insets.right + spacing.lg,
              },
            ]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t("common.close")}
                onPress={onClose}
              />
            </View>
            <SheetContext value>{children}</SheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.mainCard,
    borderTopRightRadius: radii.mainCard,
  },
  handle: {
    alignItems: "center",
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  handleBar: { width: 32, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.sm },
});
