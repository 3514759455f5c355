import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { appointmentsAtom, placesAtom } from "../../../atoms/stateAtoms";
import { Screen } from "../../../components/Screen";
import { findHome } from "../../../core/places/placeSelectors";
import { findAppointment } from "../../../core/planning/appointmentSelectors";
import { createId } from "../../../core/platform/createId";
import { APPOINTMENT_DEFAULTS } from "../../../models/Appointment";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { AddHomeState } from "../../places/components/AddHomeState";
import {
  buildNewAppointmentFormValues,
  toAppointmentFormValues,
} from "../appointmentForm";
import { AppointmentEditor } from "../components/AppointmentEditor";

export function AppointmentEditorScreen({
  route: { params },
}: ScreenProps<"AppointmentEditor">): ReactElement {
  const { t } = useTranslation();
  const { clock, random } = useRuntime().dependencies;
  const places = useAtomValue(placesAtom);
  const appointments = useAtomValue(appointmentsAtom);
  const saved = findAppointment(appointments, params.appointmentId);
  const [initialBase] = useState(
    () =>
      saved ?? {
        ...APPOINTMENT_DEFAULTS,
        id: createId(random),
        createdAtMs: clock.getNowMs(),
      },
  );
  const [savedValues] = useState(
    () => saved && toAppointmentFormValues(saved, places),
  );
  const home = findHome(places);
  const defaultValues =
    savedValues ??
    (home && buildNewAppointmentFormValues(home, places, appointments));

  if (!defaultValues) {
    return (
      <Screen title={t("editor.newTitle")} leading="close">
        <AddHomeState />
      </Screen>
    );
  }
  return (
    <AppointmentEditor
      base={saved ?? initialBase}
      saved={saved}
      defaultValues={defaultValues}
      addedPlace={params.addedPlace}
    />
  );
}
