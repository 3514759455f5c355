import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { hasPlusAtom } from "../../../atoms/stateAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { ButtonRow } from "../../../components/ButtonRow";
import { Footnote } from "../../../components/Footnote";
import { PlusLockedCard } from "../../../components/PlusLockedCard";
import {
  getMembers,
  getOwnMember,
  getTripKey,
  getVisibleTrips,
  isLiveTrip,
  isProposalOpen,
  lacksConsent,
} from "../../../core/account/accountSelectors";
import { refreshPositions } from "../../../core/account/syncService";
import { SECOND_MS } from "../../../core/time/units";
import type { AccountSnapshot } from "../../../models/AccountState";
import { PlusEndingBanner } from "../../account/components/PlusEndingBanner";
import { usePolling } from "../../account/hooks/usePolling";
import { ConsentPromptCard } from "./ConsentPromptCard";
import { JoinRequestCard } from "./JoinRequestCard";
import { MemberList } from "./MemberList";
import { NewsList } from "./NewsList";
import { NudgeBanner } from "./NudgeBanner";
import { PromptCard } from "./PromptCard";
import { ReceivedProposalCard } from "./ReceivedProposalCard";
import { SentProposalCard } from "./SentProposalCard";
import { SharedTripCard } from "./SharedTripCard";

const POSITION_POLL_INTERVAL_MS = 5 * SECOND_MS;

interface FamilyOverviewProps {
  snapshot: AccountSnapshot;
}

/** The most urgent things come first: join requests, running trips, then the rest. */
export function FamilyOverview({
  snapshot,
}: FamilyOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAtomValue(accountAtom);
  const hasPlus = useAtomValue(hasPlusAtom);
  const trips = getVisibleTrips(account, useAtomValue(currentMinuteMsAtom));
  usePolling(
    refreshPositions,
    POSITION_POLL_INTERVAL_MS,
    trips.some(isLiveTrip),
  );

  const members = getMembers(account);
  const isAdmin = getOwnMember(account)?.role === "admin";
  const childrenWithoutConsent = members.filter(
    (member) => isAdmin && lacksConsent(member),
  );
  const proposals = snapshot.proposals.filter(isProposalOpen);
  const isAlone = members.length === 1 && snapshot.pendingJoins.length === 0;

  return (
    <>
      <NudgeBanner />
      {snapshot.pendingJoins.map((join) => (
        <JoinRequestCard key={join.inviteId} join={join} />
      ))}
      {trips.map((trip) => (
        <SharedTripCard key={getTripKey(trip)} trip={trip} />
      ))}
      {childrenWithoutConsent.map((child) => (
        <ConsentPromptCard key={child.id} child={child} />
      ))}
      {proposals
        .filter(({ authorId }) => authorId !== snapshot.account.id)
        .map((proposal) => (
          <ReceivedProposalCard key={proposal.id} proposal={proposal} />
        ))}
      {isAlone && (
        <PromptCard
          title={t("family.alone.title")}
          message={t("family.alone.message")}
        >
          <ButtonRow
            buttons={[
              {
                label: t("family.invite"),
                icon: "account-plus-outline",
                onPress: () => navigation.navigate("Invite"),
              },
            ]}
          />
        </PromptCard>
      )}
      <PlusEndingBanner />
      {!hasPlus && (
        <PlusLockedCard
          title={t("family.locked.title")}
          message={t(
            isAdmin && members.some(({ isChild }) => isChild)
              ? "family.locked.childrenMessage"
              : "family.locked.message",
          )}
          onShowPlus={() =>
            navigation.navigate("Paywall", { feature: "family" })
          }
        />
      )}
      <NewsList />
      {proposals
        .filter(({ authorId }) => authorId === snapshot.account.id)
        .map((proposal) => (
          <SentProposalCard key={proposal.id} proposal={proposal} />
        ))}
      <MemberList />
      {members.length > 1 && hasPlus && (
        <Footnote icon="gesture-tap">{t("family.memberHint")}</Footnote>
      )}
      <Footnote icon="shield-check-outline">{t("family.privacy")}</Footnote>
    </>
  );
}
