import { getUnfiredAlarmAtMs } from "../../../src/core/occurrence/alarms/alarmSelectors";
import { createMorning, toInstant } from "../../fixtures/morningFixtures";
import { buildSchoolPlan } from "../../fixtures/planningFixtures";

const WAKE_ID = "lessons:2027-01-12/wake/0";
const LEAVE_ID = "lessons:2027-01-12/leave/0";

describe("the clock", () => {
  test.each([
    ["06:12:59", "planned", null],
    ["06:13", "waking", "wake"],
    ["06:53", "ringing", "leave"],
    ["07:52:59", "ringing", "leave"],
    ["07:53", "missed", null],
  ])(
    "at %s the status is %s and the due alarm %s",
    (time, expectedStatus, expectedAlarmName) => {
      const morning = createMorning().setTime(time);

      expect([morning.occurrence.status, morning.getDueAlarmName()]).toEqual([
        expectedStatus,
        expectedAlarmName,
      ]);
    },
  );

  test("time that passes without a deadline keeps the state object", () => {
    const morning = createMorning().setTime("06:14");
    const { state } = morning;

    expect(morning.setTime("06:30").state).toBe(state);
  });

  test("a morning that a wrong clock ran through starts anew with unused alarm IDs", () => {
    const morning = createMorning()
      .setTime("12:00")
      .setTime("21:00", "2027-01-11");

    expect(morning.occurrence.status).toBe("planned");
    expect(morning.getSchedule().alarms.map(({ id }) => id)).toEqual([
      "lessons:2027-01-12/wake/1",
      "lessons:2027-01-12/leave/1",
    ]);
  });

  test("an alarm that native code ended under a wrong clock gets a new ID", () => {
    const morning = createMorning().report({
      type: "alarmTimedOut",
      alarmId: WAKE_ID,
      atMs: toInstant("12:00"),
    });

    expect(morning.getSchedule().alarms[0].id).not.toBe(WAKE_ID);
  });

  test("a small correction of the clock does not revive an alarm that timed out", () => {
    expect(
      createMorning().setTime("07:53").setTime("07:50").getSchedule().alarms,
    ).toEqual([]);
  });
});

describe("snoozing", () => {
  const snoozeAt = (morning, time) =>
    morning.setTime(time).dispatch({ type: "snoozePressed" });

  test("the fourth snooze changes nothing", () => {
    const morning = ["06:53", "06:54", "06:55", "06:56"].reduce(
      snoozeAt,
      createMorning(),
    );

    expect(morning.occurrence.alarms.leave).toMatchObject({
      snoozeCount: 3,
      snoozedUntilMs: toInstant("06:56"),
    });
  });

  test("a second tap during the silence uses no snooze", () => {
    expect(
      ["06:53", "06:53:30"].reduce(snoozeAt, createMorning()).occurrence.alarms
        .leave.snoozeCount,
    ).toBe(1);
  });

  test("the wake alarm's snoozes leave the leave alarm its own three", () => {
    const morning = ["06:13", "06:14", "06:15", "06:53"].reduce(
      snoozeAt,
      createMorning(),
    );

    expect(morning.occurrence.alarms).toMatchObject({
      wake: { snoozeCount: 3 },
      leave: { snoozeCount: 1 },
    });
  });

  test("a native snooze that arrives twice, or after a later one, counts once", () => {
    const buildSnooze = (snoozeCount, time) => ({
      type: "alarmSnoozed",
      alarmId: LEAVE_ID,
      snoozeCount,
      atMs: toInstant(time),
    });
    const morning = createMorning()
      .setTime("06:55")
      .report(
        buildSnooze(2, "06:54"),
        buildSnooze(1, "06:53"),
        buildSnooze(2, "06:54"),
      );

    expect(morning.occurrence.alarms.leave).toMatchObject({
      snoozeCount: 2,
      snoozedUntilMs: toInstant("06:55"),
    });
  });
});

