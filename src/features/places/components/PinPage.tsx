import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { isOnlineAtom, useRuntime } from "../../../atoms/runtimeAtoms";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { LiveText } from "../../../components/LiveText";
import { Screen } from "../../../components/Screen";
import type { Town } from "../../../core/places/townCodec";
import { searchTowns } from "../../../core/places/towns";
import type { PlaceLocation } from "../placeForm";
import { SearchField } from "./SearchField";
import { TownResults } from "./TownResults";

const GERMANY_CORNERS = [
  { lat: 47.3, lon: 5.9 },
  { lat: 55.1, lon: 15 },
];
/** Shows about 4 km. */
const TOWN_VIEW_RADIUS_DEGREES = 0.02;
/** A pin that moves less than this keeps its address. */
const SAME_ADDRESS_METERS = 150;

function getTownCorners({ lat, lon }: Coordinate): Coordinate[] {
  return [-TOWN_VIEW_RADIUS_DEGREES, TOWN_VIEW_RADIUS_DEGREES].map(
    (offset) => ({
      lat: lat + offset,
      lon: lon + offset,
    }),
  );
}

interface PinPageProps {
  location: PlaceLocation | null;
  near: Coordinate | null;
  onSelect: (location: PlaceLocation) => void;
  onBack: () => void;
}

/** The town search needs no network, and is the way to move the pin with a screen reader. */
export function PinPage({
  location,
  near,
  onSelect,
  onBack,
}: PinPageProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { MapView } = useRuntime().dependencies;
  const isOnline = useAtomValue(isOnlineAtom);
  const [text, setText] = useState("");
  const [pin, setPin] = useState(location);
  const [visibleCoordinates, setVisibleCoordinates] = useState(() => {
    if (location) {
      return [location];
    }
    return near ? getTownCorners(near) : GERMANY_CORNERS;
  });
  const towns = text === "" ? null : searchTowns(text, near);

  function selectTown(town: Town): void {
    Keyboard.dismiss();
    setText("");
    setPin({
      lat: town.lat,
      lon: town.lon,
      address: town.name,
      isApproximate: true,
    });
    setVisibleCoordinates(getTownCorners(town));
  }

  function movePin(position: Coordinate): void {
    const keepsAddress =
      location && getDistanceMeters(location, position) < SAME_ADDRESS_METERS;
    setPin({
      ...position,
      address: keepsAddress ? location.address : "",
      isApproximate: false,
    });
  }

  return (
    <Screen
      title={t("placeSearch.map")}
      onLeadingPress={onBack}
      isScrollable={false}
      contentStyle={styles.content}
      footer={
        !towns && (
          <>
            <LiveText variant="caption" isMuted isCentered>
              {t(pin ? "placeSearch.movePin" : "placeSearch.setPin")}
            </LiveText>
            <Button
              label={t("placeSearch.confirmPin")}
              isDisabled={!pin}
              onPress={() => pin && onSelect(pin)}
            />
          </>
        )
      }
    >
      <SearchField
        label={t("placeSearch.townLabel")}
        value={text}
        onChangeText={setText}
      />
      {!isOnline && !towns && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t("placeSearch.mapOffline")}
        />
      )}
      {towns && <TownResults towns={towns} onSelect={selectTown} />}
      {MapView && !towns && (
        <View style={[styles.map, { backgroundColor: colors.surfaceVariant }]}>
          <MapView
            isInteractive
            isDark={dark}
            accessibilityLabel={t("placeSearch.mapLabel")}
            visibleCoordinates={visibleCoordinates}
            lines={[]}
            markers={
              pin
                ? [
                    {
                      id: "pin",
                      kind: "pin",
                      label: "",
                      color: colors.primary,
                      lat: pin.lat,
                      lon: pin.lon,
                    },
                  ]
                : []
            }
            onPressCoordinate={movePin}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  map: { flex: 1, borderRadius: radii.card, overflow: "hidden" },
});
