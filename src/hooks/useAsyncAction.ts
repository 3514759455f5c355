import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowMessage } from "./useShowMessage";

interface AsyncAction {
  /** Resolves to whether `action` succeeded. If not, it has told the user. */
  runAction(action: () => Promise<unknown>): Promise<boolean>;
  isRunning: boolean;
}

/** `describeError` words the failures that it knows; any other gets a general message. */
export function useAsyncAction(
  describeError?: (error: unknown) => string | undefined,
): AsyncAction {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const [runningCount, setRunningCount] = useState(0);

  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    setRunningCount((count) => count + 1);
    try {
      await action();
      return true;
    } catch (error) {
      showMessage({ text: describeError?.(error) ?? t("common.actionFailed") });
      return false;
    } finally {
      setRunningCount((count) => count - 1);
    }
  }

  return { runAction, isRunning: runningCount > 0 };
}
