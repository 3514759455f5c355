import type { Profile } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { snapshotAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { updateProfile } from "../../../core/account/sessionService";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { ProfileForm } from "../components/ProfileForm";

export function ProfileScreen({
  navigation,
}: ScreenProps<"Profile">): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const snapshot = useAtomValue(snapshotAtom);

  async function saveProfile(profile: Profile): Promise<void> {
    await updateProfile(runtime, profile);
    navigation.goBack();
  }

  return (
    <ProfileForm
      title={t("profile.title")}
      submitLabel={t("common.save")}
      profile={snapshot?.account.profile}
      isBirthYearLocked={Boolean(snapshot?.family ?? snapshot?.ownJoin)}
      onSubmit={saveProfile}
    />
  );
}
