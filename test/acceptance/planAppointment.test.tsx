import { getBerlinTime } from "../../src/core/time/berlinTime";
import { renderApp } from "../support/renderApp";

test("from an empty app, Home, School and 07:30 on weekdays give a plan that arrives in time", async () => {
  const app = await renderApp();

  await app.press("Wann musst du wo sein?");
  await app.press("Zuhause hinzufügen");
  await app.typeText("Adresse, Schule, Haltestelle", "Ahornweg 12");
  await app.press(/^Ahornweg 12/);
  await app.press("Ja, speichern");
  await app.press("Ziel hinzufügen");
  await app.typeText("Adresse, Schule, Haltestelle", "Marie-Curie");
  await app.press(/^Marie-Curie-Schule/);
  await app.press("Speichern");
  await app.press("Speichern");

  expect(app.getRouteName()).toBe("Appointments");
  for (const text of ["06:13", "06:53", "Bus 62", "07:01", "07:23"]) {
    expect(app.screen.getAllByText(text)).not.toHaveLength(0);
  }
  const { appointments, occurrences } = app.getState();
  expect(appointments).toMatchObject([
    { title: "Schule", arriveAt: "07:30", weekdays: [1, 2, 3, 4, 5] },
  ]);
  expect(occurrences[0].date).toBe("2027-01-12");
  expect(getBerlinTime(occurrences[0].plan.arriveEstimateMs)).toBe("07:23");
});
