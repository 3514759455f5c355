import { useEffect, useState } from "react";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import type { BillingStatus } from "../../../core/platform/accountInterfaces";

/** Asks the store once when mounted. `status` is null while that runs. */
export function useBillingStatus(): {
  status: BillingStatus | null;
  reloadStatus: () => void;
} {
  const { billing } = useRuntime().dependencies;
  const [status, setStatus] = useState<BillingStatus | null>(null);
  const isLoading = status === null;

  useEffect(() => {
    if (isLoading) {
      billing
        .getStatus()
        .then(setStatus, () => setStatus({ isAvailable: false }));
    }
  }, [billing, isLoading]);

  return { status, reloadStatus: () => setStatus(null) };
}
