import type { Coordinate } from "@startklar/api-schema/public";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Footnote } from "../../../components/Footnote";
import { Screen } from "../../../components/Screen";
import type { PlaceForm } from "../hooks/usePlaceForm";
import { toPlaceLocation } from "../placeForm";
import { LocationShortcuts } from "./LocationShortcuts";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";

const MIN_SEARCH_TEXT_LENGTH = 2;

interface SearchPageProps {
  title: string;
  near: Coordinate | null;
  onSelect: PlaceForm["changeLocation"];
  onOpenMap: () => void;
  /** Without it, the page closes the screen. */
  onBack?: () => void;
}

export function SearchPage({
  title,
  near,
  onSelect,
  onOpenMap,
  onBack,
}: SearchPageProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const searchText = text.trim();

  return (
    <Screen
      title={title}
      leading={onBack ? "back" : "close"}
      onLeadingPress={onBack}
    >
      <SearchField
        autoFocus
        label={t("placeSearch.label")}
        value={text}
        onChangeText={setText}
      />
      {searchText.length >= MIN_SEARCH_TEXT_LENGTH && (
        <SearchResults
          text={searchText}
          near={near}
          onSelect={(result) => onSelect(toPlaceLocation(result), result)}
        />
      )}
      <LocationShortcuts onLocate={onSelect} onOpenMap={onOpenMap} />
      <Footnote icon="shield-check-outline">
        {t("placeSearch.privacy")}
      </Footnote>
    </Screen>
  );
}
