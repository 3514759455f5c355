import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { placesAtom } from "../../../atoms/stateAtoms";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { findHome, findPlace } from "../../../core/places/placeSelectors";
import { createId } from "../../../core/platform/createId";
import { useBackPress } from "../../../hooks/useBackPress";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { DetailsPage } from "../components/DetailsPage";
import { PinPage } from "../components/PinPage";
import { SearchPage } from "../components/SearchPage";
import { type PlaceForm, usePlaceForm } from "../hooks/usePlaceForm";
import { buildEmptyPlaceFormValues, toPlaceFormValues } from "../placeForm";

export function PlaceEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<"PlaceEditor">): ReactElement {
  const { t } = useTranslation();
  const { random } = useRuntime().dependencies;
  const dispatchEvent = useDispatchEvent();
  const places = useAtomValue(placesAtom);
  const [savedPlace] = useState(findPlace(places, params.placeId));
  const [placeId] = useState(() => savedPlace?.id ?? createId(random));
  const placeForm = usePlaceForm(
    savedPlace
      ? toPlaceFormValues(savedPlace)
      : buildEmptyPlaceFormValues(params.kind ?? "other"),
  );
  const {
    form,
    values: { kind, location },
  } = placeForm;
  const [page, setPage] = useState<"search" | "map" | "details">(
    savedPlace ? "details" : "search",
  );
  const [isFinished, setIsFinished] = useState(false);
  const firstPage = location ? "details" : "search";
  const showFirstPage = () => setPage(firstPage);
  const near = location ?? findHome(places) ?? places[0] ?? null;
  useBackPress(page !== firstPage, showFirstPage);

  useEffect(() => {
    if (!isFinished) {
      return;
    }
    if (params.appointmentField) {
      const addedPlace = { field: params.appointmentField, placeId };
      navigation.popTo("AppointmentEditor", { addedPlace }, { merge: true });
    } else {
      navigation.goBack();
    }
  }, [isFinished, navigation, params.appointmentField, placeId]);

  const selectLocation: PlaceForm["changeLocation"] = (...selection) => {
    placeForm.changeLocation(...selection);
    setPage("details");
  };
  const savePlace = form.handleSubmit(async (fields) =>
    setIsFinished(
      await dispatchEvent({
        type: "placeSaved",
        place: { ...fields, id: placeId },
      }),
    ),
  );
  const deletePlace = async () =>
    setIsFinished(await dispatchEvent({ type: "placeDeleted", placeId }));

  return (
    <>
      {page === "search" && (
        <SearchPage
          title={t(
            kind === "home" ? "placeSearch.homeTitle" : "placeSearch.title",
          )}
          near={near}
          onSelect={selectLocation}
          onOpenMap={() => setPage("map")}
          onBack={location ? showFirstPage : undefined}
        />
      )}
      {page === "map" && (
        <PinPage
          location={location}
          near={near}
          onSelect={selectLocation}
          onBack={showFirstPage}
        />
      )}
      {page === "details" && (
        <DetailsPage
          placeForm={placeForm}
          savedPlace={savedPlace}
          onOpenSearch={() => setPage("search")}
          onOpenMap={() => setPage("map")}
          onSave={savePlace}
          onDelete={deletePlace}
        />
      )}
      <DiscardChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !isFinished}
      />
    </>
  );
}
