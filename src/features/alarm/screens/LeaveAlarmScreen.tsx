import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAppTheme } from "../../../app/theme";
import { detectionStatusAtom } from "../../../atoms/morningAtoms";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import type { IconName } from "../../../components/Icon";
import { describeAlarm } from "../../../core/occurrence/alarms/describeAlarm";
import { canConfirmDeparture } from "../../../core/occurrence/detection/manualDeparture";
import { isAtNearbyStop } from "../../../core/occurrence/occurrenceSelectors";
import { getExpectedRides } from "../../../core/occurrence/trip/tripSelectors";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { CantGoButton } from "../../morning/components/CantGoButton";
import { LiveBufferChip } from "../../morning/components/LiveBufferChip";
import { OccurrenceBanners } from "../../morning/components/OccurrenceBanners";
import { describeSlack } from "../../morning/describeSlack";
import { useLiveBuffer } from "../../morning/hooks/useLiveBuffer";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";
import type { OccurrenceScreenProps } from "../../morning/OccurrenceScreenProps";
import { RealtimeChips } from "../../trip/components/RealtimeChips";
import { AlarmEmblem } from "../components/AlarmEmblem";
import { AlarmLayout } from "../components/AlarmLayout";
import { DepartureLine } from "../components/DepartureLine";
import { DetectionCard } from "../components/DetectionCard";
import { SnoozeButton } from "../components/SnoozeButton";

const TRANSLUCENT_WHITE = "rgba(255, 255, 255, 0.45)";

function describeHeading(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
): { icon: IconName; title: string; body: string } {
  if (occurrence.originProximity === "far") {
    return {
      icon: "map-marker-alert",
      title: t("alarm.far.title"),
      body: t("alarm.far.message", { place: occurrence.origin.name }),
    };
  }
  const { title, body } = describeAlarm(t, occurrence, "leave");
  return isAtNearbyStop(occurrence)
    ? { icon: "bus-stop", title: t("alarm.atStopTitle"), body }
    : { icon: "run-fast", title, body };
}

export function LeaveAlarmScreen({
  occurrence,
  onCantGo,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const buffer = useLiveBuffer(occurrence);
  const { solid, onSolid } = useAppTheme().buffer[buffer.level];
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const isDepartureOffered = canConfirmDeparture(
    occurrence,
    useAtomValue(detectionStatusAtom),
  );
  const isFar = occurrence.originProximity === "far";
  const isAtStop = isAtNearbyStop(occurrence);
  const { icon, title, body } = describeHeading(t, occurrence);
  const [firstRide] = getExpectedRides(occurrence);
  const strongColors = { backgroundColor: onSolid, color: solid };
  const softColors = { backgroundColor: TRANSLUCENT_WHITE, color: onSolid };

  const rideDetails = (
    <>
      <DepartureLine occurrence={occurrence} color={onSolid} />
      {firstRide && (
        <RealtimeChips
          ride={firstRide}
          event="boarding"
          style={styles.centered}
        />
      )}
      {(!isAtStop || buffer.isRideGone) && (
        <AppText
          variant="caption"
          color={onSolid}
          isCentered
          style={[styles.centered, styles.slack]}
        >
          {describeSlack(t, occurrence.plan, buffer)}
        </AppText>
      )}
    </>
  );

  const footer = (
    <>
      {isDepartureOffered && (
        <Button
          {...strongColors}
          icon="walk"
          label={t("alarm.confirmDeparture")}
          onPress={() => dispatch({ type: "departureConfirmed" })}
        />
      )}
      {isFar ? (
        <Button
          {...softColors}
          label={t("alarm.far.atOrigin")}
          onPress={() => dispatch({ type: "presenceAtOriginConfirmed" })}
        />
      ) : (
        <SnoozeButton
          {...(isDepartureOffered ? softColors : strongColors)}
          occurrence={occurrence}
          countdownColor={onSolid}
        />
      )}
      <CantGoButton
        occurrence={occurrence}
        onCantGo={onCantGo}
        color={onSolid}
      />
    </>
  );

  return (
    <AlarmLayout
      title={title}
      announcement={body}
      titleVariant={isFar || isAtStop ? "headline" : "display"}
      color={onSolid}
      backgroundColor={solid}
      header={
        <>
          {!isFar && (
            <LiveBufferChip buffer={buffer} isOnSolid style={styles.centered} />
          )}
          <OccurrenceBanners occurrence={occurrence} />
        </>
      }
      emblem={
        <AlarmEmblem
          icon={icon}
          color={onSolid}
          discColor={TRANSLUCENT_WHITE}
        />
      }
      details={
        !isFar && <DetectionCard occurrence={occurrence} color={onSolid} />
      }
      footer={footer}
    >
      {isFar ? (
        <AppText color={onSolid} isCentered>
          {body}
        </AppText>
      ) : (
        rideDetails
      )}
    </AlarmLayout>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: "center" },
  slack: { maxWidth: 320 },
});
