import SpeechEngine from "@mhpdev/react-native-speech";
import { pick } from "@react-native-documents/picker";
import Share from "react-native-share";

import {
  deviceSharing,
  deviceSpeech,
} from "../../../src/core/platform/device/interactionAdapters";

jest.mock("@mhpdev/react-native-speech", () => ({
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: (error) => "code" in error,
  pick: jest.fn(),
}));

test("reads a step aloud although the phone is silent", async () => {
  await deviceSpeech.speakText("Zähne putzen", "de");

  expect(SpeechEngine.speak).toHaveBeenCalledWith("Zähne putzen", {
    language: "de",
    silentMode: "ignore",
  });
});

test("shares a file as UTF-8 under its name", async () => {
  await deviceSharing.shareJsonFile("backup.json", '"Frühstück 🥐"');

  const { urls, filenames } = Share.open.mock.lastCall[0];
  expect(Buffer.from(urls[0].split(",")[1], "base64").toString()).toBe(
    '"Frühstück 🥐"',
  );
  expect(filenames).toEqual(["backup.json"]);
});

test("picks no file when the user cancels", async () => {
  pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

  expect(await deviceSharing.pickFile()).toBeNull();
});

test("reads a picked file from its URI", async () => {
  pick.mockResolvedValue([{ uri: "data:,{}", size: 2 }]);

  expect(await (await deviceSharing.pickFile()).readText()).toBe("{}");
});
