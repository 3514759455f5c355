import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema } from "@startklar/api-schema/account";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { Footnote } from "../../../components/Footnote";
import { FormTextField } from "../../../components/FormTextField";
import { Screen } from "../../../components/Screen";
import { requestSignInCode } from "../../../core/account/sessionService";
import { describeAccountError } from "../describeAccountError";
import { FormHeading } from "./FormHeading";

const resolver = zodResolver(codeRequestSchema.pick({ email: true }), {
  error: () => "signIn.email.invalid",
});

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({
  initialEmail,
  onCodeSent,
}: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(({ email }) =>
    requestSignInCode(runtime, email).then(
      () => onCodeSent(email),
      (error) => setError("email", { message: describeAccountError(t, error) }),
    ),
  );

  return (
    <Screen
      title={t("signIn.title")}
      footer={
        <Button
          label={t("signIn.email.submit")}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormHeading
        icon="email-outline"
        title={t("signIn.email.headline")}
        message={t("signIn.email.message")}
      />
      <FormTextField
        control={control}
        name="email"
        label={t("signIn.email.label")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Footnote icon="shield-check-outline">
        {t("signIn.email.privacy")}
      </Footnote>
    </Screen>
  );
}
