import { movePlace, saveSecondHome } from "../../../dev/examples/changePlace";
import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { buildTransitRoute } from "../../fixtures/planningFixtures";
import {
  getLeaveTime,
  openNewAppointment,
  openSavedAppointment,
} from "./openEditor";

const TRAVEL_ROW = "Weg";
const BY_BIKE = {
  routes: [
    {
      mode: "bike",
      originPlaceId: "home",
      destinationPlaceId: "school",
      durationMin: 20,
    },
  ],
};

async function finishAndSave(app) {
  await app.press("Fertig");
  return app.saveAppointment();
}

test("a longer walk to the stop moves the leave time", async () => {
  const app = await openNewAppointment();

  await app.press(TRAVEL_ROW);
  await app.press("Zur Haltestelle: mehr");
  await finishAndSave(app);

  expect(getLeaveTime(app.getPlan("2027-01-12"))).toBe("06:52");
});

test("the plan boards at the stop that the user chose", async () => {
  const app = await openNewAppointment();

  await app.press(TRAVEL_ROW);
  await app.press(/^Einsteigen/);
  await app.press(/^Goethestraße/, "radio");
  await app.press("Fertig");
  await app.changeTime("Da sein um 07:30", "07:35");
  await app.saveAppointment();

  expect(
    app.getPlan("2027-01-12").connection.legs[0].stopTimes[0].stopName,
  ).toBe("Goethestraße");
});

test("the best stops can be proposed again", async () => {
  const app = await openNewAppointment();
  await app.press(TRAVEL_ROW);
  await app.press(/^Einsteigen/);
  await app.press(/^Goethestraße/, "radio");

  await app.press("Beste Haltestellen vorschlagen");

  expect(
    app.screen.getByRole("button", { name: "Einsteigen" }),
  ).toHaveTextContent(/Lindenplatz/);
});

test("local transport only reaches the timetable search", async () => {
  const app = await openNewAppointment();

  await app.press(TRAVEL_ROW);
  await app.press(/^Nur Nahverkehr/, "switch");

  expect((await finishAndSave(app)).localOnly).toBe(true);
  expect(
    app.device.network.requests.findLast(({ path }) =>
      path.startsWith("/connections"),
    ).path,
  ).toContain("localOnly=true");
});

test("the duration of a bike ride can be corrected", async () => {
  const app = await openSavedAppointment(BY_BIKE);

  await app.press(TRAVEL_ROW);
  await app.press("Von Tür zu Tür: weniger");

  expect((await finishAndSave(app)).routes).toMatchObject([
    { mode: "bike", durationMin: 19 },
  ]);
});

test("back from the bike, the best stops are chosen", async () => {
  const app = await openSavedAppointment(BY_BIKE);

  await app.press(TRAVEL_ROW);
  await app.press("Bus und Bahn", "radio");
  await finishAndSave(app);

  expect(getLeaveTime(app.getPlan("2027-01-12"))).toBe("06:53");
});

test("back from the bike while offline, the stops are left to replanning", async () => {
  const app = await openSavedAppointment(BY_BIKE);
  await app.world.settle(() => app.device.network.setOnline(false));

  await app.press(TRAVEL_ROW);
  await app.press("Bus und Bahn", "radio");

  expect((await finishAndSave(app)).routes).toEqual([]);
});

test("where walking is proposed, the user can still choose the bus", async () => {
  const app = await openNewAppointment((runtime) =>
    movePlace(runtime, "school", {
      ...SAMPLE_PLACES.musicSchool,
      lon: SAMPLE_PLACES.musicSchool.lon + 0.003,
    }),
  );
  await app.press(TRAVEL_ROW);
  expect(
    app.screen.getByRole("radio", { name: "Zu Fuß", checked: true }),
  ).toBeTruthy();

  await app.press("Bus und Bahn", "radio");
  await finishAndSave(app);

  expect(app.getPlan("2027-01-12").connection.legs[0].routeName).toBe("62");
});

test("each origin has its own way to travel", async () => {
  const app = await openSavedAppointment(
    {
      weekdayOverrides: [
        { weekday: 3, arriveAt: null, originPlaceId: "secondHome" },
      ],
    },
    saveSecondHome,
  );

  await app.press(TRAVEL_ROW);
  await app.pressInDialog("Papa", "radio");
  await app.press("Zu Fuß", "radio");
  await finishAndSave(app);

  const modes = ["2027-01-12", "2027-01-13"].map(
    (date) => app.getPlan(date).connection.legs[0].mode,
  );
  expect(modes).toEqual(["bus", "walk"]);
});

test("a single weekday goes by bike, with its own duration", async () => {
  const app = await openSavedAppointment();

  await app.press(TRAVEL_ROW);
  await app.press(/^An manchen Tagen mit dem Rad/, "switch");
  await app.pressInDialog("Mittwoch", "checkbox");
  await app.press("Mit dem Rad: mehr");
  await app.press("Fertig");
  expect(app.screen.getByText("Bus und Bahn, Fahrrad")).toBeVisible();
  await app.saveAppointment();

  expect(getLeaveTime(app.getPlan("2027-01-12"))).toBe("06:53");
  expect(getLeaveTime(app.getPlan("2027-01-13"))).toBe("07:01");
});

