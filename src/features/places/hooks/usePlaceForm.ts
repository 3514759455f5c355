import { zodResolver } from "@hookform/resolvers/zod";
import type { PlaceSearchResult } from "@startklar/api-schema/public";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import type { HolidayRegion } from "../../../core/holidays/holidayRegion";
import { findLandmark } from "../../../core/places/findLandmark";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import type { Place, PlaceKind } from "../../../models/Place";
import {
  placeFormSchema,
  type PlaceFormValues,
  type PlaceLocation,
  proposePlaceName,
} from "../placeForm";

export interface PlaceForm {
  form: UseFormReturn<PlaceFormValues, unknown, Omit<Place, "id">>;
  values: PlaceFormValues;
  /** The address or the federal state is still being looked up. */
  isLocating: boolean;
  changeLocation: (location: PlaceLocation, result?: PlaceSearchResult) => void;
  changeKind: (kind: PlaceKind) => void;
  changeRegion: (region: HolidayRegion) => void;
}

/** Proposes the name, the kind, the address and the federal state, and keeps what the user chose. */
export function usePlaceForm(defaultValues: PlaceFormValues): PlaceForm {
  const { t } = useTranslation();
  const places = useAtomValue(placesAtom);
  const form = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues,
  });
  const { getValues, setValue } = form;
  const values = form.watch();
  const { name, kind, location, region } = values;
  const [resultName, setResultName] = useState("");
  const changeOptions = {
    shouldDirty: true,
    shouldValidate: form.formState.isSubmitted,
  };

  const needsLandmark =
    location?.address === "" ||
    (kind === "home" && region.federalState === null);
  const { value: landmark, isLoading: isLocating } = useAsyncValue(
    findLandmark,
    location && needsLandmark ? { lat: location.lat, lon: location.lon } : null,
  );

  useEffect(() => {
    const current = getValues();
    if (!landmark || isLocating || !current.location) {
      return;
    }
    if (current.location.address === "") {
      const address = t("placeEditor.near", { name: landmark.name });
      setValue("location", { ...current.location, address });
    }
    if (current.region.federalState === null) {
      setValue("region", {
        ...current.region,
        federalState: landmark.federalState,
      });
    }
  }, [getValues, isLocating, landmark, setValue, t]);

  function changeKind(nextKind: PlaceKind, nextResultName = resultName): void {
    if (name === "" || name === proposePlaceName(t, kind, resultName, places)) {
      setValue(
        "name",
        proposePlaceName(t, nextKind, nextResultName, places),
        changeOptions,
      );
    }
    setValue("kind", nextKind, changeOptions);
    setResultName(nextResultName);
  }

  function changeLocation(
    nextLocation: PlaceLocation,
    result?: PlaceSearchResult,
  ): void {
    const isFirstSchool =
      !location && kind === "other" && result?.kind === "school";
    changeKind(isFirstSchool ? "school" : kind, result?.name);
    setValue("location", nextLocation, changeOptions);
    setValue(
      "region",
      { ...region, federalState: null },
      { shouldDirty: true },
    );
  }

  return {
    form,
    values,
    isLocating,
    changeLocation,
    changeKind,
    changeRegion: (nextRegion) => setValue("region", nextRegion, changeOptions),
  };
}
