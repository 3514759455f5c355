import {
  type AgeGroup,
  MAX_FAMILY_SIZE,
  type Member,
  type Profile,
} from "@startklar/api-schema/account";

import { AccountError } from "../AccountError";
import { getAgeGroup, requireProfile } from "../accounts/ageGroup";
import type { CallerContext, TransactionContext } from "../http/Handler";
import type { MemberRecord } from "../store/records";

export interface FamilyMember extends MemberRecord, AgeGroup, Profile {
  hasEmail: boolean;
}

/** A family from one member's point of view. `members` is in order of joining and includes `self`. */
export interface Membership {
  self: FamilyMember;
  members: FamilyMember[];
}

export function getIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

export function getOtherMemberIds({ self, members }: Membership): string[] {
  return getIds(members).filter((id) => id !== self.id);
}

export function getAdminIds(members: FamilyMember[]): string[] {
  return getIds(members.filter((member) => member.role === "admin"));
}

export async function findMembership(
  { db, now }: TransactionContext,
  accountId: string,
): Promise<Membership | null> {
  const ownRecord = await db.members.get(accountId);
  if (!ownRecord) {
    return null;
  }
  const records = await db.members.find({ familyId: ownRecord.familyId });
  const accounts = await db.accounts.find({ id: getIds(records) });
  const toFamilyMember = (record: MemberRecord): FamilyMember => {
    const [account] = accounts.filter(({ id }) => id === record.id);
    return {
      ...record,
      ...requireProfile(account),
      ...getAgeGroup(account, record.isMarkedAsChild, now),
      hasEmail: account.email !== null,
    };
  };
  return {
    self: toFamilyMember(ownRecord),
    members: records.map(toFamilyMember),
  };
}

export async function requireMembership(
  context: CallerContext,
): Promise<Membership> {
  const membership = await findMembership(context, context.caller.account.id);
  if (!membership) {
    throw new AccountError(
      "family_required",
      "The caller is not a member of a family",
    );
  }
  return membership;
}

export function requireAdmin({ self }: Membership): void {
  if (self.role !== "admin") {
    throw new AccountError(
      "admin_required",
      "The caller is not an admin of the family",
    );
  }
}

export function requireConsent({ self }: Membership): void {
  if (self.isChild && !self.consentGivenById) {
    throw new AccountError("adult_consent_required", "adult consent needed");
  }
}

export function requireCapacity({ members }: Membership): void {
  if (members.length >= MAX_FAMILY_SIZE) {
    throw new AccountError(
      "family_full",
      `A family has at most ${MAX_FAMILY_SIZE} members`,
    );
  }
}

export function requireMember(
  { members }: Membership,
  memberId: string,
): FamilyMember {
  const member = members.find(({ id }) => id === memberId);
  if (!member) {
    throw new AccountError(
      "not_found",
      `No member ${memberId} in the caller's family`,
    );
  }
  return member;
}

export function requireOtherMember(
  membership: Membership,
  memberId: string,
): FamilyMember {
  if (memberId === membership.self.id) {
    throw new AccountError(
      "invalid_request",
      `Member ${memberId} is the caller`,
    );
  }
  return requireMember(membership, memberId);
}

export function toMemberResponse(member: FamilyMember): Member {
  const { consentGivenById: givenById, consentGivenAt: givenAt } = member;
  const consent =
    givenById && givenAt ? { givenById, givenAt: givenAt.toISOString() } : null;
  return { ...member, consent };
}
