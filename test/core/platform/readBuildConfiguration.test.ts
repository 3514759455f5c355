import Config from "react-native-config";

import { readBuildConfiguration } from "../../../src/core/platform/device/readBuildConfiguration";

jest.mock("react-native-config", () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    PUBLIC_API_URL: "https://public.example/ ",
    ACCOUNT_API_URL: "https://account.example",
    INVITE_LINK_ORIGIN: "https://example.org",
    GOOGLE_MAPS_API_KEY: "",
  });
});

test("accepts an address with a trailing slash and space", () => {
  expect(readBuildConfiguration().publicApiUrl).toBe("https://public.example");
});

test("names a missing address", () => {
  delete Config.ACCOUNT_API_URL;

  expect(readBuildConfiguration).toThrow("ACCOUNT_API_URL");
});
