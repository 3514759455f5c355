import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import type { Appointment } from "../../../src/models/Appointment";
import {
  saveHomeAndSchool,
  saveSchoolExample,
  saveTrainingExample,
} from "../../examples/schoolExample";
import { grantPhonePlus } from "../../family/phoneFamily";
import type { Phone } from "../../preview/phone/Phone";
import { SAMPLE_PLACES, type SamplePlace } from "../../region/samplePlaces";
import type { CatalogueEntry } from "../CatalogueEntry";

const ROUTE_ENDS = { originPlaceId: "home", destinationPlaceId: "school" };
const BEFORE_GOOD_FRIDAY_MS = toBerlinInstant("2027-03-25", "20:00");

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name }).last().click();
  await page.evaluate("phone.settle()");
}

async function openPlan(
  phone: Phone,
  overrides: Partial<Appointment> = {},
  date = "2027-01-12",
): Promise<void> {
  await saveSchoolExample(phone.runtime, overrides);
  await phone.navigate("PlanDetail", { occurrenceId: `lessons:${date}` });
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
  const [home] = runtime.dispatcher.getState().places;
  await runtime.dispatcher.dispatch({
    type: "placeSaved",
    place: { ...home, id: "otherHome", lat, lon },
  });
  await saveSchoolExample(runtime, {
    originPlaceId: "otherHome",
    ...overrides,
  });
}

async function changeTimetableOvernight(phone: Phone): Promise<void> {
  await saveSchoolExample(phone.runtime);
  await phone.sendControl("/timetable", { variant: "earlierBus" });
  await phone.setTime("04:30", "2027-01-12");
}

export const entries: CatalogueEntry[] = [
  { name: "tab-empty" },
  { name: "tab", setUp: saveTwoAppointments },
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
    name: "detail-map",
    setUp: openPlan,
    interact: async (page: Page, t: TFunction): Promise<void> => {
      await pressButton(page, t("routeMap.load"));
      await pressButton(page, /^\d+ (Halte|stops)/);
    },
  },
  {
    name: "detail-transfer",
    setUp: async (phone: Phone): Promise<void> => {
      await saveTwoAppointments(phone);
      await phone.navigate("PlanDetail", {
        occurrenceId: "training:2027-01-12",
      });
    },
  },
  {
    name: "detail-moved",
    setUp: async (phone: Phone): Promise<void> => {
      await changeTimetableOvernight(phone);
      await phone.navigate("PlanDetail", {
        occurrenceId: "lessons:2027-01-12",
      });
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
      await phone.navigate("PlanDetail", {
        occurrenceId: "lessons:2027-01-12",
      });
    },
  },
  {
    name: "detail-unconfirmed",
    setUp: async (phone: Phone): Promise<void> => {
      await saveFromOtherHome(phone, SAMPLE_PLACES.villageHome, {
        weekdays: [5, 6],
        arriveAt: "08:30",
      });
      await phone.navigate("PlanDetail", {
        occurrenceId: "lessons:2027-01-16",
      });
    },
  },
  {
    name: "detail-bike",
    setUp: (phone) =>
      openPlan(phone, {
        routes: [{ ...ROUTE_ENDS, mode: "bike", durationMin: 21 }],
      }),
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
      await phone.navigate("PlanDetail", {
        occurrenceId: "training:2027-01-12",
      });
    },
  },
  { name: "detail-gone", setUp: (phone) => openPlan(phone, {}, "2027-01-04") },
  {
    name: "sheet-change-date",
    setUp: openPlan,
    interact: (page, t) => pressButton(page, t("dateChange.title")),
  },
  {
    name: "sheet-connections",
    setUp: openPlan,
    interact: (page, t) => pressButton(page, t("plan.otherConnection")),
  },
  {
    name: "sheet-quick-stop",
    setUp: openPlan,
    interact: (page, t) => pressButton(page, t("quickStop.title")),
  },
  {
    name: "overview",
    setUp: async (phone: Phone): Promise<void> => {
      await saveTwoAppointments(phone);
      const pause = { startDate: "2027-01-14", endDate: "2027-01-15" };
      await phone.runtime.dispatcher.dispatch({
        type: "pauseAdded",
        appointmentIds: ["lessons"],
        pause,
      });
      await phone.navigate("PlanOverview");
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
