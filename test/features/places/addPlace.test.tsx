import { roundPosition } from "@startklar/api-schema/public";
import { fireEvent } from "@testing-library/react-native";

import { saveHomeAndSchool } from "../../../dev/examples/schoolExample";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { renderApp } from "../../support/renderApp";

const SEARCH_LABEL = "Adresse, Schule, Haltestelle";

async function openNewHome(options = {}) {
  const app = await renderApp(options);
  await app.openTab("Orte");
  await app.press("Zuhause hinzufügen");
  return app;
}

async function openNewHomeOffline() {
  const app = await openNewHome();
  await app.world.settle(() => app.device.network.setOnline(false));
  return app;
}

async function openNewPlace() {
  const app = await renderApp({ setUp: saveHomeAndSchool });
  await app.openTab("Orte");
  await app.press("Ort hinzufügen");
  return app;
}

describe("search", () => {
  test("a home gets the federal state of its nearest stop once the user confirms it", async () => {
    const app = await openNewHome();

    await app.typeText(SEARCH_LABEL, "Ahornweg 12");
    await app.press(/^Ahornweg 12/);
    expect(
      app.screen.getByText("Stimmt das Bundesland Niedersachsen?"),
    ).toBeTruthy();
    await app.press("Ja, speichern");

    expect(app.getState().places).toMatchObject([
      {
        name: "Zuhause",
        kind: "home",
        federalState: "NI",
        lat: SAMPLE_PLACES.home.lat,
      },
    ]);
    expect(
      app.screen.getByRole("button", { name: /Ahornweg 12/ }),
    ).toBeTruthy();
  });

  test("the proposed federal state can be rejected", async () => {
    const app = await openNewHome();
    await app.typeText(SEARCH_LABEL, "Ahornweg 12");
    await app.press(/^Ahornweg 12/);

    await app.press("Nein");
    await app.press("Bremen", "radio");
    await app.press("Ja, speichern");

    expect(app.getState().places).toMatchObject([{ federalState: "HB" }]);
  });

  test("quick typing sends one request, with the rounded position of Home", async () => {
    const app = await openNewPlace();

    fireEvent.changeText(app.screen.getByLabelText(SEARCH_LABEL), "Spo");
    await app.typeText(SEARCH_LABEL, "Sportplatz");

    const { lat, lon } = roundPosition(SAMPLE_PLACES.home);
    const paths = app.device.network.requests.map(({ path }) => path);
    expect(paths.filter((path) => path.startsWith("/places/search"))).toEqual([
      `/places/search?text=Sportplatz&lat=${lat}&lon=${lon}`,
    ]);
  });

  test("the name follows the kind until the user types one", async () => {
    const app = await openNewPlace();
    await app.typeText(SEARCH_LABEL, "Sportplatz");
    await app.press(/^Sportplatz TSV/);

    await app.press("Training", "radio");
    expect(app.screen.getByDisplayValue("Training")).toBeTruthy();
    await app.typeText("Name", " Fußball ");
    await app.press("Arbeit", "radio");
    await app.press("Speichern");

    expect(app.getState().places.at(-1)).toMatchObject({
      name: "Fußball",
      kind: "work",
      federalState: null,
    });
  });

  test("a second school keeps its own name", async () => {
    const app = await openNewPlace();

    await app.typeText(SEARCH_LABEL, "Musikschule");
    await app.press(/^Musikschule/);

    expect(app.screen.getByDisplayValue("Musikschule Erlenbrück")).toBeTruthy();
    expect(
      app.screen.getByRole("radio", { name: "Schule", checked: true }),
    ).toBeTruthy();
  });

  test("no result says what to try", async () => {
    const app = await openNewHome();

    await app.typeText(SEARCH_LABEL, "Xqzzy");

    expect(app.screen.getByText("Nichts gefunden")).toBeTruthy();
  });

  test("offline it finds the bundled towns, and proposes their state", async () => {
    const app = await openNewHomeOffline();

    await app.typeText(SEARCH_LABEL, "Augsburg");
    expect(app.screen.getByText("Die Suche ist nicht erreichbar")).toBeTruthy();
    await app.press(/^Augsburg/);
    expect(app.screen.getByText(/nur ungefähr/)).toBeTruthy();
    await app.press("Ja, speichern");

    expect(app.getState().places).toMatchObject([
      { address: "Augsburg", federalState: "BY", municipalHolidays: [] },
    ]);
  });

  test("it searches again when the network returns", async () => {
    const app = await openNewHomeOffline();
    await app.typeText(SEARCH_LABEL, "Ahornweg 12");

    await app.world.settle(() => app.device.network.setOnline(true));

    expect(
      app.screen.getByRole("button", { name: /^Ahornweg 12/ }),
    ).toBeTruthy();
  });
});

describe("current location", () => {
  test("it asks for the permission, and names the nearest stop", async () => {
    const app = await openNewHome({ permissionStatus: "requestable" });

    await app.press(/^Mein Standort/);
    await app.press("Ja, speichern");

    expect(app.getState().places).toMatchObject([
      { address: "Nähe Lindenplatz", lon: SAMPLE_PLACES.home.lon },
    ]);
  });

  test("a blocked permission is explained", async () => {
    const app = await openNewHome({ permissionStatus: "blocked" });

    await app.press(/^Mein Standort/);

    expect(app.screen.getByText("Der Standort ist nicht erlaubt")).toBeTruthy();
  });

  test("a missing fix can be retried", async () => {
    const app = await openNewHome({ position: null });
    await app.press(/^Mein Standort/);

    app.device.location.setPosition(SAMPLE_PLACES.home);
    await app.press("Noch mal versuchen");

    expect(app.screen.getByText("Nähe Lindenplatz")).toBeTruthy();
  });

  test("outside Germany the user has to choose the federal state", async () => {
    const app = await openNewHome({ position: { lat: 48.857, lon: 2.352 } });
    await app.press(/^Mein Standort/);

    await app.press("Speichern");
    expect(app.screen.getByRole("alert")).toHaveTextContent(
      "Wähle dein Bundesland.",
    );
    await app.press(/^Bundesland/);
    await app.press("Saarland", "radio");
    await app.press("Ja, speichern");

    expect(app.getState().places).toMatchObject([{ federalState: "SL" }]);
  });
});

describe("map pin", () => {
  test("the map loads only on request", async () => {
    const app = await openNewHome();
    expect(app.screen.queryByLabelText("Karte")).toBeNull();

    await app.press(/^Auf der Karte wählen/);

    expect(app.screen.getByLabelText("Karte")).toBeTruthy();
    expect(
      app.screen.getByRole("button", { name: "Hier ist es" }),
    ).toBeDisabled();
  });

  test("offline a pin is set from the town list and moved by a tap", async () => {
    const app = await openNewHomeOffline();
    await app.press(/^Auf der Karte wählen/);

    await app.typeText("Stadt oder Gemeinde", "Weimar");
    await app.press("Thüringen");
    fireEvent(app.screen.getByLabelText("Karte"), "responderRelease", {
      nativeEvent: { locationX: 190, locationY: 90 },
    });
    await app.press("Hier ist es");
    await app.press("Ja, speichern");

    expect(app.getState().places).toMatchObject([
      { address: "Nähe Weimar", federalState: "TH" },
    ]);
  });

  test("without a map key the other ways are named", async () => {
    const app = await openNewHome({ MapView: null });

    expect(app.screen.getByText("Keine Karte verfügbar")).toBeTruthy();
    expect(app.screen.queryByText("Auf der Karte wählen")).toBeNull();
  });
});
