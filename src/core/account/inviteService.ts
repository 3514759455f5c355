import type {
  Envelope,
  InviteRequest,
  PendingJoin,
} from "@startklar/api-schema/account";

import { createSecret } from "../crypto/keyAgreement";
import { type Keyring, pinPublicKey, updateKeyring } from "../crypto/keyring";
import { isValidMac } from "../crypto/mac";
import { getIntroductionSubjectId } from "../crypto/subjectIds";
import type { AppContext } from "../state/Reconciler";
import { filterRecord } from "../state/records";
import { AccountActionError } from "./AccountActionError";
import { findMember, getOtherMembers, getOwnMember } from "./accountSelectors";
import { callAccountApi } from "./callAccountApi";
import { encryptContent } from "./encryptContent";
import { formatInviteLink } from "./inviteLink";
import { refreshAccount } from "./syncService";

export interface CreatedInvite {
  id: string;
  link: string;
}

export async function createInvite(
  context: AppContext,
  request: InviteRequest,
): Promise<CreatedInvite> {
  const { dependencies, dispatcher } = context;
  const { account } = dispatcher.getState();
  const inviter = getOwnMember(account);
  if (!inviter || !account.verified.isDeviceEnrolled) {
    throw new AccountActionError("device_not_enrolled");
  }
  const { id, kind, replacedMemberId, expiresAt } = await callAccountApi(
    context,
    "createInvite",
    { body: request },
  );
  const secret = createSecret(dependencies.random);
  const expiresAtMs = Date.parse(expiresAt);
  const nowMs = dependencies.clock.getNowMs();
  const { publicKey } = await updateKeyring(dependencies, (keyring) => ({
    ...keyring,
    invites: {
      ...filterRecord(keyring.invites, (_id, open) => nowMs < open.expiresAtMs),
      [id]: {
        secret,
        replacedMemberId:
          request.kind === "replacement" ? request.memberId : null,
        expiresAtMs,
      },
    },
  }));
  await refreshAccount(context);
  const link = formatInviteLink(dependencies.inviteLinkOrigin, {
    inviteId: id,
    kind:
      findMember(account, replacedMemberId)?.hasEmail === false
        ? "device"
        : kind,
    inviterId: inviter.id,
    inviterPublicKey: publicKey,
    secret,
  });
  return { id, link };
}

/** Also rejects the invite's pending join. */
export async function revokeInvite(
  context: AppContext,
  id: string,
): Promise<void> {
  await callAccountApi(context, "revokeInvite", { params: { id } });
  await refreshAccount(context);
}

/** The newcomer holds the invite's secret, and takes no member's identity but the invited one's. */
function isAuthenticJoin(
  keyring: Keyring,
  { inviteId, memberId, publicKey, proof }: PendingJoin,
  isExistingMember: boolean,
): boolean {
  const invite = keyring.invites[inviteId];
  return (
    invite !== undefined &&
    isValidMac(invite.secret, [inviteId, publicKey], proof) &&
    invite.replacedMemberId === (isExistingMember ? memberId : null)
  );
}

/** Tells the newcomer the pinned keys of the others, and the others the newcomer's. */
async function buildIntroductions(
  context: AppContext,
  keyring: Keyring,
  join: PendingJoin,
): Promise<Envelope[]> {
  const subjectId = getIntroductionSubjectId(join.inviteId);
  const otherIds = getOtherMembers(context.dispatcher.getState().account)
    .map(({ id }) => id)
    .filter((id) => id !== join.memberId);
  const otherPublicKeys = Object.fromEntries(
    otherIds.map((id) => [id, keyring.peers[id]?.publicKey]),
  );
  return [
    ...(await encryptContent(context, {
      subjectId,
      recipientIds: [join.memberId],
      content: otherPublicKeys,
    })),
    ...(await encryptContent(context, {
      subjectId,
      recipientIds: otherIds,
      content: { [join.memberId]: join.publicKey },
    })),
  ];
}

export async function confirmJoin(
  context: AppContext,
  join: PendingJoin,
  isChild: boolean,
): Promise<void> {
  const { dependencies, dispatcher } = context;
  // The introductions must cover the family's current members.
  await refreshAccount(context);
  const existingMember = findMember(
    dispatcher.getState().account,
    join.memberId,
  );
  const keyring = await updateKeyring(dependencies, (current) => {
    if (!isAuthenticJoin(current, join, existingMember !== undefined)) {
      throw new AccountActionError("join_not_authentic");
    }
    const nowMs = dependencies.clock.getNowMs();
    return pinPublicKey(current, join.memberId, join.publicKey, nowMs);
  });
  await callAccountApi(context, "confirmJoin", {
    params: { id: join.inviteId },
    body: {
      isChild,
      introductions: await buildIntroductions(context, keyring, join),
    },
  });
  await refreshAccount(context);
}
