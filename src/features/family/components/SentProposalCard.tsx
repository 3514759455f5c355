import { getOtherPartyId, type Proposal } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Card } from "../../../components/Card";
import { SectionLabel } from "../../../components/SectionLabel";
import { getMemberName } from "../../../core/account/familyTexts";
import { rejectProposal } from "../../../core/account/proposalService";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { DecisionButtons } from "./DecisionButtons";
import { DraftRow } from "./DraftRow";

interface SentProposalCardProps {
  /** Unanswered, and written by the user. */
  proposal: Proposal;
}

export function SentProposalCard({
  proposal,
}: SentProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAtomValue(accountAtom);
  const { runQueuedAction, isRunning } = useAccountAction();
  const name = getMemberName(
    t,
    account,
    getOtherPartyId(proposal, proposal.authorId),
  );

  return (
    <>
      <SectionLabel>{t("proposal.waiting", { name })}</SectionLabel>
      <Card style={styles.card}>
        <DraftRow draft={account.verified.drafts[proposal.id]} />
        <DecisionButtons
          subjectId={proposal.id}
          isSending={isRunning}
          buttons={[
            {
              label: t("proposal.withdraw"),
              variant: "tonal",
              onPress: () =>
                runQueuedAction(() => rejectProposal(runtime, proposal)),
            },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
});
