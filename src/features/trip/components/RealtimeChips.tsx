import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { Chip } from "../../../components/Chip";
import { formatDuration } from "../../../core/i18n/format";
import type { ExpectedLeg } from "../../../core/occurrence/trip/tripSelectors";
import { MINUTE_MS } from "../../../core/time/units";
import type { LegMode } from "../../../models/Connection";

const STREET_MODES: LegMode[] = ["bus", "coach", "tram", "ferry"];

interface RealtimeChipsProps {
  ride: ExpectedLeg;
  /** Boarding shows the departure's delay and the platform, alighting the arrival's delay. */
  event: "boarding" | "alighting";
  style?: StyleProp<ViewStyle>;
}

/** Nothing without realtime data, which only Plus has. */
export function RealtimeChips({
  ride,
  event,
  style,
}: RealtimeChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { tight, hurry } = useAppTheme().buffer;
  const { leg, realtime } = ride;
  const delayMs =
    event === "boarding"
      ? ride.departureAtMs - leg.departureAtMs
      : ride.arrivalAtMs - leg.arrivalAtMs;
  const platform = event === "boarding" ? realtime?.platform : null;
  if (!realtime || (!realtime.isCancelled && delayMs <= 0 && !platform)) {
    return null;
  }
  const duration = formatDuration(t, delayMs / MINUTE_MS);
  const platformText = t(
    STREET_MODES.includes(leg.mode) ? "trip.platform" : "trip.track",
    { platform },
  );
  const warningColors = {
    color: tight.color,
    backgroundColor: tight.container,
  };

  return (
    <View style={[styles.chips, style]}>
      {realtime.isCancelled && (
        <Chip
          icon="cancel"
          label={t("trip.cancelled")}
          color={hurry.color}
          backgroundColor={hurry.container}
        />
      )}
      {delayMs > 0 && (
        <Chip
          {...warningColors}
          label={`+${duration}`}
          accessibilityLabel={t("trip.delayLabel", { duration })}
        />
      )}
      {platform && realtime.isPlatformChanged ? (
        <Chip
          {...warningColors}
          label={t("trip.platformChanged", { platform: platformText })}
        />
      ) : null}
      {platform && !realtime.isPlatformChanged ? (
        <Chip label={platformText} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    gap: spacing.xs,
  },
});
