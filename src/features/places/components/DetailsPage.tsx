import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { appointmentsAtom, placesAtom } from "../../../atoms/stateAtoms";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { ChoiceTiles } from "../../../components/ChoiceTiles";
import { DeleteButton } from "../../../components/DeleteButton";
import { FieldError } from "../../../components/FieldError";
import { FormTextField } from "../../../components/FormTextField";
import { PLACE_KIND_ICONS } from "../../../components/icons";
import { IconTile } from "../../../components/IconTile";
import { PlanLock } from "../../../components/PlanLock";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { type Place, placeKindSchema } from "../../../models/Place";
import { describePlaceDeletion } from "../describePlaceDeletion";
import type { PlaceForm } from "../hooks/usePlaceForm";
import { MAX_PLACE_NAME_LENGTH } from "../placeForm";
import { FederalStateQuestion } from "./FederalStateQuestion";
import { HolidayRegionFields } from "./HolidayRegionFields";

interface DetailsPageProps {
  placeForm: PlaceForm;
  /** Undefined for a new place. */
  savedPlace: Place | undefined;
  onOpenSearch: () => void;
  onOpenMap: () => void;
  onSave: () => void;
  onDelete: () => void;
}

export function DetailsPage({
  placeForm: { form, values, isLocating, changeKind, changeRegion },
  savedPlace,
  onOpenSearch,
  onOpenMap,
  onSave,
  onDelete,
}: DetailsPageProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useRuntime().dependencies;
  const places = useAtomValue(placesAtom);
  const appointments = useAtomValue(appointmentsAtom);
  const { kind, location, region } = values;
  const { errors, isSubmitting } = form.formState;
  const isHome = kind === "home";
  const isStateUnconfirmed =
    isHome &&
    !isLocating &&
    (!region.federalState || region.federalState !== savedPlace?.federalState);
  const saveButton = (
    <Button
      label={t(
        isStateUnconfirmed && region.federalState
          ? "placeEditor.confirmAndSave"
          : "common.save",
      )}
      isLoading={isSubmitting || isLocating}
      onPress={onSave}
    />
  );

  return (
    <Screen
      title={t(savedPlace ? "placeEditor.editTitle" : "placeEditor.newTitle")}
      leading="close"
      isFooterRaised
      footer={
        <>
          {isStateUnconfirmed && (
            <FederalStateQuestion value={region} onChange={changeRegion} />
          )}
          <FieldError
            message={
              errors.region && !region.federalState
                ? t("placeEditor.federalStateRequired")
                : undefined
            }
          />
          {savedPlace ? <PlanLock>{saveButton}</PlanLock> : saveButton}
        </>
      }
    >
      <RowGroup>
        <Row
          leading={<IconTile icon="map-marker" />}
          label={location?.address || t("placeEditor.pinnedLocation")}
          description={t("placeEditor.changeLocation")}
          onPress={onOpenSearch}
        />
      </RowGroup>
      {location?.isApproximate && (
        <Banner
          tone="info"
          icon="map-marker-question-outline"
          message={t("placeEditor.approximate")}
          action={
            MapView
              ? { label: t("placeEditor.refine"), onPress: onOpenMap }
              : undefined
          }
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t("placeEditor.name")}
        maxLength={MAX_PLACE_NAME_LENGTH}
        returnKeyType="done"
      />
      <SectionLabel>{t("placeEditor.kind")}</SectionLabel>
      <ChoiceTiles
        label={t("placeEditor.kind")}
        options={placeKindSchema.options.map((option) => ({
          value: option,
          icon: PLACE_KIND_ICONS[option],
          label: t(`placeKind.${option}`),
        }))}
        value={kind}
        onChange={changeKind}
      />
      {isHome && (
        <>
          <SectionLabel>{t("placeEditor.holidays")}</SectionLabel>
          <HolidayRegionFields value={region} onChange={changeRegion} />
        </>
      )}
      {savedPlace && (
        <PlanLock hidesExplanation>
          <DeleteButton
            label={t("placeEditor.delete")}
            title={t("placeEditor.deletion.title", { name: savedPlace.name })}
            message={describePlaceDeletion(t, savedPlace, places, appointments)}
            onDelete={onDelete}
          />
        </PlanLock>
      )}
    </Screen>
  );
}
