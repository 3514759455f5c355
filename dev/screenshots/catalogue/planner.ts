import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import type { Appointment } from "../../../src/models/Appointment";
import { changePlace, LONG_PLACE_FIELDS } from "../../examples/changePlace";
import {
  saveHomeAndSchool,
  saveSchoolExample,
  saveTrainingExample,
} from "../../examples/schoolExample";
import { grantPhonePlus } from "../../family/phoneFamily";
import type { Phone } from "../../preview/phone/Phone";
import { SAMPLE_PLACES, type SamplePlace } from "../../region/samplePlaces";
import type { CatalogueEntry } from "../CatalogueEntry";
import { pressButtons } from "../pressButtons";

const ROUTE_ENDS = { originPlaceId: "home", destinationPlaceId: "school" };
const BY_BIKE: Partial<Appointment> = {
  routes: [{ ...ROUTE_ENDS, mode: "bike", durationMin: 21 }],
};
const BEFORE_GOOD_FRIDAY_MS = toBerlinInstant("2027-03-25", "20:00");

function showPlan(phone: Phone, occurrenceId: string): Promise<void> {
  return phone.navigate("PlanDetail", { occurrenceId });
}

async function openPlan(
  phone: Phone,
  overrides: Partial<Appointment> = {},
  date = "2027-01-12",
): Promise<void> {
  await saveSchoolExample(phone.runtime, overrides);
  await showPlan(phone, `lessons:${date}`);
}

async function saveTwoAppointments(phone: Phone): Promise<void> {
  await grantPhonePlus(phone);
  await saveSchoolExample(phone.runtime);
  await saveTrainingExample(phone.runtime);
}

async function saveFromOtherHome(
  { runtime }: Phone,
  { lat, lon }: SamplePlace,
  overrides: Partial<Appointment> = {},
): Promise<void> {
  await saveHomeAndSchool(runtime);
  await changePlace(runtime, "home", { id: "otherHome", lat, lon });
  await saveSchoolExample(runtime, {
    originPlaceId: "otherHome",
    ...overrides,
  });
}

async function openOverview(phone: Phone): Promise<void> {
  await saveTwoAppointments(phone);
  await phone.navigate("PlanOverview");
}

async function changeTimetableOvernight(phone: Phone): Promise<void> {
  await saveSchoolExample(phone.runtime);
  await phone.sendControl("/timetable", { variant: "earlierBus" });
  await phone.setTime("04:30", "2027-01-12");
}

