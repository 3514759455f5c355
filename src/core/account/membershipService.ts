import type { Profile, Role } from "@startklar/api-schema/account";

import { pinPublicKey, updateKeyring } from "../crypto/keyring";
import { computeMac } from "../crypto/mac";
import type { AppContext } from "../state/Reconciler";
import { omitKey } from "../state/records";
import { AccountActionError } from "./AccountActionError";
import { getOwnMember } from "./accountSelectors";
import { callAccountApi } from "./callAccountApi";
import type { InviteTicket } from "./inviteLink";
import { endSession, startSession } from "./sessionService";
import { refreshAccount, submitCall, type SubmitOutcome } from "./syncService";

export async function createFamily(context: AppContext): Promise<void> {
  const { publicKey } = await updateKeyring(
    context.dependencies,
    (keyring) => keyring,
  );
  await callAccountApi(context, "createFamily", { body: { publicKey } });
  await refreshAccount(context);
}

/** `profile` is for a child's invite without a session. The inviter still has to confirm. */
export async function joinFamily(
  context: AppContext,
  { inviteId, inviterId, inviterPublicKey, secret }: InviteTicket,
  profile?: Profile,
): Promise<void> {
  const { dependencies, dispatcher } = context;
  // Otherwise opening a link could replace the pinned key of a member.
  if (dispatcher.getState().account.verified.isDeviceEnrolled) {
    throw new AccountActionError("already_in_family");
  }
  // The inviter is pinned first, so that a lost response cannot leave a member without keys.
  const { publicKey } = await updateKeyring(dependencies, (keyring) => {
    const peers = omitKey(keyring.peers, inviterId);
    return pinPublicKey({ ...keyring, peers }, inviterId, inviterPublicKey, 0);
  });
  const proof = computeMac(secret, [inviteId, publicKey]);
  const { token } = await callAccountApi(context, "joinFamily", {
    body: { inviteId, publicKey, proof, profile },
  });
  await (token ? startSession(context, token) : refreshAccount(context));
}

/** An account without an email address exists only for its family, so its session ends too. */
async function finishLeaving(context: AppContext): Promise<void> {
  const { snapshot } = context.dispatcher.getState().account;
  await (snapshot?.account.email
    ? refreshAccount(context)
    : endSession(context));
}

export async function cancelJoin(context: AppContext): Promise<void> {
  await callAccountApi(context, "cancelJoin", {});
  await finishLeaving(context);
}

/** With the user's own ID, leaves the family. */
export async function removeMember(
  context: AppContext,
  id: string,
): Promise<void> {
  const isLeaving =
    getOwnMember(context.dispatcher.getState().account)?.id === id;
  await callAccountApi(context, "removeMember", { params: { id } });
  await (isLeaving ? finishLeaving(context) : refreshAccount(context));
}

export async function updateMember(
  context: AppContext,
  id: string,
  changes: { role?: Role; isChild?: boolean },
): Promise<void> {
  await callAccountApi(context, "updateMember", {
    params: { id },
    body: changes,
  });
  await refreshAccount(context);
}

/** Giving consent includes the declaration of parental responsibility. */
export function updateConsent(
  context: AppContext,
  childId: string,
  consentGiven: boolean,
): Promise<SubmitOutcome> {
  return submitCall(context, {
    name: "updateConsent",
    subjectId: childId,
    input: {
      params: { id: childId },
      body: consentGiven
        ? { consentGiven, declaresParentalResponsibility: true }
        : { consentGiven },
    },
  });
}
