import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import type { Backup } from "../../../core/backup/Backup";
import { formatFullDate } from "../../../core/i18n/format";

interface ImportDialogProps {
  backup: Backup;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportDialog({
  backup: { exportDate, places, appointments, history },
  ...callbacks
}: ImportDialogProps): ReactElement {
  const { t } = useTranslation();
  const tripCount = Object.values(history).reduce(
    (count, { rows }) => count + rows.length,
    0,
  );
  return (
    <ConfirmDialog
      {...callbacks}
      isVisible
      isDestructive
      title={t("transfer.confirm.title")}
      message={t("transfer.confirm.message", {
        date: formatFullDate(t, exportDate),
        places: t("transfer.placeCount", { count: places.length }),
        appointments: t("transfer.appointmentCount", {
          count: appointments.length,
        }),
        trips: t("transfer.tripCount", { count: tripCount }),
      })}
      confirmLabel={t("transfer.confirm.action")}
    />
  );
}
