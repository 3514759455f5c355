import { parsePublicConfiguration } from "../../../server/src/public/publicConfiguration";

const REQUIRED = { TIMETABLE_DIRECTORY: "/data" };

test("no source address has a default, and an empty variable is unset", () => {
  expect(parsePublicConfiguration({ ...REQUIRED, PHOTON_URL: "" })).toEqual({
    ...REQUIRED,
    HOST: "127.0.0.1",
    LOG_LEVEL: "info",
    PORT: 8080,
    RATE_LIMIT_PER_MINUTE: 12_000,
    REALTIME_POLL_INTERVAL_SEC: 30,
  });
});

test("trusted proxies are a list", () => {
  const environment = { ...REQUIRED, TRUSTED_PROXIES: "10.0.0.0/8, ::1" };
  expect(parsePublicConfiguration(environment).TRUSTED_PROXIES).toEqual([
    "10.0.0.0/8",
    "::1",
  ]);
});

test.each([
  [{ TIMETABLE_DIRECTORY: "" }, "TIMETABLE_DIRECTORY: is required"],
  [
    { PHOTON_URL: "https://user:secret@example.org" },
    "PHOTON_URL: must not hold a user name",
  ],
  [{ PORT: "http" }, "PORT: "],
  [
    { TRUSTED_PROXIES: "true" },
    "TRUSTED_PROXIES: must be a comma-separated list",
  ],
  [{ PHOTON_URL: "photon:2322" }, "PHOTON_URL: must be an http or https URL"],
  [{ MOSMIX_URL_TEMPLATE: "https://example.org/a.kmz" }, "must contain {id}"],
  [
    { MOSMIX_STATIONS_PATH: "a.cfg" },
    "MOSMIX_URL_TEMPLATE: is required with MOSMIX_STATIONS_PATH",
  ],
  [
    { REALTIME_URL: "https://example.org" },
    "PLUS_TOKEN_PUBLIC_KEY: is required with REALTIME_URL",
  ],
])("%j is refused", (variables, message) => {
  expect(() => parsePublicConfiguration({ ...REQUIRED, ...variables })).toThrow(
    message,
  );
});
