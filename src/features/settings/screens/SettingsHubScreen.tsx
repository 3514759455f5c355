import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { version } from "../../../../package.json";
import { accountAtom } from "../../../atoms/accountAtoms";
import { hasPlusAtom, settingsAtom } from "../../../atoms/stateAtoms";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import { DeleteDataRow } from "../components/DeleteDataRow";
import { useSetting } from "../hooks/useSetting";

export function SettingsHubScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alarmSound, theme, language } = useAtomValue(settingsAtom);
  const hasPlus = useAtomValue(hasPlusAtom);
  const isSignedIn = useAtomValue(accountAtom).sessionId !== null;
  const childMode = useSetting("isChildMode");
  const readingAloud = useSetting("readsStepsAloud");
  const sessionStatus = isSignedIn ? "signedIn" : "signedOut";

  return (
    <Screen title={t("common.settings")}>
      <RowGroup>
        <Row
          leading={<IconTile icon="account" />}
          label={t("account.title")}
          description={t(
            `settings.account.${hasPlus ? "plus" : sessionStatus}`,
          )}
          onPress={() => navigation.navigate("Account")}
        />
      </RowGroup>

      <SectionLabel>{t("settings.section.morning")}</SectionLabel>
      <RowGroup>
        <Row
          icon="alarm-check"
          label={t("readiness.title")}
          description={t("settings.readiness")}
          onPress={() => navigation.navigate("Readiness")}
        />
        <Row
          icon="music-note-outline"
          label={t("settings.sound.title")}
          description={t(`settings.sound.name.${alarmSound}`)}
          onPress={() => navigation.navigate("AlarmSound")}
        />
        <Row
          icon="beach"
          label={t("settings.holidays.title")}
          onPress={() => navigation.navigate("Holidays")}
        />
        <SwitchRow
          {...childMode}
          icon="teddy-bear"
          label={t("settings.childMode.title")}
          description={t("settings.childMode.description")}
        />
        <SwitchRow
          {...readingAloud}
          icon="account-voice"
          label={t("settings.readAloud.title")}
          description={t("settings.readAloud.description")}
          isDisabled={!childMode.value}
        />
      </RowGroup>

      <SectionLabel>{t("settings.section.app")}</SectionLabel>
      <RowGroup>
        <Row
          icon="theme-light-dark"
          label={t("settings.theme.title")}
          description={t(`settings.theme.${theme}`)}
          onPress={() => navigation.navigate("Theme")}
        />
        <Row
          icon="translate"
          label={t("settings.language.title")}
          description={t(`settings.language.${language}`)}
          onPress={() => navigation.navigate("Language")}
        />
      </RowGroup>

      <SectionLabel>{t("settings.section.data")}</SectionLabel>
      <RowGroup>
        <Row
          icon="shield-lock-outline"
          label={t("privacy.title")}
          description={t("privacy.summary")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <Row
          icon="content-save-move-outline"
          label={t("transfer.title")}
          onPress={() => navigation.navigate("Transfer")}
        />
        <DeleteDataRow />
      </RowGroup>

      <SectionLabel>{t("settings.section.about")}</SectionLabel>
      <RowGroup>
        <Row
          icon="database-outline"
          label={t("credits.title")}
          onPress={() => navigation.navigate("Credits")}
        />
        <Row
          icon="scale-balance"
          label={t("openSource.title")}
          onPress={() => navigation.navigate("OpenSource")}
        />
        <Row
          icon="information-outline"
          label={t("settings.version")}
          value={version}
        />
      </RowGroup>
    </Screen>
  );
}
