import { exportBackup } from "../../../src/core/backup/exportBackup";
import type { SettingsParams } from "../../../src/navigation/routes/settingsRoutes";
import { buildSchoolRecords, saveHistory } from "../../examples/historyExample";
import { saveSchoolExample } from "../../examples/schoolExample";
import { grantPhonePlus } from "../../family/phoneFamily";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";

function createEntry(
  name: string,
  routeName: keyof SettingsParams,
  prepare?: (phone: Phone) => unknown,
): CatalogueEntry {
  return {
    name,
    async setUp(phone) {
      await saveSchoolExample(phone.runtime);
      await prepare?.(phone);
      await phone.navigate(routeName);
    },
  };
}

function offerFile({ device }: Phone, text: string): void {
  device.sharing.fileToPick = {
    sizeBytes: text.length,
    readText: async () => text,
  };
}

async function offerOwnBackup(phone: Phone): Promise<void> {
  const records = buildSchoolRecords("2027-01-11", Array(84).fill(7));
  await saveHistory(phone.runtime, records);
  await exportBackup(phone.runtime);
  offerFile(phone, phone.device.sharing.sharedFiles[0]?.json ?? "");
}

const pressImport: CatalogueEntry["interact"] = (page, t) =>
  page.getByRole("button", { name: t("transfer.import") }).click();

export const entries: CatalogueEntry[] = [
  createEntry("hub", "Settings"),
  {
    ...createEntry("hub-end", "Settings"),
    interact: (page, t) =>
      page
        .getByText(t("settings.version"), { exact: true })
        .scrollIntoViewIfNeeded(),
  },
  {
    ...createEntry("delete-all", "Settings", grantPhonePlus),
    interact: (page, t) =>
      page.getByRole("button", { name: t("settings.deletion.label") }).click(),
  },
  createEntry("sound", "AlarmSound"),
  createEntry("theme", "Theme"),
  createEntry("language", "Language"),
  createEntry("holidays", "Holidays"),
  { name: "holidays-no-home", setUp: (phone) => phone.navigate("Holidays") },
  createEntry("privacy", "Privacy"),
  createEntry("transfer", "Transfer"),
  {
    ...createEntry("import-question", "Transfer", offerOwnBackup),
    interact: pressImport,
  },
  {
    ...createEntry("import-refused", "Transfer", (phone) =>
      offerFile(phone, "[]"),
    ),
    interact: pressImport,
  },
  createEntry("credits", "Credits"),
  createEntry("credits-loading", "Credits", ({ runtime }) => {
    runtime.dependencies.publicApi.getSources = () => new Promise(() => {});
  }),
  createEntry("credits-offline", "Credits", ({ device }) =>
    device.network.setOnline(false),
  ),
  createEntry("licences", "OpenSource"),
  {
    ...createEntry("licence-text", "OpenSource"),
    interact: (page) =>
      page.getByRole("button", { name: "@date-fns/tz" }).click(),
  },
];
