import { randomBytes, randomUUID } from "node:crypto";

import { buildFakeReceipt } from "../../../../dev/account/fakeReceipt";
import { createAccount } from "../../../../server/src/account/accounts/accounts";
import { createSession } from "../../../../server/src/account/auth/sessions";
import { createApiClient } from "./apiClient";
import { createInputBuilders, createRandomHex } from "./inputs";

const CHILD_PROFILE = { displayName: "Mia", birthYear: 2016 };

/** Sets up users and families through the API of `backend`. */
export function createScenario(backend) {
  const { clock, store } = backend.dependencies;
  const inputs = createInputBuilders(clock);

  /** Each client has an address of its own, so that tests share no rate limit. */
  const createClient = (token) =>
    createApiClient(backend.server, token, `10.${randomBytes(3).join(".")}`);

  async function toUser(token) {
    const client = createClient(token);
    const pushToken = randomUUID();
    await client.call("registerPushToken", {
      body: { service: "fcm", token: pushToken, language: "en" },
    });
    const { account } = await client.getState();
    return { ...client, ...account, pushToken };
  }

  async function signIn(email) {
    const client = createClient();
    await client.call("requestCode", { body: { email } });
    const { token } = await client.call("verifyCode", {
      body: { email, code: backend.mailer.getLatestCode(email) },
    });
    return toUser(token);
  }

  /** Skips the sign-in by mail, whose hash is slow on purpose. */
  async function createUser(
    profile = { displayName: "Alex", birthYear: 1985 },
  ) {
    const account = await createAccount(store, {
      email: `${randomUUID()}@example.org`,
      profile,
      expiresAt: null,
    });
    const { token } = await createSession(
      { db: store, now: new Date(clock.getNowMs()) },
      account.id,
    );
    return toUser(token);
  }

  const buildReceipt = (user, kind = "active") => ({
    body: {
      store: "googlePlay",
      receipt: buildFakeReceipt(kind, user.storeAccountToken, clock.getNowMs()),
    },
  });

  async function createAdmin({ hasPlus = true } = {}) {
    const admin = await createUser();
    await admin.call("createFamily", {
      body: { publicKey: createRandomHex() },
    });
    if (hasPlus) {
      await admin.call("submitReceipt", buildReceipt(admin));
    }
    return admin;
  }

  async function buildFullConfirmation(admin, invite, isChild) {
    const { family, pendingJoins } = await admin.getState();
    const { memberId } = pendingJoins.find(
      (join) => join.inviteId === invite.id,
    );
    const others = family.members.filter(
      ({ id }) => id !== admin.id && id !== memberId,
    );
    return inputs.buildConfirmation(
      invite,
      [...others, { id: memberId }],
      isChild,
    );
  }

  const confirmJoin = async (admin, invite, isChild) =>
    admin.call(
      "confirmJoin",
      await buildFullConfirmation(admin, invite, isChild),
    );

  async function requestJoin(admin, user) {
    const invite = await admin.call("createInvite", {
      body: { kind: "member" },
    });
    await user.call("joinFamily", inputs.buildJoin(invite));
    return invite;
  }

  async function addMember(admin, { user, role, isChild } = {}) {
    const member = user ?? (await createUser());
    await confirmJoin(admin, await requestJoin(admin, member), isChild);
    if (role) {
      await admin.call("updateMember", {
        params: { id: member.id },
        body: { role },
      });
    }
    return member;
  }

  async function addChild(admin, { hasConsent = true } = {}) {
    const invite = await admin.call("createInvite", {
      body: { kind: "child" },
    });
    const { token } = await createClient().call(
      "joinFamily",
      inputs.buildJoin(invite, { profile: CHILD_PROFILE }),
    );
    await confirmJoin(admin, invite);
    const child = await toUser(token);
    if (hasConsent) {
      await admin.call("updateConsent", inputs.buildConsent(child));
    }
    return child;
  }

  async function startTrip(sharer, recipients, reportOverrides) {
    await sharer.call("registerShare", inputs.buildRegistration(recipients));
    await sharer.call(
      "reportStatus",
      inputs.buildReport("underway", reportOverrides),
    );
  }

  /** Runs the due jobs, and returns the kinds of the user's new pushes that show an alert. */
  async function takeAlertKinds(user) {
    await backend.runDueJobs();
    const messages = backend.push.takeMessages(user.pushToken);
    return messages
      .filter((message) => message.alertText)
      .map((message) => message.payload.kind);
  }

  return {
    ...inputs,
    backend,
    clock,
    store,
    advanceMinutes: (minutes) =>
      clock.setNowMs(clock.getNowMs() + minutes * 60_000),
    createClient,
    signIn,
    createUser,
    buildReceipt,
    createAdmin,
    buildFullConfirmation,
    confirmJoin,
    requestJoin,
    addMember,
    addChild,
    startTrip,
    takeAlertKinds,
  };
}
