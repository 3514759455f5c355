import { SignedDataVerifier } from "@apple/app-store-server-library";

import { createFakeAccountBackend } from "../../../dev/account/createFakeAccountBackend";
import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { AppStoreApiClient } from "../../../server/src/account/plus/AppStoreApiClient";
import { createAppStoreVerifier } from "../../../server/src/account/plus/appStoreVerifier";
import { sendRequest } from "./support/apiClient";
import {
  createAppStoreSigner,
  createP8Key,
} from "./support/createAppStoreSigner";
import { START_MS } from "./support/describeWithEachStore";
import { createScenario } from "./support/scenario";
import { startMockServer } from "./support/startMockServer";

const BUNDLE_ID = "de.startklar.app";
const APP_ID = 1234;
const DAY_MS = 86_400_000;
const signer = createAppStoreSigner();

describe("App Store purchases", () => {
  let mock;
  let scenario;
  let user;
  /** What the App Store Server API reports. */
  let storeState;

  const signTransaction = (overrides, { sign } = signer) =>
    sign({
      bundleId: BUNDLE_ID,
      environment: "Production",
      productId: "plus",
      originalTransactionId: "1000",
      appAccountToken: user.storeAccountToken,
      signedDate: START_MS,
      expiresDate: START_MS + 7 * DAY_MS,
      ...overrides,
    });

  async function respondWithStatuses({ url }) {
    const { httpStatus = 200, status = 1, transaction, renewal } = storeState;
    const environment = url.includes("sandbox") ? "Sandbox" : "Production";
    await storeState.responseGate;
    const lastTransaction = {
      originalTransactionId: "1000",
      status,
      signedTransactionInfo: await signTransaction({
        ...transaction,
        environment,
      }),
      signedRenewalInfo: await signer.sign({
        environment,
        signedDate: START_MS,
        autoRenewStatus: 1,
        ...renewal,
      }),
    };
    return [httpStatus, { data: [{ lastTransactions: [lastTransaction] }] }];
  }

  function createEnvironment(name, timeoutMs) {
    return {
      dataVerifier: new SignedDataVerifier(
        [signer.root.der],
        false,
        name,
        BUNDLE_ID,
        APP_ID,
      ),
      apiClient: new AppStoreApiClient({
        signingKey: createP8Key(),
        keyId: "key",
        issuerId: "issuer",
        bundleId: BUNDLE_ID,
        environment: name,
        fetch: mock.fetch,
        timeoutMs,
      }),
    };
  }

  async function setUpServer(environmentNames, timeoutMs) {
    const appStore = createAppStoreVerifier(
      environmentNames.map((name) => createEnvironment(name, timeoutMs)),
      ["plus"],
    );
    scenario = createScenario(
      await createFakeAccountBackend({
        clock: createFakeClock(START_MS),
        receiptVerifiers: { appStore },
      }),
    );
    user = await scenario.createUser();
  }

  const submitReceipt = async (receipt, caller = user) =>
    (
      await caller.send("submitReceipt", {
        body: { store: "appStore", receipt: await receipt },
      })
    ).body;

  async function sendNotification(notificationType, { sign } = signer) {
    const data = {
      bundleId: BUNDLE_ID,
      appAppleId: APP_ID,
      environment: "Production",
    };
    const signedTransactionInfo =
      notificationType === "TEST" ? undefined : await signTransaction();
    const signedPayload = await sign({
      notificationType,
      signedDate: START_MS,
      data: { ...data, signedTransactionInfo },
    });
    const { status } = await sendRequest(scenario.backend.server, {
      method: "POST",
      url: "/store-notifications/appStore",
      body: { signedPayload },
    });
    return status;
  }

  const getSubscription = async () => (await user.getState()).subscription;

  beforeAll(async () => {
    mock = await startMockServer(respondWithStatuses);
  });
  beforeEach(async () => {
    storeState = {};
    await setUpServer(["Production"]);
  });
  afterAll(() => mock.close());

  it("grants the trial of a signed transaction", async () => {
    storeState = { transaction: { offerDiscountType: "FREE_TRIAL" } };

    expect(await submitReceipt(signTransaction())).toEqual({
      store: "appStore",
      status: "trial",
      expiresAt: scenario.getInstant(7 * 24 * 60),
      willRenew: true,
    });
    expect(mock.requests.at(-1).url).toBe(
      "/api.storekit.apple.com/inApps/v1/subscriptions/1000",
    );
  });

  it.each([
    [
      "another certificate chain",
      () => signTransaction({}, createAppStoreSigner()),
    ],
    ["another app", () => signTransaction({ bundleId: "org.example.other" })],
    ["another product", () => signTransaction({ productId: "other" })],
    ["the sandbox", () => signTransaction({ environment: "Sandbox" })],
    [
      "Xcode's unchecked environment",
      () => signTransaction({ environment: "Xcode" }, createAppStoreSigner()),
    ],
    ["no signature", () => "not-a-jws"],
    [
      "a changed payload",
      async () => {
        const [header, , signature] = (await signTransaction()).split(".");
        return [
          header,
          (await signTransaction({ expiresDate: 2 * START_MS })).split(".")[1],
          signature,
        ].join(".");
      },
    ],
  ])("refuses a transaction with %s", async (_title, buildReceipt) => {
    expect((await submitReceipt(buildReceipt())).code).toBe("receipt_invalid");
  });

  it("accepts a sandbox purchase where the operator allows it", async () => {
    await setUpServer(["Production", "Sandbox"]);

    expect(
      (await submitReceipt(signTransaction({ environment: "Sandbox" }))).status,
    ).toBe("active");
  });

  it("refuses another account's transaction", async () => {
    expect(
      (await submitReceipt(signTransaction(), await scenario.createUser()))
        .code,
    ).toBe("receipt_in_use");
  });

  it("extends Plus on a renewal notification", async () => {
    await submitReceipt(signTransaction());
    storeState = {
      transaction: { expiresDate: START_MS + 37 * DAY_MS },
      renewal: { autoRenewStatus: 0 },
    };
    await sendNotification("DID_RENEW");

    expect(await getSubscription()).toMatchObject({
      expiresAt: scenario.getInstant(37 * 24 * 60),
      willRenew: false,
    });
  });

  it("keeps Plus during the billing grace period", async () => {
    storeState = {
      status: 4,
      transaction: { expiresDate: START_MS - DAY_MS },
      renewal: { gracePeriodExpiresDate: START_MS + DAY_MS },
    };

    expect((await submitReceipt(signTransaction())).status).toBe("active");
  });

  it("ends Plus on a refund, and a replay of the original transaction does not restore it", async () => {
    const receipt = await signTransaction();
    await submitReceipt(receipt);
    storeState = { status: 5, transaction: { revocationDate: START_MS } };
    await sendNotification("REFUND");

    expect((await getSubscription()).status).toBe("refunded");
    expect((await submitReceipt(receipt)).status).toBe("refunded");
  });

  it("refuses a forged notification, and accepts a test notification without effect", async () => {
    expect(await sendNotification("SUBSCRIBED", createAppStoreSigner())).toBe(
      422,
    );
    expect(await sendNotification("TEST")).toBe(200);
    expect(await getSubscription()).toBeNull();
  });

  it("answers 503 during an outage, so that the app and the store retry", async () => {
    storeState = { httpStatus: 500 };

    expect((await submitReceipt(signTransaction())).code).toBe(
      "service_unavailable",
    );
    expect(await sendNotification("DID_RENEW")).toBe(503);
  });

  it("answers 503 when the App Store never responds", async () => {
    await setUpServer(["Production"], 50);
    storeState = { responseGate: new Promise(() => {}) };

    expect((await submitReceipt(signTransaction())).code).toBe(
      "service_unavailable",
    );
  });
});
