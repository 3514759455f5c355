import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { OnboardingPage } from "./OnboardingPage";

interface AudiencePageProps {
  onSelect: (isChildMode: boolean) => void;
  onBack: () => void;
}

export function AudiencePage({
  onSelect,
  onBack,
}: AudiencePageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingPage pageNumber={1} onBack={onBack}>
      <EmptyState
        icon="cellphone"
        title={t("onboarding.audience.title")}
        message={t("onboarding.audience.message")}
      />
      <RowGroup>
        <Row
          leading={<IconTile icon="teddy-bear" size={56} />}
          label={t("onboarding.audience.child")}
          description={t("onboarding.audience.childDescription")}
          onPress={() => onSelect(true)}
        />
        <Row
          leading={<IconTile icon="account" size={56} />}
          label={t("onboarding.audience.adult")}
          description={t("onboarding.audience.adultDescription")}
          onPress={() => onSelect(false)}
        />
      </RowGroup>
    </OnboardingPage>
  );
}
