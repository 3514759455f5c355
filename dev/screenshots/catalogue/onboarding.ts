import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import type { PermissionKind } from "../../../src/models/DeviceStatus";
import type { CatalogueEntry } from "../CatalogueEntry";

const FIRST_LAUNCH = {
  permissionStatus: "requestable",
  settings: { isOnboardingComplete: false },
} as const;
const PROMPTED_KINDS: PermissionKind[] = [
  "location",
  "backgroundLocation",
  "notifications",
  "alarms",
  "motion",
];

async function answerPrompts(
  page: Page,
  t: TFunction,
  promptCount: number,
): Promise<void> {
  await page
    .getByRole("button", { name: t("onboarding.welcome.start") })
    .click();
  await page
    .getByRole("button", { name: t("onboarding.audience.adult") })
    .click();
  for (let index = 0; index < promptCount; index += 1) {
    await page
      .getByRole("button", { name: t("common.continue"), exact: true })
      .click();
    await page.evaluate("phone.settle()");
  }
}

export const entries: CatalogueEntry[] = [
  { ...FIRST_LAUNCH, name: "welcome" },
  {
    ...FIRST_LAUNCH,
    name: "audience",
    interact: (page, t) =>
      page.getByRole("button", { name: t("onboarding.welcome.start") }).click(),
  },
  ...PROMPTED_KINDS.flatMap((kind, index): CatalogueEntry[] => [
    {
      ...FIRST_LAUNCH,
      name: kind,
      interact: (page, t) => answerPrompts(page, t, index),
    },
    {
      ...FIRST_LAUNCH,
      name: `${kind}-refused`,
      setUp: async ({ device }) => device.permissions.refusedKinds.add(kind),
      interact: (page, t) => answerPrompts(page, t, index + 1),
    },
  ]),
  {
    ...FIRST_LAUNCH,
    name: "completion",
    interact: (page, t) => answerPrompts(page, t, PROMPTED_KINDS.length),
  },
];
