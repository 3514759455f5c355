import { zodResolver } from "@hookform/resolvers/zod";
import {
  codeVerificationSchema,
  signInCodeSchema,
} from "@startklar/api-schema/account";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { FormTextField } from "../../../components/FormTextField";
import { Screen } from "../../../components/Screen";
import {
  requestSignInCode,
  signIn,
} from "../../../core/account/sessionService";
import { useBackPress } from "../../../hooks/useBackPress";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { describeAccountError } from "../describeAccountError";
import { useAccountAction } from "../hooks/useAccountAction";
import { FormHeading } from "./FormHeading";

const resolver = zodResolver(codeVerificationSchema.pick({ code: true }), {
  error: () => "signIn.code.invalid",
});

interface CodeFormProps {
  email: string;
  onBack: () => void;
}

export function CodeForm({ email, onBack }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showMessage = useShowMessage();
  const { runAction, isRunning } = useAccountAction();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { code: "" },
  });
  useBackPress(true, onBack);

  const submitForm = handleSubmit(({ code }) =>
    signIn(runtime, email, code).catch((error) =>
      setError("code", { message: describeAccountError(t, error) }),
    ),
  );

  // Each request uses up one of the code's attempts.
  function submitIfIdle(): void {
    if (!formState.isSubmitting) {
      void submitForm();
    }
  }

  function submitIfComplete(code: string): void {
    if (signInCodeSchema.safeParse(code).success) {
      submitIfIdle();
    }
  }

  async function resendCode(): Promise<void> {
    if (await runAction(() => requestSignInCode(runtime, email))) {
      showMessage({ text: t("signIn.code.resent") });
    }
  }

  return (
    <Screen
      title={t("signIn.title")}
      onLeadingPress={onBack}
      footer={
        <Button
          label={t("signIn.code.submit")}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormHeading
        icon="email-open-outline"
        title={t("signIn.code.headline")}
        message={t("signIn.code.message", { email })}
      />
      <FormTextField
        control={control}
        name="code"
        label={t("signIn.code.label")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitIfComplete}
        onSubmitEditing={submitIfIdle}
      />
      <Button
        variant="text"
        size="compact"
        label={t("signIn.code.resend")}
        isLoading={isRunning}
        onPress={resendCode}
      />
    </Screen>
  );
}