describe("the wake alarm", () => {
  const wakeUp = (overrides?) =>
    createMorning(overrides)
      .setTime("06:14")
      .dispatch({ type: "wakeAlarmDismissed" });

  test("rings again 5 minutes after its dismissal if no step follows", () => {
    const morning = wakeUp();

    expect(morning.setTime("06:18:59").getDueAlarmName()).toBeNull();
    expect(morning.setTime("06:19").getDueAlarmName()).toBe("wakeRepeat");
  });

  test("repeats only once", () => {
    const morning = wakeUp()
      .setTime("06:19")
      .dispatch({ type: "wakeAlarmDismissed" });

    expect(morning.getSchedule().alarms.map(({ kind }) => kind)).toEqual([
      "leave",
    ]);
  });

  test.each([
    { type: "routineStarted" },
    { type: "stepCompleted", stepId: "teeth" },
  ])("does not repeat after $type", (event) => {
    expect(
      wakeUp().dispatch(event).setTime("06:19").getDueAlarmName(),
    ).toBeNull();
  });

  test("does not repeat for an appointment without steps", () => {
    expect(wakeUp({ steps: [] }).setTime("06:19").getDueAlarmName()).toBeNull();
  });

  test("passes its remaining snoozes on to its repeat", () => {
    const morning = createMorning()
      .setTime("06:13")
      .dispatch({ type: "snoozePressed" })
      .dispatch({ type: "wakeAlarmDismissed" });

    expect(morning.getSchedule().alarms[0]).toMatchObject({
      title: "Bist du wach?",
      snoozeLimit: 2,
    });
  });

  test("stops when a step is ticked off on the watch", () => {
    const morning = createMorning().setTime("06:14").report({
      type: "watchStepCompleted",
      occurrenceId: "lessons:2027-01-12",
      stepId: "shower",
    });

    expect(morning.getDueAlarmName()).toBeNull();
  });

  test("is left out when there is no time between waking and leaving", () => {
    const morning = createMorning({
      plan: buildSchoolPlan(undefined, { wakeAtMs: toInstant("06:53") }),
    });

    expect(morning.getSchedule().alarms.map(({ kind }) => kind)).toEqual([
      "leave",
    ]);
  });
});

test("no dismissal ends the leave alarm", () => {
  const morning = createMorning()
    .setTime("06:54")
    .dispatch({ type: "wakeAlarmDismissed" })
    .report({ type: "alarmDismissed", alarmId: LEAVE_ID });

  expect(morning.getDueAlarmName()).toBe("leave");
});

describe("an alarm that never fired", () => {
  const getUnfired = (morning) =>
    getUnfiredAlarmAtMs(morning.occurrence, morning.getNowMs());
  const fire = (morning, alarmId, time) =>
    morning.setTime(time).report({ type: "alarmFired", alarmId });

  test("is found afterwards", () => {
    expect(getUnfired(createMorning().setTime("12:00"))).toBe(
      toInstant("06:13"),
    );
  });

  test("is found if it fired only when the app was opened", () => {
    expect(getUnfired(fire(createMorning(), WAKE_ID, "06:40"))).toBe(
      toInstant("06:13"),
    );
  });

  test("can be the leave alarm", () => {
    expect(
      getUnfired(fire(createMorning(), WAKE_ID, "06:13").setTime("07:00")),
    ).toBe(toInstant("06:53"));
  });

  test("is not a leave alarm that an early departure suppressed", () => {
    expect(
      getUnfired(
        fire(createMorning(), WAKE_ID, "06:13")
          .depart("06:40")
          .setTime("07:00"),
      ),
    ).toBeNull();
  });

  test("is not the wake alarm of a date that was added after its wake time", () => {
    const silence = { reason: "skipped", holidayName: null };
    const morning = createMorning({ silence, plan: null })
      .setTime("06:30")
      .replan({ silence: null, plan: buildSchoolPlan() });

    expect(getUnfired(morning.setTime("06:40"))).toBeNull();
  });

  test("is not an alarm of a cancelled date", () => {
    expect(
      getUnfired(
        createMorning()
          .dispatch({ type: "cantGoReported", reason: "sick", note: "" })
          .setTime("12:00"),
      ),
    ).toBeNull();
  });
});

describe("the test alarm", () => {
  const requestTestAlarm = () =>
    createMorning().setTime("05:00").dispatch({ type: "testAlarmRequested" });

  test("is scheduled 10 seconds ahead for a minute", () => {
    expect(requestTestAlarm().getSchedule().alarms[0]).toMatchObject({
      kind: "test",
      startAtMs: toInstant("05:00:10"),
      endAtMs: toInstant("05:01:10"),
    });
  });

  test("records its firing, and ends with its dismissal from the notification", () => {
    const morning = requestTestAlarm().setTime("05:00:11");
    const alarmId = morning.getSchedule().alarms[0].id;

    morning.report(
      { type: "alarmFired", alarmId },
      { type: "alarmDismissed", alarmId },
    );

    expect(morning.state.morning.testAlarm.firedAtMs).toBe(
      toInstant("05:00:11"),
    );
    expect(morning.getSchedule().alarms.map(({ kind }) => kind)).toEqual([
      "wake",
      "leave",
    ]);
  });
});
