import { DeviceEventEmitter } from "react-native";

import { movePlace } from "../../../dev/examples/changePlace";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { openNewAppointment, openSavedAppointment } from "./openEditor";

const moveHomeTo = (place) => (runtime) => movePlace(runtime, "home", place);

test("the times follow the arrival time", async () => {
  const app = await openNewAppointment();
  expect(app.screen.getByText("Wecken 06:13")).toBeTruthy();

  await app.changeTime("Da sein um 07:30", "08:10");

  expect(app.screen.getByText("Los 07:33")).toBeTruthy();
  expect(
    app.screen.getByText("Morgen · Ankunft 08:03 · 7 Min. Puffer"),
  ).toBeTruthy();
});

test("the times make room for the form while the keyboard is open", async () => {
  const app = await openNewAppointment();
  const emitKeyboardEvent = (name) =>
    app.world.settle(() => DeviceEventEmitter.emit(name, {}));

  await emitKeyboardEvent("keyboardDidShow");
  expect(app.screen.queryByText("Wecken 06:13")).toBeNull();

  await emitKeyboardEvent("keyboardDidHide");
  expect(app.screen.getByText("Wecken 06:13")).toBeTruthy();
});

test("a further step moves the wake time without a request", async () => {
  const app = await openNewAppointment();
  const requestCount = app.device.network.requests.length;

  await app.press(/^Schritte/);
  await app.press("Duschen hinzufügen");
  await app.press("Fertig");

  expect(app.screen.getByText("Wecken 05:58")).toBeTruthy();
  expect(app.device.network.requests).toHaveLength(requestCount);
});

test("the same origin and destination cannot be saved", async () => {
  const app = await openNewAppointment(moveHomeTo(SAMPLE_PLACES.school));

  expect(await app.saveAppointment()).toBeUndefined();
  expect(app.screen.getByRole("alert")).toHaveTextContent(/derselbe Ort/);
});

test("without a stop nearby it names the place, and leads to the bike", async () => {
  const app = await openNewAppointment(moveHomeTo(SAMPLE_PLACES.remoteHome));
  expect(
    app.screen.getByText(/Bei „Zuhause“ finden wir keine Haltestelle/),
  ).toBeTruthy();

  await app.press("Anders hinkommen");
  await app.press("Fahrrad", "radio");
  await app.press("Fertig");
  await app.press("Speichern");

  expect(app.getPlan("2027-01-12").connection.legs[0].mode).toBe("bike");
});

test("without a connection it warns that no alarm rings", async () => {
  const app = await openSavedAppointment(
    { weekdays: [7] },
    moveHomeTo(SAMPLE_PLACES.farmHome),
  );

  expect(
    app.screen.getByText(/finden wir keine Verbindung.*keinen Wecker/),
  ).toBeTruthy();
  expect(
    app.screen.getByRole("button", { name: "Trotzdem speichern" }),
  ).toBeTruthy();
});

test("with only a late connection it says how late", async () => {
  const app = await openNewAppointment(moveHomeTo(SAMPLE_PLACES.farmHome));

  await app.changeTime("Da sein um 07:30", "07:00");

  expect(app.screen.getByText(/Keine Verbindung ist pünktlich/)).toBeTruthy();
  expect(app.screen.getByText(/\d+ Min\. zu spät$/)).toBeTruthy();
});

test("an appointment saved while the timetable is unreachable is planned later", async () => {
  const app = await openNewAppointment();
  await app.world.settle(() => app.device.network.setOnline(false));
  expect(
    app.screen.getByText(/Fahrplan ist gerade nicht erreichbar/),
  ).toBeTruthy();

  await app.press("Trotzdem speichern");
  await app.world.settle(() => app.device.network.setOnline(true));

  expect(app.getPlan("2027-01-12").connection.legs[0].routeName).toBe("62");
});

test("a single date that can no longer be reached says so", async () => {
  const app = await openSavedAppointment({
    weekdays: [],
    oneOffDate: "2027-01-11",
    arriveAt: "20:10",
  });

  expect(app.screen.getByText(/keinen Tag, den du noch schaffst/)).toBeTruthy();
});
