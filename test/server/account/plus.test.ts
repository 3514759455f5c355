import { createPublicKey } from "node:crypto";

import { verifyPlusToken } from "../../../server/src/shared/plusToken";
import { sendRequest } from "./support/apiClient";
import { describeWithEachStore } from "./support/describeWithEachStore";

const DAY_MIN = 24 * 60;

describeWithEachStore("Plus", (scenario) => {
  const sendNotification = (user, kind) =>
    sendRequest(scenario.backend.server, {
      method: "POST",
      url: "/store-notifications/googlePlay",
      body: scenario.buildReceipt(user, kind).body,
    });
  const getPlus = async (user) => (await user.getState()).plus;

  it("runs a trial for seven days, without a family", async () => {
    const user = await scenario.createUser();
    const subscription = await user.call(
      "submitReceipt",
      scenario.buildReceipt(user, "trial"),
    );
    expect(subscription).toEqual({
      store: "googlePlay",
      status: "trial",
      expiresAt: scenario.getInstant(7 * DAY_MIN),
      willRenew: true,
    });

    scenario.advanceMinutes(7 * DAY_MIN);
    expect((await user.getState()).subscription.status).toBe("expired");
    expect(await user.getOutcome("issuePlusToken")).toBe("plus_required");
  });

  it("refuses a receipt that the store refuses", async () => {
    const user = await scenario.createUser();

    expect(
      await user.getOutcome(
        "submitReceipt",
        scenario.buildReceipt(user, "refused"),
      ),
    ).toBe("receipt_invalid");
  });

  it("issues every member of the payer's family a token that the public API accepts", async () => {
    const child = await scenario.addChild(await scenario.createAdmin());
    const { token } = await child.call("issuePlusToken");
    const publicKey = createPublicKey(
      scenario.backend.dependencies.plusTokenPrivateKey,
    );

    expect(await verifyPlusToken(token, publicKey, scenario.clock)).toBe(true);
  });

  it("follows the longest subscription as a payer joins and leaves", async () => {
    const admin = await scenario.createAdmin({ hasPlus: false });
    await admin.call("submitReceipt", scenario.buildReceipt(admin, "trial"));
    const payer = await scenario.createUser();
    await payer.call("submitReceipt", scenario.buildReceipt(payer));

    await scenario.addMember(admin, { user: payer });
    expect(await getPlus(admin)).toMatchObject({
      subscriptionOwnerId: payer.id,
      plusUntil: scenario.getInstant(365 * DAY_MIN),
    });

    await payer.call("removeMember", { params: { id: payer.id } });
    expect(await getPlus(admin)).toMatchObject({
      subscriptionOwnerId: admin.id,
      isTrial: true,
    });
  });

  it("refuses a purchase that was made for another account", async () => {
    const [payer, other] = [
      await scenario.createUser(),
      await scenario.createUser(),
    ];

    expect(
      await other.getOutcome("submitReceipt", scenario.buildReceipt(payer)),
    ).toBe("receipt_in_use");
  });

  it("lets exactly one account restore the purchase of a deleted account", async () => {
    const payer = await scenario.createAdmin();
    const claimants = [
      await scenario.createUser(),
      await scenario.createUser(),
    ];
    await payer.call("deleteAccount");
    const outcomes = await Promise.all(
      claimants.map((user) =>
        user.getOutcome("submitReceipt", scenario.buildReceipt(payer)),
      ),
    );

    expect(outcomes.sort()).toEqual(["ok", "receipt_in_use"]);
  });

  it("learns of a purchase from the store when the app never submits it", async () => {
    const user = await scenario.createUser();
    await sendNotification(user, "active");

    expect((await user.getState()).subscription.status).toBe("active");
  });

  it("ends Plus for the whole family on a refund", async () => {
    const admin = await scenario.createAdmin();
    const child = await scenario.addChild(admin);
    await sendNotification(admin, "refunded");

    expect((await admin.getState()).subscription.status).toBe("refunded");
    expect(await child.getOutcome("issuePlusToken")).toBe("plus_required");
  });

  it("keeps the later of two store answers that arrive out of order", async () => {
    const admin = await scenario.createAdmin();
    scenario.advanceMinutes(1);
    await sendNotification(admin, "refunded");
    scenario.advanceMinutes(-1);

    expect(
      (await admin.call("submitReceipt", scenario.buildReceipt(admin))).status,
    ).toBe("refunded");
  });
});
