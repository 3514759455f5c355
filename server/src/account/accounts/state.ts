import type { AccountState } from "@startklar/api-schema/account";

import { toUnicodeAddress } from "../auth/emailAddress";
import { listIntroductions } from "../family/confirmation";
import { listInvites } from "../family/invites";
import { findOwnJoin } from "../family/joins";
import { findMembership, toMemberResponse } from "../family/membership";
import type { CallerContext } from "../http/Handler";
import { listCantGoRequests } from "../messages/cantGoRequests";
import { listNudges } from "../messages/nudges";
import { listProposals } from "../messages/proposals";
import { findOwnSubscription, findPlus } from "../plus/entitlement";
import { listSharedTrips } from "../sharing/locations";
import { listNotices } from "../sharing/notices";
import { listOwnShares } from "../sharing/shares";
import { getAgeGroup } from "./ageGroup";

export async function getState(context: CallerContext): Promise<AccountState> {
  const { db, now } = context;
  const { account } = context.caller;
  const membership = await findMembership(context, account.id);
  return {
    serverTime: now.toISOString(),
    account: {
      id: account.id,
      email: account.email && toUnicodeAddress(account.email),
      profile: account.profile,
      storeAccountToken: account.storeAccountToken,
      ...getAgeGroup(account, membership?.self.isMarkedAsChild ?? false, now),
    },
    subscription: await findOwnSubscription(context, account.id),
    plus: await findPlus(db, account.id),
    family: membership && {
      id: membership.self.familyId,
      members: membership.members.map(toMemberResponse),
    },
    ownJoin: await findOwnJoin(context),
    ...(await listInvites(db, account.id)),
    introductions: await listIntroductions(db, account.id),
    ownShares: await listOwnShares(db, account.id),
    sharedTrips: membership ? await listSharedTrips(db, membership) : [],
    cantGoRequests: membership ? await listCantGoRequests(db, membership) : [],
    proposals: await listProposals(db, account.id),
    nudges: await listNudges(db, account.id),
    notices: await listNotices(db, account.id),
  };
}
