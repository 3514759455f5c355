import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";

interface DeleteButtonProps {
  label: string;
  /** Of the dialog that asks first. */
  title: string;
  message: string;
  onDelete: () => void;
}

export function DeleteButton({
  label,
  title,
  message,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        size="compact"
        icon="delete-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t("common.delete")}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
      />
    </>
  );
}
