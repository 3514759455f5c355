import { mergePlannedOccurrences } from "../../../src/core/occurrence/mergePlannedOccurrences";
import { getBerlinTime } from "../../../src/core/time/berlinTime";
import {
  buildPlanForBus,
  createMorning,
  toInstant,
} from "../../fixtures/morningFixtures";

const HOLIDAY = {
  plan: null,
  silence: { reason: "publicHoliday", holidayName: null },
};

const listAlarms = (morning) =>
  morning
    .getSchedule()
    .alarms.map(({ kind, startAtMs }) => `${kind} ${getBerlinTime(startAtMs)}`);
const moveBus = (morning, time) =>
  morning.replan({ plan: buildPlanForBus(time) });

test.each(["05:00", "06:20", "06:55"])(
  "the same plan at %s keeps the state object",
  (time) => {
    const morning = createMorning().setTime(time);
    const { state } = morning;

    expect(morning.replan({}).state).toBe(state);
  },
);

test.each([
  ["06:41", ["wake 05:53", "leave 06:33"]],
  ["07:05", ["wake 06:17", "leave 06:57"]],
])("a bus at %s moves both alarms", (time, expectedAlarms) => {
  expect(listAlarms(moveBus(createMorning(), time))).toEqual(expectedAlarms);
});

test("missing data removes no alarm", () => {
  expect(listAlarms(createMorning().replan({ plan: null }))).toEqual([
    "wake 06:13",
    "leave 06:53",
  ]);
});

describe("an alarm that moves into the past rings now", () => {
  test("the wake alarm", () => {
    expect(
      listAlarms(moveBus(createMorning().setTime("06:00"), "06:41")),
    ).toEqual(["wake 06:00", "leave 06:33"]);
  });

  test("the leave alarm, with its whole timeout", () => {
    const morning = moveBus(createMorning().setTime("06:36"), "06:41");

    expect(morning.getSchedule().alarms).toMatchObject([
      { startAtMs: toInstant("06:36"), endAtMs: toInstant("07:36") },
    ]);
  });
});

describe("during the morning", () => {
  const startSteps = () =>
    createMorning()
      .setTime("06:20")
      .dispatch({ type: "stepCompleted", stepId: "shower" });

  test("a later bus moves the leave alarm and keeps the progress", () => {
    const morning = moveBus(startSteps(), "07:21");

    expect(listAlarms(morning)).toEqual(["leave 07:13"]);
    expect(morning.occurrence.stepResults).toHaveLength(1);
  });

  test("a later arrival time rings the wake alarm again", () => {
    expect(
      listAlarms(
        startSteps().replan({
          arriveByMs: toInstant("09:30"),
          plan: buildPlanForBus("09:01"),
        }),
      ),
    ).toEqual(["wake 08:13", "leave 08:53"]);
  });

  test("a later bus postpones a ringing leave alarm, with new snoozes", () => {
    const morning = moveBus(
      startSteps().setTime("06:54").dispatch({ type: "snoozePressed" }),
      "07:21",
    );

    expect(morning.getSchedule().alarms).toMatchObject([
      { startAtMs: toInstant("07:13"), snoozeCount: 0 },
    ]);
  });

  test("a bus that is a minute later leaves a ringing alarm as it is", () => {
    const morning = moveBus(
      createMorning().setTime("06:55").dispatch({ type: "snoozePressed" }),
      "07:02",
    );

    expect(morning.getSchedule().alarms).toMatchObject([
      { startAtMs: toInstant("06:53"), snoozeCount: 1 },
    ]);
  });

  test("a holiday silences it", () => {
    expect(startSteps().replan(HOLIDAY).occurrence.status).toBe(
      "skippedHoliday",
    );
  });
});

test.each([
  ["underway", () => createMorning().depart()],
  ["missed", () => createMorning().setTime("07:53")],
  [
    "cancelled",
    () =>
      createMorning().dispatch({
        type: "cantGoReported",
        reason: "sick",
        note: "",
      }),
  ],
])("a replan leaves an occurrence that is %s untouched", (_, createSubject) => {
  const morning = createSubject();
  const { occurrence } = morning;

  expect(moveBus(morning, "08:21").replan(HOLIDAY).occurrence).toBe(occurrence);
});

describe("a date that had no alarms", () => {
  const ringAnyway = (time) =>
    createMorning(HOLIDAY)
      .setTime(time)
      .replan({ silence: null, plan: buildPlanForBus("07:01") });

  test("gets no wake alarm after its wake time", () => {
    expect(listAlarms(ringAnyway("06:30"))).toEqual(["leave 06:53"]);
  });

  test("is dropped after its leave time", () => {
    expect(ringAnyway("06:54").occurrence).toBeUndefined();
  });
});

test("an edit to an arrival time that can no longer be reached does not ring", () => {
  const morning = createMorning()
    .setTime("06:00")
    .replan({ arriveByMs: toInstant("06:10"), plan: buildPlanForBus("05:41") });

  expect(listAlarms(morning)).toEqual([]);
});

describe("a date that planning no longer lists", () => {
  const listStatuses = (state, time) =>
    mergePlannedOccurrences(
      state,
      "lessons",
      [],
      toInstant(time),
    ).occurrences.map(({ status }) => status);

  test.each([
    ["06:00", []],
    ["06:20", []],
    ["07:40", ["ringing"]],
    ["12:00", ["missed"]],
  ])("at %s leaves %j", (time, expectedStatuses) => {
    expect(listStatuses(createMorning().state, time)).toEqual(expectedStatuses);
  });

  test("stays as a holiday once it is over", () => {
    expect(listStatuses(createMorning(HOLIDAY).state, "12:00")).toEqual([
      "skippedHoliday",
    ]);
  });

  test("stops ringing if its appointment was deleted", () => {
    expect(
      listStatuses({ ...createMorning().state, appointments: [] }, "07:40"),
    ).toEqual([]);
  });
});
