import notifee, { EventType } from "@notifee/react-native";
import { Linking, Platform } from "react-native";

import { createDeviceLinks } from "../../../src/core/platform/device/createDeviceLinks";

jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);
jest.mock("react-native-localize", () =>
  require("react-native-localize/mock/jest"),
);

const notification = {
  data: { link: "startklar://plan", buttonLink: "startklar://ring" },
};

function setUpLinks(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", platform);
  const links = createDeviceLinks();
  const [emitEvent] = notifee.onForegroundEvent.mock.calls[0];
  return { links, emitEvent };
}

test.each([
  [EventType.PRESS, "default", ["startklar://plan"]],
  [EventType.ACTION_PRESS, "button", ["startklar://ring"]],
  [EventType.DELIVERED, undefined, []],
])(
  "for the notification event %i with the action %s opens %j",
  async (type, id, expectedLinks) => {
    const { links, emitEvent } = setUpLinks("ios");
    const openedLinks = [];
    links.onLink((link) => openedLinks.push(link));

    await emitEvent({ type, detail: { notification, pressAction: { id } } });

    expect(openedLinks).toEqual(expectedLinks);
  },
);

test("starts iOS at the notification that was pressed before navigation was ready", async () => {
  const { links, emitEvent } = setUpLinks("ios");

  await emitEvent({ type: EventType.PRESS, detail: { notification } });

  expect(await links.getInitialLink()).toBe("startklar://plan");
});

test("starts Android at the notification that launched the app", async () => {
  const { links } = setUpLinks("android");
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification,
    pressAction: { id: "default" },
  });

  expect(await links.getInitialLink()).toBe("startklar://plan");
});

test("starts at the invite link that launched the app", async () => {
  const { links } = setUpLinks("ios");
  Linking.getInitialURL.mockResolvedValueOnce(
    "https://startklar.example/join#secret",
  );

  expect(await links.getInitialLink()).toBe(
    "https://startklar.example/join#secret",
  );
});

test("starts Android at an invite link rather than at a notification that was pressed earlier", async () => {
  const { links } = setUpLinks("android");
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  Linking.getInitialURL.mockResolvedValueOnce(
    "https://startklar.example/join#secret",
  );

  expect(await links.getInitialLink()).toBe(
    "https://startklar.example/join#secret",
  );
});
