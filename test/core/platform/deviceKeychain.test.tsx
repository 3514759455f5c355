import * as keychain from "react-native-keychain";

import { deviceKeychain } from "../../../src/core/platform/device/deviceKeychain";

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock" },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: "noAuth" },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

test("stores a secret so that it is readable while the screen is locked", async () => {
  keychain.setGenericPassword.mockResolvedValue({});

  await deviceKeychain.writeSecret("session", "token");

  expect(keychain.setGenericPassword).toHaveBeenCalledWith("session", "token", {
    service: "de.startklar.app.session",
    accessible: "afterFirstUnlock",
    storage: "noAuth",
  });
});

test("rejects when the keychain stores nothing", async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(deviceKeychain.writeSecret("session", "token")).rejects.toThrow(
    "name=session",
  );
});

test.each([
  [{ password: "token" }, "token"],
  [false, null],
])("reads %j as %j", async (credentials, expectedSecret) => {
  keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await deviceKeychain.readSecret("session")).toBe(expectedSecret);
});

test("deletes only the named secret", async () => {
  await deviceKeychain.deleteSecret("session");

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: "de.startklar.app.session",
  });
});
