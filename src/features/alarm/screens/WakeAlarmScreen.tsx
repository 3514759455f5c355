import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { getWakeWindow } from "../../../core/occurrence/alarms/alarmSelectors";
import { describeAlarm } from "../../../core/occurrence/alarms/describeAlarm";
import { CantGoButton } from "../../morning/components/CantGoButton";
import { LiveBufferChip } from "../../morning/components/LiveBufferChip";
import { OccurrenceBanners } from "../../morning/components/OccurrenceBanners";
import { useLiveBuffer } from "../../morning/hooks/useLiveBuffer";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";
import type { OccurrenceScreenProps } from "../../morning/OccurrenceScreenProps";
import { AlarmEmblem } from "../components/AlarmEmblem";
import { AlarmLayout } from "../components/AlarmLayout";
import { CurrentTime } from "../components/CurrentTime";
import { SnoozeButton } from "../components/SnoozeButton";

const TRANSLUCENT_WHITE = "rgba(255, 255, 255, 0.16)";

export function WakeAlarmScreen({
  occurrence,
  onCantGo,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const { hero, onHero, accent } = useAppTheme().colors;
  const buffer = useLiveBuffer(occurrence);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const { title, body } = describeAlarm(
    t,
    occurrence,
    getWakeWindow(occurrence)?.name ?? "wake",
  );

  const footer = (
    <>
      <SnoozeButton
        countdownColor={onHero}
        occurrence={occurrence}
        backgroundColor={TRANSLUCENT_WHITE}
        color={onHero}
      />
      <Button
        size="child"
        label={t("alarm.dismiss")}
        backgroundColor={onHero}
        color={hero}
        onPress={() => dispatch({ type: "wakeAlarmDismissed" })}
      />
      <CantGoButton
        occurrence={occurrence}
        onCantGo={onCantGo}
        color={onHero}
      />
    </>
  );

  return (
    <AlarmLayout
      title={title}
      announcement={body}
      titleVariant="headline"
      color={onHero}
      backgroundColor={hero}
      header={<OccurrenceBanners occurrence={occurrence} />}
      emblem={
        <AlarmEmblem icon="weather-sunset-up" color={hero} discColor={accent} />
      }
      footer={footer}
    >
      <CurrentTime color={onHero} />
      <AppText variant="subtitle" color={onHero} isCentered>
        {body}
      </AppText>
      <LiveBufferChip buffer={buffer} style={styles.chip} />
    </AlarmLayout>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "center", marginTop: spacing.xs },
});
