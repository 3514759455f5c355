import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { mustAskAdminAtom } from "../../../atoms/morningAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { PlanLock } from "../../../components/PlanLock";
import { Sheet } from "../../../components/Sheet";
import { TimePickerDialog } from "../../../components/TimePickerDialog";
import { NO_DATE_CHANGE } from "../../../core/planning/appointmentEdits";
import { findDateChange } from "../../../core/planning/appointmentSelectors";
import { getBerlinTime, toBerlinInstant } from "../../../core/time/berlinTime";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { useShowMessage } from "../../../hooks/useShowMessage";
import type { Appointment, DateChange } from "../../../models/Appointment";
import type { Occurrence } from "../../../models/Occurrence";
import { CantGoSheet } from "../../morning/components/CantGoSheet";
import { DateChangeOptions } from "./DateChangeOptions";

interface ChangeDateButtonProps {
  appointment: Appointment;
  occurrence: Occurrence;
  /** For a screen whose main action is another. */
  isSecondary?: boolean;
}

export function ChangeDateButton({
  appointment,
  occurrence,
  isSecondary,
}: ChangeDateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime().dependencies;
  const dispatchEvent = useDispatchEvent();
  const mustAskAdmin = useAtomValue(mustAskAdminAtom);
  const showMessage = useShowMessage();
  const [openDialog, setOpenDialog] = useState<
    "options" | "time" | "cantGo" | null
  >(null);
  const { appointmentId, arriveByMs, date } = occurrence;

  function dispatchChanges(changes: Partial<DateChange>): Promise<boolean> {
    return dispatchEvent({ type: "dateChanged", appointmentId, date, changes });
  }

  async function saveChanges(changes: Partial<DateChange>): Promise<void> {
    setOpenDialog(null);
    if (
      changes.arriveAt &&
      toBerlinInstant(date, changes.arriveAt) <= clock.getNowMs()
    ) {
      showMessage({
        text: t("dateChange.timePassed", { time: changes.arriveAt }),
      });
      return;
    }
    const formerChange = findDateChange(appointment, date) ?? NO_DATE_CHANGE;
    // A skipped day, or one with a time that cannot be reached, leaves the first tab.
    const needsUndo = changes.arriveAt || changes.ringMode === "skip";
    if ((await dispatchChanges(changes)) && needsUndo) {
      showMessage({
        text: t("dateChange.saved"),
        action: {
          label: t("common.undo"),
          onPress: () => dispatchChanges(formerChange),
        },
      });
    }
  }

  return (
    <PlanLock hidesExplanation={isSecondary}>
      <Button
        {...(isSecondary && {
          variant: "text",
          size: "compact",
          style: styles.secondary,
        })}
        icon="calendar-edit"
        label={t("dateChange.title")}
        onPress={() => setOpenDialog("options")}
      />
      <Sheet
        isVisible={openDialog === "options"}
        title={t("dateChange.title")}
        onClose={() => setOpenDialog(null)}
      >
        <DateChangeOptions
          appointment={appointment}
          occurrence={occurrence}
          onChange={saveChanges}
          onSkip={() =>
            mustAskAdmin
              ? setOpenDialog("cantGo")
              : saveChanges({ ringMode: "skip" })
          }
          onPickTime={() => setOpenDialog("time")}
        />
      </Sheet>
      <TimePickerDialog
        isVisible={openDialog === "time"}
        title={t("dateChange.timeTitle")}
        value={getBerlinTime(arriveByMs)}
        onConfirm={(arriveAt) => saveChanges({ arriveAt })}
        onCancel={() => setOpenDialog(null)}
      />
      <CantGoSheet
        occurrenceId={occurrence.id}
        isVisible={openDialog === "cantGo"}
        onClose={() => setOpenDialog(null)}
      />
    </PlanLock>
  );
}

const styles = StyleSheet.create({
  secondary: { marginVertical: -spacing.md },
});
