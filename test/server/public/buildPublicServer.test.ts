import { gunzipSync } from "node:zlib";

import { getDistanceMeters, roundPosition } from "@startklar/api-schema/public";

import { createSampleServer } from "../../../dev/region/createSampleServer";
import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { buildPublicServer } from "../../../server/src/public/buildPublicServer";
import { createPlaceIndexCache } from "../../../server/src/public/places/createPlaceIndexCache";

const NOW_MS = Date.parse("2027-01-11T20:30:00+01:00");
const CONNECTIONS_URL = `/connections?from=${SAMPLE_STOPS.lindenplatz.id}&to=${SAMPLE_STOPS.schulzentrum.id}&arriveBy=2027-01-12T06:26:00Z`;
const WEATHER_URL = "/weather?lat=52.82&lon=10.4";

let nowMs;
let api;
const clock = { getNowMs: () => nowMs };

beforeEach(async () => {
  nowMs = NOW_MS;
  api = await createSampleServer({ clock });
});

/** A server with the timetable and `dependencies`, and no other source. */
function buildServer(dependencies = {}) {
  const getPlaceIndex = createPlaceIndexCache([]);
  return buildPublicServer({
    clock,
    getTimetable: api.getTimetable,
    getPlaceIndex,
    ...dependencies,
  });
}

async function getJson(url, server = api.server) {
  return (await server.inject(url)).json();
}

test.each([
  ["/connections?from=Lindenplatz", "from"],
  [CONNECTIONS_URL.replace("06:26:00Z", "06:26"), "arriveBy"],
  [`${CONNECTIONS_URL}&departAt=2027-01-12T06:00:00Z`, "arriveBy"],
  [`${CONNECTIONS_URL}&localOnly=maybe`, "localOnly"],
  ["/stops/nearby?lat=91&lon=10", "lat"],
  ["/stops/nearby?lat=52&lon=", "lon"],
  ["/places/search?text=%20", "text"],
  [`/places/search?text=${"a".repeat(101)}`, "text"],
  ["/places/search?text=a&text=b", "text"],
  ["/places/search?text=a&lat=52", "lon"],
  ["/places/search?text=a&lon=10", "lat"],
  ["/weather?lat=NaN&lon=10", "lat"],
  ["/school-holidays?federalState=XX", "federalState"],
])("%s is refused, naming %s", async (url, parameterName) => {
  const response = await api.server.inject(url);
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toMatch(new RegExp(`^${parameterName}: `));
});

describe("/connections", () => {
  test.each([
    [SAMPLE_STOPS.lindenplatz.id, "48.00000,7.85000", 404, "unknown_stop"],
    [
      SAMPLE_STOPS.lindenplatz.id,
      SAMPLE_STOPS.schulzentrum.id,
      422,
      "same_stop",
    ],
    ["2027", "2031", 422, "date_out_of_range"],
  ])(
    "with %s replaced by %s answers %d %s, uncached",
    async (value, replacement, status, code) => {
      const response = await api.server.inject(
        CONNECTIONS_URL.replace(value, replacement),
      );
      expect([response.statusCode, response.json().code]).toEqual([
        status,
        code,
      ]);
      expect(response.headers["cache-control"]).toBe("no-store");
    },
  );

  test("is revalidated by ETag until the timetable changes", async () => {
    const { headers } = await api.server.inject(CONNECTIONS_URL);
    const revalidation = {
      url: CONNECTIONS_URL,
      headers: { "if-none-match": headers.etag },
    };
    expect(headers["cache-control"]).toBe("public, max-age=0, s-maxage=300");
    expect((await api.server.inject(revalidation)).statusCode).toBe(304);

    await api.setTimetableVariant("earlierBus");
    expect((await api.server.inject(revalidation)).statusCode).toBe(200);
  });

  test("reads an instant without seconds", async () => {
    expect(
      await getJson(CONNECTIONS_URL.replace("06:26:00Z", "07:26%2B01:00")),
    ).toEqual(await getJson(CONNECTIONS_URL));
  });

  test("explains a + that was not encoded", async () => {
    const { message } = await getJson(CONNECTIONS_URL.replace("Z", "+01:00"));
    expect(message).toMatch(/^arriveBy: .*encoded as %2B$/);
  });

  test("is compressed on request", async () => {
    const response = await api.server.inject({
      url: CONNECTIONS_URL,
      headers: { "accept-encoding": "gzip" },
    });
    expect(response.headers.vary).toMatch(/accept-encoding/i);
    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(
      await getJson(CONNECTIONS_URL),
    );
  });
});

