import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { Button } from "../../../components/Button";
import { ChoiceTiles } from "../../../components/ChoiceTiles";
import { SectionLabel } from "../../../components/SectionLabel";
import { findPlace } from "../../../core/places/placeSelectors";
import { listOriginPlaceIds } from "../../../core/planning/routes";
import { toPlaceOption } from "../../places/toPlaceOption";
import { restrictToOrigin } from "../appointmentDraft";
import type { SectionProps } from "../SectionProps";
import { RouteEditor } from "./RouteEditor";

/** Each origin has its own way to travel. */
export function TravelOptions({
  draft,
  onChange,
  onOpenSheet,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const places = useAtomValue(placesAtom);
  const [originPlaceId, setOriginPlaceId] = useState(draft.originPlaceId);
  const origins = listOriginPlaceIds(draft).flatMap(
    (placeId) => findPlace(places, placeId) ?? [],
  );
  const origin = findPlace(places, originPlaceId);
  const destination = findPlace(places, draft.destinationPlaceId);

  return (
    <>
      {origins.length > 1 && (
        <>
          <SectionLabel>{t("editor.origin.label")}</SectionLabel>
          <ChoiceTiles
            label={t("editor.origin.label")}
            options={origins.map(toPlaceOption)}
            value={originPlaceId}
            onChange={setOriginPlaceId}
          />
          <SectionLabel>
            {t("editor.travel.fromOrigin", { name: origin?.name })}
          </SectionLabel>
        </>
      )}
      {origin && destination && (
        <RouteEditor
          key={origin.id}
          draft={restrictToOrigin(draft, origin.id)}
          origin={origin}
          destination={destination}
          onChange={onChange}
        />
      )}
      <Button label={t("common.done")} onPress={() => onOpenSheet(null)} />
    </>
  );
}
