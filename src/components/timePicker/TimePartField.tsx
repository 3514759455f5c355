import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { radii } from "../../app/spacing";
import { useAppTheme } from "../../app/theme";
import { getMaxFontScale, typeScale } from "../../app/typography";
import type { TimePart } from "./timeInput";

interface TimePartFieldProps {
  ref: Ref<TextInput>;
  part: TimePart;
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function TimePartField({
  ref,
  part,
  text,
  isInvalid,
  onChangeText,
  onSubmitEditing,
}: TimePartFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.primaryContainer;

  return (
    <TextInput
      ref={ref}
      aria-label={t(`timePicker.${part}.label`)}
      inputMode="numeric"
      maxLength={2}
      selectTextOnFocus
      value={text}
      maxFontSizeMultiplier={getMaxFontScale(typeScale.display.fontSize)}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? "dark" : "light"}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmitEditing}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.field,
        {
          color: colors.onPrimaryContainer,
          backgroundColor: colors.primaryContainer,
          borderColor: isInvalid ? colors.error : validBorderColor,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    width: 96,
    height: 68,
    padding: 0,
    borderWidth: 2,
    borderRadius: radii.tile,
    fontFamily: typeScale.display.fontFamily,
    fontSize: typeScale.display.fontSize,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
});
