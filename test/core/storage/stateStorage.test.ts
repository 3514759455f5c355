import fc from "fast-check";

import { createFakeStorage } from "../../../dev/fakes/createFakeStorage";
import { createOccurrence } from "../../../src/core/occurrence/createOccurrence";
import {
  loadState,
  serializeStateChanges,
} from "../../../src/core/storage/stateStorage";
import { addCalendarDays } from "../../../src/core/time/calendar";
import { INITIAL_APP_STATE } from "../../../src/models/AppState";
import {
  buildPlannedOccurrence,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";

const occurrences = [0, 1, 2, 3].map((dayIndex) =>
  createOccurrence(
    buildPlannedOccurrence({ date: addCalendarDays(SCHOOL_DATE, dayIndex) }),
  ),
);

test("loads an empty storage as the initial state", async () => {
  expect(await loadState(createFakeStorage())).toEqual(INITIAL_APP_STATE);
});

test("loads the last of any sequence of stored states", async () => {
  const variantsArbitrary = fc.tuple(
    ...occurrences.map((occurrence) =>
      fc.constantFrom(null, occurrence, { ...occurrence, status: "missed" }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(variantsArbitrary), async (sequence) => {
      const storage = createFakeStorage();
      let state = INITIAL_APP_STATE;
      for (const variants of sequence) {
        const nextState = { ...state, occurrences: variants.filter(Boolean) };
        await storage.writeEntries(serializeStateChanges(state, nextState));
        state = nextState;
      }
      expect(await loadState(storage)).toEqual(state);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("does not rewrite occurrences that only changed their index", () => {
  const entries = serializeStateChanges(
    { ...INITIAL_APP_STATE, occurrences },
    { ...INITIAL_APP_STATE, occurrences: occurrences.slice(1) },
  );

  expect(entries).toEqual({
    formatVersion: "1",
    [`occurrence/${occurrences[0].id}`]: null,
  });
});

test.each([
  ["damaged", { "state/places": '[{"id":' }],
  ["damaged", { "state/places": '[{"id":1}]' }],
  ["newerVersion", { formatVersion: "2" }],
])("rejects as %s and keeps %j", async (reason, entries) => {
  const storage = createFakeStorage(entries);

  await expect(loadState(storage)).rejects.toMatchObject({ reason });

  expect(Object.fromEntries(storage.entries)).toEqual(entries);
});
