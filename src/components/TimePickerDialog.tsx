import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  de,
  enGB,
  registerTranslation,
  TimePickerModal,
} from "react-native-paper-dates";

registerTranslation("de", de);
registerTranslation("en", enGB);

interface TimePickerDialogProps {
  isVisible: boolean;
  title: string;
  /** `HH:mm` */
  value: string;
  onConfirm: (timeOfDay: string) => void;
  onCancel: () => void;
}

export function TimePickerDialog({
  isVisible,
  title,
  value,
  onConfirm,
  onCancel,
}: TimePickerDialogProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  // The picker is a native modal, which would stay above an alarm that opens meanwhile.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) {
    return null;
  }
  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={i18n.language}
      label={title}
      confirmLabel={t("common.ok")}
      cancelLabel={t("common.cancel")}
      hours={Number(value.slice(0, 2))}
      minutes={Number(value.slice(3, 5))}
      // The picker reports midnight as hour 24.
      onConfirm={({ hours, minutes }) =>
        onConfirm(
          [hours % 24, minutes]
            .map((part) => String(part).padStart(2, "0"))
            .join(":"),
        )
      }
      onDismiss={onCancel}
    />
  );
}
