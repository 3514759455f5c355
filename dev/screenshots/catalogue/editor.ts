import type { ParseKeys, TFunction } from "i18next";
import type { Page } from "playwright-core";

import type { Runtime } from "../../../src/core/state/createRuntime";
import type { Appointment } from "../../../src/models/Appointment";
import {
  changePlace,
  LONG_PLACE_FIELDS,
  movePlace,
  saveSecondHome,
} from "../../examples/changePlace";
import {
  saveHomeAndSchool,
  saveSchoolExample,
} from "../../examples/schoolExample";
import { startCompanionParent } from "../../family/familyScenes";
import { addChild } from "../../family/sampleFamily";
import type { Phone } from "../../preview/phone/Phone";
import { SAMPLE_PLACES } from "../../region/samplePlaces";
import type { CatalogueEntry } from "../CatalogueEntry";
import { pressButtons } from "../pressButtons";

type SetUp = NonNullable<CatalogueEntry["setUp"]>;

/** Longer than the preview's debounce. */
const PREVIEW_DELAY_MS = 400;

function openNew(prepare?: (phone: Phone) => unknown): SetUp {
  return async (phone) => {
    await saveHomeAndSchool(phone.runtime);
    await prepare?.(phone);
    await phone.navigate("AppointmentEditor", {});
  };
}

function openSaved(
  overrides: Partial<Appointment>,
  prepare?: (runtime: Runtime) => Promise<void>,
): SetUp {
  return async (phone) => {
    await saveSchoolExample(phone.runtime, overrides);
    await prepare?.(phone.runtime);
    await phone.navigate("AppointmentEditor", { appointmentId: "lessons" });
  };
}

async function waitForPreview(page: Page): Promise<void> {
  await page.waitForTimeout(PREVIEW_DELAY_MS);
  await page.evaluate("phone.settle()");
}

/** Presses the buttons with these labels in turn. */
function createEntry(
  name: string,
  setUp: SetUp,
  ...labelKeys: ParseKeys[]
): CatalogueEntry {
  return {
    name,
    setUp,
    interact: async (page, t) => {
      for (const labelKey of labelKeys) {
        await waitForPreview(page);
        await pressButtons(page, t(labelKey));
      }
      await waitForPreview(page);
    },
  };
}

const ENDPOINTS = { originPlaceId: "home", destinationPlaceId: "school" };
const openTwoHomes = openSaved(
  {
    alternatingOrigin: { placeId: "secondHome", referenceDate: "2027-01-18" },
    weekdayOverrides: [
      { weekday: 3, arriveAt: "08:15", originPlaceId: "secondHome" },
    ],
  },
  saveSecondHome,
);
const openManual = openSaved({
  routes: [
    {
      ...ENDPOINTS,
      mode: "manual",
      vehicle: "bus",
      routeName: "Schulbus",
      fromStopName: "Dorfplatz",
      toStopName: "",
      walkToStopMin: 4,
      walkFromStopMin: 2,
      rides: [
        { departAt: "06:55", arriveAt: "07:20" },
        { departAt: "07:45", arriveAt: "08:10" },
      ],
    },
  ],
});

async function openDuringChildMorning(phone: Phone): Promise<void> {
  await addChild(await startCompanionParent(phone), phone.runtime);
  await saveSchoolExample(phone.runtime);
  await phone.setTime("06:13", "2027-01-12");
  await phone.runtime.dispatcher.dispatch({
    type: "wakeAlarmDismissed",
    occurrenceId: "lessons:2027-01-12",
  });
  await phone.settle();
  await phone.navigate("AppointmentEditor", { appointmentId: "lessons" });
}

