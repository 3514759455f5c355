import { type ReactElement, useState } from "react";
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
import type { BillingStatus } from "../../../core/platform/accountInterfaces";
import type { AppContext } from "../../../core/state/Reconciler";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useLiveRegionFallback } from "../../../hooks/useLiveRegionFallback";
import { describeAccountError } from "../describeAccountError";

function loadBillingStatus({
  dependencies,
}: AppContext): Promise<BillingStatus> {
  return dependencies.billing.getStatus();
}

/** Contacts the store, so it is mounted only after sign-in. */
export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const {
    value: status,
    isLoading,
    reload,
  } = useAsyncValue(loadBillingStatus, true);
  const [isRunning, setIsRunning] = useState(false);
  const [note, setNote] = useState<{
    tone: "info" | "error";
    message: string;
  } | null>(null);
  useLiveRegionFallback(note?.message);

  // A snackbar would cover the buttons, so the outcome is shown above them.
  async function activatePlus(obtainPlus: typeof purchasePlus): Promise<void> {
    setIsRunning(true);
    try {
      const isQueued = (await obtainPlus(runtime)) === "queued";
      setNote(isQueued ? { tone: "info", message: t("paywall.queued") } : null);
    } catch (error) {
      setNote({ tone: "error", message: describeAccountError(t, error) });
    } finally {
      setIsRunning(false);
    }
  }

  if (isLoading) {
    return <Skeleton heights={[56, 48]} />;
  }
  if (!status?.isAvailable) {
    return (
      <Banner
        tone="warning"
        icon="store-off-outline"
        message={t("paywall.storeUnavailable")}
        action={{ label: t("common.retry"), onPress: reload }}
      />
    );
  }
  return (
    <>
      {note && <Banner icon="information-outline" {...note} />}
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
