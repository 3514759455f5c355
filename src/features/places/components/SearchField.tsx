import { MAX_SEARCH_TEXT_LENGTH } from "@startklar/api-schema/public";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { TextField, type TextFieldProps } from "../../../components/TextField";

/** Above this the placeholder is cut off, and the label takes its place. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.3;

export function SearchField(
  props: Pick<TextFieldProps, "label" | "value" | "onChangeText" | "autoFocus">,
): ReactElement {
  const hasPlaceholder =
    useWindowDimensions().fontScale <= MAX_PLACEHOLDER_FONT_SCALE;
  return (
    <TextField
      {...props}
      isLabelHidden={hasPlaceholder}
      icon="magnify"
      placeholder={hasPlaceholder ? props.label : undefined}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
}
