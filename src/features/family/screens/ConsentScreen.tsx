import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { CheckboxRow } from "../../../components/CheckboxRow";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { getMemberName } from "../../../core/account/familyTexts";
import { updateConsent } from "../../../core/account/membershipService";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { FormHeading } from "../../account/components/FormHeading";
import { useAccountAction } from "../../account/hooks/useAccountAction";

const TERMS = [
  { name: "what", icon: "eye-outline" },
  { name: "when", icon: "clock-outline" },
  { name: "encryption", icon: "lock-outline" },
  { name: "withdrawal", icon: "undo-variant" },
] as const;

export function ConsentScreen({
  navigation,
  route,
}: ScreenProps<"Consent">): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { memberId } = route.params;
  const name = getMemberName(t, useAtomValue(accountAtom), memberId);
  const { runQueuedAction, isRunning } = useAccountAction();
  const [isDeclared, setIsDeclared] = useState(false);

  async function giveConsent(): Promise<void> {
    if (
      await runQueuedAction(
        () => updateConsent(runtime, memberId, true),
        t("consent.done", { name }),
      )
    ) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t("consent.title")}
      leading="close"
      isFooterRaised
      footer={
        <>
          <CheckboxRow
            label={t("consent.declaration", { name })}
            value={isDeclared}
            onChange={setIsDeclared}
          />
          <Button
            label={t("consent.give")}
            isDisabled={!isDeclared}
            isLoading={isRunning}
            onPress={giveConsent}
          />
        </>
      }
    >
      <FormHeading
        icon="shield-account-outline"
        title={t("consent.prompt.title", { name })}
      />
      <RowGroup>
        {TERMS.map((term) => (
          <Row
            key={term.name}
            icon={term.icon}
            label={t(`consent.${term.name}`, { name })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
