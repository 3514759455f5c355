import { TZDate } from "@date-fns/tz";
import {
  type AgeGroup,
  getAgeGroupByYear,
  type Profile,
} from "@startklar/api-schema/account";

import { AccountError } from "../AccountError";
import type { AccountRecord } from "../store/records";

function getCalendarYear(now: Date): number {
  return new TZDate(now, "Europe/Berlin").getFullYear();
}

export function getAgeGroup(
  account: AccountRecord,
  isMarkedAsChild: boolean,
  now: Date,
): AgeGroup {
  if (!account.profile) {
    return { isAdult: false, isChild: false };
  }
  const { isAdult, isChild } = getAgeGroupByYear(
    account.profile.birthYear,
    getCalendarYear(now),
  );
  // An account without an email address came from a child's invite.
  return {
    isChild: isChild || isMarkedAsChild,
    isAdult: isAdult && !isMarkedAsChild && account.email !== null,
  };
}

export function validateBirthYear({ birthYear }: Profile, now: Date): void {
  if (birthYear > getCalendarYear(now)) {
    throw new AccountError(
      "invalid_request",
      `birthYear ${birthYear} is in the future`,
    );
  }
}

export function requireProfile(account: AccountRecord): Profile {
  if (!account.profile) {
    throw new AccountError(
      "profile_required",
      "The account has no display name and birth year yet",
    );
  }
  return account.profile;
}
