import { getUnfiredAlarmAtMs } from "../../../src/core/occurrence/alarms/alarmSelectors";
import {
  buildPlanForBus,
  createMorning,
  toInstant,
  WITH_PLUS,
} from "../../fixtures/morningFixtures";

const REPORT = { type: "cantGoReported", reason: "sick", note: "Fieber" };
const WATCH_COMMAND = {
  id: "command",
  type: "watchTripCancelled",
  occurrenceId: "lessons:2027-01-12",
  reason: "sick",
};
const CHILD = {
  account: {
    ...WITH_PLUS.account,
    snapshot: {
      account: { id: "mia" },
      family: { members: [{ id: "mia", isChild: true }] },
    },
  },
};

const askAdults = () =>
  createMorning({}, CHILD).setTime("06:54").dispatch(REPORT);
const answer = (morning, fields) =>
  morning.dispatch({ type: "cantGoAnswered", ...fields });
const getVolumes = (morning) =>
  morning.getSchedule().alarms.map(({ volume }) => volume);

describe("cancelling directly", () => {
  test("keeps the reason and ends all alarms and tracking", () => {
    const morning = createMorning().setTime("06:54").dispatch(REPORT);

    expect(morning.occurrence).toMatchObject({
      status: "cancelled",
      cancellation: { reason: "sick", note: "Fieber" },
    });
    expect(morning.getSchedule()).toMatchObject({
      alarms: [],
      trackingWindows: [],
    });
  });

  test("is too late after the timeout", () => {
    expect(
      createMorning().setTime("08:00").dispatch(REPORT).occurrence.status,
    ).toBe("missed");
  });

  test("on the watch counts from when it was sent", () => {
    expect(
      createMorning()
        .setTime("08:00")
        .report({ ...WATCH_COMMAND, atMs: toInstant("07:00") }).occurrence
        .status,
    ).toBe("cancelled");
  });
});

describe("a retracted cancellation", () => {
  const retractAt = (morning, time) =>
    morning
      .dispatch(REPORT)
      .setTime(time)
      .dispatch({ type: "cancellationRetracted" });

  test("restores both alarms before the wake time", () => {
    expect(retractAt(createMorning(), "05:00").getSchedule().alarms).toEqual(
      createMorning().getSchedule().alarms,
    );
  });

  test("does not wake a user who is up", () => {
    expect(
      retractAt(createMorning(), "06:20").getSchedule().alarms,
    ).toMatchObject([{ kind: "leave", startAtMs: toInstant("06:53") }]);
  });

  test("rings an overdue leave alarm now, and gives no snooze back", () => {
    const snoozed = createMorning()
      .setTime("06:53")
      .dispatch({ type: "snoozePressed" });

    expect(retractAt(snoozed, "07:00").getSchedule().alarms).toMatchObject([
      { startAtMs: toInstant("07:00"), snoozeCount: 1 },
    ]);
  });

  test("is not mistaken for an alarm that failed to fire", () => {
    const morning = retractAt(createMorning(), "07:00");

    expect(
      getUnfiredAlarmAtMs(morning.occurrence, toInstant("07:01")),
    ).toBeNull();
  });

  test("resumes a trip", () => {
    expect(
      retractAt(createMorning().depart(), "07:05").occurrence,
    ).toMatchObject({
      status: "underway",
      cancellation: null,
    });
  });

  test("asks for a new plan", () => {
    const { planning } = retractAt(createMorning(), "05:00").state;

    expect(planning.timetableStatuses.lessons.isRefreshRequested).toBe(true);
  });

  test.each([
    ["after the timeout", "07:53", {}],
    ["of a deleted appointment", "05:00", { appointments: [] }],
  ])("is refused %s", (_, time, stateOverrides) => {
    expect(
      retractAt(createMorning({}, stateOverrides), time).occurrence.status,
    ).toBe("cancelled");
  });
});

describe("a child's request", () => {
  test("makes the alarm vibrate and approves nothing", () => {
    const morning = askAdults();

    expect(getVolumes(morning)).toEqual(["vibrateOnly"]);
    expect(morning.setTime("07:53").occurrence.status).toBe("missed");
  });

  test("from the evening before leaves both alarms loud", () => {
    expect(getVolumes(createMorning({}, CHILD).dispatch(REPORT))).toEqual([
      "full",
      "full",
    ]);
  });

  test("makes it vibrate only once per occurrence", () => {
    const morning = answer(askAdults(), { answer: "goNow" });

    expect(getVolumes(morning)).toEqual(["full"]);
    expect(getVolumes(morning.dispatch(REPORT))).toEqual(["full"]);
  });

  test("can come from the watch, and a duplicate does not ask again", () => {
    const morning = createMorning({}, CHILD)
      .setTime("06:54")
      .report(WATCH_COMMAND);

    expect(morning.occurrence.cantGoRequest.answer).toBe("pending");
    expect(
      answer(morning, { answer: "goNow" }).report(WATCH_COMMAND).occurrence
        .cantGoRequest.answer,
    ).toBe("goNow");
  });

  test.each(["06:56", "09:00"])("is cancelled by an OK at %s", (time) => {
    expect(
      answer(askAdults().setTime(time), { answer: "ok" }).occurrence,
    ).toMatchObject({ status: "cancelled", cancellation: { note: "Fieber" } });
  });

  test("is withdrawn when the child leaves after all", () => {
    expect(
      answer(askAdults().depart(), { answer: "ok" }).occurrence,
    ).toMatchObject({
      status: "underway",
      cantGoRequest: { answer: "withdrawn" },
    });
  });

  test("takes only the first answer", () => {
    expect(
      answer(answer(askAdults(), { answer: "goNow" }), { answer: "ok" })
        .occurrence.status,
    ).toBe("ringing");
  });
});

describe("the answer to be there at 08:30", () => {
  const postpone = (time) =>
    answer(askAdults().dispatch({ type: "snoozePressed" }).setTime(time), {
      answer: "okLater",
      laterTime: "08:30",
    }).replan({
      arriveByMs: toInstant("08:30"),
      plan: buildPlanForBus("08:01"),
    });

  test("changes the arrival time of that date only", () => {
    expect(postpone("06:56").state.appointments[0]).toMatchObject({
      arriveAt: "07:30",
      dateChanges: [{ date: "2027-01-12", arriveAt: "08:30" }],
    });
  });

  test.each([
    ["06:56", "07:53", "08:53"],
    ["07:30", "07:53", "08:53"],
    ["07:54", "07:54", "08:54"],
  ])(
    "at %s starts the leave alarm anew from %s to %s",
    (time, startTime, endTime) => {
      expect(postpone(time).getSchedule().alarms.at(-1)).toMatchObject({
        id: "lessons:2027-01-12/leave/1",
        startAtMs: toInstant(startTime),
        endAtMs: toInstant(endTime),
        snoozeCount: 0,
        volume: "full",
      });
    },
  );

  test("rings nothing when it arrives after the new timeout", () => {
    expect(postpone("10:00").occurrence.status).toBe("missed");
  });
});
