import { useNavigation } from "@react-navigation/native";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { canAddAppointment } from "../../../core/planning/freeTier";

/** Opens the editor, or the paywall if the free appointment is taken. */
export function useAddAppointment(): () => void {
  const navigation = useNavigation();
  const { dependencies, dispatcher } = useRuntime();
  return () => {
    if (
      canAddAppointment(dispatcher.getState(), dependencies.clock.getNowMs())
    ) {
      navigation.navigate("AppointmentEditor", {});
    } else {
      navigation.navigate("Paywall", { feature: "appointments" });
    }
  };
}
