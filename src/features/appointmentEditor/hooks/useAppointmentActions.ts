import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { needsNewAppointmentId } from "../../../core/planning/closedDates";
import { createId } from "../../../core/platform/createId";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { Appointment } from "../../../models/Appointment";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { canSaveAppointment } from "../canSaveAppointment";

interface AppointmentActions {
  /** The change is stored, and the editor is closing. */
  isFinished: boolean;
  saveAppointment: (appointment: Appointment) => Promise<void>;
  deleteAppointment: (appointmentId: string) => Promise<void>;
}

/** An edit returns to where it began. A new or deleted appointment leads to the appointments tab. */
export function useAppointmentActions(isNew: boolean): AppointmentActions {
  const navigation =
    useNavigation<ScreenProps<"AppointmentEditor">["navigation"]>();
  const { dependencies, dispatcher } = useRuntime();
  const dispatchEvent = useDispatchEvent();
  const [exit, setExit] = useState<"back" | "appointmentsTab" | null>(null);

  useEffect(() => {
    if (exit === "back") {
      navigation.goBack();
    } else if (exit === "appointmentsTab") {
      navigation.popTo("Tabs", { screen: "Appointments" });
    }
  }, [exit, navigation]);

  async function saveAppointment(appointment: Appointment): Promise<void> {
    const state = dispatcher.getState();
    const { id } = appointment;
    if (!canSaveAppointment(state, id, dependencies.clock.getNowMs())) {
      navigation.navigate("Paywall", { feature: "appointments" });
      return;
    }
    const needsNewId = needsNewAppointmentId(state, appointment);
    const isSaved = await dispatchEvent(
      needsNewId
        ? {
            type: "appointmentSaved",
            appointment: {
              ...appointment,
              id: createId(dependencies.random),
              dateChanges: [],
            },
            supersededId: id,
          }
        : { type: "appointmentSaved", appointment },
    );
    if (isSaved) {
      setExit(isNew || needsNewId ? "appointmentsTab" : "back");
    }
  }

  async function deleteAppointment(appointmentId: string): Promise<void> {
    if (await dispatchEvent({ type: "appointmentDeleted", appointmentId })) {
      setExit("appointmentsTab");
    }
  }

  return { isFinished: exit !== null, saveAppointment, deleteAppointment };
}
