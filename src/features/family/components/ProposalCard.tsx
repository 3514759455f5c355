import { useNavigation } from "@react-navigation/native";
import { getOtherPartyId, type Proposal } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { placesAtom } from "../../../atoms/stateAtoms";
import { Banner } from "../../../components/Banner";
import { ButtonRow, type RowButton } from "../../../components/ButtonRow";
import { Card } from "../../../components/Card";
import { PLACE_KIND_ICONS } from "../../../components/icons";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import {
  getOwnMember,
  lacksConsent,
} from "../../../core/account/accountSelectors";
import { isDraftDestination } from "../../../core/account/applyAcceptedProposals";
import { getMemberName } from "../../../core/account/familyTexts";
import { hasQueuedCalls } from "../../../core/account/outbox";
import {
  acceptProposal,
  rejectProposal,
} from "../../../core/account/proposalService";
import { findHome } from "../../../core/places/placeSelectors";
import type { AppointmentDraft } from "../../../models/EncryptedContent";
import { formatSchedule } from "../../account/formatSchedule";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { PromptCard } from "./PromptCard";
import { QueuedNote } from "./QueuedNote";

function DraftRow({
  draft,
}: {
  draft: AppointmentDraft | undefined;
}): ReactElement {
  const { t } = useTranslation();
  if (!draft) {
    return <Row icon="lock-alert-outline" label={t("proposal.unreadable")} />;
  }
  const { name, address, kind } = draft.destination;
  return (
    <Row
      leading={<IconTile icon={PLACE_KIND_ICONS[kind]} />}
      label={draft.title}
      description={`${formatSchedule(t, draft)}\n${[name, address].filter(Boolean).join(", ")}`}
    />
  );
}

interface ProposalCardProps {
  /** Open or countered. */
  proposal: Proposal;
}

export function ProposalCard({ proposal }: ProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const account = useAtomValue(accountAtom);
  const home = findHome(useAtomValue(placesAtom));
  const { runQueuedAction, isRunning } = useAccountAction();
  const ownId = account.snapshot?.account.id;
  const name = getMemberName(t, account, getOtherPartyId(proposal, ownId));
  const draft = account.verified.drafts[proposal.id];
  const isOwnAppointment = proposal.toMemberId === ownId;
  const needsHome = isOwnAppointment && !home;

  const handleReject = () =>
    runQueuedAction(() => rejectProposal(runtime, proposal));
  const handleAccept = () =>
    runQueuedAction(
      () => acceptProposal(runtime, proposal),
      isOwnAppointment ? t("proposal.added") : t("family.sentTo", { name }),
    );
  const handleCounter = () =>
    navigation.navigate("Proposal", {
      memberId: proposal.authorId,
      proposalId: proposal.id,
    });

  function renderButtons(buttons: RowButton[]): ReactElement {
    return hasQueuedCalls(account, proposal.id) && !isRunning ? (
      <QueuedNote />
    ) : (
      <ButtonRow buttons={buttons} isDisabled={isRunning} />
    );
  }

  if (proposal.authorId === ownId) {
    return (
      <>
        <SectionLabel>{t("proposal.waiting", { name })}</SectionLabel>
        <Card style={styles.waitingCard}>
          <DraftRow draft={draft} />
          {renderButtons([
            {
              label: t("proposal.withdraw"),
              variant: "tonal",
              onPress: handleReject,
            },
          ])}
        </Card>
      </>
    );
  }
  const isAnswerable = draft !== undefined && !needsHome;
  // The appointment would start at home, so it would have no way to plan.
  const endsAtHome =
    isOwnAppointment && draft && home && isDraftDestination(home, draft);
  const agreementButtons: RowButton[] = [];
  if (isAnswerable && !endsAtHome) {
    agreementButtons.push({
      label: t("proposal.accept"),
      onPress: handleAccept,
    });
  }
  if (isAnswerable && !lacksConsent(getOwnMember(account))) {
    agreementButtons.push({
      label: t("proposal.counter"),
      variant: "surface",
      onPress: handleCounter,
    });
  }
  return (
    <PromptCard
      title={t(
        proposal.status === "open"
          ? "proposal.received.open"
          : "proposal.received.countered",
        { name },
      )}
      message={
        proposal.message && t("family.quote", { text: proposal.message })
      }
    >
      <RowGroup>
        <DraftRow draft={draft} />
      </RowGroup>
      {draft && needsHome && (
        <Banner
          tone="warning"
          icon="home-outline"
          message={t("proposal.needsHome")}
          action={{
            label: t("proposal.addHome"),
            onPress: () => navigation.navigate("PlaceEditor", { kind: "home" }),
          }}
        />
      )}
      {endsAtHome && (
        <Banner
          tone="warning"
          icon="home-outline"
          message={t("proposal.endsAtHome")}
        />
      )}
      {renderButtons([
        ...agreementButtons,
        {
          label: t("proposal.reject"),
          variant: "surface",
          onPress: handleReject,
        },
      ])}
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  waitingCard: { paddingTop: spacing.xs, gap: spacing.xs },
});
