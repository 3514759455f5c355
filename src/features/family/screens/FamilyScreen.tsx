import { useNavigation } from "@react-navigation/native";
import { MAX_FAMILY_SIZE } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  accountAtom,
  membersAtom,
  ownMemberAtom,
} from "../../../atoms/accountAtoms";
import { EmptyState } from "../../../components/EmptyState";
import type { IconAction } from "../../../components/IconButton";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { refreshAccount } from "../../../core/account/syncService";
import { SECOND_MS } from "../../../core/time/units";
import { AccountPlaceholder } from "../../account/components/AccountPlaceholder";
import { SyncBanners } from "../../account/components/SyncBanners";
import { usePolling } from "../../account/hooks/usePolling";
import { CantGoRequestList } from "../components/CantGoRequestList";
import { FamilyOverview } from "../components/FamilyOverview";
import { FamilyStart } from "../components/FamilyStart";
import { OwnJoinStatus } from "../components/OwnJoinStatus";
import { RemovalRow } from "../components/RemovalRow";

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export function FamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionId, snapshot, verified } = useAtomValue(accountAtom);
  const ownMember = useAtomValue(ownMemberAtom);
  const isFull = useAtomValue(membersAtom).length >= MAX_FAMILY_SIZE;
  usePolling(refreshAccount, POLL_INTERVAL_MS);

  const canInvite =
    ownMember?.role === "admin" && verified.isDeviceEnrolled && !isFull;
  const inviteAction: IconAction = {
    icon: "account-plus-outline",
    label: t("invite.title"),
    onPress: () => navigation.navigate("Invite"),
  };
  const accountAction: IconAction = {
    icon: "account-circle-outline",
    label: t("account.title"),
    onPress: () => navigation.navigate("Account"),
  };

  function renderContent(): ReactElement {
    if (sessionId && !snapshot) {
      return <AccountPlaceholder />;
    }
    if (snapshot?.ownJoin) {
      return <OwnJoinStatus status={snapshot.ownJoin.status} />;
    }
    if (!snapshot || !ownMember) {
      return <FamilyStart />;
    }
    if (verified.isDeviceEnrolled) {
      return <FamilyOverview snapshot={snapshot} />;
    }
    return (
      <EmptyState
        icon="cellphone-key"
        title={t("family.newPhone.title")}
        message={t("family.newPhone.message")}
        action={{
          label: t("family.scan"),
          onPress: () => navigation.navigate("ScanInvite"),
        }}
      >
        {!ownMember.isChild && (
          <RowGroup>
            <RemovalRow member={ownMember} />
          </RowGroup>
        )}
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t("tabs.family")}
      actions={canInvite ? [inviteAction, accountAction] : [accountAction]}
    >
      <SyncBanners />
      <CantGoRequestList />
      {renderContent()}
    </Screen>
  );
}
