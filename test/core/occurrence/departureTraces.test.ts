import { SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import {
  createMorning,
  LOCATION_DENIED,
  moveWest,
  toInstant,
  westOfHome,
} from "../../fixtures/morningFixtures";
import {
  buildConnection,
  buildHome,
  buildLeg,
  buildSchool,
  buildSchoolPlan,
} from "../../fixtures/planningFixtures";

const WALKING_SPEED = { speedMetersPerSec: 1.3 };

/** Each point is `[time, meters from home, activity, fix overrides]`. Returns "status volume" after each. */
function playTrace(points, morning = createMorning()) {
  return points.map(([time, distanceMeters, activity, overrides]) => {
    morning
      .setTime(time)
      .reportFix(westOfHome(distanceMeters), activity, overrides);
    const leaveAlarm = morning
      .getSchedule()
      .alarms.find(({ kind }) => kind === "leave");
    return `${morning.occurrence.status} ${leaveAlarm?.volume ?? "silent"}`;
  });
}

test("walking out lowers the volume at 50 m and stops the alarm at 150 m", () => {
  const trace = [
    ["06:53", 0, "still"],
    ["06:53:30", 35, "walking"],
    ["06:54", 75, "walking"],
    ["06:55", 155, "walking"],
    ["06:55:15", 175, "walking"],
  ];

  expect(playTrace(trace)).toEqual([
    "ringing full",
    "ringing full",
    "ringing low",
    "ringing low",
    "underway silent",
  ]);
});

test.each([
  ["cycling", 300],
  ["vehicle", 900],
])("leaving by %s stops the alarm", (activity, distanceMeters) => {
  expect(
    playTrace([
      ["06:53", 0, "still"],
      ["06:54", distanceMeters, activity],
    ]).at(-1),
  ).toBe("underway silent");
});

describe("the alarm keeps ringing at full volume", () => {
  test.each([
    [
      "indoor drift of 400 m on a phone that lies still",
      [
        ["06:53:30", 400, "still"],
        ["06:54", 380, "still"],
        ["06:55", 410, "still"],
      ],
    ],
    [
      "drift with a phantom speed on a phone that lies still",
      [["06:53:30", 400, "still", { speedMetersPerSec: 2 }]],
    ],
    [
      "indoor drift of 400 m while walking about the flat",
      [
        ["06:53:30", 400, "walking", { accuracyMeters: 65 }],
        ["06:54", 415, "walking", { accuracyMeters: 65 }],
        ["06:56", 395, "walking", { accuracyMeters: 65 }],
      ],
    ],
    [
      "a fix whose accuracy covers the home",
      [["06:55", 400, "walking", { accuracyMeters: 380 }]],
    ],
    ["accuracy 0", [["06:55", 400, "walking", { accuracyMeters: 0 }]]],
    ["negative accuracy", [["06:55", 400, "walking", { accuracyMeters: -1 }]]],
    ["a stale fix", [["06:59", 200, "walking", { atMs: toInstant("06:56") }]]],
    [
      "yesterday's last known position",
      [["06:54", 200, "walking", { atMs: toInstant("18:00", "2027-01-11") }]],
    ],
    [
      "a fix that is older than the latest one",
      [
        ["06:54", 0, "walking"],
        ["06:54:10", 200, "walking", { atMs: toInstant("06:53:30") }],
      ],
    ],
    [
      "taking out the bins",
      [
        ["06:53:30", 20, "walking"],
        ["06:54", 40, "walking"],
        ["06:55", 5, "walking"],
      ],
    ],
  ])("%s", (_, points) => {
    expect(new Set(playTrace([["06:53", 0, "still"], ...points]))).toEqual(
      new Set(["ringing full"]),
    );
  });
});

test("a first fix without a speed needs a second one that has moved", () => {
  expect(
    playTrace([
      ["06:55", 400, "walking"],
      ["06:55:15", 420, "walking"],
    ]),
  ).toEqual(["ringing full", "underway silent"]);
});

test("the volume returns when the user comes back from 70 m out", () => {
  expect(
    playTrace([
      ["06:54", 70, "walking", WALKING_SPEED],
      ["06:55", 10, "walking"],
    ]),
  ).toEqual(["ringing low", "ringing full"]);
});

describe("without activity recognition", () => {
  test("the speed of the fixes shows movement", () => {
    expect(
      playTrace([["06:55", 200, null, { speedMetersPerSec: 1.4 }]]),
    ).toEqual(["underway silent"]);
  });

  test.each([
    [40, "underway"],
    [3, "ringing"],
  ])(
    "%d steps on the watch make the status %s",
    (stepCount, expectedStatus) => {
      const morning = createMorning()
        .setTime("06:53")
        .reportFix(buildHome(), null)
        .setTime("06:55")
        .reportFix(westOfHome(200), null);

      expect(
        morning.report({ type: "watchStepsCounted", stepCount }).occurrence
          .status,
      ).toBe(expectedStatus);
    },
  );
});

test("at a stop 80 m from the door the alarm is quiet, ends on the bus, and the bus is not taken for missed", () => {
  const stop = { ...SAMPLE_STOPS.lindenplatz, ...westOfHome(80) };
  const connection = buildConnection(
    buildLeg(toInstant("07:01"), [
      [stop, 0],
      [SAMPLE_STOPS.schulzentrum, 18],
    ]),
  );
  const morning = createMorning({
    plan: buildSchoolPlan(undefined, { connection }),
  });
  const coarse = { accuracyMeters: 40 };

  const trace = [
    ["06:53", 0, "still"],
    ["06:55", 80, "walking", coarse],
    ["07:00", 82, "still", coarse],
    ["07:02", 300, "unknown", { speedMetersPerSec: 3 }],
  ];

  expect(playTrace(trace, morning)).toEqual([
    "ringing full",
    "ringing low",
    "ringing low",
    "underway silent",
  ]);
  expect(morning.occurrence.trip.missedConnection).toBeNull();
});

describe("leaving early", () => {
  test("suppresses the leave alarm, and returning in time restores it", () => {
    const trace = [
      ["06:30", 200, "walking", WALKING_SPEED],
      ["06:45", 10, "walking"],
      ["06:53", 0, "still"],
    ];

    expect(playTrace(trace)).toEqual([
      "underway silent",
      "waking full",
      "ringing full",
    ]);
  });

  test("does not ring the wake alarm again after the return", () => {
    expect(
      createMorning()
        .depart("06:20")
        .setTime("06:30")
        .reportFix(buildHome())
        .getDueAlarmName(),
    ).toBeNull();
  });

  test.each([
    ["passing home on an earlier bus", ["06:45", 10, "vehicle"]],
    ["coming back after the leave time", ["06:54", 10, "walking"]],
  ])("stays a departure when %s", (_, point) => {
    expect(
      playTrace([["06:30", 200, "walking", WALKING_SPEED], point]).at(-1),
    ).toBe("underway silent");
  });

  test("is not watched before the wake time", () => {
    expect(playTrace([["06:10", 200, "walking", WALKING_SPEED]])).toEqual([
      "planned full",
    ]);
  });
});

describe("away from the origin", () => {
  const FAR_TRACE = [
    ["06:53", 3000, "still"],
    ["06:53:30", 3005, "still"],
  ];
  const createFarMorning = () => {
    const morning = createMorning();
    playTrace(FAR_TRACE, morning);
    return morning;
  };

  test("repeated accurate fixes beyond 1 km turn the alarm into vibration", () => {
    expect(playTrace(FAR_TRACE)).toEqual([
      "ringing full",
      "ringing vibrateOnly",
    ]);
  });

  test.each([
    ["900 m", 900, 10],
    ["inaccurate fixes", 5000, 1400],
  ])("%s still rings", (_, distanceMeters, accuracyMeters) => {
    const trace = FAR_TRACE.map(([time], index) => [
      time,
      distanceMeters + index,
      "still",
      { accuracyMeters },
    ]);

    expect(playTrace(trace).at(-1)).toBe("ringing full");
  });

  test("a fix at home makes it ring again", () => {
    expect(playTrace([["06:54", 0, "still"]], createFarMorning())).toEqual([
      "ringing full",
    ]);
  });

  test("the answer that the user is at the origin makes it ring for good", () => {
    const morning = createFarMorning().dispatch({
      type: "presenceAtOriginConfirmed",
    });

    expect(playTrace([["06:54", 3000, "still"]], morning)).toEqual([
      "ringing full",
    ]);
  });

  test("the user can say at once that they are on their way", () => {
    expect(
      createFarMorning().dispatch({ type: "departureConfirmed" }).occurrence
        .status,
    ).toBe("underway");
  });

  test("someone already at the destination has arrived", () => {
    expect(
      createMorning().setTime("06:20").reportFix(buildSchool(), "still")
        .occurrence,
    ).toMatchObject({ status: "arrived", arrivedAtMs: toInstant("06:20") });
  });

  test("drift onto a destination 300 m away is no arrival", () => {
    const destination = { ...buildSchool(), ...moveWest(buildHome(), 300) };

    expect(
      playTrace([["06:54", 300, "still"]], createMorning({ destination })),
    ).toEqual(["ringing full"]);
  });
});

describe("the manual departure", () => {
  const snoozeThrice = (morning) =>
    ["06:53", "06:54", "06:55"].reduce(
      (current, time) =>
        current.setTime(time).dispatch({ type: "snoozePressed" }),
      morning,
    );
  const confirmDeparture = (morning) =>
    morning.dispatch({ type: "departureConfirmed" }).occurrence.status;

  test.each([
    ["with location denied", LOCATION_DENIED],
    ["without a usable fix", {}],
  ])("%s needs three snoozes", (_, stateOverrides) => {
    expect(
      confirmDeparture(createMorning({}, stateOverrides).setTime("06:53")),
    ).toBe("ringing");
    expect(
      confirmDeparture(snoozeThrice(createMorning({}, stateOverrides))),
    ).toBe("underway");
  });

  test("is refused while fixes show the user at home", () => {
    expect(
      confirmDeparture(
        snoozeThrice(createMorning()).reportFix(buildHome(), "still"),
      ),
    ).toBe("ringing");
  });

  test("is possible before the leave time only with location denied", () => {
    expect(
      confirmDeparture(createMorning({}, LOCATION_DENIED).setTime("06:40")),
    ).toBe("underway");
    expect(confirmDeparture(createMorning().setTime("06:40"))).toBe("waking");
  });
});

describe("fixes that are delivered hours late", () => {
  const reportAt = (morning, time, position) =>
    morning.reportFix(position, "walking", {
      atMs: toInstant(time),
      speedMetersPerSec: 1.3,
    });

  test("turn a missed occurrence into the trip that they show", () => {
    const morning = reportAt(
      reportAt(createMorning().setTime("13:00"), "06:55", westOfHome(200)),
      "07:24",
      buildSchool(),
    );

    expect(morning.occurrence).toMatchObject({
      status: "arrived",
      leftAtMs: toInstant("06:55"),
      arrivedAtMs: toInstant("07:24"),
    });
  });

  test("show that an early leaver came back and stayed", () => {
    expect(
      reportAt(
        createMorning().depart("06:30").setTime("13:00"),
        "06:45",
        buildHome(),
      ).occurrence.status,
    ).toBe("missed");
  });

  test("change nothing if they were judged before", () => {
    const morning = createMorning()
      .depart("06:30")
      .setTime("06:45")
      .reportFix(buildHome())
      .setTime("13:00");

    expect(reportAt(morning, "06:30", westOfHome(200)).occurrence.status).toBe(
      "missed",
    );
  });

  test("change nothing if they were measured after the timeout", () => {
    expect(
      reportAt(createMorning().setTime("13:00"), "08:00", westOfHome(200))
        .occurrence.status,
    ).toBe("missed");
  });
});

test("no position is stored once the trip has ended", () => {
  const morning = createMorning()
    .depart()
    .setTime("07:22")
    .reportFix(buildSchool());

  expect(morning.state.morning.sensors).toMatchObject({
    latestFix: null,
    previousFix: null,
  });
});
