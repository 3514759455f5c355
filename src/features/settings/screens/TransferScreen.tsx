import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Footnote } from "../../../components/Footnote";
import { Screen } from "../../../components/Screen";
import { exportBackup } from "../../../core/backup/exportBackup";
import { formatMonth } from "../../../core/i18n/format";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { ImportButton } from "../components/ImportButton";

export function TransferScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showMessage = useShowMessage();
  const { runAction, isRunning } = useAsyncAction();

  async function exportData(): Promise<void> {
    const damagedMonths = await exportBackup(runtime);
    if (damagedMonths.length > 0) {
      const months = damagedMonths.map((month) => formatMonth(t, month));
      showMessage({
        text: t("transfer.exportIncomplete", { months: months.join(", ") }),
      });
    }
  }

  const footer = (
    <>
      <Button
        icon="tray-arrow-up"
        label={t("transfer.export")}
        isLoading={isRunning}
        onPress={() => runAction(exportData)}
      />
      <ImportButton />
    </>
  );

  return (
    <Screen title={t("transfer.title")} footer={footer}>
      <EmptyState
        icon="file-document"
        sideIcons={["cellphone", "cellphone-check"]}
        title={t("transfer.heading")}
        message={t("transfer.message")}
      >
        <Footnote icon="lock-open-variant-outline">
          {t("transfer.note")}
        </Footnote>
      </EmptyState>
    </Screen>
  );
}
