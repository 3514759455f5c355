import { createFakeStorage } from "../../../dev/fakes/createFakeStorage";
import { readBackup } from "../../../src/core/backup/readBackup";
import { readSearches } from "../../../src/core/planning/searchCache";
import { readHistory } from "../../../src/core/statistics/historyStorage";
import {
  loadState,
  serializeStateChanges,
} from "../../../src/core/storage/stateStorage";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import { INITIAL_APP_STATE } from "../../../src/models/AppState";
import backup from "../../fixtures/backupV1.json";
import { buildPickedFile } from "../../fixtures/progressFixtures";
import storageEntries from "../../fixtures/storedDataV1.json";
import { renderApp } from "../../support/renderApp";

// The fixtures are what format version 1 wrote, on Wednesday 2027-01-13 at 06:23. Users have such
// data, so a failure here calls for a default or a migration, never for a change of the fixtures.

test("the state loads without losing a value", async () => {
  const state = await loadState(createFakeStorage(storageEntries));

  const rewritten = serializeStateChanges(INITIAL_APP_STATE, state);
  const stateKeys = Object.keys(storageEntries).filter((key) =>
    /^(state|occurrence)\//.test(key),
  );
  const parseEntries = (entries) =>
    stateKeys.map((key) => JSON.parse(entries[key]));
  expect(parseEntries(rewritten)).toMatchObject(parseEntries(storageEntries));
  expect(
    state.appointments.flatMap(({ routes }) => routes.map(({ mode }) => mode)),
  ).toEqual(["transit", "transit", "bike", "walk", "manual"]);
  expect(state.account.snapshot.family.members).toHaveLength(2);
});

test("the history and the cached connections load", async () => {
  const storage = createFakeStorage(storageEntries);
  const { archivedMonths } = (await loadState(storage)).progress;

  const { records, damagedMonths } = await readHistory(storage, archivedMonths);

  expect(records).toHaveLength(10);
  expect(damagedMonths).toEqual([]);
  expect(await readSearches(storage, "lessons")).not.toEqual([]);
});

test("the app resumes the running morning, and shows the streak and the suggestion", async () => {
  const app = await renderApp({
    storageEntries,
    nowMs: toBerlinInstant("2027-01-13", "06:24"),
  });
  expect(app.getRouteName()).toBe("Morning");
  expect(app.screen.getByText("Anziehen")).toBeVisible();

  await app.press("Verkleinern");
  await app.openTab("Erfolge");

  expect(app.screen.getByLabelText("8 Tage in Folge pünktlich")).toBeVisible();
  expect(app.screen.getByText(/Frühstücken dauert meist 16/)).toBeVisible();
});

test("a backup file loads without losing a value", async () => {
  const file = buildPickedFile(JSON.stringify(backup));
  expect(await readBackup(file)).toMatchObject(backup);
});
