import type { Profile } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import {
  type InviteTicket,
  parseInviteLink,
} from "../../../core/account/inviteLink";
import { joinFamily } from "../../../core/account/membershipService";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { ProfileForm } from "../../account/components/ProfileForm";
import { useAccountAction } from "../../account/hooks/useAccountAction";

/** Opening an invite contacts no server: that waits for the user's tap. */
export function JoinScreen({
  navigation,
  route,
}: ScreenProps<"Join">): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { snapshot, verified } = useAtomValue(accountAtom);
  const { runAction, isRunning } = useAccountAction();
  const ticket = parseInviteLink(route.params.link);
  const title = t("join.title");
  const openFamilyTab = () => navigation.popTo("Tabs", { screen: "Family" });

  async function redeemTicket(
    validTicket: InviteTicket,
    profile?: Profile,
  ): Promise<void> {
    await joinFamily(runtime, validTicket, profile);
    openFamilyTab();
  }

  if (!ticket) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="link-variant-off"
          title={t("join.invalid.title")}
          message={t("join.invalid.message")}
          action={{
            label: t("family.scan"),
            onPress: () => navigation.replace("ScanInvite"),
          }}
        />
      </Screen>
    );
  }
  if (verified.isDeviceEnrolled) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="account-group"
          title={t("join.alreadyMember.title")}
          message={t("join.alreadyMember.message")}
          action={{ label: t("common.ok"), onPress: openFamilyTab }}
        />
      </Screen>
    );
  }
  if (ticket.kind === "child" && !snapshot) {
    return (
      <ProfileForm
        title={title}
        message={t("join.childMessage")}
        submitLabel={t("join.submit")}
        onSubmit={(profile) => redeemTicket(ticket, profile)}
      />
    );
  }
  const needsSignIn = ticket.kind !== "device" && !snapshot?.account.profile;
  return (
    <Screen title={title}>
      <EmptyState
        icon="account-group"
        sideIcons={["email-open", "hand-wave"]}
        title={t("join.headline")}
        message={t(needsSignIn ? "join.signInMessage" : "join.message")}
      >
        {needsSignIn ? (
          <Button
            label={t("signIn.title")}
            onPress={() => navigation.navigate("SignIn")}
          />
        ) : (
          <Button
            label={t("join.submit")}
            isLoading={isRunning}
            onPress={() => runAction(() => redeemTicket(ticket))}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
