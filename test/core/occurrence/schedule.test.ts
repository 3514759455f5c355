import { alarmScheduleSchema } from "../../../src/models/AlarmSchedule";
import {
  createMorning,
  LOCATION_DENIED,
  toInstant,
  WITH_PLUS,
} from "../../fixtures/morningFixtures";
import { buildHome, buildSchool } from "../../fixtures/planningFixtures";

test("the schedule holds all that native code needs to ring without JavaScript", () => {
  const { alarms } = alarmScheduleSchema.parse(createMorning().getSchedule());

  expect(alarms).toMatchObject([
    {
      kind: "wake",
      startAtMs: toInstant("06:13"),
      endAtMs: toInstant("06:53"),
      isDismissible: true,
      body: "Schule: Losgehen um 06:53",
    },
    {
      kind: "leave",
      startAtMs: toInstant("06:53"),
      endAtMs: toInstant("07:53"),
      isDismissible: false,
      snoozeLimit: 3,
      snoozeDurationSec: 60,
      body: "Bus 62 fährt um 07:01 ab Lindenplatz",
    },
  ]);
});

describe("location is tracked", () => {
  test("from the wake time to the timeout, around the origin", () => {
    expect(createMorning().getSchedule().trackingWindows).toMatchObject([
      {
        startAtMs: toInstant("06:13"),
        endAtMs: toInstant("07:53"),
        geofence: { lat: buildHome().lat, radiusMeters: 150 },
      },
    ]);
  });

  test("during a trip until the arrival, around the destination", () => {
    const morning = createMorning().depart();

    expect(morning.getSchedule().trackingWindows).toMatchObject([
      { geofence: { lat: buildSchool().lat } },
    ]);
    expect(
      morning.dispatch({ type: "arrivalConfirmed" }).getSchedule()
        .trackingWindows,
    ).toEqual([]);
  });

  test("not without the permission, while the alarms stay", () => {
    expect(createMorning({}, LOCATION_DENIED).getSchedule()).toMatchObject({
      trackingWindows: [],
      alarms: { length: 2 },
    });
  });
});

test("the background task runs for the last replan and at each change of status", () => {
  expect(createMorning().getSchedule().backgroundRunsAtMs).toEqual(
    expect.arrayContaining(
      ["05:23", "06:13", "06:53", "07:53"].map((time) => toInstant(time)),
    ),
  );
});

test("with Plus the background task also checks realtime data before the wake alarm", () => {
  expect(
    createMorning({}, WITH_PLUS).getSchedule().backgroundRunsAtMs,
  ).toContain(toInstant("05:53"));
});

test("a get-ready notification takes the wake alarm's place", () => {
  const morning = createMorning({ wakeMode: "notification" });

  expect(morning.getSchedule().alarms).toMatchObject([{ kind: "leave" }]);
  expect(morning.getNotifications()).toMatchObject([
    {
      atMs: toInstant("06:13"),
      title: "Mach dich fertig",
      channel: "reminder",
    },
  ]);
});

describe("repeated notifications", () => {
  const WITHOUT_ALARMS = {
    device: { permissions: { location: "granted", alarms: "blocked" } },
  };
  const listOffsetsMin = (morning) =>
    morning
      .getNotifications()
      .map(({ atMs }) => (atMs - toInstant("06:53")) / 60_000);

  test("are not needed where alarms are allowed", () => {
    expect(createMorning().getNotifications()).toEqual([]);
  });

  test("stand in at widening intervals without the permission", () => {
    expect(listOffsetsMin(createMorning({}, WITHOUT_ALARMS))).toEqual([
      -40, -39, -37, -34, -28, 0, 1, 2, 4, 7, 12, 20, 35,
    ]);
  });

  test("stand in for an alarm that the system refused", () => {
    const morning = createMorning().report({
      type: "alarmFailed",
      alarmId: "lessons:2027-01-12/leave/0",
      message: "limit",
    });

    expect(listOffsetsMin(morning)).toContain(0);
  });

  test("start again after a snooze and end with the timeout", () => {
    const morning = createMorning({ wakeMode: "notification" }, WITHOUT_ALARMS)
      .setTime("07:42")
      .dispatch({ type: "snoozePressed" });

    expect(listOffsetsMin(morning)).toEqual([50, 51, 52, 54, 57]);
  });
});
