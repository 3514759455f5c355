import type { ParseKeys } from "i18next";
import type { ReactElement } from "react";
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "./TextField";

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "ref" | "value" | "onBlur" | "errorMessage"
> &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>, Output>,
    "control" | "name" | "rules"
  >;

/** A validation message is either a translation key or text that is already translated. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  onChangeText,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const message = fieldState.error?.message;
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      errorMessage={
        message && t(message as ParseKeys, { defaultValue: message })
      }
    />
  );
}
