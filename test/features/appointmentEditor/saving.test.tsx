import { changePlace } from "../../../dev/examples/changePlace";
import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../../dev/examples/schoolExample";
import {
  getLeaveTime,
  openNewAppointment,
  openSavedAppointment,
} from "./openEditor";

test("a missing destination is explained", async () => {
  const app = await openNewAppointment(({ dispatcher }) =>
    dispatcher.dispatch({ type: "placeDeleted", placeId: "school" }),
  );

  expect(await app.saveAppointment()).toBeUndefined();
  expect(app.screen.getByRole("alert")).toHaveTextContent(
    "Wähle aus, wo du sein musst.",
  );
});

test("a missing weekday is explained, the title is kept, and the fix can be saved", async () => {
  const app = await openSavedAppointment({ weekdays: [1] });
  await app.typeText("Name des Termins", "Mathe-AG");
  await app.press("Montag", "checkbox");

  await app.saveAppointment();
  expect(app.screen.getByRole("alert")).toHaveTextContent(
    "Wähle mindestens einen Tag.",
  );
  await app.press("Freitag", "checkbox");

  expect(await app.saveAppointment()).toMatchObject({
    title: "Mathe-AG",
    weekdays: [5],
  });
});

test("a one-off appointment has a date and no weekdays", async () => {
  const app = await openNewAppointment();

  await app.press("Nur einmal");

  expect(await app.saveAppointment()).toMatchObject({
    oneOffDate: "2027-01-12",
    weekdays: [],
  });
  expect(app.getState().occurrences).toHaveLength(1);
});

test("a one-off appointment in the past is refused", async () => {
  const app = await openSavedAppointment({
    weekdays: [],
    oneOffDate: "2027-01-11",
  });

  await app.saveAppointment();

  expect(app.screen.getByRole("alert")).toHaveTextContent(/schon vorbei/);
});

test("saving without a change keeps the appointment, with a pause that was added meanwhile", async () => {
  const app = await openSavedAppointment();
  await app.dispatch({
    type: "pauseAdded",
    appointmentIds: ["lessons"],
    pause: { startDate: "2027-02-01", endDate: "2027-02-05" },
  });
  const [expected] = app.getState().appointments;

  expect(await app.saveAppointment()).toEqual(expected);
  expect(app.getRouteName()).toBe("Appointments");
});

test("a place that is added while editing becomes the destination, with its title and route", async () => {
  const app = await openSavedAppointment({
    preferredDepartures: [
      { originPlaceId: "home", arriveAt: "07:30", departAt: "06:41" },
    ],
  });

  await app.press("Neuer Ort");
  await app.typeText("Adresse, Schule, Haltestelle", "Sportplatz");
  await app.press(/^Sportplatz TSV/);
  await app.press("Speichern");
  const appointment = await app.saveAppointment();

  const destinationPlaceId = app.getState().places.at(-1).id;
  expect(appointment).toMatchObject({
    id: "lessons",
    title: "Sportplatz TSV Erlenbrück",
    destinationPlaceId,
    routes: [{ destinationPlaceId }],
    preferredDepartures: [],
  });
});

test("an untouched editor closes without a question", async () => {
  const app = await openNewAppointment();

  await app.press("Schließen");

  expect(app.getRouteName()).toBe("Appointments");
});

test("a change in a sheet is discarded only after a question", async () => {
  const app = await openSavedAppointment();
  await app.press(/^Schritte/);
  await app.press("Nach unten: Waschen");
  await app.press("Fertig");

  await app.press("Schließen");
  await app.press("Verwerfen");

  expect(app.getRouteName()).toBe("Appointments");
  expect(app.getState().appointments[0].steps[0].label).toBe("Waschen");
});

