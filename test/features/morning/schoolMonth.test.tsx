import { saveSchoolBusExample } from "../../../dev/examples/schoolBusExample";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { listDates } from "../../../src/core/statistics/months";
import { getWeekday } from "../../../src/core/time/calendar";
import { westOfHome } from "../../fixtures/morningFixtures";
import { renderApp } from "../../support/renderApp";
import { withMorningActions } from "./renderMorning";

jest.setTimeout(300_000);

const STEP_END_TIMES = ["06:23", "06:31", "06:47", "06:49", "06:52"];

async function leaveAt(app, time: string) {
  await app.world.setTime(time);
  await app.moveTo(westOfHome(200));
}

async function arriveAt(app, time: string) {
  await app.world.setTime(time);
  await app.moveTo(SAMPLE_PLACES.school);
  await app.press("Alles klar");
}

async function goOnTime(app) {
  await app.press("Ich bin wach");
  await app.press("Los geht's!");
  for (const time of STEP_END_TIMES) {
    await app.world.setTime(time);
    await app.press("Fertig!");
  }
  await leaveAt(app, "06:55");
  await arriveAt(app, "07:23");
}

async function oversleep(app) {
  await app.world.setTime("06:48");
  await app.press("Ich bin wach");
  await leaveAt(app, "06:57");
  await arriveAt(app, "07:23");
}

async function reportSick(app) {
  await app.press("Ich kann heute nicht");
  await app.press("Ich bin krank", "radio");
  await app.press("Für heute absagen");
}

async function missBus(app) {
  await leaveAt(app, "07:04");
  await app.press("Jemand fährt mich");
  await arriveAt(app, "07:35");
}

async function switchPhoneOff(app) {
  await leaveAt(app, "06:55");
  await app.moveTo(null);
  await app.restart(() => app.world.setTime("13:30"));
  await app.press("Ja, pünktlich");
}

async function sleepThrough(app) {
  await app.world.setTime("08:00");
  await app.press("Alles klar");
}

function expectSilence(app) {
  expect(app.isRinging()).toBe(false);
}

const UNUSUAL_DAYS = {
  "2027-01-14": oversleep,
  "2027-01-19": reportSick,
  "2027-01-21": missBus,
  "2027-01-26": switchPhoneOff,
  "2027-01-28": sleepThrough,
  ...Object.fromEntries(
    listDates("2027-02-01", 5).map((date) => [date, expectSilence]),
  ),
};

test("a child with one school bus keeps the streak through a month with a slip a week", async () => {
  const app = withMorningActions(
    await renderApp({
      setUp: saveSchoolBusExample,
      settings: { isChildMode: true },
    }),
  );

  for (const date of listDates("2027-01-12", 32)) {
    if (getWeekday(date) <= 5) {
      await app.moveTo(SAMPLE_PLACES.home, "still");
      await app.world.setTime("06:13", date);
      await (UNUSUAL_DAYS[date] ?? goOnTime)(app);
    }
  }
  await app.openTab("Erfolge");

  // 24 weekdays, less a week of holidays, the sick day and the two slips.
  expect(app.screen.getByLabelText("16 Tage in Folge pünktlich")).toBeVisible();
});
