import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { snapshotAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { createFamily } from "../../../core/account/membershipService";
import { useAccountAction } from "../../account/hooks/useAccountAction";

/** For someone without a family, signed in or not. */
export function FamilyStart(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const account = useAtomValue(snapshotAtom)?.account;
  const { runAction, isRunning } = useAccountAction();
  const isMinor = Boolean(account?.profile && !account.isAdult);

  return (
    <EmptyState
      icon="account-group"
      sideIcons={["bus", "hand-wave"]}
      title={t("family.empty.title")}
      message={t(
        isMinor ? "family.empty.minorMessage" : "family.empty.message",
      )}
    >
      {!account?.profile && (
        <Button
          label={t("family.signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
      )}
      {account?.isAdult && (
        <Button
          label={t("family.create")}
          isLoading={isRunning}
          onPress={() => runAction(() => createFamily(runtime))}
        />
      )}
      <Button
        variant={isMinor ? "primary" : "tonal"}
        icon="qrcode-scan"
        label={t("family.scan")}
        onPress={() => navigation.navigate("ScanInvite")}
      />
    </EmptyState>
  );
}
