import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RadioList } from "../../../components/RadioList";
import { Screen } from "../../../components/Screen";
import { settingsSchema } from "../../../models/Settings";
import { useSetting } from "../hooks/useSetting";

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const setting = useSetting("language");
  const title = t("settings.language.title");
  const options = settingsSchema.shape.language.options.map((language) => ({
    value: language,
    label: t(`settings.language.${language}`),
  }));
  return (
    <Screen title={title}>
      <RadioList {...setting} label={title} options={options} />
    </Screen>
  );
}