describe("/stops/nearby", () => {
  const getStops = async (position) => {
    const { lat, lon } = roundPosition(position);
    return (await getJson(`/stops/nearby?lat=${lat}&lon=${lon}`)).stops;
  };

  test.each(["home", "school", "secondHome", "office"])(
    "holds the six stops nearest to the exact %s",
    async (key) => {
      const position = SAMPLE_PLACES[key];
      const nearestStops = Object.values(SAMPLE_STOPS)
        .sort(
          (first, second) =>
            getDistanceMeters(position, first) -
            getDistanceMeters(position, second),
        )
        .slice(0, 6)
        .map((stop) => ({ ...stop, federalState: "NI" }));
      expect(await getStops(position)).toEqual(
        expect.arrayContaining(nearestStops),
      );
    },
  );

  test("is empty far from every stop", async () => {
    expect(await getStops(SAMPLE_PLACES.remoteHome)).toEqual([]);
  });
});

describe("/places/search", () => {
  test("combines stops and geocoded places, with their federal state, and is never cached", async () => {
    const response = await api.server.inject("/places/search?text=goethestr");
    expect(response.headers["cache-control"]).toBe("no-store");
    expect(response.json().results).toMatchObject([
      { kind: "stop", name: "Goethestraße", federalState: "NI" },
      { kind: "street", name: "Goethestraße", federalState: "NI" },
    ]);
  });

  test("passes only a rounded position to the geocoder", async () => {
    const findPlaces = jest.fn().mockResolvedValue([]);
    const server = await buildServer({ geocoder: { findPlaces } });
    await server.inject(
      "/places/search?text=Rathaus&lat=52.81577&lon=10.36875",
    );
    expect(findPlaces).toHaveBeenCalledWith({
      text: "Rathaus",
      position: { lat: 52.82, lon: 10.37 },
    });
  });

  test("still finds stops while the geocoder is down", async () => {
    const server = await buildServer({
      geocoder: { findPlaces: () => Promise.reject(new Error("down")) },
    });
    const { results } = await getJson("/places/search?text=Rathaus", server);
    expect(results).toMatchObject([{ name: "Rathaus", federalState: null }]);
  });
});

