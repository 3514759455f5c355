import { type ReactElement, useState } from "react";

import { ConfirmDialog } from "./ConfirmDialog";
import type { IconName } from "./Icon";
import { Row } from "./Row";

interface ConfirmedActionRowProps {
  icon: IconName;
  label: string;
  dialog: { title: string; message: string; confirmLabel: string };
  isDisabled: boolean;
  onConfirm: () => void;
}

/** A destructive row that asks first. */
export function ConfirmedActionRow({
  dialog,
  onConfirm,
  ...rowProps
}: ConfirmedActionRowProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);

  function handleConfirm(): void {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      <Row {...rowProps} isDestructive onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        {...dialog}
        isVisible={isAsking}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
