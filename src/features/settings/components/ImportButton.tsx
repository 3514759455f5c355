import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { type Backup, InvalidBackupError } from "../../../core/backup/Backup";
import { importBackup } from "../../../core/backup/importBackup";
import {
  MAX_APPOINTMENT_COUNT,
  MAX_BACKUP_MEGABYTES,
  readBackup,
} from "../../../core/backup/readBackup";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { ImportDialog } from "./ImportDialog";

type Refusal = InvalidBackupError["reason"] | "unreadable";

/** Picks a file, checks it, and asks before it replaces anything. */
export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const showMessage = useShowMessage();
  const { runAction, isRunning } = useAsyncAction(() => t("common.saveFailed"));
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function pickBackup(): Promise<void> {
    setRefusal(null);
    try {
      const file = await runtime.dependencies.sharing.pickFile();
      setPickedBackup(file && (await readBackup(file)));
    } catch (error) {
      setRefusal(
        error instanceof InvalidBackupError ? error.reason : "unreadable",
      );
    }
  }

  async function replaceData(backup: Backup): Promise<void> {
    setPickedBackup(null);
    await importBackup(runtime, backup);
    // The backup may have changed the language.
    showMessage({ text: runtime.i18n.t("transfer.imported") });
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Appointments" }));
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="tray-arrow-down"
        label={t("transfer.import")}
        isLoading={isRunning}
        onPress={() => runAction(pickBackup)}
      />
      {refusal && (
        <ConfirmDialog
          isVisible
          title={t("transfer.error.title")}
          message={t(`transfer.error.${refusal}`, {
            megabytes: MAX_BACKUP_MEGABYTES,
            appointmentCount: MAX_APPOINTMENT_COUNT,
          })}
          confirmLabel={t("transfer.error.pickAgain")}
          cancelLabel={t("common.close")}
          onConfirm={() => runAction(pickBackup)}
          onCancel={() => setRefusal(null)}
        />
      )}
      {pickedBackup && (
        <ImportDialog
          backup={pickedBackup}
          onConfirm={() => runAction(() => replaceData(pickedBackup))}
          onCancel={() => setPickedBackup(null)}
        />
      )}
    </>
  );
}
