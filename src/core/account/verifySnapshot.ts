import {
  getOtherPartyId,
  type Introduction,
  type SharedLocation,
} from "@startklar/api-schema/account";

import {
  type AccountSnapshot,
  INITIAL_ACCOUNT_STATE,
  type VerifiedContent,
} from "../../models/AccountState";
import {
  appointmentDraftSchema,
  introducedKeysSchema,
  sharedPositionSchema,
  sharedRouteSchema,
} from "../../models/EncryptedContent";
import { decryptFromMember } from "../crypto/familyMessages";
import { type Keyring, pinPublicKey } from "../crypto/keyring";
import {
  getIntroductionSubjectId,
  getLocationSubjectId,
  getProposalSubjectId,
  getRouteSubjectId,
} from "../crypto/subjectIds";
import { filterRecord } from "../state/records";
import { getTripKey } from "./accountSelectors";

function toRecord<Value>(
  entries: [key: string, value: Value | null][],
): Record<string, Value> {
  return Object.fromEntries(
    entries.filter((entry): entry is [string, Value] => entry[1] !== null),
  );
}

function pinIntroducedKeys(
  keyring: Keyring,
  { senderId, inviteId, envelope }: Introduction,
): Keyring {
  const publicKeys = decryptFromMember(
    keyring,
    { senderId, subjectId: getIntroductionSubjectId(inviteId), envelope },
    introducedKeysSchema,
  );
  return Object.entries(publicKeys ?? {}).reduce(
    (current, [memberId, publicKey]) =>
      pinPublicKey(current, memberId, publicKey, envelope.sentAtMs),
    keyring,
  );
}

/** Pins the keys that pinned members introduce, and forgets those of members who have left. */
export function updatePinnedKeys(
  keyring: Keyring,
  snapshot: AccountSnapshot,
  previousMemberIds: string[],
): Keyring {
  const updated = snapshot.introductions.reduce(pinIntroducedKeys, keyring);
  const formerMemberIds = previousMemberIds.filter(
    (memberId) => !snapshot.family?.members.some(({ id }) => id === memberId),
  );
  if (formerMemberIds.length === 0) {
    return updated;
  }
  const peers = filterRecord(
    updated.peers,
    (memberId) => !formerMemberIds.includes(memberId),
  );
  return { ...updated, peers };
}

export function decryptPositions(
  keyring: Keyring,
  locations: SharedLocation[],
): VerifiedContent["positions"] {
  return toRecord(
    locations.map((location) => {
      const { memberId: senderId, occurrenceId, envelope } = location;
      const subjectId = getLocationSubjectId(occurrenceId);
      const message = { senderId, subjectId, envelope };
      return [
        getTripKey(location),
        decryptFromMember(keyring, message, sharedPositionSchema),
      ];
    }),
  );
}

function decryptRoutes(
  keyring: Keyring,
  { sharedTrips }: AccountSnapshot,
): VerifiedContent["routes"] {
  return toRecord(
    sharedTrips.map((trip) => {
      const { memberId: senderId, occurrenceId, route: envelope } = trip;
      const subjectId = getRouteSubjectId(occurrenceId);
      return [
        getTripKey(trip),
        envelope &&
          decryptFromMember(
            keyring,
            { senderId, subjectId, envelope },
            sharedRouteSchema,
          ),
      ];
    }),
  );
}

function decryptDrafts(
  keyring: Keyring,
  { account, proposals }: AccountSnapshot,
): VerifiedContent["drafts"] {
  return toRecord(
    proposals.map((proposal) => {
      const message = {
        senderId: proposal.authorId,
        peerId: getOtherPartyId(proposal, account.id),
        subjectId: getProposalSubjectId(proposal),
        envelope: proposal.appointmentDraft,
      };
      return [
        proposal.id,
        decryptFromMember(keyring, message, appointmentDraftSchema),
      ];
    }),
  );
}

/** Compares the server's keys with the pinned ones, and decrypts what is authentic. */
export function verifySnapshot(
  keyring: Keyring | null,
  snapshot: AccountSnapshot,
): VerifiedContent {
  const members = snapshot.family?.members ?? [];
  const ownMember = members.find(({ id }) => id === snapshot.account.id);
  if (!keyring || ownMember?.publicKey !== keyring.publicKey) {
    return INITIAL_ACCOUNT_STATE.verified;
  }
  return {
    isDeviceEnrolled: true,
    unverifiedMemberIds: members
      .filter((member) => member !== ownMember)
      .filter(({ id, publicKey }) => keyring.peers[id]?.publicKey !== publicKey)
      .map(({ id }) => id),
    routes: decryptRoutes(keyring, snapshot),
    positions: decryptPositions(
      keyring,
      snapshot.sharedTrips.flatMap((trip) =>
        trip.location ? [{ ...trip, envelope: trip.location }] : [],
      ),
    ),
    drafts: decryptDrafts(keyring, snapshot),
  };
}
