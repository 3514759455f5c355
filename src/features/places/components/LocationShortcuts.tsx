import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useAppTheme } from "../../../app/theme";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Banner } from "../../../components/Banner";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useCurrentLocation } from "../hooks/useCurrentLocation";
import type { PlaceLocation } from "../placeForm";

interface LocationShortcutsProps {
  onLocate: (location: PlaceLocation) => void;
  onOpenMap: () => void;
}

/** The two ways to a location that need no search. */
export function LocationShortcuts({
  onLocate,
  onOpenMap,
}: LocationShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { MapView, systemSettings } = useRuntime().dependencies;
  const { runAction } = useAsyncAction();
  const { status, requestLocation } = useCurrentLocation(onLocate);
  const isLocating = status === "locating";

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon="crosshairs-gps" />}
          label={t("placeSearch.currentLocation")}
          description={t(
            isLocating
              ? "placeSearch.locating"
              : "placeSearch.currentLocationHint",
          )}
          trailing={
            isLocating ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : undefined
          }
          onPress={isLocating ? undefined : requestLocation}
        />
        {MapView ? (
          <Row
            leading={<IconTile icon="map-marker-radius" />}
            label={t("placeSearch.map")}
            description={t("placeSearch.mapHint")}
            onPress={onOpenMap}
          />
        ) : (
          <Row
            leading={
              <IconTile
                icon="map-marker-off"
                color={colors.onSurfaceVariant}
                backgroundColor={colors.surfaceVariant}
              />
            }
            label={t("placeSearch.noMap")}
            description={t("placeSearch.noMapHint")}
          />
        )}
      </RowGroup>
      {status === "denied" && (
        <Banner
          tone="warning"
          icon="crosshairs-off"
          title={t("placeSearch.deniedTitle")}
          message={t("placeSearch.deniedMessage")}
          action={{
            label: t("common.openSettings"),
            onPress: () => runAction(() => systemSettings.openPage("app")),
          }}
        />
      )}
      {status === "failed" && (
        <Banner
          tone="warning"
          icon="crosshairs-question"
          title={t("placeSearch.noFixTitle")}
          message={t("placeSearch.noFixMessage")}
          action={{ label: t("common.retry"), onPress: requestLocation }}
        />
      )}
    </>
  );
}
