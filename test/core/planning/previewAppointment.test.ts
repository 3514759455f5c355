import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { previewAppointment } from "../../../src/core/planning/previewAppointment";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import {
  buildAppointment,
  buildHome,
  buildSchool,
  buildTransitRoute,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";
import { formatTimes, startPlanning, USUAL_TIMES } from "./startPlanning";

async function previewDraft({
  home = SAMPLE_PLACES.home,
  school = SAMPLE_PLACES.school,
  draft = {},
  nowMs = undefined,
  isOnline = true,
}) {
  const places = [
    buildHome({ lat: home.lat, lon: home.lon }),
    buildSchool({ lat: school.lat, lon: school.lon }),
  ];
  const app = await startPlanning({ nowMs, places, appointments: [] });
  await app.setOnline(isOnline);
  return previewAppointment(
    app.runtime,
    buildAppointment({ routes: [], ...draft }),
  );
}

test("chooses the stop pair with the latest leave time", async () => {
  const { outcome, date, plan, route } = await previewDraft({});

  expect([outcome, date, formatTimes(plan)]).toEqual([
    "onTime",
    SCHOOL_DATE,
    USUAL_TIMES,
  ]);
  expect(route.originStops[0]).toEqual({
    id: SAMPLE_STOPS.lindenplatz.id,
    name: "Lindenplatz",
    walkMin: 6,
  });
  expect(route.originStops.length).toBeGreaterThan(1);
});

test("walks where walking is faster", async () => {
  const { route, plan } = await previewDraft({
    school: SAMPLE_PLACES.musicSchool,
  });

  expect(route).toMatchObject({ mode: "walk", durationMin: 8 });
  expect(formatTimes(plan)).toBe("06:35 07:15 07:17 07:25");
});

test("starts with the next reachable date", async () => {
  const { date } = await previewDraft({
    nowMs: toBerlinInstant(SCHOOL_DATE, "06:55"),
  });

  expect(date).toBe("2027-01-13");
});

test("offers the earliest late connection if none is on time", async () => {
  const { outcome, plan } = await previewDraft({
    home: SAMPLE_PLACES.farmHome,
    draft: { arriveAt: "07:10" },
  });

  expect([outcome, formatTimes(plan)]).toEqual([
    "late",
    "06:10 06:50 06:56 07:20",
  ]);
});

test("plans a date beyond the timetable from the same weekday, unconfirmed", async () => {
  const { plan } = await previewDraft({
    draft: { weekdays: [], oneOffDate: "2028-07-04" },
  });

  expect([formatTimes(plan), plan.isConfirmed]).toEqual([USUAL_TIMES, false]);
});

test.each([
  [{ outcome: "sameLocation" }, { school: SAMPLE_PLACES.home }],
  [
    { outcome: "noStopNearby", placeId: "home" },
    { home: SAMPLE_PLACES.remoteHome },
  ],
  [
    { outcome: "noConnection" },
    { home: SAMPLE_PLACES.farmHome, draft: { weekdays: [7] } },
  ],
  [{ outcome: "unreachable" }, { isOnline: false }],
  [
    { outcome: "unreachable" },
    { isOnline: false, draft: { routes: [buildTransitRoute()] } },
  ],
  [
    { outcome: "noDate" },
    { draft: { weekdays: [], oneOffDate: "2027-01-11" } },
  ],
])("reports %j", async (expected, options) => {
  expect(await previewDraft(options)).toEqual(expected);
});

test("among stop pairs that leave together, a transfer beats a long walk", async () => {
  const { plan } = await previewDraft({
    home: SAMPLE_PLACES.villageHome,
    school: SAMPLE_PLACES.sportsGround,
    draft: { arriveAt: "17:10" },
  });

  expect(plan.walkFromStopMin).toBeLessThan(10);
});
