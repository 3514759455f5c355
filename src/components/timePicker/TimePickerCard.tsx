import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  type TextInput,
  View,
} from "react-native";

import { radii, spacing } from "../../app/spacing";
import { useAppTheme } from "../../app/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { FieldError } from "../FieldError";
import { IconButton } from "../IconButton";
import {
  isHourComplete,
  padTimePart,
  parseTimePart,
  type TimeInput,
  type TimePart,
} from "./timeInput";
import { TimePartField } from "./TimePartField";
import { TimePartGrid } from "./TimePartGrid";

export interface TimePickerCardProps {
  title: string;
  /** `HH:mm` */
  value: string;
  onConfirm: (timeOfDay: string) => void;
  onCancel: () => void;
}

/** Two taps pick a time on the five-minute grid; the fields take any other. */
export function TimePickerCard({
  title,
  value,
  onConfirm,
  onCancel,
}: TimePickerCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const hoursField = useRef<TextInput>(null);
  const minutesField = useRef<TextInput>(null);
  const [input, setInput] = useState<TimeInput>({
    hours: value.slice(0, 2),
    minutes: value.slice(3, 5),
  });
  const [invalidPart, setInvalidPart] = useState<TimePart | null>(null);
  const hours = parseTimePart("hours", input.hours);
  const minutes = parseTimePart("minutes", input.minutes);

  function changeText(part: TimePart, text: string): void {
    setInput((previous) => ({ ...previous, [part]: text }));
    setInvalidPart(null);
  }

  function handleHoursText(text: string): void {
    changeText("hours", text);
    if (isHourComplete(text)) {
      minutesField.current?.focus();
    }
  }

  function selectOption(part: TimePart, option: number): void {
    Keyboard.dismiss();
    changeText(part, padTimePart(option));
  }

  function handleConfirm(): void {
    if (hours === null || minutes === null) {
      setInvalidPart(hours === null ? "hours" : "minutes");
      return;
    }
    onConfirm(`${padTimePart(hours)}:${padTimePart(minutes)}`);
  }

  return (
    <View
      onAccessibilityEscape={onCancel}
      style={[styles.card, { backgroundColor: colors.elevation.level3 }]}
    >
      <AppText role="heading" variant="subtitle" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.fields}>
        <TimePartField
          ref={hoursField}
          part="hours"
          text={input.hours}
          isInvalid={invalidPart === "hours"}
          onChangeText={handleHoursText}
          onSubmitEditing={handleConfirm}
        />
        <AppText aria-hidden variant="display">
          :
        </AppText>
        <TimePartField
          ref={minutesField}
          part="minutes"
          text={input.minutes}
          isInvalid={invalidPart === "minutes"}
          onChangeText={(text) => changeText("minutes", text)}
          onSubmitEditing={handleConfirm}
        />
      </View>
      {invalidPart && (
        <View style={styles.error}>
          <FieldError message={t(`timePicker.${invalidPart}.invalid`)} />
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.grids}
      >
        <TimePartGrid
          part="hours"
          value={hours}
          onChange={(option) => selectOption("hours", option)}
        />
        <TimePartGrid
          part="minutes"
          value={minutes}
          onChange={(option) => selectOption("minutes", option)}
        />
      </ScrollView>
      <View style={styles.buttons}>
        <IconButton
          icon="keyboard-outline"
          label={t("timePicker.type")}
          onPress={() => hoursField.current?.focus()}
          style={styles.keyboardButton}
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
          onPress={handleConfirm}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 342,
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.mainCard,
  },
  title: {
    flexShrink: 0,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.lg,
  },
  fields: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  error: { alignItems: "center" },
  grids: { gap: spacing.sm },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  keyboardButton: { marginRight: "auto" },
});
