import type { ParseKeys, TFunction } from "i18next";
import type { Page } from "playwright-core";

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
const scrollToDeleteButton: Interact = (page, t) =>
  page.getByText(t("placeEditor.delete")).scrollIntoViewIfNeeded();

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
  {
    name: "list-without-home",
    setUp: openTab(async ({ runtime }) => {
      await saveHomeAndSchool(runtime);
      await runtime.dispatcher.dispatch({
        type: "placeDeleted",
        placeId: "home",
      });
    }),
  },
  { name: "search", setUp: openNewHome() },
  {
    name: "search-loading",
    setUp: openNewHome(({ runtime }) => {
      runtime.dependencies.publicApi.searchPlaces = () =>
        new Promise(() => undefined);
    }),
    interact: (page, t) =>
      page.getByLabel(t("placeSearch.label")).fill("Ahornweg"),
  },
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
  {
    name: "pin-towns",
    setUp: openNewHome(),
    interact: async (page: Page, t: TFunction): Promise<void> => {
      await pressButtons(page, t("placeSearch.map"));
      await page.getByLabel(t("placeSearch.townLabel")).fill("Neustadt");
    },
  },
  {
    name: "new-home-abroad",
    setUp: openNewHome(({ device }) =>
      device.location.setPosition({ lat: 48.857, lon: 2.352 }),
    ),
    interact: pressCurrentLocation,
  },
  { name: "new-home", setUp: openNewHome(), interact: pressCurrentLocation },
  {
    name: "new-home-approximate",
    setUp: openNewHome(goOffline),
    interact: searchFor("Greifswald", "Greifswald"),
  },
  {
    name: "municipal-holidays",
    setUp: openSavedHome({ federalState: "BY" }),
    interact: scrollToDeleteButton,
  },
  {
    name: "school-groups",
    setUp: openSavedHome({ federalState: "SH" }),
    interact: scrollToDeleteButton,
  },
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
