import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { ConfirmedActionRow } from "../../../components/ConfirmedActionRow";
import { isServerError } from "../../../core/account/AccountActionError";
import { deleteAllData } from "../../../core/backup/deleteAllData";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isSignedIn = useAtomValue(accountAtom).sessionId !== null;
  const { runAction, isRunning } = useAsyncAction((error) =>
    isServerError(error) ? t("settings.deletion.offline") : undefined,
  );
  const accountNote = isSignedIn
    ? `\n\n${t("settings.deletion.accountNote")}`
    : "";

  return (
    <ConfirmedActionRow
      icon="delete-outline"
      label={t("settings.deletion.label")}
      dialog={{
        title: t("settings.deletion.title"),
        message: t("settings.deletion.message") + accountNote,
        confirmLabel: t("settings.deletion.confirm"),
      }}
      isDisabled={isRunning}
      onConfirm={() => runAction(() => deleteAllData(runtime))}
    />
  );
}
