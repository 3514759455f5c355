import { changePlace, movePlace } from "../../../dev/examples/changePlace";
import { saveHomeAndSchool } from "../../../dev/examples/schoolExample";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import {
  getBerlinTime,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";
import { addCalendarDays } from "../../../src/core/time/calendar";
import { renderApp } from "../../support/renderApp";

// Four weeks from Monday 2027-03-08, with school holidays, Easter and the change to summer time.
const FIRST_DATE = "2027-03-08";
const DAY_COUNT = 28;

jest.setTimeout(120_000);

async function openFirstAppointment(prepare) {
  const app = await renderApp({
    nowMs: toBerlinInstant("2027-03-07", "20:00"),
    async setUp(runtime) {
      await saveHomeAndSchool(runtime);
      await prepare(runtime);
    },
  });
  await app.press("Wann musst du wo sein?");
  return app;
}

async function changeTime(app, buttonName, timeOfDay) {
  await app.press(buttonName);
  await app.pickTime(timeOfDay);
}

async function changeNextDate(app, optionName) {
  await app.press("Diesen Tag ändern");
  await app.press(optionName);
}

function setOnline(app, isOnline) {
  return app.world.settle(() => app.device.network.setOnline(isOnline));
}

/**
 * Runs each date's action on the evening before. Returns one line per week, with the time of the
 * leave alarm that the phone holds at 04:30.
 */
async function simulateMonth(app, actionsByDate) {
  const times = [];
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    const date = addCalendarDays(FIRST_DATE, dayIndex);
    await actionsByDate[date]?.();
    await app.world.setTime("04:30", date);
    const alarm = app.device.alarms
      .getSchedule()
      .alarms.find(
        ({ kind, occurrenceId }) =>
          kind === "leave" && occurrenceId.endsWith(date),
      );
    times.push(alarm ? getBerlinTime(alarm.startAtMs) : "-");
    await app.world.setTime("20:00");
  }
  return [0, 7, 14, 21].map((index) => times.slice(index, index + 7).join(" "));
}

test("a teenager with a transfer and changing start times", async () => {
  const app = await openFirstAppointment((runtime) =>
    movePlace(runtime, "school", SAMPLE_PLACES.sportsGround),
  );
  await changeTime(app, "Da sein um 07:30", "07:50");
  await app.press("Andere Zeit an einzelnen Tagen");
  await changeTime(app, "Mittwoch 07:50", "09:30");
  await app.press("Fertig");
  await app.press("Speichern");

  const weeks = await simulateMonth(app, {
    "2027-03-09": () => changeNextDate(app, /Die erste Stunde fällt aus/),
    "2027-03-11": () => setOnline(app, false),
    "2027-03-12": () => changeNextDate(app, /Die erste Stunde fällt aus/),
    "2027-03-16": () => setOnline(app, true),
    "2027-03-18": () =>
      app.world.publicServer.setTimetableVariant("earlierBus"),
    "2027-03-19": () => changeNextDate(app, /Diesen Tag auslassen/),
    "2027-03-26": () => app.press("Trotzdem wecken"),
  });

  expect(weeks).toEqual([
    "07:13 07:53 08:53 07:13 07:53 - -",
    "07:13 07:13 08:53 07:03 - - -",
    "- - - - 07:03 - -",
    "- 07:03 08:43 07:03 07:03 - -",
  ]);
});

test("an adult who cycles, and takes the bus when it rains", async () => {
  const { lat, lon } = SAMPLE_PLACES.office;
  const app = await openFirstAppointment((runtime) =>
    changePlace(runtime, "school", { kind: "work", name: "Arbeit", lat, lon }),
  );
  await changeTime(app, "Da sein um 07:30", "08:30");
  await app.press("Weg");
  await app.press("Fahrrad", "radio");
  await app.press("Fertig");
  await app.press("Speichern");

  const weeks = await simulateMonth(app, {
    "2027-03-10": () => changeNextDate(app, /^Ohne Rad/),
    "2027-03-15": () => setOnline(app, false),
    "2027-03-17": () => changeNextDate(app, /^Ohne Rad/),
    "2027-03-20": () => setOnline(app, true),
    "2027-03-22": () =>
      app.world.publicServer.setTimetableVariant("earlierBus"),
    "2027-03-23": () => changeNextDate(app, /^Ohne Rad/),
    "2027-03-31": () => changeNextDate(app, /30\sMin\. später/),
  });

  expect(weeks).toEqual([
    "08:07 08:07 07:53 08:07 08:07 - -",
    "08:07 08:07 07:53 08:07 08:07 - -",
    "08:07 07:43 08:07 08:07 - - -",
    "- 08:07 08:37 08:07 08:07 - -",
  ]);
});
