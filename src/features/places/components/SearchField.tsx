import { MAX_SEARCH_TEXT_LENGTH } from "@startklar/api-schema/public";
import type { ReactElement } from "react";

import { TextField, type TextFieldProps } from "../../../components/TextField";

export function SearchField(
  props: Pick<TextFieldProps, "label" | "value" | "onChangeText" | "autoFocus">,
): ReactElement {
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
}
