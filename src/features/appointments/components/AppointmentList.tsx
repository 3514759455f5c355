import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { nextOccurrencesAtom } from "../../../atoms/planningAtoms";
import { appointmentsAtom, placesAtom } from "../../../atoms/stateAtoms";
import { SectionLabel } from "../../../components/SectionLabel";
import { findPlace } from "../../../core/places/placeSelectors";
import { AppointmentCard } from "./AppointmentCard";

export function AppointmentList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointments = useAtomValue(appointmentsAtom);
  const places = useAtomValue(placesAtom);
  const nextOccurrences = useAtomValue(nextOccurrencesAtom);

  return (
    <>
      <SectionLabel>{t("appointments.listLabel")}</SectionLabel>
      {appointments.map((appointment) => {
        const nextOccurrence = nextOccurrences.get(appointment.id);
        return (
          <AppointmentCard
            key={appointment.id}
            appointment={appointment}
            destinationKind={
              findPlace(places, appointment.destinationPlaceId)?.kind ?? "other"
            }
            nextOccurrence={nextOccurrence}
            onPress={() =>
              nextOccurrence
                ? navigation.navigate("PlanDetail", {
                    occurrenceId: nextOccurrence.id,
                  })
                : navigation.navigate("AppointmentEditor", {
                    appointmentId: appointment.id,
                  })
            }
          />
        );
      })}
    </>
  );
}
