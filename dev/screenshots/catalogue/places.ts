import type { ParseKeys } from "i18next";

import type { Place } from "../../../src/models/Place";
import type { StackParams } from "../../../src/navigation/routeTypes";
import { changePlace, LONG_PLACE_FIELDS } from "../../examples/changePlace";
import {
  saveHomeAndSchool,
  saveSchoolExample,
  saveTrainingExample,
} from "../../examples/schoolExample";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";
import { pressButtons } from "../pressButtons";

type SetUp = NonNullable<CatalogueEntry["setUp"]>;
type Interact = NonNullable<CatalogueEntry["interact"]>;
type Prepare = (phone: Phone) => unknown;

function openTab(prepare?: Prepare): SetUp {
  return async (phone) => {
    await prepare?.(phone);
    await phone.navigate("Tabs", { screen: "Places" });
  };
}

function openEditor(
  params: StackParams["PlaceEditor"],
  prepare?: Prepare,
): SetUp {
  return async (phone) => {
    await prepare?.(phone);
    await phone.navigate("PlaceEditor", params);
  };
}

function openNewHome(prepare?: Prepare): SetUp {
  return openEditor({ kind: "home" }, prepare);
}

function openSavedHome(changes: Partial<Place> = {}): SetUp {
  return openEditor({ placeId: "home" }, async ({ runtime }) => {
    await saveSchoolExample(runtime);
    await changePlace(runtime, "home", changes);
  });
}

function searchFor(text: string, ...buttonNames: string[]): Interact {
  return async (page, t) => {
    await page.getByLabel(t("placeSearch.label")).fill(text);
    await page.getByRole("progressbar").waitFor({ state: "detached" });
    await pressButtons(page, ...buttonNames);
  };
}

function pressLabels(...labelKeys: ParseKeys[]): Interact {
  return (page, t) =>
    pressButtons(page, ...labelKeys.map((labelKey) => t(labelKey)));
}

const goOffline: Prepare = ({ device }) => device.network.setOnline(false);
const savePlaces: Prepare = ({ runtime }) => saveHomeAndSchool(runtime);
const pressCurrentLocation = pressLabels("placeSearch.currentLocation");

export const entries: CatalogueEntry[] = [
  { name: "empty", setUp: openTab() },
  { name: "before-first-appointment", setUp: openTab(savePlaces) },
  {
    name: "list-long-names",
    setUp: openTab(async ({ runtime }) => {
      await saveSchoolExample(runtime);
      await saveTrainingExample(runtime);
      await changePlace(runtime, "school", LONG_PLACE_FIELDS);
    }),
  },
  { name: "search", setUp: openNewHome() },
  {
    name: "search-results",
    setUp: openEditor({}, savePlaces),
    interact: searchFor("S Erlenbrück"),
  },
  {
    name: "search-no-result",
    setUp: openNewHome(),
    interact: searchFor("Xqzzy"),
  },
  {
    name: "search-offline",
    setUp: openNewHome(goOffline),
    interact: searchFor("Freib"),
  },
  {
    name: "location-denied",
    permissionStatus: "blocked",
    setUp: openNewHome(),
    interact: pressCurrentLocation,
  },
  {
    name: "location-failed",
    setUp: openNewHome(({ device }) => device.location.setPosition(null)),
    interact: pressCurrentLocation,
  },
  {
    name: "no-map-key",
    setUp: openNewHome(({ runtime }) => {
      runtime.dependencies.MapView = null;
    }),
  },
  {
    name: "pin",
    setUp: openSavedHome(),
    interact: pressLabels("placeEditor.changeLocation", "placeSearch.map"),
  },
  {
    name: "pin-offline",
    setUp: openNewHome(goOffline),
    interact: pressLabels("placeSearch.map"),
  },
  { name: "new-home", setUp: openNewHome(), interact: pressCurrentLocation },
  {
    name: "new-home-approximate",
    setUp: openNewHome(goOffline),
    interact: searchFor("Greifswald", "Greifswald"),
  },
  { name: "municipal-holidays", setUp: openSavedHome({ federalState: "BY" }) },
  {
    name: "federal-states",
    setUp: openSavedHome(),
    interact: pressLabels("holidayRegion.federalState"),
  },
  {
    name: "delete",
    setUp: openSavedHome(),
    interact: pressLabels("placeEditor.delete"),
  },
];
