import { randomUUID } from "node:crypto";

import { AccountError } from "../AccountError";
import { eraseAccount, leaveFamily } from "../family/removal";
import type {
  CallerContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import type { Database } from "../store/AccountStore";
import type { AccountRecord } from "../store/records";
import { validateBirthYear } from "./ageGroup";

export async function createAccount(
  db: Database,
  fields: Pick<AccountRecord, "email" | "profile" | "expiresAt">,
): Promise<AccountRecord> {
  const account = {
    id: randomUUID(),
    storeAccountToken: randomUUID(),
    ...fields,
  };
  await db.accounts.save(account);
  return account;
}

async function isInOrJoiningFamily(
  db: Database,
  accountId: string,
): Promise<boolean> {
  const joins = await db.joins.find({ accountId });
  return (
    joins.some((join) => !join.isRejected) ||
    (await db.members.get(accountId)) !== undefined
  );
}

export async function updateProfile(
  { db, now, caller: { account } }: CallerContext,
  { body }: RouteInput<"updateProfile">,
): Promise<void> {
  validateBirthYear(body, now);
  const changesBirthYear = body.birthYear !== account.profile?.birthYear;
  if (changesBirthYear && (await isInOrJoiningFamily(db, account.id))) {
    throw new AccountError(
      "birth_year_locked",
      "birthYear cannot change while the account is in or joining a family",
    );
  }
  await db.accounts.update({ id: account.id }, { profile: body });
}

export async function deleteAccount(
  context: TransactionContext,
  accountId: string,
): Promise<void> {
  await leaveFamily(context, accountId);
  await eraseAccount(context.db, accountId);
}

export function deleteOwnAccount(context: CallerContext): Promise<void> {
  return deleteAccount(context, context.caller.account.id);
}