test("a failed save is shown, and the editor keeps its values", async () => {
  const app = await openNewAppointment();
  await app.typeText("Name des Termins", "Unterricht");
  app.device.storage.rejectsWrites = true;

  await app.saveAppointment();

  expect(app.screen.getByText(/konnte nicht gespeichert werden/)).toBeTruthy();
  expect(app.screen.getByDisplayValue("Unterricht")).toBeTruthy();
});

test("deleting removes the appointment and its occurrences", async () => {
  const app = await openSavedAppointment();

  await app.press("Termin löschen");
  await app.press("Löschen");

  expect(app.getRouteName()).toBe("Appointments");
  expect(app.getState()).toMatchObject({ appointments: [], occurrences: [] });
});

test("a free user's second appointment leads to the paywall, and is not saved", async () => {
  const app = await openNewAppointment(saveSchoolExample);

  await app.saveAppointment();

  expect(app.getRouteName()).toBe("Paywall");
  expect(app.getState().appointments).toHaveLength(1);
});

test("a free user cannot revive a past one-off appointment beside another", async () => {
  const app = await openSavedAppointment(
    { weekdays: [], oneOffDate: "2027-01-04" },
    saveTrainingExample,
  );
  await app.press("Jede Woche");
  await app.press("Montag", "checkbox");

  expect(await app.saveAppointment()).toMatchObject({
    oneOffDate: "2027-01-04",
  });
  expect(app.getRouteName()).toBe("Paywall");
});

test("the date of a one-off appointment is picked in the calendar", async () => {
  const app = await openNewAppointment();

  await app.press("Nur einmal");
  await app.press("Morgen");
  await app.press(/ 21\. Jan/, "checkbox");
  await app.press("Fertig");

  expect((await app.saveAppointment()).oneOffDate).toBe("2027-01-21");
});

describe("after the next date was cancelled", () => {
  function cancelNextDate({ dispatcher }) {
    return dispatcher.dispatch({
      type: "cantGoReported",
      occurrenceId: "lessons:2027-01-12",
      reason: "noClass",
      note: "",
    });
  }

  test("the preview shows the date after it", async () => {
    const app = await openSavedAppointment({}, cancelNextDate);

    expect(app.screen.getByText(/^Mi, 13\. Jan\. · Ankunft/)).toBeVisible();
  });

  test("a one-off appointment that moves to later on that date rings, and keeps its record", async () => {
    const app = await openSavedAppointment(
      { weekdays: [], oneOffDate: "2027-01-12" },
      cancelNextDate,
    );

    await app.changeTime("Da sein um 07:30", "10:30");
    await app.saveAppointment();

    const { appointments, occurrences } = app.getState();
    expect(appointments).toHaveLength(1);
    expect(occurrences.map(({ status }) => status)).toEqual([
      "cancelled",
      "planned",
    ]);
  });
});

describe("a connection that was chosen for one date", () => {
  function chooseDeparture({ dispatcher }) {
    return dispatcher.dispatch({
      type: "dateChanged",
      appointmentId: "lessons",
      date: "2027-01-12",
      changes: { departAt: "06:41" },
    });
  }

  test("is discarded when the arrival time changes", async () => {
    const app = await openSavedAppointment({}, chooseDeparture);

    await app.changeTime("Da sein um 07:30", "07:00");
    await app.saveAppointment();

    expect(getLeaveTime(app.getPlan("2027-01-12"))).toBe("06:13");
  });

  test("stays when only the title changes", async () => {
    const app = await openSavedAppointment({}, chooseDeparture);

    await app.typeText("Name des Termins", "Unterricht");
    await app.saveAppointment();

    expect(getLeaveTime(app.getPlan("2027-01-12"))).toBe("06:33");
  });
});

test("a further appointment proposes the place that has none", async () => {
  const app = await openNewAppointment(async (runtime) => {
    await saveSchoolExample(runtime);
    await changePlace(runtime, "school", { id: "pool", name: "Hallenbad" });
  });

  expect(app.screen.getByRole("radio", { name: "Hallenbad" })).toBeChecked();
});
