import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useAppTheme } from "../../../app/theme";
import { snapshotAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { hasPlusAtom } from "../../../atoms/stateAtoms";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { Footnote } from "../../../components/Footnote";
import { Icon } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { PurchaseActions } from "../components/PurchaseActions";

/** With larger text the offer would fill the screen, so it scrolls with the content. */
const MAX_FOOTER_FONT_SCALE = 1.3;

const FEATURES = [
  { name: "appointments", icon: "calendar-multiple" },
  { name: "realtime", icon: "bus-clock" },
  { name: "family", icon: "account-group" },
  { name: "statistics", icon: "chart-bar" },
] as const;

export type PlusFeature = (typeof FEATURES)[number]["name"];

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<"Paywall">): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { billing } = useRuntime().dependencies;
  const hasPlus = useAtomValue(hasPlusAtom);
  const snapshot = useAtomValue(snapshotAtom);
  const hasLargeText = useWindowDimensions().fontScale > MAX_FOOTER_FONT_SCALE;

  const requestedFeature = route.params?.feature;
  const features = [
    ...FEATURES.filter(({ name }) => name === requestedFeature),
    ...FEATURES.filter(({ name }) => name !== requestedFeature),
  ];

  function renderOffer(): ReactElement {
    if (!billing.isSupported) {
      return (
        <Banner
          tone="info"
          icon="store-off-outline"
          title={t("paywall.unsupported.title")}
          message={t("paywall.unsupported.message")}
        />
      );
    }
    if (snapshot?.account.profile) {
      return <PurchaseActions />;
    }
    return (
      <>
        <Button
          label={t("paywall.signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
        <AppText variant="caption" isMuted isCentered>
          {t("paywall.signInNote")}
        </AppText>
      </>
    );
  }

  if (hasPlus) {
    return (
      <Screen title={t("paywall.title")} leading="close">
        <EmptyState
          icon="star-four-points"
          sideIcons={["bus-clock", "account-group"]}
          title={t("paywall.active.title")}
          message={t("paywall.active.message")}
          action={{ label: t("common.continue"), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("paywall.title")}
      leading="close"
      footer={!hasLargeText && renderOffer()}
    >
      <Card isMain backgroundColor={colors.hero}>
        <Icon name="star-four-points" size={32} color={colors.accent} />
        <AppText role="heading" variant="headline" color={colors.onHero}>
          {t(`paywall.headline.${requestedFeature ?? "general"}`)}
        </AppText>
        <AppText color={colors.onHero}>{t("paywall.subline")}</AppText>
      </Card>
      {hasLargeText && renderOffer()}
      <RowGroup>
        {features.map(({ name, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} />}
            label={t(`paywall.feature.${name}.title`)}
            description={t(`paywall.feature.${name}.description`)}
          />
        ))}
      </RowGroup>
      <Footnote icon="check-circle-outline">{t("paywall.freeTier")}</Footnote>
    </Screen>
  );
}