describe("/realtime", () => {
  async function buildRequest() {
    const { connections } = await getJson(CONNECTIONS_URL);
    const { token } = await api.createPlusToken();
    return {
      url: "/realtime",
      query: { tripId: connections[3].legs[0].tripId },
      headers: { authorization: `Bearer ${token}` },
    };
  }

  test("reports a delay and a platform change, uncached", async () => {
    api.setRealtime({
      disruptions: [{ delayMin: 3, isPlatformChanged: true }],
    });
    const response = await api.server.inject(await buildRequest());
    expect(response.headers["cache-control"]).toBe("no-store");
    expect(response.json().stops[1]).toEqual({
      stopId: SAMPLE_STOPS.lindenplatz.id,
      scheduledArrivalAt: "2027-01-12T06:01:00.000Z",
      scheduledDepartureAt: "2027-01-12T06:01:00.000Z",
      arrivalDelaySec: 180,
      delaySec: 180,
      cancelled: false,
      platform: "C",
      platformChanged: true,
    });
  });

  test.each([
    ["07:01", true],
    ["07:21", false],
  ])(
    "with the %s cancelled, the 07:01 has cancelled=%s",
    async (departureTime, cancelled) => {
      api.setRealtime({
        disruptions: [
          {
            stopId: SAMPLE_STOPS.lindenplatz.id,
            departureTime,
            isCancelled: true,
          },
        ],
      });
      expect(
        (await api.server.inject(await buildRequest())).json(),
      ).toMatchObject({ status: "live", cancelled });
    },
  );

  test("needs an unexpired Plus token", async () => {
    const request = await buildRequest();
    expect(
      (await api.server.inject({ ...request, headers: {} })).statusCode,
    ).toBe(401);
    nowMs += 12 * 3_600_000;
    expect((await api.server.inject(request)).json().code).toBe(
      "invalid_plus_token",
    );
  });

  test("reports a trip ID of the previous timetable as outdated", async () => {
    const request = await buildRequest();
    await api.setTimetableVariant("earlierBus");
    const response = await api.server.inject(request);
    expect([response.statusCode, response.json().code]).toEqual([
      410,
      "trip_outdated",
    ]);
  });

  test("serves scheduled platforms without a realtime source", async () => {
    const server = await buildServer({
      plusTokenPublicKey: api.plusTokenKeys.publicKey,
    });
    const { status, stops } = (
      await server.inject(await buildRequest())
    ).json();
    expect([status, stops[1].platform]).toEqual(["unknown", "B"]);
  });
});

describe("/weather", () => {
  test("runs from the current hour for 96 hours", async () => {
    const { hours } = await getJson(WEATHER_URL);
    expect([hours[0].time, hours.at(-1).time]).toEqual([
      "2027-01-11T19:00:00.000Z",
      "2027-01-15T19:00:00.000Z",
    ]);
  });

  test("answers 503 while the source is down", async () => {
    api.setWeather(null);
    expect((await getJson(WEATHER_URL)).code).toBe("source_unavailable");
  });

  test("answers 404 where there is no forecast", async () => {
    const server = await buildServer({
      weatherSource: { getForecast: async () => null },
    });
    expect((await getJson(WEATHER_URL, server)).code).toBe("no_forecast");
  });
});

test("/school-holidays leaves out periods that ended over a month ago", async () => {
  const getStartDates = async () =>
    (await getJson("/school-holidays?federalState=NI")).holidays.map(
      ({ startDate }) => startDate,
    );
  expect(await getStartDates()).toEqual(["2027-02-01", "2027-07-05"]);
  nowMs = Date.parse("2027-04-01");
  expect(await getStartDates()).toEqual(["2027-07-05"]);
});

test.each([
  WEATHER_URL,
  "/school-holidays?federalState=NI",
  "/realtime?tripId=1",
])("%s answers 503 without its source", async (url) => {
  const response = await (await buildServer()).inject(url);
  expect([response.statusCode, response.json().code]).toEqual([
    503,
    "source_unavailable",
  ]);
});

test("the rate limit counts per client behind a trusted proxy, and spares the health route", async () => {
  const server = await buildServer({
    maxRequestsPerMinute: 2,
    trustedProxies: ["127.0.0.1"],
  });
  const sendRequest = (url, address) =>
    server.inject({ url, headers: { "x-forwarded-for": address } });
  await sendRequest("/sources", "203.0.113.1");
  await sendRequest(CONNECTIONS_URL, "203.0.113.1");

  const refusal = await sendRequest("/realtime?tripId=1", "203.0.113.1");
  expect([refusal.statusCode, refusal.json().code]).toEqual([
    429,
    "rate_limited",
  ]);
  expect(refusal.headers).toHaveProperty("retry-after");
  expect((await sendRequest("/health", "203.0.113.1")).statusCode).toBe(200);
  expect((await sendRequest("/sources", "203.0.113.2")).statusCode).toBe(200);
});