export const entries: CatalogueEntry[] = [
  createEntry(
    "new",
    openNew(({ runtime }) =>
      changePlace(runtime, "school", {
        id: "training",
        kind: "training",
        name: "Training",
      }),
    ),
  ),
  createEntry("no-home", (phone) => phone.navigate("AppointmentEditor", {})),
  createEntry(
    "no-destination",
    openNew(({ runtime }) =>
      runtime.dispatcher.dispatch({ type: "placeDeleted", placeId: "school" }),
    ),
    "common.save",
  ),
  createEntry(
    "long-names",
    openNew(({ runtime }) => changePlace(runtime, "school", LONG_PLACE_FIELDS)),
  ),
  {
    name: "lower-half",
    setUp: openSaved({}),
    interact: async (page: Page, t: TFunction): Promise<void> => {
      await waitForPreview(page);
      await page.getByText(t("editor.delete")).scrollIntoViewIfNeeded();
    },
  },
  createEntry(
    "loading",
    openNew(({ runtime }) => {
      runtime.dependencies.publicApi.findNearbyStops = () =>
        new Promise(() => undefined);
    }),
  ),
  createEntry("time", openNew(), "editor.arriveAt"),
  createEntry("one-off", openNew(), "editor.once"),
  createEntry("one-off-date", openNew(), "editor.once", "format.tomorrow"),
  createEntry(
    "one-off-past",
    openSaved({ weekdays: [], oneOffDate: "2027-01-08" }),
    "common.save",
  ),
  createEntry("two-homes", openTwoHomes),
  createEntry(
    "same-location",
    openNew(({ runtime }) => movePlace(runtime, "school", SAMPLE_PLACES.home)),
  ),
  createEntry(
    "no-stop",
    openNew(({ runtime }) =>
      movePlace(runtime, "home", SAMPLE_PLACES.remoteHome),
    ),
  ),
  createEntry(
    "no-connection",
    openSaved({ weekdays: [7] }, (runtime) =>
      movePlace(runtime, "home", SAMPLE_PLACES.farmHome),
    ),
  ),
  createEntry(
    "late",
    openSaved({ arriveAt: "07:00" }, (runtime) =>
      movePlace(runtime, "home", SAMPLE_PLACES.farmHome),
    ),
  ),
  createEntry(
    "unreachable",
    openNew(({ device }) => device.network.setOnline(false)),
  ),
  createEntry("locked", openDuringChildMorning),
  createEntry("discard", openNew(), "editor.once", "common.close"),
  createEntry("delete", openSaved({}), "editor.delete"),
  createEntry(
    "weekday-times",
    openTwoHomes,
    "editor.weekdayTimes.summaryLabel",
  ),
  createEntry("origin", openTwoHomes, "editor.origin.label"),
  createEntry(
    "origin-rules",
    openTwoHomes,
    "editor.origin.label",
    "editor.originRules.link",
  ),
  createEntry(
    "origin-rules-one-home",
    openNew(),
    "editor.origin.label",
    "editor.originRules.link",
  ),
  createEntry("steps", openNew(), "editor.steps.label"),
  createEntry("steps-empty", openSaved({ steps: [] }), "editor.steps.label"),
  createEntry("step", openNew(), "editor.steps.label", "stepKind.breakfast"),
  createEntry("wake", openNew(), "editor.wake.alarm.label"),
  createEntry("travel-transit", openNew(), "editor.travel.label"),
  createEntry(
    "travel-stops",
    openTwoHomes,
    "editor.travel.label",
    "editor.travel.origin.stop",
  ),
  createEntry(
    "travel-bike",
    openSaved({ routes: [{ ...ENDPOINTS, mode: "bike", durationMin: 21 }] }),
    "editor.travel.label",
  ),
  createEntry(
    "travel-bike-days",
    openSaved({
      routes: [{ ...ENDPOINTS, mode: "walk", durationMin: 45 }],
      bikeRoutes: [
        { ...ENDPOINTS, mode: "bike", durationMin: 15, weekdays: [2, 5] },
      ],
    }),
    "editor.travel.label",
  ),
  createEntry("travel-manual", openManual, "editor.travel.label"),
];
