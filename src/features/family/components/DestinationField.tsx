import { useNavigation } from "@react-navigation/native";
import { getDistanceMeters } from "@startklar/api-schema/public";
import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/FieldError";
import { PLACE_KIND_ICONS } from "../../../components/icons";
import { RadioList } from "../../../components/RadioList";
import { SectionLabel } from "../../../components/SectionLabel";
import type { AppointmentDraft } from "../../../models/EncryptedContent";

type Destination = AppointmentDraft["destination"];

function hasSameCoordinate(
  first: Destination,
  second: Destination | null | undefined,
): boolean {
  return Boolean(second && getDistanceMeters(first, second) === 0);
}

interface DestinationFieldProps {
  /** The destination of the proposal that is being answered. */
  proposed?: Destination;
  value: Destination | null;
  errorMessage?: string;
  onChange: (destination: Destination | undefined) => void;
}

export function DestinationField({
  proposed,
  value,
  errorMessage,
  onChange,
}: DestinationFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = useAtomValue(placesAtom);
  const knownPlaceCount = useRef(places.length);
  const savedPlaces = places.filter(
    (place) => !hasSameCoordinate(place, proposed),
  );
  const destinations = proposed ? [proposed, ...savedPlaces] : savedPlaces;

  // Selects the place that the user has just added.
  useEffect(() => {
    if (places.length > knownPlaceCount.current) {
      knownPlaceCount.current = places.length;
      onChange(places.at(-1));
    }
  }, [places, onChange]);

  return (
    <>
      <SectionLabel>{t("proposal.destination")}</SectionLabel>
      {destinations.length > 0 && (
        <RadioList
          label={t("proposal.destination")}
          options={destinations.map(({ name, address, kind }, index) => ({
            value: index,
            label: name,
            description: address,
            icon: PLACE_KIND_ICONS[kind],
          }))}
          value={destinations.findIndex((destination) =>
            hasSameCoordinate(destination, value),
          )}
          onChange={(index) => onChange(destinations[index])}
        />
      )}
      <FieldError message={errorMessage} />
      <Button
        variant="text"
        size="compact"
        icon="map-marker-plus-outline"
        label={t("proposal.addPlace")}
        onPress={() => navigation.navigate("PlaceEditor", {})}
      />
    </>
  );
}
