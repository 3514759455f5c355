import fc from "fast-check";

import { buildRecord } from "../../../dev/examples/historyExample";
import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice";
import { createRuntime } from "../../../src/core/state/createRuntime";
import { deriveStatistics } from "../../../src/core/statistics/deriveStatistics";
import {
  decodeMonth,
  encodeMonth,
} from "../../../src/core/statistics/historyEncoding";
import { readHistory } from "../../../src/core/statistics/historyStorage";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import { buildArrival } from "../../fixtures/progressFixtures";
import { startPlanning } from "../planning/startPlanning";

/** Starts on the evening of the last occurrence, without its appointment. */
async function startWith(occurrences) {
  const clock = createFakeClock(
    toBerlinInstant(occurrences.at(-1).date, "20:00"),
  );
  const device = createFakeDevice({ clock });
  const runtime = await createRuntime(device);
  const { dispatch, getState } = runtime.dispatcher;
  await dispatch({ type: "stateReplaced", changes: { occurrences } });
  await runtime.synchronize("update");
  return {
    device,
    runtime,
    getDates: () => getState().occurrences.map(({ date }) => date),
    readHistory: () =>
      readHistory(device.storage, getState().progress.archivedMonths),
    setTime(date: string, timeOfDay = "12:00") {
      clock.setNowMs(toBerlinInstant(date, timeOfDay));
      return runtime.synchronize("update");
    },
  };
}

test("archives an occurrence once it is older than 7 days", async () => {
  const app = await startWith([buildArrival("2027-01-12")]);

  await app.setTime("2027-01-19", "07:30");
  expect(app.getDates()).toEqual(["2027-01-12"]);
  await app.setTime("2027-01-19", "07:31");

  expect(app.getDates()).toEqual([]);
  expect((await app.readHistory()).records).toEqual([
    buildRecord("2027-01-12"),
  ]);
  expect(app.device.storage.entries.has("occurrence/lessons:2027-01-12")).toBe(
    false,
  );
});

test("archiving across months changes no statistic, and drops silent dates", async () => {
  const occurrences = [
    buildArrival("2026-12-30"),
    buildArrival("2026-12-31", -2),
    buildArrival("2027-01-01", 0, { status: "skippedHoliday" }),
    buildArrival("2027-01-04", 0, { arrivedAtMs: null }),
    buildArrival("2027-01-05", 0, {
      status: "cancelled",
      arrivedAtMs: null,
      cancellation: { reason: "sick", note: "Bauchweh" },
    }),
  ];
  const app = await startWith(occurrences);

  await app.setTime("2027-01-11");
  await app.setTime("2027-02-01");

  const { records } = await app.readHistory();
  expect(app.getDates()).toEqual([]);
  expect(deriveStatistics(records, [], "2027-02-01")).toEqual(
    deriveStatistics([], occurrences, "2027-02-01"),
  );
  expect([...app.device.storage.entries.values()].join()).not.toContain(
    "Bauchweh",
  );
});

test("a failed write loses nothing and is repeated", async () => {
  const app = await startWith([buildArrival("2027-01-12")]);
  app.device.storage.rejectsWrites = true;
  await app.setTime("2027-01-25");
  expect(app.getDates()).toEqual(["2027-01-12"]);

  app.device.storage.rejectsWrites = false;
  await app.setTime("2027-01-26");

  expect((await app.readHistory()).records).toHaveLength(1);
});

test("leaves a damaged month untouched, reports it, and archives the next one", async () => {
  const app = await startWith(
    ["2027-01-26", "2027-01-29", "2027-02-01"].map((date) =>
      buildArrival(date),
    ),
  );
  await app.setTime("2027-02-03");
  app.device.storage.entries.set("history/2027-01", '{"rows":');

  await app.setTime("2027-03-01");
  await app.setTime("2027-03-02");

  expect(app.device.storage.entries.get("history/2027-01")).toBe('{"rows":');
  expect(app.getDates()).toEqual(["2027-01-29"]);
  expect(await app.readHistory()).toEqual({
    records: [buildRecord("2027-02-01")],
    damagedMonths: ["2027-01"],
  });
  expect(app.runtime.reconcileLoop.getFailures()).toEqual({});
});

test("a launch reads no history", async () => {
  const app = await startWith([buildArrival("2027-01-12")]);
  await app.setTime("2027-02-01");
  app.runtime.stop();
  const readEntries = jest.spyOn(app.device.storage, "readEntries");

  await (await createRuntime(app.device)).synchronize("refresh");

  expect(readEntries.mock.calls.flat(2)).toContain("state/progress");
  expect(readEntries.mock.calls.flat(2)).not.toContain("history/2027-01");
});

test("the history survives the deletion of its appointment", async () => {
  const app = await startPlanning();
  await app.setTime("09:00");
  await app.dispatch({ type: "appointmentDeleted", appointmentId: "lessons" });

  await app.setTime("09:00", "2027-01-25");

  const { records } = await readHistory(app.device.storage, ["2027-01"]);
  expect(records).toEqual([buildRecord("2027-01-12", "missed")]);
});

test("encoding a month and decoding it gives the same records", () => {
  const text = fc.oneof(fc.constantFrom("__proto__", "Schule"), fc.string());
  const record = fc
    .record({
      appointmentId: text,
      title: text,
      measurements: fc.array(
        fc.record({ targetKey: text, durationSec: fc.nat(3600) }),
      ),
    })
    .map((overrides) => buildRecord("2027-01-12", 7, overrides));
  fc.assert(
    fc.property(fc.array(record), (records) => {
      const stored = JSON.parse(JSON.stringify(encodeMonth(records)));
      expect(decodeMonth("2027-01", stored)).toEqual(records);
    }),
    { seed: 7 },
  );
});
