import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import {
  buildAppointment,
  buildHome,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";
import { startPlanning, USUAL_TIMES } from "./startPlanning";

test("a pause that is added later overrides ring anyway", async () => {
  const app = await startPlanning();
  await app.changeDate({ ringMode: "ring" });

  await app.dispatch({
    type: "pauseAdded",
    appointmentIds: ["lessons"],
    pause: { startDate: SCHOOL_DATE, endDate: SCHOOL_DATE },
  });

  expect(app.getOccurrence().silence.reason).toBe("paused");
});

describe("cycling on Tuesdays", () => {
  function startCycling() {
    const bikeRoute = {
      mode: "bike",
      originPlaceId: "home",
      destinationPlaceId: "school",
      durationMin: 15,
      weekdays: [2],
    };
    return startPlanning({
      appointments: [buildAppointment({ bikeRoutes: [bikeRoute] })],
    });
  }

  test("leaves the other days to the bus", async () => {
    const app = await startCycling();

    expect(app.getTimes()).toBe("06:28 07:08 07:10 07:25");
    expect(app.getTimes("2027-01-13")).toBe(USUAL_TIMES);
  });

  test("gives way to the bus on one date, also offline", async () => {
    const app = await startCycling();
    await app.setOnline(false);

    await app.changeDate({ isByBike: false });

    expect(app.getTimes()).toBe(USUAL_TIMES);
    expect(app.getOccurrence().plan.isConfirmed).toBe(true);
  });

  test("keeps its weekdays when the home moves, and is estimated again", async () => {
    const app = await startCycling();
    const { lat, lon } = SAMPLE_PLACES.villageHome;

    await app.dispatch({ type: "placeSaved", place: buildHome({ lat, lon }) });

    const [route] = app.getState().appointments[0].bikeRoutes;
    expect(route.weekdays).toEqual([2]);
    expect(route.durationMin).toBeGreaterThan(30);
  });
});

describe("leaving the bike at home on one date, when all days go by bike", () => {
  const BIKE_TIMES = "06:28 07:08 07:10 07:25";

  function startCycling() {
    const route = {
      mode: "bike",
      originPlaceId: "home",
      destinationPlaceId: "school",
      durationMin: 15,
    };
    return startPlanning({
      appointments: [buildAppointment({ routes: [route] })],
    });
  }

  test("plans the bus for that date only", async () => {
    const app = await startCycling();

    await app.changeDate({ isByBike: false });

    expect([app.getTimes(), app.getTimes("2027-01-19")]).toEqual([
      USUAL_TIMES,
      BIKE_TIMES,
    ]);
  });

  test("offline keeps the alarms, and announces the bus when the network returns", async () => {
    const app = await startCycling();
    await app.setOnline(false);

    await app.changeDate({ isByBike: false });
    expect([app.getTimes(), app.getOccurrence().plan.isConfirmed]).toEqual([
      BIKE_TIMES,
      false,
    ]);

    await app.setOnline(true);
    expect(app.getTimes()).toBe(USUAL_TIMES);
    expect(app.device.notifications.delivered).toMatchObject([
      { title: expect.stringMatching(/15\sMin\. früher los/) },
    ]);
  });
});
