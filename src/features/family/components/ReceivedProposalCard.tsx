import { useNavigation } from "@react-navigation/native";
import type { Proposal } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { placesAtom } from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import type { RowButton } from "../../../components/ButtonRow";
import { RowGroup } from "../../../components/RowGroup";
import {
  getOwnMember,
  lacksConsent,
} from "../../../core/account/accountSelectors";
import { isDraftDestination } from "../../../core/account/applyAcceptedProposals";
import { getMemberName } from "../../../core/account/familyTexts";
import {
  acceptProposal,
  rejectProposal,
} from "../../../core/account/proposalService";
import { findHome } from "../../../core/places/placeSelectors";
import type { AppointmentDraft } from "../../../models/EncryptedContent";
import type { Place } from "../../../models/Place";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { DecisionButtons } from "./DecisionButtons";
import { DraftRow } from "./DraftRow";
import { PromptCard } from "./PromptCard";

/** Why `draft` cannot be accepted, or null. `places` is null if the appointment would be the other party's. */
function getDraftProblem(
  draft: AppointmentDraft,
  places: Place[] | null,
  today: string,
): "isPast" | "needsHome" | "endsAtHome" | null {
  if (draft.oneOffDate !== null && draft.oneOffDate < today) {
    return "isPast";
  }
  if (!places) {
    return null;
  }
  const home = findHome(places);
  if (!home) {
    return "needsHome";
  }
  return isDraftDestination(home, draft) ? "endsAtHome" : null;
}

interface ReceivedProposalCardProps {
  /** Unanswered, and written by the other party. */
  proposal: Proposal;
}

export function ReceivedProposalCard({
  proposal,
}: ReceivedProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const account = useAtomValue(accountAtom);
  const places = useAtomValue(placesAtom);
  const today = useAtomValue(todayAtom);
  const { runQueuedAction, isRunning } = useAccountAction();
  const { id, authorId, toMemberId, status, message } = proposal;
  const name = getMemberName(t, account, authorId);
  const draft = account.verified.drafts[id];
  const isOwnAppointment = toMemberId !== authorId;
  const problem =
    draft && getDraftProblem(draft, isOwnAppointment ? places : null, today);

  const buttons: RowButton[] = [];
  if (draft && !problem) {
    const sentText = isOwnAppointment
      ? t("proposal.added")
      : t("family.sentTo", { name });
    buttons.push({
      label: t("proposal.accept"),
      onPress: () =>
        runQueuedAction(() => acceptProposal(runtime, proposal), sentText),
    });
  }
  if (
    draft &&
    problem !== "needsHome" &&
    !lacksConsent(getOwnMember(account))
  ) {
    buttons.push({
      label: t("proposal.counter"),
      variant: "surface",
      onPress: () =>
        navigation.navigate("Proposal", { memberId: authorId, proposalId: id }),
    });
  }
  buttons.push({
    label: t("proposal.reject"),
    variant: "surface",
    onPress: () => runQueuedAction(() => rejectProposal(runtime, proposal)),
  });
  const addHomeAction = {
    label: t("proposal.addHome"),
    onPress: () => navigation.navigate("PlaceEditor", { kind: "home" }),
  };

  return (
    <PromptCard
      title={t(
        status === "open"
          ? "proposal.received.open"
          : "proposal.received.countered",
        { name },
      )}
      message={message && t("family.quote", { text: message })}
    >
      <RowGroup>
        <DraftRow draft={draft} />
      </RowGroup>
      {problem && (
        <Banner
          tone="warning"
          icon={
            problem === "isPast" ? "calendar-remove-outline" : "home-outline"
          }
          message={t(`proposal.${problem}`)}
          action={problem === "needsHome" ? addHomeAction : undefined}
        />
      )}
      <DecisionButtons subjectId={id} buttons={buttons} isSending={isRunning} />
    </PromptCard>
  );
}
