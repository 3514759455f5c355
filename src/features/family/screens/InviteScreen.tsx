import type { InviteRequest } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { getMemberName } from "../../../core/account/familyTexts";
import {
  type CreatedInvite,
  createInvite,
} from "../../../core/account/inviteService";
import { refreshAccount } from "../../../core/account/syncService";
import { SECOND_MS } from "../../../core/time/units";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { FormHeading } from "../../account/components/FormHeading";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { usePolling } from "../../account/hooks/usePolling";
import { InviteCode } from "../components/InviteCode";
import { JoinRequestCard } from "../components/JoinRequestCard";

/** Both people are looking at their phones, so the join should appear at once. */
const POLL_INTERVAL_MS = 3 * SECOND_MS;

const INVITE_KINDS = [
  { kind: "child", icon: "human-child" },
  { kind: "member", icon: "email-outline" },
] as const;

export function InviteScreen({
  navigation,
  route,
}: ScreenProps<"Invite">): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAtomValue(accountAtom);
  const { runAction, isRunning } = useAccountAction();
  const [invite, setInvite] = useState<CreatedInvite | null>(null);
  usePolling(refreshAccount, POLL_INTERVAL_MS, invite !== null);

  const memberId = route.params?.replacedMemberId;
  const join = account.snapshot?.pendingJoins.find(
    ({ inviteId }) => inviteId === invite?.id,
  );
  // The invite is used up if the newcomer withdraws. A stale snapshot may not list it yet.
  const isInviteOpen =
    account.isStale ||
    account.snapshot?.invites.some(({ id }) => id === invite?.id);
  const title = t("invite.title");

  function startInvite(request: InviteRequest): void {
    void runAction(async () => setInvite(await createInvite(runtime, request)));
  }

  if (join) {
    return (
      <Screen title={title}>
        <JoinRequestCard
          join={join}
          onDecided={() => navigation.popTo("Tabs", { screen: "Family" })}
        />
      </Screen>
    );
  }
  if (invite && isInviteOpen) {
    const shareLink = () =>
      runtime.dependencies.sharing.shareText(
        t("invite.shareText", { link: invite.link }),
      );
    return (
      <Screen
        title={title}
        footer={
          <Button
            icon="share-variant-outline"
            label={t("invite.share")}
            onPress={() => runAction(shareLink)}
          />
        }
      >
        <InviteCode link={invite.link} />
      </Screen>
    );
  }
  if (memberId) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t("invite.replacement.action")}
            isLoading={isRunning}
            onPress={() => startInvite({ kind: "replacement", memberId })}
          />
        }
      >
        <FormHeading
          icon="cellphone-key"
          title={t("invite.replacement.headline", {
            name: getMemberName(t, account, memberId),
          })}
          message={t("invite.replacement.message")}
        />
        <Banner
          icon="calendar-multiple"
          message={t("invite.replacement.appointments")}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <FormHeading icon="account-plus-outline" title={t("invite.question")} />
      <RowGroup>
        {INVITE_KINDS.map(({ kind, icon }) => (
          <Row
            key={kind}
            leading={<IconTile icon={icon} />}
            label={t(`invite.${kind}`)}
            description={t(`invite.${kind}Description`)}
            isDisabled={isRunning}
            onPress={() => startInvite({ kind })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
