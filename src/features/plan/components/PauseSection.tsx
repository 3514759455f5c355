import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { appointmentsAtom } from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { DateRangePickerDialog } from "../../../components/DatePickerDialog";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Sheet } from "../../../components/Sheet";
import { formatDayAndMonth } from "../../../core/i18n/format";
import {
  groupPauses,
  type PauseGroup,
} from "../../../core/planning/appointmentEdits";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { useShowMessage } from "../../../hooks/useShowMessage";
import type { Appointment, Pause } from "../../../models/Appointment";

function listIds(appointments: Appointment[]): string[] {
  return appointments.map(({ id }) => id);
}

/** The current and coming pauses, and the way to add one. */
export function PauseSection(): ReactElement {
  const { t } = useTranslation();
  const dispatchEvent = useDispatchEvent();
  const showMessage = useShowMessage();
  const today = useAtomValue(todayAtom);
  const appointments = useAtomValue(appointmentsAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unassignedPause, setUnassignedPause] = useState<Pause | null>(null);

  function addPause(pause: Pause, pausedAppointments: Appointment[]): void {
    setUnassignedPause(null);
    void dispatchEvent({
      type: "pauseAdded",
      pause,
      appointmentIds: listIds(pausedAppointments),
    });
  }

  function handleDatesPicked(pause: Pause): void {
    setIsPickerOpen(false);
    if (appointments.length === 1) {
      addPause(pause, appointments);
    } else {
      setUnassignedPause(pause);
    }
  }

  async function removePause(group: PauseGroup): Promise<void> {
    if (
      await dispatchEvent({
        type: "pauseRemoved",
        pause: group.pause,
        appointmentIds: listIds(group.appointments),
      })
    ) {
      showMessage({
        text: t("overview.pauseRemoved"),
        action: {
          label: t("common.undo"),
          onPress: () => addPause(group.pause, group.appointments),
        },
      });
    }
  }

  function renderPause(group: PauseGroup): ReactElement {
    const { startDate, endDate } = group.pause;
    const dates = [...new Set([startDate, endDate])]
      .map((date) => formatDayAndMonth(t, date))
      .join(" – ");
    return (
      <Row
        key={`${startDate}/${endDate}`}
        icon="pause-circle-outline"
        label={t("overview.pause", { dates })}
        description={group.appointments.map(({ title }) => title).join(", ")}
        trailing={
          <IconButton
            icon="delete-outline"
            label={t("overview.removePause", { dates })}
            onPress={() => removePause(group)}
          />
        }
      />
    );
  }

  return (
    <>
      <RowGroup>
        {groupPauses(appointments, today).map(renderPause)}
        <Row
          icon="calendar-plus"
          label={t("overview.addPause")}
          description={t("overview.pauseHint")}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <DateRangePickerDialog
        isVisible={isPickerOpen}
        title={t("overview.pauseDates")}
        value={null}
        minDate={today}
        onConfirm={handleDatesPicked}
        onCancel={() => setIsPickerOpen(false)}
      />
      {unassignedPause && (
        <Sheet
          isVisible
          title={t("overview.pauseScope")}
          onClose={() => setUnassignedPause(null)}
        >
          <RowGroup>
            <Row
              label={t("overview.allAppointments")}
              onPress={() => addPause(unassignedPause, appointments)}
            />
            {appointments.map((appointment) => (
              <Row
                key={appointment.id}
                label={appointment.title}
                onPress={() => addPause(unassignedPause, [appointment])}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
