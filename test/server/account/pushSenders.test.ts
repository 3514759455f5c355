import { generateKeyPairSync, randomUUID } from "node:crypto";
import { createServer } from "node:http2";

import { jwtVerify } from "jose";

import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createApnsSender } from "../../../server/src/account/push/apnsSender";
import { createFcmSender } from "../../../server/src/account/push/fcmSender";
import { START_MS } from "./support/describeWithEachStore";
import { startGoogleMock } from "./support/startGoogleMock";
import { startMockServer } from "./support/startMockServer";

const MESSAGE = {
  deviceToken: "abc123",
  payload: { kind: "nudge", subjectId: randomUUID() },
  alertText: "News",
  expiresAtMs: START_MS + 300_000,
};
const SILENT_MESSAGE = { ...MESSAGE, alertText: null };

let mock;
let respond;
let sender;
let clock;

beforeEach(() => {
  respond = () => [200, {}];
  clock = createFakeClock(START_MS);
});
afterEach(() => mock.close());

async function sendAndGetRequest(message) {
  expect(await sender.sendMessage(message)).toBe("accepted");
  const request = mock.requests.at(-1);
  return { ...request, body: JSON.parse(request.body) };
}

describe("APNs sender", () => {
  const { privateKey, publicKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });

  beforeEach(async () => {
    mock = await startMockServer(() => respond(), createServer);
    sender = createApnsSender({
      origin: mock.origin,
      teamId: "TEAM",
      keyId: "KEY",
      privateKey,
      bundleId: "de.startklar.app",
      clock,
    });
  });

  it("sends an alert with its expiry and a provider token", async () => {
    const { url, headers, body } = await sendAndGetRequest(MESSAGE);

    expect(url).toBe("/3/device/abc123");
    expect(headers).toMatchObject({
      "apns-topic": "de.startklar.app",
      "apns-push-type": "alert",
      "apns-priority": "10",
      "apns-collapse-id": `push:${MESSAGE.payload.subjectId}`,
      "apns-expiration": String(START_MS / 1000 + 300),
    });
    expect(body).toEqual({
      aps: {
        alert: { body: "News" },
        sound: "default",
        "interruption-level": "time-sensitive",
        "content-available": 1,
      },
      ...MESSAGE.payload,
    });
    expect(
      await jwtVerify(headers.authorization.replace("bearer ", ""), publicKey),
    ).toEqual({
      protectedHeader: { alg: "ES256", kid: "KEY" },
      payload: { iss: "TEAM", iat: START_MS / 1000 },
    });
  });

  it("sends a silent message as a background push", async () => {
    const { headers, body } = await sendAndGetRequest(SILENT_MESSAGE);

    expect(headers).toMatchObject({
      "apns-push-type": "background",
      "apns-priority": "5",
    });
    expect(body.aps).toEqual({ "content-available": 1 });
  });

  it("keeps one connection, and renews the token between 20 and 60 minutes", async () => {
    const tokens = [];
    for (const ageMin of [0, 20, 59]) {
      clock.setNowMs(START_MS + ageMin * 60_000);
      tokens.push((await sendAndGetRequest(MESSAGE)).headers.authorization);
    }

    expect(tokens.map((token) => token === tokens[0])).toEqual([
      true,
      true,
      false,
    ]);
    expect(mock.getConnectionCount()).toBe(1);
  });

  it("reports an unregistered token", async () => {
    respond = () => [410, { reason: "Unregistered" }];

    expect(await sender.sendMessage(MESSAGE)).toBe("unregistered");
  });

  it.each([
    [400, "BadDeviceToken"],
    [429, "TooManyRequests"],
  ])("rejects on %i %s, so that the token stays", async (status, reason) => {
    respond = () => [status, { reason }];

    await expect(sender.sendMessage(MESSAGE)).rejects.toThrow(reason);
  });

  it("rejects when the connection is lost, and reconnects for the next message", async () => {
    respond = () => new Promise(mock.cutConnections);
    await expect(sender.sendMessage(MESSAGE)).rejects.toThrow();

    respond = () => [200, {}];
    expect(await sender.sendMessage(MESSAGE)).toBe("accepted");
  });
});

describe("FCM sender", () => {
  const buildError = (status, details) => () => [
    status,
    { error: { code: status, details } },
  ];

  beforeEach(async () => {
    mock = await startGoogleMock(
      "https://www.googleapis.com/auth/firebase.messaging",
      () => respond(),
    );
    sender = createFcmSender({
      serviceAccount: mock.serviceAccount,
      fetch: mock.fetch,
      clock,
    });
  });

  it("sends a notification with high priority and a time to live", async () => {
    const { url, body } = await sendAndGetRequest(MESSAGE);

    expect(url).toBe("/fcm.googleapis.com/v1/projects/startklar/messages:send");
    expect(body.message).toEqual({
      token: "abc123",
      data: MESSAGE.payload,
      notification: { title: "Startklar", body: "News" },
      android: {
        priority: "HIGH",
        ttl: "300s",
        notification: { tag: `push:${MESSAGE.payload.subjectId}` },
      },
    });
  });

  it("sends a silent message as data only", async () => {
    const { body } = await sendAndGetRequest(SILENT_MESSAGE);

    expect(body.message).toEqual({
      token: "abc123",
      data: MESSAGE.payload,
      android: { priority: "NORMAL", ttl: "300s" },
    });
  });

  it.each([
    [404, [{ errorCode: "UNREGISTERED" }]],
    [
      400,
      [
        { errorCode: "INVALID_ARGUMENT" },
        { fieldViolations: [{ field: "message.token" }] },
      ],
    ],
  ])("reports an unregistered token on %i %j", async (status, details) => {
    respond = buildError(status, details);

    expect(await sender.sendMessage(MESSAGE)).toBe("unregistered");
  });

  it.each([
    [
      400,
      [
        { errorCode: "INVALID_ARGUMENT" },
        { fieldViolations: [{ field: "message.data" }] },
      ],
    ],
    [503, undefined],
  ])("rejects on %i %j, so that the token stays", async (status, details) => {
    respond = buildError(status, details);

    await expect(sender.sendMessage(MESSAGE)).rejects.toThrow(
      `status ${status}`,
    );
  });
});
