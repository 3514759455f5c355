import { createPhotonGeocoder } from "../../../../server/src/public/places/createPhotonGeocoder";
import { startMockServer } from "../../startMockServer";

const QUERY = { text: "Mühlweg 3 & Co", position: { lat: 52.82, lon: 10.4 } };
const TOWN = { postcode: "29399", city: "Erlenbrück" };

/** Answers as Photon's documentation of `/api` shows. */
function startPhoton(...propertiesList) {
  const features = propertiesList.map((properties) => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: [10.41, 52.83] },
    properties: { countrycode: "DE", osm_type: "N", osm_id: 1, ...properties },
  }));
  return startMockServer((_, response) =>
    response.end(JSON.stringify({ features })),
  );
}

test("the text and the position are sent to /api below the base URL", async () => {
  const { url, requests } = await startPhoton();
  await createPhotonGeocoder(`${url}/photon/`).findPlaces(QUERY);
  const { pathname, searchParams } = new URL(requests[0].url, url);
  expect(pathname).toBe("/photon/api");
  expect(Object.fromEntries(searchParams)).toMatchObject({
    q: QUERY.text,
    lat: "52.82",
    lon: "10.4",
  });
});

test.each([
  ["Hauptstrasse12", "Hauptstrasse 12"],
  ["Hauptstr.12a", "Hauptstr. 12a"],
  ["N7 3, Mannheim", "N7 3, Mannheim"],
])("%j is sent as %j", async (text, expectedText) => {
  const { url, requests } = await startPhoton();
  await createPhotonGeocoder(url).findPlaces({ text, position: null });
  expect(new URL(requests[0].url, url).searchParams.get("q")).toBe(
    expectedText,
  );
});

test.each([
  [
    { street: "Mühlweg", housenumber: "3", ...TOWN },
    "address",
    "Mühlweg 3",
    "29399 Erlenbrück",
  ],
  [
    { housenumber: "3", ...TOWN },
    "address",
    "Erlenbrück 3",
    "29399 Erlenbrück",
  ],
  [
    { name: "Mühlweg", osm_key: "highway", ...TOWN },
    "street",
    "Mühlweg",
    "29399 Erlenbrück",
  ],
  [
    {
      name: "IGS",
      osm_key: "amenity",
      osm_value: "school",
      street: "Mühlweg",
      housenumber: "3",
      ...TOWN,
    },
    "school",
    "IGS",
    "Mühlweg 3, 29399 Erlenbrück",
  ],
  [
    { name: "Au", osm_key: "place", osm_value: "village", county: "Celle" },
    "town",
    "Au",
    "Celle",
  ],
  [
    {
      name: "29399",
      osm_key: "place",
      osm_value: "postcode",
      ...TOWN,
      county: "Celle",
    },
    "postcode",
    "29399 Erlenbrück",
    "Celle",
  ],
  [
    { name: "Brandt", osm_key: "shop", osm_value: "bakery" },
    "poi",
    "Brandt",
    "",
  ],
])("%j is a place of the kind %s", async (properties, kind, name, detail) => {
  const { url } = await startPhoton(properties);
  expect(await createPhotonGeocoder(url).findPlaces(QUERY)).toEqual([
    { kind, name, detail, lat: 52.83, lon: 10.41 },
  ]);
});

test("a feature with neither name nor address is dropped", async () => {
  const { url } = await startPhoton(TOWN);
  expect(await createPhotonGeocoder(url).findPlaces(QUERY)).toEqual([]);
});

test.each([
  [500, "upstream answered with status 500"],
  [200, "Photon's response is not a GeoJSON feature collection"],
])(
  "an error page with status %d rejects without quoting it",
  async (status, message) => {
    const { url } = await startMockServer((_, response) =>
      response.writeHead(status).end(QUERY.text),
    );
    await expect(createPhotonGeocoder(url).findPlaces(QUERY)).rejects.toThrow(
      new Error(message),
    );
  },
);

test("a server that does not answer times out", async () => {
  const { url } = await startMockServer(() => {});
  await expect(
    createPhotonGeocoder(url).findPlaces(QUERY),
  ).rejects.toMatchObject({ name: "TimeoutError" });
});
