import { useTranslation } from "react-i18next";

import type { SubmitOutcome } from "../../../core/account/syncService";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { describeAccountError } from "../describeAccountError";

interface AccountAction extends ReturnType<typeof useAsyncAction> {
  /** For a call that waits in the outbox while offline, which the user is then told. */
  runQueuedAction(
    action: () => Promise<SubmitOutcome>,
    sentText?: string,
  ): Promise<boolean>;
}

/** Runs an account service, and shows the reason if it is refused. */
export function useAccountAction(): AccountAction {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const { runAction, isRunning } = useAsyncAction((error) =>
    describeAccountError(t, error),
  );

  return {
    runAction,
    isRunning,
    runQueuedAction: (action, sentText) =>
      runAction(async () => {
        const text =
          (await action()) === "queued" ? t("account.queuedMessage") : sentText;
        if (text) {
          showMessage({ text });
        }
      }),
  };
}
