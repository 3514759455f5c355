import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  type ReactElement,
  type RefCallback,
  useContext,
  useState,
} from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { radii, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { getMaxFontScale, typeScale } from "../app/typography";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { SheetContext } from "./SheetContext";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  ref?: RefCallback<Pick<TextInput, "focus"> | undefined>;
  label: string;
  /** For a search field, whose placeholder says the same. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  errorMessage,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" isMuted style={styles.note}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.error : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} color={colors.onSurfaceVariant} />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale(typeScale.body.fontSize)}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? "dark" : "light"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.onSurface }]}
          {...inputProps}
        />
      </View>
      {hint && !errorMessage ? (
        <AppText variant="caption" isMuted style={styles.note}>
          {hint}
        </AppText>
      ) : null}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  note: { marginHorizontal: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radii.tile,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingVertical: spacing.lg,
    paddingHorizontal: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
});
