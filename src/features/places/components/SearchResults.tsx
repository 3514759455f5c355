import {
  type Coordinate,
  getDistanceMeters,
  type PlaceSearchResult,
} from "@startklar/api-schema/public";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import type { IconName } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Skeleton } from "../../../components/Skeleton";
import { formatDistance } from "../../../core/i18n/format";
import { searchPlaces } from "../../../core/places/searchPlaces";
import { useAsyncValue } from "../../../hooks/useAsyncValue";

const SEARCH_DEBOUNCE_MS = 300;
const RESULT_ICONS: Record<PlaceSearchResult["kind"], IconName> = {
  stop: "bus-stop",
  town: "city-variant-outline",
  postcode: "city-variant-outline",
  street: "road-variant",
  address: "home-outline",
  school: "school-outline",
  poi: "map-marker-outline",
};

interface SearchResultsProps {
  text: string;
  near: Coordinate | null;
  onSelect: (result: PlaceSearchResult) => void;
}

export function SearchResults({
  text,
  near,
  onSelect,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { value, isLoading, reload } = useAsyncValue(
    searchPlaces,
    { text, near },
    SEARCH_DEBOUNCE_MS,
  );
  const results = value?.results ?? [];
  const retryAction = { label: t("common.retry"), onPress: reload };

  function describeResult(result: PlaceSearchResult): string {
    return [
      near && formatDistance(t, getDistanceMeters(near, result)),
      result.kind === "stop" && t("placeSearch.stop"),
      result.detail ||
        (result.federalState && t(`federalState.${result.federalState}`)),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  if (isLoading && results.length === 0) {
    return <Skeleton heights={[136]} />;
  }
  if (!value) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t("placeSearch.failed")}
        action={retryAction}
      />
    );
  }
  return (
    <>
      {value.isServerUnreachable && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t("placeSearch.unreachableTitle")}
          message={t("placeSearch.unreachableMessage")}
          action={retryAction}
        />
      )}
      {!value.isServerUnreachable && results.length === 0 && (
        <Banner
          icon="map-search-outline"
          title={t("placeSearch.noResultTitle")}
          message={t("placeSearch.noResultMessage")}
        />
      )}
      {results.length > 0 && (
        <RowGroup>
          {results.map((result, index) => (
            <Row
              key={index}
              icon={RESULT_ICONS[result.kind]}
              label={result.name}
              description={describeResult(result)}
              onPress={() => onSelect(result)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
