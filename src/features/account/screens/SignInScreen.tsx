import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Screen } from "../../../components/Screen";
import { updateProfile } from "../../../core/account/sessionService";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { AccountPlaceholder } from "../components/AccountPlaceholder";
import { CodeForm } from "../components/CodeForm";
import { EmailForm } from "../components/EmailForm";
import { ProfileForm } from "../components/ProfileForm";

/** Asks for whatever the account still lacks, and closes itself once it is complete. */
export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { sessionId, snapshot } = useAtomValue(accountAtom);
  const [request, setRequest] = useState({ email: "", isCodeSent: false });
  const isComplete = Boolean(snapshot?.account.profile);

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  if (!sessionId) {
    return request.isCodeSent ? (
      <CodeForm
        email={request.email}
        onBack={() => setRequest({ ...request, isCodeSent: false })}
      />
    ) : (
      <EmailForm
        initialEmail={request.email}
        onCodeSent={(email) => setRequest({ email, isCodeSent: true })}
      />
    );
  }
  if (!snapshot || isComplete) {
    return (
      <Screen title={t("signIn.title")}>
        <AccountPlaceholder />
      </Screen>
    );
  }
  return (
    <ProfileForm
      title={t("profile.title")}
      submitLabel={t("common.continue")}
      onSubmit={(profile) => updateProfile(runtime, profile)}
    />
  );
}