export const entries: CatalogueEntry[] = [
  { name: "tab-empty" },
  { name: "tab", setUp: saveTwoAppointments },
  {
    name: "tab-list",
    setUp: async (phone: Phone): Promise<void> => {
      await saveTwoAppointments(phone);
      await saveTrainingExample(phone.runtime, {
        id: "openDay",
        title: LONG_PLACE_FIELDS.name,
        weekdays: [],
        oneOffDate: "2027-01-08",
      });
    },
    interact: (page, t) =>
      page.getByText(t("weather.credit")).scrollIntoViewIfNeeded(),
  },
  {
    name: "tab-bike",
    setUp: ({ runtime }) => saveSchoolExample(runtime, BY_BIKE),
  },
  {
    name: "tab-change-date",
    setUp: ({ runtime }) => saveSchoolExample(runtime),
    interact: (page, t) => pressButtons(page, t("dateChange.title")),
  },
  { name: "tab-notice", setUp: changeTimetableOvernight },
  {
    name: "tab-offline",
    setUp: async (phone: Phone): Promise<void> => {
      await saveSchoolExample(phone.runtime);
      phone.device.network.setOnline(false);
    },
  },
  {
    name: "tab-holiday",
    nowMs: BEFORE_GOOD_FRIDAY_MS,
    setUp: ({ runtime }) => saveSchoolExample(runtime),
  },
  {
    name: "tab-no-stop",
    setUp: (phone) => saveFromOtherHome(phone, SAMPLE_PLACES.remoteHome),
  },
  {
    name: "tab-unreachable",
    setUp: async ({ device, runtime }: Phone): Promise<void> => {
      device.network.setOnline(false);
      await saveSchoolExample(runtime);
    },
  },
  {
    name: "tab-locked",
    setUp: async ({ runtime }: Phone): Promise<void> => {
      await saveSchoolExample(runtime);
      await saveTrainingExample(runtime);
    },
  },
  { name: "detail", setUp: openPlan },
  {
    name: "detail-lower-half",
    setUp: openPlan,
    interact: (page, t) =>
      page.getByText(t("weather.credit")).last().scrollIntoViewIfNeeded(),
  },
  {
    name: "detail-changed",
    setUp: openPlan,
    interact: (page, t) => pressButtons(page, t("dateChange.title"), "08:15"),
  },
  {
    name: "detail-missed",
    setUp: async (phone: Phone): Promise<void> => {
      await saveSchoolExample(phone.runtime);
      await phone.setTime("20:00", "2027-01-12");
      await showPlan(phone, "lessons:2027-01-12");
    },
  },
  {
    name: "detail-no-plan",
    setUp: async (phone: Phone): Promise<void> => {
      await saveFromOtherHome(phone, SAMPLE_PLACES.remoteHome);
      await showPlan(phone, "lessons:2027-01-12");
    },
  },
  {
    name: "detail-map",
    setUp: openPlan,
    interact: async (page: Page, t: TFunction): Promise<void> => {
      await pressButtons(page, t("routeMap.load"));
      await page.getByRole("button", { expanded: false }).click();
    },
  },
  {
    name: "detail-transfer",
    setUp: async (phone: Phone): Promise<void> => {
      await saveTwoAppointments(phone);
      await showPlan(phone, "training:2027-01-12");
    },
  },
  {
    name: "detail-moved",
    setUp: async (phone: Phone): Promise<void> => {
      await changeTimetableOvernight(phone);
      await showPlan(phone, "lessons:2027-01-12");
    },
  },
  {
    name: "detail-delayed",
    setUp: async (phone: Phone): Promise<void> => {
      await grantPhonePlus(phone);
      await phone.sendControl("/realtime", { disruptions: [{ delayMin: 3 }] });
      await openPlan(phone);
      await phone.setTime("06:00", "2027-01-12");
    },
  },
  {
    name: "detail-late",
    setUp: async (phone: Phone): Promise<void> => {
      await saveFromOtherHome(phone, SAMPLE_PLACES.farmHome, {
        arriveAt: "07:10",
      });
      await showPlan(phone, "lessons:2027-01-12");
    },
  },
  {
    name: "detail-unconfirmed",
    setUp: async (phone: Phone): Promise<void> => {
      await saveFromOtherHome(phone, SAMPLE_PLACES.villageHome, {
        weekdays: [5, 6],
        arriveAt: "08:30",
      });
      await showPlan(phone, "lessons:2027-01-16");
    },
  },
  {
    name: "detail-bike",
    setUp: (phone) => openPlan(phone, BY_BIKE),
  },
  {
    name: "detail-manual",
    setUp: (phone) =>
      openPlan(phone, {
        routes: [
          {
            ...ROUTE_ENDS,
            mode: "manual",
            vehicle: "bus",
            routeName: "Schulbus",
            fromStopName:
              "Seniorenzentrum St. Elisabeth/Annette-von-Droste-Hülshoff-Straße",
            toStopName: "Schulhof",
            walkToStopMin: 3,
            walkFromStopMin: 1,
            rides: [{ departAt: "07:05", arriveAt: "07:26" }],
          },
        ],
      }),
  },
  {
    name: "detail-holiday",
    nowMs: BEFORE_GOOD_FRIDAY_MS,
    setUp: (phone) => openPlan(phone, {}, "2027-03-26"),
  },
  {
    name: "detail-locked",
    setUp: async (phone: Phone): Promise<void> => {
      await saveSchoolExample(phone.runtime);
      await saveTrainingExample(phone.runtime);
      await showPlan(phone, "training:2027-01-12");
    },
  },
  { name: "detail-gone", setUp: (phone) => openPlan(phone, {}, "2027-01-04") },
  {
    name: "sheet-change-date",
    setUp: openPlan,
    interact: (page, t) => pressButtons(page, t("dateChange.title")),
  },
  {
    name: "sheet-change-bike-date",
    setUp: (phone) => openPlan(phone, BY_BIKE),
    interact: (page, t) => pressButtons(page, t("dateChange.title")),
  },
  {
    name: "sheet-connections",
    setUp: openPlan,
    interact: (page, t) => pressButtons(page, t("plan.otherConnection")),
  },
  {
    name: "sheet-quick-stop",
    setUp: openPlan,
    interact: (page, t) => pressButtons(page, t("quickStop.title")),
  },
  {
    name: "sheet-quick-stop-too-long",
    setUp: (phone) => openPlan(phone, { arriveAt: "07:25" }),
    interact: (page, t) => pressButtons(page, t("quickStop.title")),
  },
  {
    name: "overview-pause-dates",
    setUp: openOverview,
    interact: (page, t) => pressButtons(page, t("overview.addPause")),
  },
  {
    name: "overview-pause-scope",
    setUp: openOverview,
    interact: (page, t) =>
      pressButtons(page, t("overview.addPause"), t("common.done")),
  },
  {
    name: "overview",
    setUp: async (phone: Phone): Promise<void> => {
      await openOverview(phone);
      const pause = { startDate: "2027-01-14", endDate: "2027-01-15" };
      await phone.runtime.dispatcher.dispatch({
        type: "pauseAdded",
        appointmentIds: ["lessons"],
        pause,
      });
    },
  },
  {
    name: "overview-holidays",
    nowMs: BEFORE_GOOD_FRIDAY_MS,
    setUp: async (phone: Phone): Promise<void> => {
      await saveSchoolExample(phone.runtime, {
        pauses: [{ startDate: "2027-03-30", endDate: "2027-04-16" }],
      });
      await phone.navigate("PlanOverview");
    },
  },
];
