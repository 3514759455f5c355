import { atom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  appointmentsAtom,
  appStateAtom,
  hasPlusAtom,
} from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Button } from "../../../components/Button";
import { RadioList } from "../../../components/RadioList";
import { Screen } from "../../../components/Screen";
import {
  getFreeAppointmentId,
  isAppointmentOver,
} from "../../../core/planning/freeTier";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { FormHeading } from "../components/FormHeading";
import { formatSchedule } from "../formatSchedule";

const freeAppointmentIdAtom = atom((get) =>
  getFreeAppointmentId(get(appStateAtom), get(todayAtom)),
);

/** Where the user picks the one appointment that rings without Plus. */
export function FreeAppointmentScreen({
  navigation,
}: ScreenProps<"FreeAppointment">): ReactElement {
  const { t } = useTranslation();
  const dispatchEvent = useDispatchEvent();
  const today = useAtomValue(todayAtom);
  const hasPlus = useAtomValue(hasPlusAtom);
  const freeAppointmentId = useAtomValue(freeAppointmentIdAtom);
  const options = useAtomValue(appointmentsAtom)
    .filter((appointment) => !isAppointmentOver(appointment, today))
    .map((appointment) => ({
      value: appointment.id,
      label: appointment.title,
      description: formatSchedule(t, appointment),
    }));

  return (
    <Screen
      title={t("plusEnding.chooser.title")}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <FormHeading
        icon="alarm"
        title={t("plusEnding.chooser.headline")}
        message={t("plusEnding.chooser.message")}
      />
      <RadioList
        label={t("plusEnding.chooser.headline")}
        options={options}
        value={freeAppointmentId}
        onChange={(appointmentId) =>
          dispatchEvent({ type: "freeAppointmentChosen", appointmentId })
        }
      />
      {!hasPlus && (
        <Button
          variant="text"
          size="compact"
          label={t("plusEnding.chooser.keepAll")}
          onPress={() =>
            navigation.navigate("Paywall", { feature: "appointments" })
          }
        />
      )}
    </Screen>
  );
}
