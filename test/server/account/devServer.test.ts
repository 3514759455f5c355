import { buildFakeReceipt } from "../../../dev/account/fakeReceipt";
import { startDevAccountServer } from "../../../dev/account/startDevAccountServer";
import { systemClock } from "../../../server/src/shared/Clock";
import { createApiClient, sendRequest } from "./support/apiClient";
import { waitUntil } from "./support/waitUntil";

it("lets the preview read mails and poll the pushes of the background jobs", async () => {
  const devServer = await startDevAccountServer({ clock: systemClock });
  const getJson = async (url) =>
    (await sendRequest(devServer.url, { url })).body;
  try {
    const email = "parent@example.org";
    const client = createApiClient(devServer.url);
    await client.call("requestCode", { body: { email } });
    const { mails } = await getJson("/dev/mails");
    const { token } = await client.call("verifyCode", {
      body: { email, code: mails[0].text.match(/\d{6}/)[0] },
    });
    const user = client.withToken(token);
    await user.call("registerPushToken", {
      body: { service: "fcm", token: "phone", language: "de" },
    });
    const { account } = await user.getState();
    await user.call("submitReceipt", {
      body: {
        store: "appStore",
        receipt: buildFakeReceipt(
          "trial",
          account.storeAccountToken,
          Date.now(),
        ),
      },
    });
    await waitUntil(() => devServer.push.deliveredMessages.length > 0);

    expect(await getJson("/dev/pushes/phone")).toMatchObject({
      messages: [{ payload: { kind: "stateChanged" } }],
    });
    expect(await getJson("/dev/pushes/phone")).toEqual({ messages: [] });
  } finally {
    await devServer.close();
  }
});
