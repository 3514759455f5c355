import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Banner } from "../../../components/Banner";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import type { Town } from "../../../core/places/townCodec";

interface TownResultsProps {
  towns: Town[];
  onSelect: (town: Town) => void;
}

export function TownResults({
  towns,
  onSelect,
}: TownResultsProps): ReactElement {
  const { t } = useTranslation();
  if (towns.length === 0) {
    return (
      <Banner
        icon="map-search-outline"
        title={t("placeSearch.noResultTitle")}
        message={t("placeSearch.noTown")}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <RowGroup>
        {towns.map((town, index) => (
          <Row
            key={index}
            icon="city-variant-outline"
            label={town.name}
            description={t(`federalState.${town.federalState}`)}
            onPress={() => onSelect(town)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}
