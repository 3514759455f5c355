import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { ChoiceTiles } from "../../../components/ChoiceTiles";
import { SectionLabel } from "../../../components/SectionLabel";
import { toPlaceOption } from "../../places/toPlaceOption";
import type { DraftProps } from "../hooks/useAppointmentForm";

export function DestinationTiles({
  draft,
  onChange,
}: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const destinations = useAtomValue(placesAtom).filter(
    ({ id }) => id !== draft.originPlaceId || id === draft.destinationPlaceId,
  );
  return (
    <>
      <SectionLabel>{t("editor.destination")}</SectionLabel>
      <ChoiceTiles
        label={t("editor.destination")}
        options={destinations.map(toPlaceOption)}
        value={draft.destinationPlaceId}
        onChange={(destinationPlaceId) => onChange({ destinationPlaceId })}
        action={{
          icon: "plus",
          label: t(
            destinations.length === 0
              ? "editor.addDestination"
              : "editor.newPlace",
          ),
          onPress: () =>
            navigation.navigate("PlaceEditor", {
              appointmentField: "destinationPlaceId",
            }),
        }}
      />
    </>
  );
}
