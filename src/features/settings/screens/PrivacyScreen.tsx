import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import { useSetting } from "../hooks/useSetting";

const TOPICS = [
  { name: "local", icon: "cellphone-lock" },
  { name: "timetable", icon: "bus-clock" },
  { name: "account", icon: "account-group" },
  { name: "location", icon: "map-marker-radius" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const automaticMaps = useSetting("loadsMapsAutomatically");
  return (
    <Screen title={t("privacy.title")}>
      <Banner icon="shield-check" tone="success" title={t("privacy.summary")} />
      <RowGroup>
        <SwitchRow
          {...automaticMaps}
          label={t("privacy.maps.title")}
          description={t("privacy.maps.description")}
        />
      </RowGroup>
      <SectionLabel>{t("privacy.section")}</SectionLabel>
      <RowGroup>
        {TOPICS.map(({ name, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} size={40} />}
            label={t(`privacy.${name}.title`)}
            description={t(`privacy.${name}.description`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
