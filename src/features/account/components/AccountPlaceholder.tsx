import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { ErrorState } from "../../../components/ErrorState";
import { Skeleton } from "../../../components/Skeleton";

/** Stands in while a signed-in account has no snapshot yet. */
export function AccountPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isStale } = useAtomValue(accountAtom);
  return isStale ? (
    <ErrorState
      icon="cloud-off-outline"
      message={t("account.loadFailed")}
      onRetry={() => runtime.synchronize("refresh")}
    />
  ) : (
    <Skeleton heights={[120, 72, 72]} />
  );
}
