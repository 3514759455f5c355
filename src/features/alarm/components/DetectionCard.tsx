import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii } from "../../../app/spacing";
import {
  detectionStatusAtom,
  usableFixAtom,
} from "../../../atoms/morningAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { LiveText } from "../../../components/LiveText";
import { canConfirmDeparture } from "../../../core/occurrence/detection/manualDeparture";
import {
  GEOFENCE_RADIUS_METERS,
  getMinDistanceMeters,
} from "../../../core/occurrence/detection/sensorRules";
import { isAtNearbyStop } from "../../../core/occurrence/occurrenceSelectors";
import type { Occurrence } from "../../../models/Occurrence";

const CARD_COLOR = "rgba(255, 255, 255, 0.35)";
const TRACK_COLOR = "rgba(0, 0, 0, 0.12)";

interface DetectionCardProps {
  occurrence: Occurrence;
  color: string;
}

/** Says what ends the leave alarm: the distance still to go, or why it cannot be measured. */
export function DetectionCard({
  occurrence,
  color,
}: DetectionCardProps): ReactElement {
  const { t } = useTranslation();
  const detectionStatus = useAtomValue(detectionStatusAtom);
  const fix = useAtomValue(usableFixAtom);
  const { origin, originProximity } = occurrence;
  const isAtStop = isAtNearbyStop(occurrence);
  const distance =
    fix && detectionStatus === "working"
      ? Math.min(
          GEOFENCE_RADIUS_METERS,
          Math.floor(getMinDistanceMeters(fix, origin)),
        )
      : null;

  function getTexts(): [title: string, message: string] {
    if (distance === null) {
      const isOffered = canConfirmDeparture(occurrence, detectionStatus);
      return [
        t(`alarm.detection.${detectionStatus}`),
        t(
          isOffered
            ? "alarm.detection.manualNow"
            : "alarm.detection.manualLater",
        ),
      ];
    }
    if (isAtStop) {
      return [t("alarm.detection.atStop"), t("alarm.detection.awaitingRide")];
    }
    return [
      t(
        originProximity === "movingOut"
          ? "alarm.detection.movingOut"
          : "alarm.detection.working",
      ),
      distance < GEOFENCE_RADIUS_METERS
        ? t("alarm.detection.distance", {
            distance,
            radius: GEOFENCE_RADIUS_METERS,
          })
        : t("alarm.detection.awaitingMovement"),
    ];
  }
  const [title, message] = getTexts();

  return (
    <Card backgroundColor={CARD_COLOR}>
      <LiveText variant="bodyStrong" color={color}>
        {title}
      </LiveText>
      {distance !== null && !isAtStop && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * distance) / GEOFENCE_RADIUS_METERS}%`,
                backgroundColor: color,
              },
            ]}
          />
        </View>
      )}
      <AppText variant="caption" color={color} isTabular>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: TRACK_COLOR },
  bar: { height: 8, minWidth: 8, borderRadius: radii.pill },
});
