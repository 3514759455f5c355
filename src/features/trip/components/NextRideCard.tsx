import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { TimeText } from "../../../components/TimeText";
import { getExpectedRides } from "../../../core/occurrence/trip/tripSelectors";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { RideHeader } from "./RideHeader";

interface NextRideCardProps {
  occurrence: OccurrenceWithPlan;
}

/** The first ride, for the time before leaving. */
export function NextRideCard({
  occurrence,
}: NextRideCardProps): ReactElement | null {
  const [ride] = getExpectedRides(occurrence);
  if (!ride) {
    return null;
  }
  return (
    <Card>
      <View style={styles.departure}>
        <TimeText
          timeMs={ride.departureAtMs}
          previousTimeMs={ride.leg.departureAtMs}
        />
        <AppText variant="bodyStrong">{ride.leg.stopTimes[0].stopName}</AppText>
      </View>
      <RideHeader ride={ride} event="boarding" />
    </Card>
  );
}

const styles = StyleSheet.create({
  departure: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
