import { generateKeyPairSync } from "node:crypto";

import { createFakeAccountBackend } from "../../../dev/account/createFakeAccountBackend";
import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createGooglePlayVerifier } from "../../../server/src/account/plus/googlePlayVerifier";
import { sendRequest } from "./support/apiClient";
import { START_MS } from "./support/describeWithEachStore";
import { createScenario } from "./support/scenario";
import { startGoogleMock } from "./support/startGoogleMock";

const PACKAGE_NAME = "de.startklar.app";
const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PUSH_CLAIMS = {
  iss: "https://accounts.google.com",
  aud: "startklar-push",
  email: "pubsub@example.org",
  email_verified: true,
  exp: START_MS / 1000 + 3600,
};
const DAY_MIN = 24 * 60;

describe("Google Play purchases", () => {
  let mock;
  let scenario;
  let user;
  /** Google Play's `[status, body]` by request path. */
  let responses;

  function setPurchase(token, state, { item, ...overrides } = {}) {
    const purchase = {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
      externalAccountIdentifiers: {
        obfuscatedExternalAccountId: user.storeAccountToken,
      },
      lineItems: [
        {
          productId: "plus",
          expiryTime: scenario.getInstant(7 * DAY_MIN),
          autoRenewingPlan: { autoRenewEnabled: true },
          ...item,
        },
      ],
      ...overrides,
    };
    responses[`${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`] = [
      200,
      purchase,
    ];
  }

  const submitReceipt = async (receipt, caller = user) =>
    (
      await caller.send("submitReceipt", {
        body: { store: "googlePlay", receipt },
      })
    ).body;
  const getSubscription = async () => (await user.getState()).subscription;

  async function sendNotification(
    event,
    idToken = mock.signIdToken(PUSH_CLAIMS),
  ) {
    const data = Buffer.from(
      JSON.stringify({ packageName: PACKAGE_NAME, ...event }),
    ).toString("base64");
    const { status } = await sendRequest(scenario.backend.server, {
      method: "POST",
      url: "/store-notifications/googlePlay",
      headers: { authorization: `Bearer ${await idToken}` },
      body: { message: { data, messageId: "1" } },
    });
    return status;
  }
  const buildEvent = (notificationType, purchaseToken = "first") => ({
    subscriptionNotification: { notificationType, purchaseToken },
  });

  beforeAll(async () => {
    mock = await startGoogleMock(
      "https://www.googleapis.com/auth/androidpublisher",
      ({ url }) => responses[url] ?? [400, {}],
    );
  });
  beforeEach(async () => {
    const clock = createFakeClock(START_MS);
    const googlePlay = createGooglePlayVerifier({
      serviceAccount: mock.serviceAccount,
      fetch: mock.fetch,
      packageName: PACKAGE_NAME,
      productIds: ["plus"],
      pushAudience: PUSH_CLAIMS.aud,
      pushEmail: PUSH_CLAIMS.email,
      clock,
    });
    scenario = createScenario(
      await createFakeAccountBackend({
        clock,
        receiptVerifiers: { googlePlay },
      }),
    );
    user = await scenario.createUser();
    responses = {};
  });
  afterAll(() => mock.close());

  it("grants a trial", async () => {
    setPurchase("first", "ACTIVE", { item: { offerPhase: { freeTrial: {} } } });

    expect(await submitReceipt("first")).toEqual({
      store: "googlePlay",
      status: "trial",
      expiresAt: scenario.getInstant(7 * DAY_MIN),
      willRenew: true,
    });
  });

  it.each([
    ["ACTIVE", "active"],
    ["IN_GRACE_PERIOD", "active"],
    ["CANCELED", "active"],
    ["ON_HOLD", "expired"],
    ["PAUSED", "expired"],
    ["EXPIRED", "expired"],
  ])("reads the state %s as %s", async (state, expected) => {
    setPurchase("first", state);

    expect((await submitReceipt("first")).status).toBe(expected);
  });

  it.each(["unknown", "pending", "otherProduct"])(
    "refuses the %s token",
    async (token) => {
      setPurchase("pending", "PENDING");
      setPurchase("otherProduct", "ACTIVE", { item: { productId: "other" } });

      expect((await submitReceipt(token)).code).toBe("receipt_invalid");
    },
  );

  it("binds a purchase without an account token to the first account", async () => {
    setPurchase("first", "ACTIVE", { externalAccountIdentifiers: undefined });
    await submitReceipt("first");

    expect(
      (await submitReceipt("first", await scenario.createUser())).code,
    ).toBe("receipt_in_use");
  });

  it("acknowledges a purchase, and retries after an outage", async () => {
    const path = `${PURCHASES_PATH}/subscriptions/plus/tokens/first:acknowledge`;
    setPurchase("first", "ACTIVE", {
      acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    });
    await submitReceipt("first");
    for (const status of [503, 200, 200]) {
      responses[path] = [status, {}];
      await scenario.backend.runDueJobs();
      scenario.advanceMinutes(1);
    }

    expect(
      mock.requests
        .filter(({ url }) => url === path)
        .map(({ method }) => method),
    ).toEqual(["POST", "POST"]);
  });

  it("extends Plus on a renewal notification, however often it comes", async () => {
    setPurchase("first", "ACTIVE");
    await submitReceipt("first");
    setPurchase("first", "ACTIVE", {
      item: { expiryTime: scenario.getInstant(37 * DAY_MIN) },
    });

    expect([
      await sendNotification(buildEvent(2)),
      await sendNotification(buildEvent(2)),
    ]).toEqual([200, 200]);
    expect((await getSubscription()).expiresAt).toBe(
      scenario.getInstant(37 * DAY_MIN),
    );
  });

  it.each([
    buildEvent(12),
    { voidedPurchaseNotification: { purchaseToken: "first" } },
  ])("ends Plus on %j", async (event) => {
    setPurchase("first", "ACTIVE");
    await submitReceipt("first");
    setPurchase("first", "EXPIRED");
    await sendNotification(event);

    expect((await getSubscription()).status).toBe("refunded");
  });

  it("replaces a purchase with the one that links to it", async () => {
    setPurchase("first", "ACTIVE");
    await submitReceipt("first");
    setPurchase("second", "ACTIVE", {
      linkedPurchaseToken: "first",
      externalAccountIdentifiers: undefined,
      item: { expiryTime: scenario.getInstant(DAY_MIN) },
    });
    await sendNotification(buildEvent(4, "second"));

    expect((await getSubscription()).expiresAt).toBe(
      scenario.getInstant(DAY_MIN),
    );
  });

  it.each([
    [
      "another audience",
      () => mock.signIdToken({ ...PUSH_CLAIMS, aud: "other" }),
    ],
    [
      "another service account",
      () => mock.signIdToken({ ...PUSH_CLAIMS, email: "other@example.org" }),
    ],
    [
      "an expired token",
      () => mock.signIdToken({ ...PUSH_CLAIMS, exp: START_MS / 1000 }),
    ],
    [
      "another key",
      () =>
        mock.signIdToken(
          PUSH_CLAIMS,
          generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey,
        ),
    ],
  ])("refuses a notification with %s", async (_title, signIdToken) => {
    expect(await sendNotification(buildEvent(4), signIdToken())).toBe(401);
  });

  it.each([
    [{ testNotification: {} }, 200],
    [{ ...buildEvent(4), packageName: "org.example.other" }, 200],
    [{ packageName: 1 }, 400],
  ])("changes nothing on %j", async (event, expectedStatus) => {
    setPurchase("first", "ACTIVE");

    expect(await sendNotification(event)).toBe(expectedStatus);
    expect(await getSubscription()).toBeNull();
  });

  it("answers a notification with 503, not 401, while Google's keys cannot be loaded", async () => {
    const fetchMock = jest.spyOn(global, "fetch");
    fetchMock.mockResolvedValueOnce(new Response(null, { status: 500 }));

    const status = await sendNotification(buildEvent(4));
    fetchMock.mockRestore();

    expect(status).toBe(503);
  });

  it("answers 503 during an outage", async () => {
    responses[`${PURCHASES_PATH}/subscriptionsv2/tokens/first`] = [500, {}];

    expect((await submitReceipt("first")).code).toBe("service_unavailable");
  });
});
