import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { refreshAccount } from "../../../core/account/syncService";
import { MINUTE_MS } from "../../../core/time/units";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { AccountDetails } from "../components/AccountDetails";
import { AccountPlaceholder } from "../components/AccountPlaceholder";
import { SyncBanners } from "../components/SyncBanners";
import { usePolling } from "../hooks/usePolling";

export function AccountScreen({
  navigation,
}: ScreenProps<"Account">): ReactElement {
  const { t } = useTranslation();
  const { sessionId, snapshot } = useAtomValue(accountAtom);
  usePolling(refreshAccount, MINUTE_MS);

  return (
    <Screen title={t("account.title")}>
      <SyncBanners />
      {snapshot && <AccountDetails snapshot={snapshot} />}
      {sessionId && !snapshot ? <AccountPlaceholder /> : null}
      {!sessionId && (
        <EmptyState
          icon="shield-account"
          sideIcons={["account-group", "star-four-points"]}
          title={t("account.signedOut.title")}
          message={t("account.signedOut.message")}
          action={{
            label: t("signIn.title"),
            onPress: () => navigation.navigate("SignIn"),
          }}
        >
          <Button
            variant="text"
            label={t("common.seePlus")}
            onPress={() => navigation.navigate("Paywall")}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
