import { useNavigation } from "@react-navigation/native";
import type { Member } from "@startklar/api-schema/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DecisionButtons } from "./DecisionButtons";
import { PromptCard } from "./PromptCard";

interface ConsentPromptCardProps {
  child: Member;
}

export function ConsentPromptCard({
  child,
}: ConsentPromptCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openConsent = () =>
    navigation.navigate("Consent", { memberId: child.id });

  return (
    <PromptCard
      title={t("consent.prompt.title", { name: child.displayName })}
      message={t("consent.prompt.message")}
    >
      <DecisionButtons
        subjectId={child.id}
        buttons={[{ label: t("consent.prompt.action"), onPress: openConsent }]}
      />
    </PromptCard>
  );
}
