import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { Banner } from "../../../components/Banner";
import { hasQueuedCalls } from "../../../core/account/outbox";

interface UnsentRequestBannerProps {
  occurrenceId: string;
}

/** Keeps a child from waiting for the answer to a request that no admin has received. */
export function UnsentRequestBanner({
  occurrenceId,
}: UnsentRequestBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const requestId = account.cantGoRequestIds[occurrenceId];

  if (!requestId || !account.isStale || !hasQueuedCalls(account, requestId)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t("cantGoRequest.unsent")}
    />
  );
}
