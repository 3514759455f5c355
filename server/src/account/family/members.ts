import { randomUUID } from "node:crypto";

import { AccountError } from "../AccountError";
import { getAgeGroup, requireProfile } from "../accounts/ageGroup";
import type { CallerContext, RouteInput } from "../http/Handler";
import { enqueueStateChange } from "../push/pushMessages";
import { deleteOwnJoin, revokeInvites } from "./invites";
import {
  type FamilyMember,
  getAdminIds,
  getOtherMemberIds,
  requireAdmin,
  requireMember,
  requireMembership,
} from "./membership";
import { leaveFamily, removeFromFamily, withdrawConsent } from "./removal";

export async function createFamily(
  { db, now, caller: { account } }: CallerContext,
  { body }: RouteInput<"createFamily">,
): Promise<{ id: string }> {
  requireProfile(account);
  if (await db.members.get(account.id)) {
    throw new AccountError(
      "already_in_family",
      "The caller is already a member of a family",
    );
  }
  if (!getAgeGroup(account, false, now).isAdult) {
    throw new AccountError(
      "adult_required",
      "Only an adult can found a family",
    );
  }
  const familyId = randomUUID();
  await deleteOwnJoin(db, account.id);
  await db.members.save({
    id: account.id,
    familyId,
    role: "admin",
    isMarkedAsChild: false,
    publicKey: body.publicKey,
    consentGivenById: null,
    consentGivenAt: null,
    expiresAt: null,
  });
  return { id: familyId };
}

function validateAdmins(member: FamilyMember, members: FamilyMember[]): void {
  if (member.role === "admin" && !member.isAdult) {
    throw new AccountError("adult_required", "Only an adult can be an admin");
  }
  if (getAdminIds(members).length === 0) {
    throw new AccountError("last_admin", "A family needs at least one admin");
  }
}

export async function updateMember(
  context: CallerContext,
  { params, body }: RouteInput<"updateMember">,
): Promise<void> {
  const { db } = context;
  const membership = await requireMembership(context);
  const member = requireMember(membership, params.id);
  requireAdmin(membership);
  await db.members.update(
    { id: member.id },
    {
      role: body.role ?? member.role,
      isMarkedAsChild: body.isChild ?? member.isMarkedAsChild,
    },
  );

  // A violation rolls the update back.
  const updated = await requireMembership(context);
  const updatedMember = requireMember(updated, member.id);
  validateAdmins(updatedMember, updated.members);
  if (updatedMember.isChild !== member.isChild) {
    await withdrawConsent(db, updatedMember);
  }
  if (updatedMember.role !== "admin" && member.role === "admin") {
    await revokeInvites(context, { creatorId: member.id });
  }
  await enqueueStateChange(context, getOtherMemberIds(membership));
}

export async function updateConsent(
  context: CallerContext,
  { params, body }: RouteInput<"updateConsent">,
): Promise<void> {
  const membership = await requireMembership(context);
  const member = requireMember(membership, params.id);
  requireAdmin(membership);
  if (!member.isChild) {
    throw new AccountError(
      "child_required",
      `Member ${member.id} needs no consent`,
    );
  }
  if (body.consentGiven) {
    await context.db.members.update(
      { id: member.id },
      { consentGivenById: membership.self.id, consentGivenAt: context.now },
    );
  } else {
    await withdrawConsent(context.db, member);
  }
  await enqueueStateChange(context, getOtherMemberIds(membership));
}

export async function removeMember(
  context: CallerContext,
  { params }: RouteInput<"removeMember">,
): Promise<void> {
  const membership = await requireMembership(context);
  const member = requireMember(membership, params.id);
  // By leaving, a child would escape the admins' answer to a can't-go request.
  if (member.id === membership.self.id && !member.isChild) {
    return leaveFamily(context, member.id);
  }
  requireAdmin(membership);
  return removeFromFamily(context, member.id);
}
