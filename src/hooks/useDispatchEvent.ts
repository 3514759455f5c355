import { useTranslation } from "react-i18next";

import { useRuntime } from "../atoms/runtimeAtoms";
import type { AppEvent } from "../core/state/AppEvent";
import { useShowMessage } from "./useShowMessage";

/** The function resolves to whether the event was stored. If not, it has told the user. */
export function useDispatchEvent(): (event: AppEvent) => Promise<boolean> {
  const { t } = useTranslation();
  const { dispatcher } = useRuntime();
  const showMessage = useShowMessage();

  return (event) =>
    dispatcher.dispatch(event).then(
      () => true,
      () => {
        showMessage({ text: t("common.saveFailed") });
        return false;
      },
    );
}
