import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import {
  TimePickerCard,
  type TimePickerCardProps,
} from "./timePicker/TimePickerCard";

interface TimePickerDialogProps extends TimePickerCardProps {
  isVisible: boolean;
}

export function TimePickerDialog({
  isVisible,
  ...cardProps
}: TimePickerDialogProps): ReactElement | null {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // A native modal would stay above an alarm that opens meanwhile.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) {
    return null;
  }

  function handleBackdropPress(): void {
    // The number pad of iOS has no key that closes it, so this tap must not discard a typed time.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      cardProps.onCancel();
    }
  }

  return (
    <Modal transparent onRequestClose={cardProps.onCancel}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          style={[
            styles.layer,
            styles.safeArea,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <TimePickerCard {...cardProps} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  safeArea: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
});
