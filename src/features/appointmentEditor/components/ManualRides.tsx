import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAppTheme } from "../../../app/theme";
import { FieldError } from "../../../components/FieldError";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import type { ManualRoute } from "../../../models/Route";
import {
  buildNextRide,
  changeRideDeparture,
  hasImplausibleRide,
  type ManualRide,
} from "../manualRoutes";
import { ControlRow } from "./ControlRow";
import { TimeButton } from "./TimeButton";

const MAX_RIDE_COUNT = 8;

export interface ManualRouteProps {
  route: ManualRoute;
  onChange: (route: ManualRoute) => void;
}

export function ManualRides({
  route,
  onChange,
}: ManualRouteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { rides } = route;

  function changeRides([firstRide, ...otherRides]: ManualRide[]): void {
    if (firstRide) {
      onChange({ ...route, rides: [firstRide, ...otherRides] });
    }
  }

  function changeRide(
    changedRide: ManualRide,
    changes: Partial<ManualRide>,
  ): void {
    changeRides(
      rides.map((ride) =>
        ride === changedRide ? { ...ride, ...changes } : ride,
      ),
    );
  }

  return (
    <>
      <SectionLabel>{t("editor.travel.rides")}</SectionLabel>
      <RowGroup>
        {rides.map((ride, index) => (
          <ControlRow key={index}>
            <TimeButton
              label={t("editor.travel.departAt")}
              value={ride.departAt}
              onChange={(departAt) =>
                changeRide(ride, changeRideDeparture(ride, departAt))
              }
            />
            <Icon
              name="arrow-right"
              size={20}
              color={colors.onSurfaceVariant}
            />
            <TimeButton
              label={t("editor.travel.arriveAt")}
              value={ride.arriveAt}
              onChange={(arriveAt) => changeRide(ride, { arriveAt })}
            />
            {rides.length > 1 && (
              <IconButton
                icon="delete-outline"
                color={colors.onSurfaceVariant}
                label={t("editor.travel.removeRide", { time: ride.departAt })}
                onPress={() =>
                  changeRides(rides.filter((other) => other !== ride))
                }
                style={styles.removeButton}
              />
            )}
          </ControlRow>
        ))}
        {rides.length < MAX_RIDE_COUNT && (
          <Row
            icon="plus"
            label={t("editor.travel.addRide")}
            trailing={false}
            onPress={() => changeRides([...rides, buildNextRide(route)])}
          />
        )}
      </RowGroup>
      <FieldError
        message={hasImplausibleRide(route) ? t("editor.error.ride") : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginLeft: "auto" } });
