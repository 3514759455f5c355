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
    interact: async (page, t) => {
      await page
        .getByRole("button", { name: t("onboarding.welcome.start") })
        .click();
      await page
        .getByRole("button", { name: t("onboarding.audience.child") })
        .click();
    },
  },
  {
    name: "picker-time",
    setUp: openPlan,
    interact: async (page, t) => {
      await page.getByRole("button", { name: t("dateChange.title") }).click();
      await page
        .getByRole("button", { name: t("dateChange.otherTime") })
        .click();
    },
  },
  {
    name: "picker-dates",
    setUp: openOverview,
    interact: (page, t) =>
      page.getByRole("button", { name: t("overview.addPause") }).click(),
  },
];
