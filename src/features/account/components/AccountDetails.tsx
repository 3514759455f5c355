import { useNavigation } from "@react-navigation/native";
import type { BillingStore } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { appointmentsAtom, hasPlusAtom } from "../../../atoms/stateAtoms";
import { ConfirmedActionRow } from "../../../components/ConfirmedActionRow";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { restorePurchases } from "../../../core/account/billingService";
import { deleteAccount, signOut } from "../../../core/account/sessionService";
import { useShowMessage } from "../../../hooks/useShowMessage";
import type { AccountSnapshot } from "../../../models/AccountState";
import { useAccountAction } from "../hooks/useAccountAction";
import { PlusEndingBanner } from "./PlusEndingBanner";
import { SubscriptionCard } from "./SubscriptionCard";

const SUBSCRIPTION_PAGE_LINKS: Record<BillingStore, string> = {
  appStore: "https://apps.apple.com/account/subscriptions",
  googlePlay: "https://play.google.com/store/account/subscriptions",
};

interface AccountDetailsProps {
  snapshot: AccountSnapshot;
}

export function AccountDetails({
  snapshot,
}: AccountDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const showMessage = useShowMessage();
  const hasPlus = useAtomValue(hasPlusAtom);
  const appointments = useAtomValue(appointmentsAtom);
  const { runAction, runQueuedAction, isRunning } = useAccountAction();
  const { billing, links } = runtime.dependencies;
  const { account, subscription } = snapshot;
  // Signed out, a child would cancel without asking the admins.
  const canSignOut = !(account.isChild && snapshot.family);
  const canChooseAppointment = !hasPlus && appointments.length > 1;

  async function handleDelete(): Promise<void> {
    if (await runAction(() => deleteAccount(runtime))) {
      showMessage({ text: t("account.delete.done") });
    }
  }

  return (
    <>
      <SubscriptionCard />
      <PlusEndingBanner />
      <RowGroup>
        <Row
          icon="account-outline"
          label={account.profile?.displayName ?? t("account.completeProfile")}
          description={account.email ?? t("account.withoutEmail")}
          onPress={() => navigation.navigate("Profile")}
        />
        {canChooseAppointment && (
          <Row
            icon="alarm"
            label={t("plusEnding.chooser.title")}
            onPress={() => navigation.navigate("FreeAppointment")}
          />
        )}
        {subscription && (
          <Row
            icon="open-in-new"
            role="link"
            label={t("account.plus.manage")}
            onPress={() =>
              runAction(() =>
                links.openExternalLink(
                  SUBSCRIPTION_PAGE_LINKS[subscription.store],
                ),
              )
            }
          />
        )}
        {billing.isSupported && !hasPlus && (
          <Row
            icon="restore"
            label={t("paywall.restore")}
            isDisabled={isRunning}
            onPress={() => runQueuedAction(() => restorePurchases(runtime))}
          />
        )}
      </RowGroup>
      <RowGroup>
        {canSignOut && (
          <ConfirmedActionRow
            icon="logout"
            label={t("account.signOut.action")}
            dialog={{
              title: t("account.signOut.title"),
              message: t(
                account.email
                  ? "account.signOut.message"
                  : "account.signOut.messageWithoutEmail",
              ),
              confirmLabel: t("account.signOut.action"),
            }}
            isDisabled={isRunning}
            onConfirm={() => runAction(() => signOut(runtime))}
          />
        )}
        <ConfirmedActionRow
          icon="delete-outline"
          label={t("account.delete.action")}
          dialog={{
            title: t("account.delete.title"),
            message: t("account.delete.message"),
            confirmLabel: t("common.delete"),
          }}
          isDisabled={isRunning}
          onConfirm={handleDelete}
        />
      </RowGroup>
    </>
  );
}
