import { findSchoolHoliday } from "../../../src/core/holidays/schoolHolidays";
import { buildAppointment } from "../../fixtures/planningFixtures";
import { startPlanning } from "../planning/startPlanning";

const name = { de: "Winterferien", en: "Winter Holidays" };
const PERIOD = {
  startDate: "2027-01-13",
  endDate: "2027-01-15",
  name,
  schoolGroups: [],
};

async function startWithHolidays({
  skipSchoolHolidays = true,
  isOnline = true,
} = {}) {
  const app = await startPlanning();
  app.server.setSchoolHolidays([PERIOD]);
  await app.setOnline(isOnline);
  await app.dispatch({
    type: "appointmentSaved",
    appointment: buildAppointment({ skipSchoolHolidays }),
  });
  return app;
}

function listSilentDates(app) {
  return app
    .getState()
    .occurrences.flatMap(({ date, silence }) => (silence ? [date] : []));
}

test("school holidays are silent, also after an offline restart", async () => {
  const app = await startWithHolidays();

  await app.setOnline(false);
  await app.restart();

  expect(listSilentDates(app)).toEqual([
    "2027-01-13",
    "2027-01-14",
    "2027-01-15",
  ]);
});

test.each([{ skipSchoolHolidays: false }, { isOnline: false }])(
  "with %j every day rings",
  async (options) => {
    expect(listSilentDates(await startWithHolidays(options))).toEqual([]);
  },
);

test("only the first day of the holidays is announced", async () => {
  const app = await startWithHolidays();

  const announcements = app.device.notifications
    .getScheduled()
    .filter(({ id }) => id.startsWith("silence/"));

  expect(announcements).toMatchObject([
    {
      atMs: Date.parse("2027-01-12T19:00+01:00"),
      body: "Winterferien: Der Wecker für Schule bleibt still.",
    },
  ]);
});

test.each([
  ["SH", "islands", name],
  ["SH", "general", null],
  ["SH", "vocational", null],
])(
  "a period of the islands in %s with schoolGroup=%s gives %j",
  (federalState, schoolGroup, expected) => {
    const cache = {
      SH: {
        fetchedAtMs: 0,
        periods: [{ ...PERIOD, schoolGroups: ["islands"] }],
      },
    };

    expect(
      findSchoolHoliday(
        "2027-01-14",
        { federalState, schoolGroup, municipalHolidays: [] },
        cache,
      ),
    ).toEqual(expected);
  },
);
