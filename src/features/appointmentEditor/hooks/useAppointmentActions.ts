import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useRuntime } from "../../../atoms/runtimeAtoms";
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
    if (
      !canSaveAppointment(
        dispatcher.getState(),
        appointment.id,
        dependencies.clock.getNowMs(),
      )
    ) {
      navigation.navigate("Paywall", { feature: "appointments" });
    } else if (await dispatchEvent({ type: "appointmentSaved", appointment })) {
      setExit(isNew ? "appointmentsTab" : "back");
    }
  }

  async function deleteAppointment(appointmentId: string): Promise<void> {
    if (await dispatchEvent({ type: "appointmentDeleted", appointmentId })) {
      setExit("appointmentsTab");
    }
  }

  return { isFinished: exit !== null, saveAppointment, deleteAppointment };
}
