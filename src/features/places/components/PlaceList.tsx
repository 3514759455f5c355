import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { Banner } from "../../../components/Banner";
import { PLACE_KIND_ICONS } from "../../../components/icons";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { findHome } from "../../../core/places/placeSelectors";
import type { Place } from "../../../models/Place";

interface PlaceListProps {
  places: Place[];
}

export function PlaceList({ places }: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Place>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={places}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        findHome(places) ? null : (
          <View style={styles.item}>
            <Banner
              tone="info"
              icon="home"
              title={t("places.addHomeTitle")}
              message={t("places.addHomeMessage")}
              action={{
                label: t("places.addHome"),
                onPress: () =>
                  navigation.navigate("PlaceEditor", { kind: "home" }),
              }}
            />
          </View>
        )
      }
      renderItem={({ item: { id, kind, name, address } }) => (
        <View style={styles.item}>
          <RowGroup>
            <Row
              leading={<IconTile icon={PLACE_KIND_ICONS[kind]} />}
              label={name}
              description={address === name ? undefined : address}
              onPress={() =>
                navigation.navigate("PlaceEditor", { placeId: id })
              }
            />
          </RowGroup>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.floatingActionClearance,
  },
  item: { paddingBottom: spacing.md },
});
