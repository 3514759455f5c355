import assert from "node:assert";

import { addCalendarDays } from "../../src/core/time/calendar";
import { HOUR_MS } from "../../src/core/time/units";
import { INITIAL_APP_STATE } from "../../src/models/AppState";
import { createEdit, createHousehold } from "./createHousehold";
import { createRandomChoices, type RandomChoices } from "./createRandomChoices";
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from "./createSimulatedPhone";
import { getExpectedDay, HEADWAY_MIN, toInstant } from "./expectedDay";
import { simulateMorning } from "./simulateMorning";

const MORNINGS_PER_HOUSEHOLD = 15;
const DAYLIGHT_SAVING_DATES = ["2027-03-28", "2027-10-31"];
const PLUS_ACCOUNT = {
  ...INITIAL_APP_STATE.account,
  plusUntilMs: Date.parse("2030-01-01"),
};
const TIME_ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "Asia/Kolkata",
  "Pacific/Auckland",
];

/** The user repeats an action until the app confirms it; a later launch finishes what a kill left undone. */
async function applyChange(phone: SimulatedPhone, event?) {
  do {
    await phone.chooseFaults(0.4);
  } while (
    event &&
    !(await phone.useApp(({ dispatcher }) => dispatcher.dispatch(event)))
  );
  phone.kill();
  phone.device.network.setOnline(true);
  await phone.recover();
}

/** The clock is wrong for a moment. The system starts the app when it is corrected. */
async function disturbClock(random: RandomChoices, phone: SimulatedPhone) {
  const nowMs = phone.device.clock.getNowMs();
  phone.device.location.setPosition(null);
  await phone.setNowMs(
    nowMs + random.pickItem([-48, -13, 11, 12, 36, 72]) * HOUR_MS,
  );
  await phone.setNowMs(nowMs);
  await phone.recover();
}

async function simulateEvening(
  random: RandomChoices,
  phone: SimulatedPhone,
  household,
  today: string,
  counts,
) {
  const { statuses } = phone.device.permissions;
  await phone.setNowMs(toInstant(today, "20:00"));
  if (random.isChosen(0.2)) {
    const { event, record } = createEdit(random, household, today);
    counts.edits += 1;
    record();
    await applyChange(phone, event);
  }
  if (random.isChosen(0.05)) {
    counts.timetableChanges += 1;
    household.timetable.offsetMin = random.pickInteger(0, HEADWAY_MIN - 1);
    await applyChange(phone);
  }
  if (
    random.isChosen(Object.values(statuses).includes("blocked") ? 0.5 : 0.08)
  ) {
    counts.permissionChanges += 1;
    ["location", "motion", "alarms"].forEach(
      (kind) =>
        (statuses[kind] = random.isChosen(0.35) ? "blocked" : "granted"),
    );
    await applyChange(phone);
  }
  if (random.isChosen(0.05)) {
    counts.clockChanges += 1;
    await disturbClock(random, phone);
  }
  if (random.isChosen(0.05)) {
    counts.zoneChanges += 1;
    process.env.TZ = random.pickItem(TIME_ZONES);
  }
  if (random.isChosen(0.5)) {
    phone.kill();
  }
}

function checkSilence({ device }: SimulatedPhone, occurrenceId: string) {
  const alarm = device.alarms
    .getSchedule()
    .alarms.find((item) => item.occurrenceId === occurrenceId);
  assert(!alarm, `Alarm id=${alarm?.id} is scheduled on a silent date`);
}

async function simulateDate(
  random: RandomChoices,
  phone: SimulatedPhone,
  household,
  date: string,
  counts,
) {
  for (const [index, schedule] of household.schedules.entries()) {
    const day = getExpectedDay(schedule, household.timetable, date);
    if (!day) {
      counts.silentDays += 1;
      checkSilence(phone, `${schedule.appointment.id}:${date}`);
      continue;
    }
    counts[await simulateMorning(random, phone, household, day, counts)] += 1;
    counts.mornings += 1;
    counts.bikeDays += Number(day.isBikeDay);
    counts.secondAppointments += Number(index > 0);
    counts.daylightSavingDays += Number(DAYLIGHT_SAVING_DATES.includes(date));
  }
}

async function simulateHousehold(
  seed: number,
  morningCount: number,
  counts,
  injectFault,
) {
  const random = createRandomChoices(seed);
  const household = createHousehold(random);
  const { hasPlus, places, schedules, startDate, timetable } = household;
  const phone = createSimulatedPhone({
    random,
    nowMs: toInstant(startDate, "19:00"),
    timetable,
    counts,
    injectFault,
  });
  let today = startDate;
  try {
    for (const place of places) {
      await applyChange(phone, { type: "placeSaved", place });
    }
    if (hasPlus) {
      await applyChange(phone, {
        type: "stateReplaced",
        changes: { account: PLUS_ACCOUNT },
      });
    }
    for (const { appointment } of schedules) {
      await applyChange(phone, { type: "appointmentSaved", appointment });
    }
    while (counts.mornings < morningCount) {
      await simulateEvening(random, phone, household, today, counts);
      today = addCalendarDays(today, 1);
      await simulateDate(random, phone, household, today, counts);
    }
  } catch (error) {
    throw new Error(
      `Violation with seed=${seed} on date=${today} at ${new Date(phone.device.clock.getNowMs()).toISOString()}: ${error.message}`,
      { cause: error },
    );
  } finally {
    phone.kill();
  }
}

/**
 * Runs households with consecutive seeds until `morningCount` mornings are done, and rejects at the
 * first violation. `injectFault` may replace the app's dependencies with faulty ones.
 */
export async function runSimulation({
  morningCount,
  firstSeed = 1,
  injectFault = (dependencies) => dependencies,
}) {
  const counts = {
    mornings: 0,
    arrived: 0,
    missed: 0,
    cancelled: 0,
    silentDays: 0,
    bikeDays: 0,
    secondAppointments: 0,
    reportedDelays: 0,
    daylightSavingDays: 0,
    edits: 0,
    timetableChanges: 0,
    launches: 0,
    kills: 0,
    failedWrites: 0,
    duplicateEvents: 0,
    clockChanges: 0,
    zoneChanges: 0,
    permissionChanges: 0,
  };
  for (let seed = firstSeed; counts.mornings < morningCount; seed += 1) {
    await simulateHousehold(
      seed,
      Math.min(morningCount, counts.mornings + MORNINGS_PER_HOUSEHOLD),
      counts,
      injectFault,
    );
  }
  return counts;
}
