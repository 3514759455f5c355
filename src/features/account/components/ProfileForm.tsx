import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_DISPLAY_NAME_LENGTH,
  type Profile,
  profileSchema,
} from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { currentYearAtom } from "../../../atoms/accountAtoms";
import { Button } from "../../../components/Button";
import { FormTextField } from "../../../components/FormTextField";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { useAccountAction } from "../hooks/useAccountAction";
import { FormHeading } from "./FormHeading";

function createResolver(currentYear: number) {
  const birthYear = z
    .string()
    .trim()
    .regex(/^\d{4}$/)
    .transform(Number)
    .pipe(profileSchema.shape.birthYear.max(currentYear));
  return zodResolver(profileSchema.extend({ birthYear }), {
    error: ({ path }) =>
      path?.[0] === "displayName"
        ? "profile.nameInvalid"
        : "profile.birthYearInvalid",
  });
}

interface ProfileFormProps {
  title: string;
  message?: string;
  submitLabel: string;
  profile?: Profile | null;
  isBirthYearLocked?: boolean;
  /** A rejection is shown with its reason. */
  onSubmit: (profile: Profile) => Promise<void>;
}

export function ProfileForm({
  title,
  message,
  submitLabel,
  profile,
  isBirthYearLocked,
  onSubmit,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const currentYear = useAtomValue(currentYearAtom);
  const { runAction, isRunning } = useAccountAction();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: createResolver(currentYear),
    defaultValues: {
      displayName: profile?.displayName ?? "",
      birthYear: String(profile?.birthYear ?? ""),
    },
  });

  const submitForm = handleSubmit((values) =>
    runAction(() => onSubmit(values)),
  );

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={submitLabel}
          isLoading={isRunning}
          onPress={submitForm}
        />
      }
    >
      <FormHeading
        icon="account-outline"
        title={t("profile.headline")}
        message={message ?? t("profile.message")}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t("profile.name")}
        autoComplete="given-name"
        autoCapitalize="words"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        enterKeyHint={isBirthYearLocked ? "done" : "next"}
        submitBehavior="submit"
        onSubmitEditing={() =>
          isBirthYearLocked ? submitForm() : setFocus("birthYear")
        }
      />
      {isBirthYearLocked ? (
        <RowGroup>
          <Row
            icon="lock-outline"
            label={t("profile.birthYear")}
            value={String(profile?.birthYear)}
            description={t("profile.birthYearLocked")}
          />
        </RowGroup>
      ) : (
        <FormTextField
          control={control}
          name="birthYear"
          label={t("profile.birthYear")}
          hint={t("profile.birthYearHint")}
          inputMode="numeric"
          maxLength={4}
          onSubmitEditing={() => submitForm()}
        />
      )}
    </Screen>
  );
}
