import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardChangesGuardProps {
  /** Must be false by the time that the screen closes itself after a save. */
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is left by its header, a gesture or Android's back button. */
export function DiscardChangesGuard({
  hasUnsavedChanges,
}: DiscardChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setPendingAction(data.action),
  );

  return (
    <ConfirmDialog
      isVisible={pendingAction !== null}
      title={t("discardChanges.title")}
      message={t("discardChanges.message")}
      confirmLabel={t("discardChanges.confirm")}
      cancelLabel={t("discardChanges.cancel")}
      isDestructive
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
}
