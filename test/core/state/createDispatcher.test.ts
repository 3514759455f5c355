import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createFakeStorage } from "../../../dev/fakes/createFakeStorage";
import { createDispatcher } from "../../../src/core/state/createDispatcher";
import { loadState } from "../../../src/core/storage/stateStorage";
import { INITIAL_APP_STATE } from "../../../src/models/AppState";

const darkThemeEvent = { type: "settingsChanged", changes: { theme: "dark" } };
const childModeEvent = {
  type: "settingsChanged",
  changes: { isChildMode: true },
};

function setUpDispatcher() {
  const storage = createFakeStorage();
  return {
    storage,
    dispatcher: createDispatcher(
      INITIAL_APP_STATE,
      storage,
      createFakeClock(0),
    ),
  };
}

test("stores both of two concurrent events", async () => {
  const { storage, dispatcher } = setUpDispatcher();

  await Promise.all([
    dispatcher.dispatch(darkThemeEvent),
    dispatcher.dispatch(childModeEvent),
  ]);

  expect((await loadState(storage)).settings).toMatchObject({
    theme: "dark",
    isChildMode: true,
  });
});

test("keeps the state when the write fails", async () => {
  const { storage, dispatcher } = setUpDispatcher();
  storage.rejectsWrites = true;

  await expect(dispatcher.dispatch(darkThemeEvent)).rejects.toThrow();

  expect(dispatcher.getState()).toBe(INITIAL_APP_STATE);
});

test("accepts events after a failed write", async () => {
  const { storage, dispatcher } = setUpDispatcher();
  storage.rejectsWrites = true;
  await Promise.allSettled([dispatcher.dispatch(darkThemeEvent)]);
  storage.rejectsWrites = false;

  await dispatcher.dispatch(childModeEvent);

  expect(dispatcher.getState().settings.isChildMode).toBe(true);
});

test("writes nothing for an event that changes nothing", async () => {
  const { storage, dispatcher } = setUpDispatcher();

  await dispatcher.dispatch({ type: "timeAdvanced" });

  expect(storage.entries.size).toBe(0);
});

test("writes extra entries in the same transaction as the state", async () => {
  const { storage, dispatcher } = setUpDispatcher();
  const writeEntries = jest.spyOn(storage, "writeEntries");

  await dispatcher.dispatch(darkThemeEvent, { extra: "value" });

  expect(writeEntries.mock.calls).toEqual([
    [
      expect.objectContaining({
        extra: "value",
        "state/settings": expect.any(String),
      }),
    ],
  ]);
});
