import { canAddAppointment } from "../../../src/core/planning/freeTier";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import { INITIAL_ACCOUNT_STATE } from "../../../src/models/AccountState";
import { INITIAL_APP_STATE } from "../../../src/models/AppState";
import { buildAppointment } from "../../fixtures/planningFixtures";
import { startPlanning } from "./startPlanning";

const PLUS_ACCOUNT = {
  ...INITIAL_ACCOUNT_STATE,
  plusUntilMs: toBerlinInstant("2027-01-11", "22:00"),
};

async function startWithPlus() {
  const app = await startPlanning({
    appointments: [
      buildAppointment({ id: "training", weekdays: [2, 3, 4] }),
      buildAppointment(),
    ],
  });
  await app.dispatch({
    type: "stateReplaced",
    changes: { account: PLUS_ACCOUNT },
  });
  return app;
}

function listSilenceReasons(app, appointmentId) {
  return ["2027-01-12", "2027-01-13", "2027-01-14"].map(
    (date) => app.getOccurrence(date, appointmentId).silence?.reason ?? "rings",
  );
}

test("while Plus lasts, dates after its current end ring too", async () => {
  expect(listSilenceReasons(await startWithPlus(), "training")).toEqual([
    "rings",
    "rings",
    "rings",
  ]);
});

test("when Plus ends, the most frequent appointment stays, and the others ring for 48 hours", async () => {
  const app = await startWithPlus();

  await app.setTime("22:00", "2027-01-11");

  expect(app.getState().appointments).toHaveLength(2);
  expect(listSilenceReasons(app, "lessons")).toEqual([
    "rings",
    "rings",
    "rings",
  ]);
  expect(listSilenceReasons(app, "training")).toEqual([
    "rings",
    "rings",
    "plusRequired",
  ]);
});

test("the user can keep another appointment active", async () => {
  const app = await startWithPlus();
  await app.setTime("22:00", "2027-01-11");

  await app.dispatch({
    type: "freeAppointmentChosen",
    appointmentId: "training",
  });

  expect(listSilenceReasons(app, "lessons")).toEqual([
    "rings",
    "rings",
    "plusRequired",
  ]);
  expect(app.getOccurrence("2027-01-14", "training").plan.isConfirmed).toBe(
    true,
  );
});

test.each([
  ["no appointment", {}, true],
  ["one appointment", { appointments: [buildAppointment()] }, false],
  [
    "a coming one-off appointment",
    {
      appointments: [
        buildAppointment({ weekdays: [], oneOffDate: "2027-01-11" }),
      ],
    },
    false,
  ],
  [
    "a past one-off appointment",
    {
      appointments: [
        buildAppointment({ weekdays: [], oneOffDate: "2027-01-10" }),
      ],
    },
    true,
  ],
  [
    "one appointment and Plus",
    { appointments: [buildAppointment()], account: PLUS_ACCOUNT },
    true,
  ],
])("adding with %s", (_, changes, expected) => {
  expect(
    canAddAppointment(
      { ...INITIAL_APP_STATE, ...changes },
      toBerlinInstant("2027-01-11", "06:00"),
    ),
  ).toBe(expected);
});

test("an appointment that supersedes the chosen one rings in its place", async () => {
  const oneOff = buildAppointment({
    id: "dentist",
    weekdays: [],
    oneOffDate: "2027-01-12",
  });
  const app = await startPlanning({
    appointments: [buildAppointment(), oneOff],
  });
  await app.dispatch({
    type: "freeAppointmentChosen",
    appointmentId: "dentist",
  });

  await app.dispatch({
    type: "appointmentSaved",
    appointment: { ...oneOff, id: "laterDentist" },
    supersededId: "dentist",
  });

  expect(app.getOccurrence("2027-01-12", "laterDentist").silence).toBeNull();
});
