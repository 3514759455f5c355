import { useNavigation } from "@react-navigation/native";
import type { Member } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { ButtonRow } from "../../../components/ButtonRow";
import { hasQueuedCalls } from "../../../core/account/outbox";
import { PromptCard } from "./PromptCard";
import { QueuedNote } from "./QueuedNote";

interface ConsentPromptCardProps {
  child: Member;
}

export function ConsentPromptCard({
  child,
}: ConsentPromptCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAtomValue(accountAtom);
  const openConsent = () =>
    navigation.navigate("Consent", { memberId: child.id });

  return (
    <PromptCard
      title={t("consent.prompt.title", { name: child.displayName })}
      message={t("consent.prompt.message")}
    >
      {hasQueuedCalls(account, child.id) ? (
        <QueuedNote />
      ) : (
        <ButtonRow
          buttons={[
            { label: t("consent.prompt.action"), onPress: openConsent },
          ]}
        />
      )}
    </PromptCard>
  );
}
