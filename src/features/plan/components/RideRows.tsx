import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { LEG_MODE_ICONS } from "../../../components/icons";
import { LineBadge } from "../../../components/LineBadge";
import { StopList } from "../../../components/StopList";
import { TimelineRow } from "../../../components/TimelineRow";
import { Touchable } from "../../../components/Touchable";
import { formatDuration } from "../../../core/i18n/format";
import { getExpectedStopTimes } from "../../../core/occurrence/trip/getExpectedConnection";
import type { ExpectedLeg } from "../../../core/occurrence/trip/tripSelectors";
import {
  getLastStop,
  getLegDurationMin,
} from "../../../core/planning/connections";
import { RealtimeChips } from "../../trip/components/RealtimeChips";

interface RideRowsProps {
  ride: ExpectedLeg;
  /** Struck through in place of the timetable's departure. */
  previousDepartureAtMs?: number;
  /** What follows after getting off. */
  alightDescription: string;
}

/** The two timeline rows of one vehicle: boarding, with its stops on request, and getting off. */
export function RideRows({
  ride,
  previousDepartureAtMs,
  alightDescription,
}: RideRowsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { leg } = ride;
  const intermediateStops = getExpectedStopTimes(ride).slice(1, -1);
  const duration = formatDuration(t, getLegDurationMin(leg));

  return (
    <>
      <TimelineRow
        timeMs={ride.departureAtMs}
        previousTimeMs={previousDepartureAtMs ?? leg.departureAtMs}
        title={leg.stopTimes[0].stopName}
        icon={LEG_MODE_ICONS[leg.mode]}
        node="line"
        rail="ride"
        lineColor={leg.color}
      >
        <View style={styles.line}>
          <LineBadge line={leg} />
          <AppText variant="caption" isMuted>
            {leg.headsign
              ? t("plan.direction", { headsign: leg.headsign })
              : duration}
          </AppText>
          <RealtimeChips ride={ride} event="boarding" />
        </View>
        {intermediateStops.length > 0 && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <AppText variant="caption" isMuted>
              {t("plan.stops", { count: leg.stopTimes.length - 1, duration })}
            </AppText>
            <Icon
              name={isExpanded ? "chevron-up" : "chevron-down"}
              size={18}
              color={colors.onSurfaceVariant}
            />
          </Touchable>
        )}
        {isExpanded && (
          <View style={styles.stops}>
            <StopList stopTimes={intermediateStops} />
          </View>
        )}
      </TimelineRow>
      <TimelineRow
        timeMs={ride.arrivalAtMs}
        previousTimeMs={leg.arrivalAtMs}
        title={getLastStop(leg).stopName}
        description={alightDescription}
        icon="exit-run"
        node="line"
        rail="walk"
        lineColor={leg.color}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  stops: { marginTop: spacing.sm },
});
