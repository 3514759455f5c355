import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { Button } from "../../../components/Button";
import { RadioList } from "../../../components/RadioList";
import { toPlaceOption } from "../../places/toPlaceOption";
import type { SectionProps } from "../SectionProps";
import { TextLink } from "./TextLink";

export function OriginChoice({
  draft,
  onChange,
  onOpenSheet,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = useAtomValue(placesAtom);

  return (
    <>
      <RadioList
        label={t("editor.origin.title")}
        options={places.map((place) => ({
          ...toPlaceOption(place),
          description: place.address,
        }))}
        value={draft.originPlaceId}
        onChange={(originPlaceId) => {
          onChange({ originPlaceId });
          onOpenSheet(null);
        }}
      />
      <Button
        variant="tonal"
        size="compact"
        icon="plus"
        label={t("editor.newPlace")}
        onPress={() => {
          onOpenSheet(null);
          navigation.navigate("PlaceEditor", {
            appointmentField: "originPlaceId",
          });
        }}
      />
      {draft.oneOffDate === null && (
        <TextLink
          label={t("editor.originRules.link")}
          onPress={() => onOpenSheet("originRules")}
        />
      )}
    </>
  );
}
