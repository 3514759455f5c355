import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../../components/Icon";
import { RadioList } from "../../../components/RadioList";
import { Screen } from "../../../components/Screen";
import { type Settings, settingsSchema } from "../../../models/Settings";
import { useSetting } from "../hooks/useSetting";

const THEME_ICONS: Record<Settings["theme"], IconName> = {
  system: "cellphone",
  light: "white-balance-sunny",
  dark: "weather-night",
};

export function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  const setting = useSetting("theme");
  const options = settingsSchema.shape.theme.options.map((theme) => ({
    value: theme,
    icon: THEME_ICONS[theme],
    label: t(`settings.theme.${theme}`),
  }));
  return (
    <Screen title={t("settings.theme.title")}>
      <RadioList
        {...setting}
        label={t("settings.theme.title")}
        options={options}
      />
    </Screen>
  );
}
