import { mergePlaces } from "../../../../server/src/public/places/mergePlaces";

const createPlace = (kind, name, lat = 48) => ({
  kind,
  name,
  detail: "",
  lat,
  lon: 8,
});
const stops = [createPlace("stop", "Stop 1"), createPlace("stop", "Stop 2")];
const getNames = (places) => places.map(({ name }) => name);

test("the two rankings alternate", () => {
  const merged = mergePlaces(stops, [createPlace("street", "Street")]);
  expect(getNames(merged)).toEqual(["Stop 1", "Street", "Stop 2"]);
});

test("an address leads", () => {
  const merged = mergePlaces(stops, [createPlace("address", "Street 1")]);
  expect(getNames(merged)).toEqual(["Street 1", "Stop 1", "Stop 2"]);
});

test("a town that both know is listed once, and its distant namesake too", () => {
  const geocoded = [
    createPlace("town", "Au", 48.02),
    createPlace("town", "Au", 50),
  ];
  const merged = mergePlaces([createPlace("town", "Au")], geocoded);
  expect(merged.map(({ lat }) => lat)).toEqual([48, 50]);
});
