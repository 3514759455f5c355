import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import {
  saveHomeAndSchool,
  saveSchoolExample,
  saveTrainingExample,
} from "../../examples/schoolExample";
import { changePlace, LONG_PLACE_FIELDS } from "../../examples/changePlace";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";
import { pressButtons } from "../pressButtons";

const openTab = (phone: Phone) => phone.navigate("Tabs", { screen: "Places" });
const openNewHome = (phone: Phone) =>
  phone.navigate("PlaceEditor", { kind: "home" });

async function openNewHomeOffline(phone: Phone): Promise<void> {
  phone.device.network.setOnline(false);
  await openNewHome(phone);
}

async function openSavedHome(
  phone: Phone,
  changes: Parameters<typeof changePlace>[2] = {},
): Promise<void> {
  await saveSchoolExample(phone.runtime);
  await changePlace(phone.runtime, "home", changes);
  await phone.navigate("PlaceEditor", { placeId: "home" });
}

async function searchFor(
  page: Page,
  t: TFunction,
  text: string,
): Promise<void> {
  await page.getByLabel(t("placeSearch.label")).fill(text);
  await page.getByRole("progressbar").waitFor({ state: "detached" });
}

const pressCurrentLocation: CatalogueEntry["interact"] = (page, t) =>
  pressButtons(page, t("placeSearch.currentLocation"));

export const entries: CatalogueEntry[] = [
  { name: "empty", setUp: openTab },
  {
    name: "before-first-appointment",
    setUp: async (phone) => {
      await saveHomeAndSchool(phone.runtime);
      await openTab(phone);
    },
  },
  {
    name: "list-long-names",
    setUp: async (phone) => {
      await saveSchoolExample(phone.runtime);
      await saveTrainingExample(phone.runtime);
      await changePlace(phone.runtime, "school", LONG_PLACE_FIELDS);
      await openTab(phone);
    },
  },
  { name: "search", setUp: openNewHome },
  {
    name: "search-results",
    setUp: async (phone) => {
      await saveHomeAndSchool(phone.runtime);
      await phone.navigate("PlaceEditor", {});
    },
    interact: (page, t) => searchFor(page, t, "se"),
  },
  {
    name: "search-no-result",
    setUp: openNewHome,
    interact: (page, t) => searchFor(page, t, "Xqzzy"),
  },
  {
    name: "search-offline",
    setUp: openNewHomeOffline,
    interact: (page, t) => searchFor(page, t, "Freib"),
  },
  {
    name: "location-denied",
    permissionStatus: "blocked",
    setUp: openNewHome,
    interact: pressCurrentLocation,
  },
  {
    name: "location-failed",
    setUp: async (phone) => {
      phone.device.location.setPosition(null);
      await openNewHome(phone);
    },
    interact: pressCurrentLocation,
  },
  {
    name: "no-map-key",
    setUp: async (phone) => {
      phone.runtime.dependencies.MapView = null;
      await openNewHome(phone);
    },
  },
  {
    name: "pin",
    setUp: openSavedHome,
    interact: (page, t) =>
      pressButtons(page, t("placeEditor.changeLocation"), t("placeSearch.map")),
  },
  {
    name: "pin-offline",
    setUp: openNewHomeOffline,
    interact: (page, t) => pressButtons(page, t("placeSearch.map")),
  },
  { name: "new-home", setUp: openNewHome, interact: pressCurrentLocation },
  {
    name: "new-home-approximate",
    setUp: openNewHomeOffline,
    interact: async (page, t) => {
      await searchFor(page, t, "Greifswald");
      await pressButtons(page, "Greifswald");
    },
  },
  {
    name: "municipal-holidays",
    setUp: (phone) => openSavedHome(phone, { federalState: "BY" }),
  },
  {
    name: "federal-states",
    setUp: openSavedHome,
    interact: (page, t) => pressButtons(page, t("holidayRegion.federalState")),
  },
  {
    name: "delete",
    setUp: openSavedHome,
    interact: (page, t) => pressButtons(page, t("placeEditor.delete")),
  },
];
