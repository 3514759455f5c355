import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Footnote } from "../../../components/Footnote";
import type { IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { RadioList } from "../../../components/RadioList";
import { Screen } from "../../../components/Screen";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import {
  type AlarmSound,
  alarmSoundSchema,
} from "../../../models/AlarmSchedule";
import { useSetting } from "../hooks/useSetting";

const SOUND_ICONS: Record<AlarmSound, IconName> = {
  sunrise: "weather-sunset-up",
  chime: "bell-ring",
  pulse: "pulse",
};

export function AlarmSoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { alarms } = useRuntime().dependencies;
  const { value, onChange } = useSetting("alarmSound");
  const { runAction } = useAsyncAction(() => t("settings.sound.previewFailed"));

  function selectSound(sound: AlarmSound): void {
    onChange(sound);
    void runAction(() => alarms.previewSound(sound));
  }

  return (
    <Screen title={t("settings.sound.title")}>
      <RadioList
        label={t("settings.sound.title")}
        options={alarmSoundSchema.options.map((sound) => ({
          value: sound,
          leading: <IconTile icon={SOUND_ICONS[sound]} />,
          label: t(`settings.sound.name.${sound}`),
          description: t(`settings.sound.description.${sound}`),
        }))}
        value={value}
        onChange={selectSound}
      />
      <Footnote icon="volume-high">{t("settings.sound.hint")}</Footnote>
    </Screen>
  );
}
