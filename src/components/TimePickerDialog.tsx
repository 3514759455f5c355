import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import {
  de,
  enGB,
  registerTranslation,
  TimePicker,
} from "react-native-paper-dates";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconButton } from "./IconButton";

registerTranslation("de", de);
registerTranslation("en", enGB);

/** Above this, the two rings of hours on the clock overlap. */
const MAX_CLOCK_FONT_SCALE = 1.3;

interface TimePickerDialogProps {
  isVisible: boolean;
  title: string;
  /** `HH:mm` */
  value: string;
  onConfirm: (timeOfDay: string) => void;
  onCancel: () => void;
}

interface Selection {
  hours: number;
  minutes: number;
  focused: "hours" | "minutes";
}

function formatSelection({ hours, minutes }: Selection): string {
  // The picker reports midnight as hour 24.
  return [hours % 24, minutes]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

/** The library's own dialog is wider than 320 dp, has small buttons and an English label. */
function TimePickerCard({
  title,
  value,
  onConfirm,
  onCancel,
}: TimePickerDialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [isTyping, setIsTyping] = useState(fontScale > MAX_CLOCK_FONT_SCALE);
  const [selection, setSelection] = useState<Selection>({
    hours: Number(value.slice(0, 2)),
    minutes: Number(value.slice(3, 5)),
    focused: "hours",
  });

  function changeSelection(changes: Partial<Selection>): void {
    setSelection((previous) => ({
      ...previous,
      ...changes,
      focused: changes.focused ?? previous.focused,
    }));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.card, { backgroundColor: colors.elevation.level3 }]}
      contentContainerStyle={styles.content}
    >
      <AppText role="heading" variant="subtitle" style={styles.title}>
        {title}
      </AppText>
      <TimePicker
        {...selection}
        use24HourClock
        locale={i18n.language}
        inputType={isTyping ? "keyboard" : "picker"}
        onChange={changeSelection}
        onFocusInput={(focused) => changeSelection({ focused })}
      />
      <View style={styles.buttons}>
        <IconButton
          icon={isTyping ? "clock-outline" : "keyboard-outline"}
          label={t(isTyping ? "common.showClock" : "common.typeTime")}
          onPress={() => {
            Keyboard.dismiss();
            setIsTyping(!isTyping);
          }}
          style={styles.inputTypeButton}
        />
        <Button
          variant="text"
          size="compact"
          label={t("common.cancel")}
          onPress={onCancel}
        />
        <Button
          variant="text"
          size="compact"
          label={t("common.ok")}
          onPress={() => onConfirm(formatSelection(selection))}
        />
      </View>
    </ScrollView>
  );
}

export function TimePickerDialog(
  props: TimePickerDialogProps,
): ReactElement | null {
  const { colors } = useAppTheme();
  // A native modal would stay above an alarm that opens meanwhile.
  const isFocused = useIsFocused();
  if (!props.isVisible || !isFocused) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => props.onCancel()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <TimePickerCard {...props} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    pointerEvents: "box-none",
  },
  card: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 342,
    maxHeight: "88%",
    borderRadius: radii.mainCard,
  },
  content: { gap: spacing.lg, padding: spacing.md },
  title: { marginTop: spacing.md, marginHorizontal: spacing.md },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  inputTypeButton: { marginRight: "auto" },
});
