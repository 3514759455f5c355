import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../../dev/examples/schoolExample";
import {
  foundFamily,
  grantPlus,
  signUp,
} from "../../../dev/family/sampleFamily";
import {
  purchasePlus,
  restorePurchases,
} from "../../../src/core/account/billingService";
import { getPlusToken } from "../../../src/core/account/getPlusToken";
import { hasPlus } from "../../../src/core/account/hasPlus";
import { removeMember } from "../../../src/core/account/membershipService";
import {
  deleteAccount,
  requestSignInCode,
  signIn,
  signOut,
} from "../../../src/core/account/sessionService";
import { createHeadlessWorld, startFamily } from "./createHeadlessWorld";

async function startSignedIn() {
  const world = await createHeadlessWorld();
  const phone = await world.startPhone();
  await signUp(phone.runtime, world.backend.readCode);
  await world.settle();
  return {
    world,
    phone,
    isPlusActive: () => hasPlus(phone.account, world.clock.getNowMs()),
  };
}

describe("the session", () => {
  it("keeps its token and the family keys in the keychain only", async () => {
    const { world, phone } = await startSignedIn();
    await foundFamily(phone.runtime, world.backend.readCode);
    const { secrets } = phone.device.keychain;
    const storedText = [...phone.device.storage.entries.values()].join();

    expect(storedText).not.toContain(secrets.get("sessionToken"));
    expect(storedText).not.toContain(
      JSON.parse(secrets.get("keyring")).privateKey,
    );
  });

  it("outlasts an unreadable keychain", async () => {
    const { phone } = await startSignedIn();
    const readSecret = jest
      .spyOn(phone.device.keychain, "readSecret")
      .mockRejectedValue(new Error("Locked"));
    await phone.restart();
    expect(phone.account).toMatchObject({
      isStale: true,
      wasSessionRevoked: false,
    });
    readSecret.mockRestore();
    await phone.refresh();

    expect(phone.account).toMatchObject({
      isStale: false,
      sessionId: expect.any(String),
    });
  });

  it("ends when the server revokes it, and the appointments stay", async () => {
    const { mother, child } = await startFamily();
    await removeMember(mother.runtime, child.id);
    await child.refresh();

    expect(child.account).toMatchObject({
      sessionId: null,
      snapshot: null,
      wasSessionRevoked: true,
    });
    expect(child.occurrence.status).toBe("planned");
  });

  it("gives up its push token at sign-out, and makes no further call", async () => {
    const { world, phone } = await startSignedIn();
    expect(phone.device.push.getToken()).not.toBeNull();
    await signOut(phone.runtime);
    await world.settle();
    const requestCount = phone.listRequests().length;
    await phone.restart();

    expect(phone.device.push.getToken()).toBeNull();
    expect(phone.listRequests()).toHaveLength(requestCount);
  });

  it("needs no new invite after signing in again on the same phone", async () => {
    const { world, father } = await startFamily();
    const { email } = father.account.snapshot.account;
    await signOut(father.runtime);
    await requestSignInCode(father.runtime, email);
    await signIn(father.runtime, email, world.backend.readCode(email));

    expect(father.account.verified).toMatchObject({
      isDeviceEnrolled: true,
      unverifiedMemberIds: [],
    });
  });

  it("leaves no secret behind when the account is deleted", async () => {
    const { world, phone } = await startSignedIn();
    await foundFamily(phone.runtime, world.backend.readCode);
    await deleteAccount(phone.runtime);
    await world.settle();

    expect(phone.device.keychain.secrets.size).toBe(0);
  });
});

describe("Plus", () => {
  it("is activated later if the network fails after the purchase", async () => {
    const { phone, isPlusActive } = await startSignedIn();
    await phone.setOnline(false);
    expect(await purchasePlus(phone.runtime)).toBe("queued");
    await phone.restart();
    await phone.setOnline(true);

    expect(isPlusActive()).toBe(true);
  });

  it.each([
    ["refused", "purchase_refused"],
    ["expired", "subscription_expired"],
  ])("stays off after a purchase that is %s", async (purchaseOutcome, code) => {
    const { phone, isPlusActive } = await startSignedIn();
    phone.device.billing.purchaseOutcome = purchaseOutcome;

    await expect(purchasePlus(phone.runtime)).rejects.toMatchObject({ code });
    expect(isPlusActive()).toBe(false);
  });

  it("is not restored to another account", async () => {
    const { world, phone } = await startSignedIn();
    await purchasePlus(phone.runtime);
    await signOut(phone.runtime);
    await signUp(phone.runtime, world.backend.readCode);

    await expect(restorePurchases(phone.runtime)).rejects.toMatchObject({
      code: "receipt_in_use",
    });
  });

  it("yields a realtime token, which is fetched once", async () => {
    const { phone } = await startSignedIn();
    expect(await getPlusToken(phone.runtime)).toBeNull();
    await purchasePlus(phone.runtime);

    expect(await getPlusToken(phone.runtime)).toBe(
      await getPlusToken(phone.runtime),
    );
    expect(phone.listRequests("/plus-token")).toHaveLength(1);
  });

  it("outlasts its renewal date while offline, and ends once the server says so", async () => {
    const { world, phone, isPlusActive } = await startSignedIn();
    await purchasePlus(phone.runtime);
    await phone.setOnline(false);
    await world.setTime("06:00", "2027-01-19");
    expect(isPlusActive()).toBe(true);
    await phone.setOnline(true);

    expect(isPlusActive()).toBe(false);
  });

  it("reminds the payer three days before the trial becomes a subscription", async () => {
    const { world, phone } = await startSignedIn();
    await purchasePlus(phone.runtime);
    await world.setTime("18:00", "2027-01-15");

    expect(phone.device.notifications.delivered).toMatchObject([
      { title: "Dein Gratis-Test endet am Mo, 18. Jan." },
    ]);
  });

  it("asks ahead of its end which appointment stays active", async () => {
    const { world, phone } = await startSignedIn();
    phone.changeSnapshots(({ plus }) =>
      Object.assign(plus ?? {}, { willRenew: false }),
    );
    await grantPlus(phone.runtime, world.backend.readCode, "trial");
    await saveSchoolExample(phone.runtime);
    await saveTrainingExample(phone.runtime);

    expect(phone.device.notifications.getScheduled()).toContainEqual(
      expect.objectContaining({
        atMs: Date.parse("2027-01-15T18:00+01:00"),
        title: "Plus endet am Mo, 18. Jan.",
        link: "startklar://free-appointment",
      }),
    );
  });
});
