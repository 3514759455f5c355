import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Skeleton } from "../../../components/Skeleton";
import {
  purchasePlus,
  restorePurchases,
} from "../../../core/account/billingService";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { useAccountAction } from "../hooks/useAccountAction";
import { useBillingStatus } from "../hooks/useBillingStatus";

/** Contacts the store, so it is mounted only after sign-in. */
export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showMessage = useShowMessage();
  const { runAction, isRunning } = useAccountAction();
  const { status, reloadStatus } = useBillingStatus();

  function activatePlus(obtainPlus: typeof purchasePlus): void {
    void runAction(async () => {
      if ((await obtainPlus(runtime)) === "queued") {
        showMessage({ text: t("paywall.queued") });
      }
    });
  }

  if (!status) {
    return <Skeleton heights={[56, 48]} />;
  }
  if (!status.isAvailable) {
    return (
      <Banner
        tone="warning"
        icon="store-off-outline"
        message={t("paywall.storeUnavailable")}
        action={{ label: t("common.retry"), onPress: reloadStatus }}
      />
    );
  }
  return (
    <>
      <Button
        label={t(
          status.isTrialAvailable ? "paywall.startTrial" : "paywall.subscribe",
        )}
        isLoading={isRunning}
        onPress={() => activatePlus(purchasePlus)}
      />
      <AppText variant="caption" isMuted isCentered>
        {t(status.isTrialAvailable ? "paywall.trialTerms" : "paywall.terms", {
          price: status.priceText,
        })}
      </AppText>
      <Button
        variant="text"
        size="compact"
        label={t("paywall.restore")}
        isDisabled={isRunning}
        onPress={() => activatePlus(restorePurchases)}
      />
    </>
  );
}