test("the duration of the bike days stays when all days go by bike", async () => {
  const app = await openSavedAppointment({
    bikeRoutes: [{ ...BY_BIKE.routes[0], durationMin: 14, weekdays: [3] }],
  });

  await app.press(TRAVEL_ROW);
  await app.press("Fahrrad", "radio");

  expect((await finishAndSave(app)).routes).toMatchObject([
    { mode: "bike", durationMin: 14 },
  ]);
});

describe("with no stop nearby", () => {
  const NO_ALARM_WARNING = /Ohne Weg gibt es keinen Wecker/;
  const moveHome = (runtime) =>
    movePlace(runtime, "home", SAMPLE_PLACES.remoteHome);

  test.each(["2027-01-12", "2027-01-13"])(
    "a cyclist who leaves the bike at home on %s is not warned of a missing alarm",
    async (date) => {
      const app = await openSavedAppointment(BY_BIKE, async (runtime) => {
        await moveHome(runtime);
        await runtime.dispatcher.dispatch({
          type: "dateChanged",
          appointmentId: "lessons",
          date,
          changes: { isByBike: false },
        });
      });
      const leaveTime = getLeaveTime(app.getPlan("2027-01-12"));

      expect(app.screen.queryByText(NO_ALARM_WARNING)).toBeNull();
      expect(app.screen.getByText(`Los ${leaveTime}`)).toBeOnTheScreen();
      expect(
        app.screen.getByRole("button", { name: "Speichern" }),
      ).toBeTruthy();
    },
  );

  test.each([
    ["on one weekday only", [2], {}],
    ["no longer", [], { weekdays: [], oneOffDate: "2027-01-12" }],
  ])("someone who cycles %s is warned", async (_, weekdays, overrides) => {
    const app = await openSavedAppointment(
      { ...overrides, bikeRoutes: [{ ...BY_BIKE.routes[0], weekdays }] },
      moveHome,
    );

    expect(app.screen.getByText(NO_ALARM_WARNING)).toBeOnTheScreen();
  });
});

describe("when the time of a saved appointment changes", () => {
  /** The planner would choose Lindenplatz, to which this user has learned to walk in 5 minutes. */
  async function changeTime(isProposed) {
    const [goethestrasse, lindenplatz] = [
      [SAMPLE_STOPS.goethestrasse, 20],
      [SAMPLE_STOPS.lindenplatz, 5],
    ].map(([{ id, name }, walkMin]) => ({ id, name, walkMin }));
    const app = await openSavedAppointment({
      routes: [
        {
          ...buildTransitRoute(),
          originStops: [goethestrasse, lindenplatz],
          isProposed,
        },
      ],
    });
    await app.changeTime("Da sein um 07:30", "08:10");
    return (await app.saveAppointment()).routes[0].originStops[0];
  }

  test("proposed stops are compared again, with their known walk times", async () => {
    expect(await changeTime(true)).toMatchObject({
      name: "Lindenplatz",
      walkMin: 5,
    });
  });

  test("stops that the user chose stay", async () => {
    expect(await changeTime(false)).toMatchObject({ name: "Goethestraße" });
  });
});

describe("a connection typed in by hand", () => {
  async function openManualRoute() {
    const app = await openNewAppointment();
    await app.press(TRAVEL_ROW);
    await app.press("Selbst eintragen", "radio");
    return app;
  }

  test("is planned like any other", async () => {
    const app = await openManualRoute();

    await app.changeTime("Abfahrt 07:00", "06:50");
    await app.typeText(/^Linie/, "Schulbus");
    await app.press("Zur Haltestelle: weniger");
    await finishAndSave(app);

    const plan = app.getPlan("2027-01-12");
    expect(plan.connection.legs[0].routeName).toBe("Schulbus");
    expect(getLeaveTime(plan)).toBe("06:44");
  });

  test("has rides that can be added and removed", async () => {
    const app = await openManualRoute();

    await app.press("Weitere Fahrt");
    await app.press("Fahrt um 07:00 entfernen");

    expect((await finishAndSave(app)).routes[0].rides).toEqual([
      { departAt: "08:00", arriveAt: "08:20" },
    ]);
  });

  test("is kept while the user tries another way", async () => {
    const app = await openManualRoute();
    await app.typeText(/^Linie/, "Schulbus");

    await app.press("Fahrrad", "radio");
    await app.press("Selbst eintragen", "radio");

    expect((await finishAndSave(app)).routes).toMatchObject([
      { routeName: "Schulbus" },
    ]);
  });

  test("keeps its duration when the departure passes the arrival", async () => {
    const app = await openManualRoute();

    await app.changeTime("Abfahrt 07:00", "07:40");

    expect((await finishAndSave(app)).routes[0].rides).toEqual([
      { departAt: "07:40", arriveAt: "08:00" },
    ]);
  });

  test("drops the spaces around its names", async () => {
    const app = await openManualRoute();

    await app.typeText(/^Linie/, " 62 ");
    await app.typeText(/^Einsteigen/, " ");
    await finishAndSave(app);

    const [leg] = app.getPlan("2027-01-12").connection.legs;
    expect([leg.routeName, leg.stopTimes[0].stopName]).toEqual([
      "62",
      "Zuhause",
    ]);
  });

  test("cannot arrive before it departs", async () => {
    const app = await openManualRoute();

    await app.changeTime("Ankunft 07:20", "06:55");

    expect(await finishAndSave(app)).toBeUndefined();
    expect(app.screen.getByRole("alert")).toHaveTextContent(/nach der Abfahrt/);
  });
});
