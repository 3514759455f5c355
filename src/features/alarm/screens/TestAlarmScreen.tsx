import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { AlarmEmblem } from "../components/AlarmEmblem";
import { AlarmLayout } from "../components/AlarmLayout";

export function TestAlarmScreen(): ReactElement {
  const { t } = useTranslation();
  const { hero, onHero, accent } = useAppTheme().colors;
  const dispatchEvent = useDispatchEvent();

  return (
    <AlarmLayout
      title={t("alarm.testTitle")}
      announcement={t("alarm.testBody")}
      titleVariant="display"
      color={onHero}
      backgroundColor={hero}
      emblem={<AlarmEmblem icon="alarm" color={hero} discColor={accent} />}
      footer={
        <Button
          size="child"
          label={t("alarm.testDismiss")}
          backgroundColor={onHero}
          color={hero}
          onPress={() => dispatchEvent({ type: "testAlarmDismissed" })}
        />
      }
    >
      <AppText variant="subtitle" color={onHero} isCentered>
        {t("alarm.testBody")}
      </AppText>
    </AlarmLayout>
  );
}
