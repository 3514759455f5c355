import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

import { normalizeIP } from "@fastify/rate-limit";
import { addMinutes } from "date-fns/addMinutes";

import { MINUTE_MS } from "../../shared/timeUnits";
import { AccountError } from "../AccountError";
import { createAccount } from "../accounts/accounts";
import { computeSha256 } from "../hashing";
import type { RequestContext, RouteInput } from "../http/Handler";
import { enforceRateLimit } from "../rateLimits";
import type { Database } from "../store/AccountStore";
import { buildCodeMail, CODE_LIFETIME_MIN, type CodeRequest } from "./codeMail";
import { toAsciiAddress } from "./emailAddress";
import { createSession } from "./sessions";

const MAX_ATTEMPT_COUNT = 5;

type SignInContext = Pick<
  RequestContext,
  "dependencies" | "now" | "clientAddress"
>;

/** A slow hash, so that trying all million codes against a leaked row outlasts the code. */
function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);
}

function buildInvalidCodeError(): AccountError {
  return new AccountError("invalid_code", "The code is wrong, used or expired");
}

/** Never reads the accounts, so neither the answer nor its timing shows whether the address is known. */
export async function sendSignInCode(
  { dependencies: { store, mailer }, now, clientAddress }: SignInContext,
  request: CodeRequest,
): Promise<void> {
  await enforceRateLimit(store, "codesPerClient", normalizeIP(clientAddress));
  await enforceRateLimit(store, "codesPerAddressAndHour", request.email);
  await enforceRateLimit(store, "codesPerAddressAndDay", request.email);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const salt = randomBytes(16).toString("hex");
  await store.signInCodes.save({
    id: computeSha256(request.email),
    salt,
    codeHash: (await hashCode(code, salt)).toString("hex"),
    expiresAt: addMinutes(now, CODE_LIFETIME_MIN),
  });
  try {
    await mailer.sendMail(buildCodeMail(request, code));
  } catch (error) {
    // An SMTP server's reply can quote the address, which must stay out of the log.
    const reason = String(error).replace(/\S+@\S+/g, "<address>");
    throw new AccountError(
      "service_unavailable",
      "The mail could not be sent",
      new Error(reason),
    );
  }
}

/** Checks the code, then uses it up and runs `onRedeemed` in one transaction. */
export async function redeemSignInCode<Result>(
  { dependencies: { store }, clientAddress }: SignInContext,
  { email, code }: { email: string; code: string },
  onRedeemed: (db: Database) => Promise<Result>,
): Promise<Result> {
  await enforceRateLimit(
    store,
    "verificationsPerClient",
    normalizeIP(clientAddress),
  );
  const record = await store.signInCodes.get(computeSha256(email));
  if (!record) {
    throw buildInvalidCodeError();
  }
  // Counted before the comparison, so concurrent guesses cannot exceed the limit.
  const attemptCount = await store.incrementCounter(
    record.salt,
    CODE_LIFETIME_MIN * MINUTE_MS,
  );
  const expectedHash = Buffer.from(record.codeHash, "hex");
  if (
    attemptCount > MAX_ATTEMPT_COUNT ||
    !timingSafeEqual(await hashCode(code, record.salt), expectedHash)
  ) {
    throw buildInvalidCodeError();
  }
  return store.runTransaction(async (db) => {
    if ((await db.signInCodes.get(record.id))?.salt !== record.salt) {
      throw buildInvalidCodeError();
    }
    await db.signInCodes.delete({ id: record.id });
    return onRedeemed(db);
  });
}

export async function requestCode(
  context: SignInContext,
  { body }: RouteInput<"requestCode">,
): Promise<Record<string, never>> {
  const email = toAsciiAddress(body.email);
  await sendSignInCode(context, { ...body, email, purpose: "signIn" });
  return {};
}

export async function verifyCode(
  context: SignInContext,
  { body }: RouteInput<"verifyCode">,
): Promise<{ token: string }> {
  const email = toAsciiAddress(body.email);
  return redeemSignInCode(context, { ...body, email }, async (db) => {
    const [existingAccount] = await db.accounts.find({ email });
    const account =
      existingAccount ??
      (await createAccount(db, { email, profile: null, expiresAt: null }));
    const { token } = await createSession({ db, now: context.now }, account.id);
    return { token };
  });
}
