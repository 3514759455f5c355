import { listLearningTargets } from "../../../src/core/learning/learningTargets";
import type { HistoryRecord } from "../../../src/models/HistoryRecord";
import { badgeCodeSchema } from "../../../src/models/ProgressState";
import type { ProgressParams } from "../../../src/navigation/routes/progressRoutes";
import {
  addMeasurements,
  buildSchoolRecords,
  type ExampleResult,
  saveHistory,
} from "../../examples/historyExample";
import { saveSchoolExample } from "../../examples/schoolExample";
import { grantPhonePlus } from "../../family/phoneFamily";
import type { Phone } from "../../preview/phone/Phone";
import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../region/samplePlaces";
import type { CatalogueEntry } from "../CatalogueEntry";

const TODAY = "2027-01-11";
const GOOD_WEEKS: ExampleResult[] = [6, 7, 4, 7, 3, 4, 7, 8, 7, 6, 2, 4];
const MIXED_WEEKS: ExampleResult[] = [
  ...GOOD_WEEKS,
  ...GOOD_WEEKS,
  ...([5, 6, "cancelled", -3, "missed", "unconfirmed"] as const),
];

async function saveRecords(
  { runtime }: Phone,
  results: ExampleResult[],
  measure = (records: HistoryRecord[]) => records,
): Promise<void> {
  await saveSchoolExample(runtime);
  const title = runtime.i18n.t("placeKind.school");
  const records = buildSchoolRecords(TODAY, results).map((record) => ({
    ...record,
    title,
  }));
  await saveHistory(runtime, measure(records));
  await runtime.dispatcher.dispatch({
    type: "badgesCelebrated",
    codes: badgeCodeSchema.options.filter((code) => code !== "streak30"),
  });
}

function saveMeasuredWeeks(phone: Phone): Promise<void> {
  return saveRecords(phone, GOOD_WEEKS, (records) => {
    const walkKey = phone.runtime.dispatcher
      .getState()
      .appointments.flatMap(listLearningTargets)
      .find(({ kind }) => kind === "walkToStop")?.key;
    return addMeasurements(
      addMeasurements(records, "step:breakfast", [16, 15, 13, 18, 16, 17, 16]),
      walkKey ?? "",
      [4, 3, 4, 4, 4],
    );
  });
}

function openTab(phone: Phone): Promise<void> {
  return phone.navigate("Tabs", { screen: "Statistics" });
}

function createEntry(
  name: string,
  prepare: (phone: Phone) => Promise<unknown>,
  routeName?: keyof ProgressParams,
): CatalogueEntry {
  return {
    name,
    async setUp(phone) {
      await prepare(phone);
      await (routeName ? phone.navigate(routeName) : openTab(phone));
    },
  };
}

const saveMixedWeeks = (phone: Phone) => saveRecords(phone, MIXED_WEEKS);

/** Only reads of the history are affected. */
function interceptHistoryReads(phone: Phone, read: () => Promise<never>): void {
  const { storage } = phone.device;
  const { readEntries } = storage;
  storage.readEntries = (keys) =>
    keys.some((key) => key.startsWith("history/")) ? read() : readEntries(keys);
}

export const entries: CatalogueEntry[] = [
  createEntry("streak", saveMeasuredWeeks),
  createEntry("streak-ended", saveMixedWeeks),
  createEntry("slip-used", (phone) => saveRecords(phone, [...GOOD_WEEKS, -2])),
  createEntry("new-badge", (phone) => saveRecords(phone, Array(30).fill(7))),
  createEntry("empty", () => Promise.resolve()),
  createEntry("loading", async (phone) => {
    await saveMixedWeeks(phone);
    interceptHistoryReads(phone, () => new Promise(() => undefined));
  }),
  createEntry("load-failed", async (phone) => {
    await saveMixedWeeks(phone);
    interceptHistoryReads(phone, () =>
      Promise.reject(new Error("Read failed")),
    );
  }),
  createEntry("damaged-month", async (phone) => {
    await saveMixedWeeks(phone);
    await phone.device.storage.writeEntries({ "history/2026-12": "{" });
  }),
  createEntry("badges", saveMeasuredWeeks, "Badges"),
  createEntry("suggestions", saveMeasuredWeeks, "Suggestions"),
  createEntry("suggestions-empty", saveMixedWeeks, "Suggestions"),
  createEntry("history-free", saveMixedWeeks, "History"),
  createEntry(
    "history-plus",
    async (phone) => {
      await saveMixedWeeks(phone);
      await grantPhonePlus(phone);
    },
    "History",
  ),
  createEntry("history-plus-empty", grantPhonePlus, "History"),
  {
    name: "arrival-badge",
    async setUp(phone: Phone): Promise<void> {
      await saveRecords(phone, Array(29).fill(7));
      await phone.setTime("06:55", "2027-01-12");
      phone.device.location.setPosition(SAMPLE_STOPS.rathaus, "walking");
      await phone.setTime("07:23", "2027-01-12");
      phone.device.location.setPosition(SAMPLE_PLACES.school, "walking");
    },
  },
];
