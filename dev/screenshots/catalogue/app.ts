import type { ParseKeys, TFunction } from "i18next";
import type { Page } from "playwright-core";

import { FORMAT_VERSION } from "../../../src/core/storage/stateStorage";
import { saveSchoolExample } from "../../examples/schoolExample";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";

async function failReconcile({ device, runtime }: Phone): Promise<void> {
  device.permissions.getStatuses = () =>
    Promise.reject(new Error("The system does not answer"));
  await runtime.synchronize("refresh");
}

async function openPlan(phone: Phone): Promise<void> {
  await saveSchoolExample(phone.runtime);
  await phone.navigate("PlanDetail", { occurrenceId: "lessons:2027-01-12" });
}

async function openOverview(phone: Phone): Promise<void> {
  await saveSchoolExample(phone.runtime);
  await phone.navigate("PlanOverview");
}

function pressButtons(...labelKeys: ParseKeys[]): CatalogueEntry["interact"] {
  return async (page, t) => {
    for (const labelKey of labelKeys) {
      await page.getByRole("button", { name: t(labelKey) }).click();
    }
  };
}

export const entries: CatalogueEntry[] = [
  {
    name: "newer-data",
    storageEntries: { formatVersion: String(FORMAT_VERSION + 1) },
  },
  { name: "damaged-data", storageEntries: { "state/places": "{" } },
  { name: "reconcile-failure", setUp: failReconcile },
  {
    name: "failed-save",
    settings: { isOnboardingComplete: false },
    setUp: async ({ device }) =>
      Object.assign(device.storage, { rejectsWrites: true }),
    interact: pressButtons(
      "onboarding.welcome.start",
      "onboarding.audience.child",
    ),
  },
  {
    name: "picker-time",
    setUp: openPlan,
    interact: pressButtons("dateChange.title", "dateChange.otherTime"),
  },
  {
    name: "picker-time-switched",
    setUp: openPlan,
    async interact(page: Page, t: TFunction): Promise<void> {
      await pressButtons("dateChange.title", "dateChange.otherTime")?.(page, t);
      // At a large font size, this button switches to the clock instead.
      await page
        .getByRole("button", { name: t("common.typeTime") })
        .or(page.getByRole("button", { name: t("common.showClock") }))
        .click();
    },
  },
  {
    name: "message-with-undo",
    setUp: openPlan,
    interact: pressButtons(
      "dateChange.title",
      "dateChange.otherTime",
      "common.ok",
    ),
  },
  {
    name: "skipped-day",
    setUp: openPlan,
    interact: pressButtons("dateChange.title", "dateChange.skip"),
  },
  {
    name: "picker-dates",
    setUp: openOverview,
    interact: pressButtons("overview.addPause"),
  },
];
