import { saveSecondHome } from "../../../dev/examples/changePlace";
import {
  getLeaveTime,
  openNewAppointment,
  openSavedAppointment,
} from "./openEditor";

const LATE_WEDNESDAY = {
  weekdayOverrides: [{ weekday: 3, arriveAt: "08:10", originPlaceId: null }],
};

function getOriginName(app, date) {
  return app
    .getState()
    .occurrences.find((occurrence) => occurrence.date === date).origin.name;
}

async function openOriginRules(prepare = undefined) {
  const app = await openNewAppointment(prepare);
  await app.press(/^Start/);
  await app.press(/^Anderer Start/);
  return app;
}

test("a single weekday gets another time", async () => {
  const app = await openNewAppointment();

  await app.press("Andere Zeit an einzelnen Tagen");
  await app.changeTime("Mittwoch 07:30", "08:10");
  await app.press("Fertig");
  await app.saveAppointment();

  expect(
    ["2027-01-12", "2027-01-13"].map(app.getPlan).map(getLeaveTime),
  ).toEqual(["06:53", "07:33"]);
});

test("a weekday returns to the usual time", async () => {
  const app = await openSavedAppointment(LATE_WEDNESDAY);

  await app.press("Andere Zeit: Mi 08:10");
  await app.press("Mittwoch: wieder wie sonst");
  await app.press("Fertig");

  expect((await app.saveAppointment()).weekdayOverrides).toEqual([]);
});

test("a weekday that is switched off loses its time", async () => {
  const app = await openSavedAppointment(LATE_WEDNESDAY);

  await app.press("Mittwoch", "checkbox");

  expect((await app.saveAppointment()).weekdayOverrides).toEqual([]);
});

test("another origin brings its own bus", async () => {
  const app = await openSavedAppointment({}, saveSecondHome);

  await app.press(/^Start/);
  await app.pressInDialog(/^Papa/, "radio");

  expect((await app.saveAppointment()).routes).toMatchObject([
    { originPlaceId: "secondHome" },
  ]);
  expect(app.getPlan("2027-01-12").connection.legs[0].routeName).toBe("65");
});

test("a place that is added from the origin sheet becomes the origin", async () => {
  const app = await openNewAppointment();

  await app.press(/^Start/);
  await app.pressInDialog("Neuer Ort");
  await app.typeText("Adresse, Schule, Haltestelle", "Rosenweg 4");
  await app.press(/^Rosenweg 4/);
  await app.press("Speichern");
  await app.saveAppointment();

  expect(getOriginName(app, "2027-01-12")).toBe("Rosenweg 4");
});

test("a single weekday starts at the second home", async () => {
  const app = await openOriginRules(saveSecondHome);

  await app.press(/^Mittwoch/);
  await app.pressInDialog("Papa", "radio");
  await app.press("Fertig");
  await app.saveAppointment();

  expect(
    ["2027-01-12", "2027-01-13"].map((date) => getOriginName(app, date)),
  ).toEqual(["Zuhause", "Papa"]);
});

test("every second week starts at the second home", async () => {
  const app = await openOriginRules(saveSecondHome);

  await app.press(/^Jede zweite Woche/, "switch");
  await app.press(/^Diese Woche/, "radio");
  await app.press("Fertig");
  await app.saveAppointment();

  expect(
    ["2027-01-12", "2027-01-19", "2027-01-25"].map((date) =>
      getOriginName(app, date),
    ),
  ).toEqual(["Papa", "Zuhause", "Papa"]);
});

test("a second home that becomes the destination is no longer an origin", async () => {
  const app = await openSavedAppointment(
    {
      alternatingOrigin: { placeId: "secondHome", referenceDate: "2027-01-18" },
      weekdayOverrides: [
        { weekday: 3, arriveAt: null, originPlaceId: "secondHome" },
      ],
    },
    saveSecondHome,
  );

  await app.press("Papa", "radio");
  await app.saveAppointment();

  expect(
    ["2027-01-13", "2027-01-19"].map((date) => getOriginName(app, date)),
  ).toEqual(["Zuhause", "Zuhause"]);
});

test("with one home, the rules lead through adding the second", async () => {
  const app = await openOriginRules();

  await app.press("Zweites Zuhause");
  await app.typeText("Adresse, Schule, Haltestelle", "Rosenweg 4");
  await app.press(/^Rosenweg 4/);
  await app.press("Ja, speichern");

  expect(
    app.screen.getByRole("switch", { name: /Start: Rosenweg 4/ }),
  ).toBeTruthy();
});
