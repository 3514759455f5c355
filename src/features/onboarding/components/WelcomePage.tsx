import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";

const BENEFITS = [
  { key: "plans", icon: "bus-clock" },
  { key: "rings", icon: "run-fast" },
  { key: "private", icon: "shield-check" },
] as const;

interface WelcomePageProps {
  onStart: () => void;
}

export function WelcomePage({ onStart }: WelcomePageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button label={t("onboarding.welcome.start")} onPress={onStart} />
      }
    >
      <EmptyState
        icon="alarm"
        sideIcons={["home", "school"]}
        title={t("onboarding.welcome.title")}
        message={t("onboarding.welcome.message")}
      >
        <RowGroup>
          {BENEFITS.map(({ key, icon }) => (
            <Row
              key={key}
              leading={<IconTile icon={icon} />}
              label={t(`onboarding.welcome.${key}`)}
            />
          ))}
        </RowGroup>
      </EmptyState>
    </Screen>
  );
}
