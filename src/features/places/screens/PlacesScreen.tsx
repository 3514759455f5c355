import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { appointmentsAtom, placesAtom } from "../../../atoms/stateAtoms";
import { Button } from "../../../components/Button";
import type { IconAction } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { useAddAppointment } from "../../appointments/hooks/useAddAppointment";
import { AddHomeState } from "../components/AddHomeState";
import { PlaceList } from "../components/PlaceList";

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAppointment = useAddAppointment();
  const places = useAtomValue(placesAtom);
  const hasAppointments = useAtomValue(appointmentsAtom).length > 0;
  const actions: IconAction[] = [
    {
      icon: "cog-outline",
      label: t("common.settings"),
      onPress: () => navigation.navigate("Settings"),
    },
  ];
  const addPlaceAction: IconAction = {
    icon: "plus",
    label: t("places.add"),
    onPress: () => navigation.navigate("PlaceEditor", {}),
  };

  if (places.length === 0) {
    return (
      <Screen title={t("tabs.places")} actions={actions}>
        <AddHomeState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("tabs.places")}
      actions={actions}
      isScrollable={false}
      floatingAction={hasAppointments ? addPlaceAction : undefined}
      footer={
        !hasAppointments && (
          <>
            <Button {...addPlaceAction} variant="text" size="compact" />
            <Button
              label={t("appointments.emptyAction")}
              onPress={addAppointment}
            />
          </>
        )
      }
    >
      <PlaceList places={places} />
    </Screen>
  );
}
