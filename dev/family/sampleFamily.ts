import type { InviteRequest, Profile } from "@startklar/api-schema/account";

import { submitReceipt } from "../../src/core/account/billingService";
import { parseInviteLink } from "../../src/core/account/inviteLink";
import {
  confirmJoin,
  createInvite,
} from "../../src/core/account/inviteService";
import {
  createFamily,
  joinFamily,
  updateConsent,
} from "../../src/core/account/membershipService";
import {
  requestSignInCode,
  signIn,
  updateProfile,
} from "../../src/core/account/sessionService";
import type { Runtime } from "../../src/core/state/createRuntime";
import {
  buildFakeReceipt,
  type FakePurchaseKind,
} from "../account/fakeReceipt";

// Everything here goes through the app's services and the real routes. It also runs in the browser.

/** Reads the sign-in code from the latest mail to an address. */
export type CodeReader = (email: string) => string | Promise<string>;

export const SAMPLE_PROFILES = {
  mother: { displayName: "Mama", birthYear: 1986 },
  father: { displayName: "Papa", birthYear: 1984 },
  daughter: { displayName: "Mia", birthYear: 2015 },
  son: { displayName: "Jonas", birthYear: 2017 },
} satisfies Record<string, Profile>;

function getSnapshot({ dispatcher }: Runtime) {
  const { snapshot } = dispatcher.getState().account;
  if (!snapshot) {
    throw new Error("The device is not signed in");
  }
  return snapshot;
}

export function getMemberId(runtime: Runtime): string {
  return getSnapshot(runtime).account.id;
}

/** Creates an account under a new address. */
export async function signUp(
  runtime: Runtime,
  readCode: CodeReader,
  profile: Profile = SAMPLE_PROFILES.mother,
): Promise<void> {
  const email = `${profile.displayName.toLowerCase()}.${crypto.randomUUID().slice(0, 6)}@example.org`;
  await requestSignInCode(runtime, email);
  await signIn(runtime, email, await readCode(email));
  await updateProfile(runtime, profile);
}

/** Signs up if necessary and submits a receipt. The kind `expired` ends Plus again. */
export async function grantPlus(
  runtime: Runtime,
  readCode: CodeReader,
  kind: FakePurchaseKind = "active",
): Promise<void> {
  if (!runtime.dispatcher.getState().account.sessionId) {
    await signUp(runtime, readCode);
  }
  const { storeAccountToken } = getSnapshot(runtime).account;
  const receipt = buildFakeReceipt(
    kind,
    storeAccountToken,
    runtime.dependencies.clock.getNowMs(),
  );
  await submitReceipt(runtime, { store: "googlePlay", token: receipt });
  await runtime.synchronize("update");
}

export async function foundFamily(
  admin: Runtime,
  readCode: CodeReader,
): Promise<void> {
  await grantPlus(admin, readCode);
  await createFamily(admin);
}

/** Leaves the join pending. */
export async function requestJoin(
  admin: Runtime,
  newcomer: Runtime,
  request: InviteRequest,
  profile?: Profile,
): Promise<void> {
  const { link } = await createInvite(admin, request);
  await joinFamily(newcomer, parseInviteLink(link)!, profile);
  await admin.synchronize("refresh");
}

export async function admitMember(
  admin: Runtime,
  newcomer: Runtime,
  request: InviteRequest,
  profile?: Profile,
): Promise<void> {
  await requestJoin(admin, newcomer, request, profile);
  await confirmJoin(
    admin,
    getSnapshot(admin).pendingJoins[0],
    request.kind === "child",
  );
  await newcomer.synchronize("refresh");
}

export async function addAdult(
  admin: Runtime,
  adult: Runtime,
  readCode: CodeReader,
): Promise<void> {
  await signUp(adult, readCode, SAMPLE_PROFILES.father);
  await admitMember(admin, adult, { kind: "member" });
}

export async function addChild(
  admin: Runtime,
  child: Runtime,
  {
    profile = SAMPLE_PROFILES.daughter,
    hasConsent = true,
  }: { profile?: Profile; hasConsent?: boolean } = {},
): Promise<void> {
  await admitMember(admin, child, { kind: "child" }, profile);
  if (hasConsent) {
    await updateConsent(admin, getMemberId(child), true);
    await child.synchronize("refresh");
  }
}
