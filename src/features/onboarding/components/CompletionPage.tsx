import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { OnboardingPage, PAGE_COUNT } from "./OnboardingPage";

interface CompletionPageProps {
  onComplete: () => void;
  onBack: () => void;
}

export function CompletionPage({
  onComplete,
  onBack,
}: CompletionPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      pageNumber={PAGE_COUNT}
      onBack={onBack}
      footer={
        <Button
          label={t("onboarding.completion.action")}
          onPress={onComplete}
        />
      }
    >
      <EmptyState
        icon="check-bold"
        title={t("onboarding.completion.title")}
        message={t("onboarding.completion.message")}
      />
    </OnboardingPage>
  );
}
