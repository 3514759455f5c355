import type { ParseKeys, TFunction } from "i18next";
import type { Page } from "playwright-core";

import { FORMAT_VERSION } from "../../../src/core/storage/stateStorage";
import { changePlace } from "../../examples/changePlace";
import { saveSchoolExample } from "../../examples/schoolExample";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";
import { pressButtons } from "../pressButtons";

const LONG_WORD = "Wirtschaftsberufsfachschulzentrum";

async function failReconcile({ device, runtime }: Phone): Promise<void> {
  device.permissions.getStatuses = () =>
    Promise.reject(new Error("The system does not answer"));
  await runtime.synchronize("refresh");
}

async function failStorageReads(phone: Phone): Promise<void> {
  phone.device.storage.readKeys = () =>
    Promise.reject(new Error("The storage does not answer"));
  await phone.restart();
}

async function openPlan(phone: Phone): Promise<void> {
  await saveSchoolExample(phone.runtime);
  await phone.navigate("PlanDetail", { occurrenceId: "lessons:2027-01-12" });
}

async function openOverview(phone: Phone): Promise<void> {
  await saveSchoolExample(phone.runtime);
  await phone.navigate("PlanOverview");
}

async function openPlanWithLongWord(phone: Phone): Promise<void> {
  await openPlan(phone);
  await changePlace(phone.runtime, "school", { name: LONG_WORD });
}

async function typeInvalidMinute(page: Page, t: TFunction): Promise<void> {
  await pressButtons(page, t("dateChange.title"), t("dateChange.otherTime"));
  await page
    .getByRole("textbox", { name: t("timePicker.minutes.label") })
    .fill("75");
  await pressButtons(page, t("common.ok"));
}

function pressLabels(...labelKeys: ParseKeys[]): CatalogueEntry["interact"] {
  return (page, t) => pressButtons(page, ...labelKeys.map((key) => t(key)));
}

export const entries: CatalogueEntry[] = [
  {
    name: "newer-data",
    storageEntries: { formatVersion: String(FORMAT_VERSION + 1) },
  },
  { name: "damaged-data", storageEntries: { "state/places": "{" } },
  { name: "unreadable-data", setUp: failStorageReads },
  {
    name: "render-failure",
    expectsConsoleErrors: true,
    // The screen throws without its parameters.
    setUp: (phone) => phone.navigate("PlanDetail"),
  },
  { name: "reconcile-failure", setUp: failReconcile },
  {
    name: "failed-save",
    settings: { isOnboardingComplete: false },
    setUp: async ({ device }) =>
      Object.assign(device.storage, { rejectsWrites: true }),
    interact: pressLabels(
      "onboarding.welcome.start",
      "onboarding.audience.child",
    ),
  },
  {
    name: "picker-time",
    setUp: openPlan,
    interact: pressLabels("dateChange.title", "dateChange.otherTime"),
  },
  {
    name: "picker-time-invalid",
    setUp: openPlan,
    interact: typeInvalidMinute,
  },
  {
    name: "message-with-undo",
    setUp: openPlan,
    interact: pressLabels(
      "dateChange.title",
      "dateChange.otherTime",
      "common.ok",
    ),
  },
  {
    name: "skipped-day",
    setUp: openPlan,
    interact: pressLabels("dateChange.title", "dateChange.skip"),
  },
  {
    name: "timeline-long-word",
    setUp: openPlanWithLongWord,
    interact: (page) =>
      page
        .getByText(LONG_WORD, { exact: true })
        .last()
        .evaluate((title) => title.scrollIntoView()),
  },
  {
    name: "picker-dates",
    setUp: openOverview,
    interact: pressLabels("overview.addPause"),
  },
];
