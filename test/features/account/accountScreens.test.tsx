import { fireEvent } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../../dev/examples/schoolExample";
import {
  foundFamily,
  grantPlus,
  signUp,
} from "../../../dev/family/sampleFamily";
import { createFamilyWorld } from "../../support/createFamilyWorld";

async function openScreen(
  routeName,
  setUp = async (_runtime, _readCode) => {},
) {
  const family = await createFamilyWorld();
  const app = await family.renderApp({
    setUp: (runtime) => setUp(runtime, family.readCode),
  });
  await app.navigate(routeName);
  return { ...family, app };
}

async function requestCode(app, email = " Mama@Example.org ") {
  await app.typeText("E-Mail-Adresse", email);
  await app.press("Code schicken");
}

describe("the paywall", () => {
  it("leads through sign-in to the trial, and contacts no store before", async () => {
    const { app, readCode } = await openScreen("Paywall");
    await app.press("Weiter zur Anmeldung");
    await requestCode(app);
    expect(app.device.billing.callCount).toBe(0);
    await app.typeText("Code", readCode("mama@example.org"));
    await app.typeText("Name", "Mama");
    await app.typeText("Geburtsjahr", "1986");
    await app.press("Weiter");
    expect(app.screen.getByText(/Danach 2,99 € im Monat/)).toBeOnTheScreen();
    await app.press("7 Tage gratis testen");

    expect(app.screen.getByText("Du hast Plus")).toBeOnTheScreen();
  });

  it("says before any sign-in that this build sells nothing", async () => {
    const { app } = await openScreen("Account");
    app.device.billing.isSupported = false;
    await app.press("Plus ansehen");

    expect(
      app.screen.getByText("Plus gibt es hier noch nicht zu kaufen"),
    ).toBeOnTheScreen();
    expect(
      app.screen.queryByRole("button", { name: "Weiter zur Anmeldung" }),
    ).toBeNull();
  });

  it.each([
    ["refused", "7 Tage gratis testen", /Der Store hat den Kauf abgelehnt/],
    ["expired", "7 Tage gratis testen", /Dein Abo ist abgelaufen/],
    ["trial", "Kauf wiederherstellen", /keinen Kauf von dir/],
  ])(
    "with a store set to %s explains the failure of '%s'",
    async (purchaseOutcome, buttonName, expectedText) => {
      const { app } = await openScreen("Paywall", signUp);
      app.device.billing.purchaseOutcome = purchaseOutcome;
      await app.press(buttonName);

      expect(app.screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("offers a retry while the store does not answer", async () => {
    const { app } = await openScreen("Account", signUp);
    app.device.billing.purchaseOutcome = "unavailable";
    await app.press("Plus ansehen");
    app.device.billing.purchaseOutcome = "trial";
    await app.press("Noch mal versuchen");

    expect(
      app.screen.getByRole("button", { name: "7 Tage gratis testen" }),
    ).toBeOnTheScreen();
  });
});

describe("sign-in", () => {
  it("does not send an invalid address", async () => {
    const { app, backend } = await openScreen("SignIn");
    await requestCode(app, "mama");

    expect(
      app.screen.getByText(/nicht wie eine E-Mail-Adresse/),
    ).toBeOnTheScreen();
    expect(backend.mailer.mails).toEqual([]);
  });

  it("keeps the address when there is no connection", async () => {
    const { app } = await openScreen("SignIn");
    app.device.network.unreachableServers.add("account");
    await requestCode(app, "mama@example.org");

    expect(app.screen.getByText(/Kein Netz/)).toBeOnTheScreen();
    expect(app.screen.getByDisplayValue("mama@example.org")).toBeOnTheScreen();
  });

  it("uses one attempt when the keyboard's key follows the last digit", async () => {
    const { app } = await openScreen("SignIn");
    await requestCode(app);
    const field = app.screen.getByLabelText("Code");

    fireEvent.changeText(field, "000000");
    fireEvent(field, "submitEditing");
    await app.world.settle();

    expect(
      app.device.network.requests.filter(({ path }) => path === "/auth/verify"),
    ).toHaveLength(1);
  });

  it("signs in as soon as the code is complete, also with a space in it", async () => {
    const { app, readCode } = await openScreen("SignIn");
    await requestCode(app);

    await app.typeText(
      "Code",
      readCode("mama@example.org").replace(/^.../, "$& "),
    );

    expect(app.screen.getByText("Wie heißt du?")).toBeOnTheScreen();
  });

  it("returns from the code to the address with Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const { app } = await openScreen("SignIn");
    await requestCode(app);

    await app.world.settle(addListener.mock.lastCall[1]);

    expect(app.screen.getByDisplayValue("mama@example.org")).toBeOnTheScreen();
  });

  it("explains a wrong code and sends a new one on request", async () => {
    const { app, backend, readCode } = await openScreen("SignIn");
    await requestCode(app);
    await app.typeText(
      "Code",
      readCode("mama@example.org") === "000000" ? "111111" : "000000",
    );
    expect(app.screen.getByText(/Der Code stimmt nicht/)).toBeOnTheScreen();
    await app.press("Neuen Code schicken");

    expect(backend.mailer.mails).toHaveLength(2);
  });
});

describe("the profile", () => {
  it.each(["86", "2028", "abcd", "2e3"])(
    "refuses the birth year %s and an empty name",
    async (birthYear) => {
      const { app } = await openScreen("Profile", signUp);
      await app.typeText("Name", " ");
      await app.typeText("Geburtsjahr", birthYear);
      await app.press("Speichern");

      expect(app.screen.getByText("Gib einen Namen ein.")).toBeOnTheScreen();
      expect(
        app.screen.getByText(/Geburtsjahr mit vier Ziffern/),
      ).toBeOnTheScreen();
    },
  );

  it("changes the name but not the birth year in a family", async () => {
    const { app } = await openScreen("Profile", foundFamily);
    expect(app.screen.queryByDisplayValue("1986")).toBeNull();

    await app.typeText("Name", "Anna");
    await app.press("Speichern");

    expect(app.getState().account.snapshot.account.profile).toEqual({
      displayName: "Anna",
      birthYear: 1986,
    });
  });

  it("shows a changed name on the account screen", async () => {
    const { app } = await openScreen("Account", signUp);
    await app.press(/Mama/);
    await app.typeText("Name", "<b>Anna</b>");
    await app.press("Speichern");

    expect(app.screen.getByText("<b>Anna</b>")).toBeOnTheScreen();
  });
});

describe("the account screen", () => {
  it("shows the trial and links to the store", async () => {
    const { app } = await openScreen("Account", (runtime, readCode) =>
      grantPlus(runtime, readCode, "trial"),
    );
    await app.press("Abo im Store verwalten", "link");

    expect(app.screen.getByText(/Gratis bis 18. Jan. 2027/)).toBeOnTheScreen();
    expect(app.device.links.externalLinks).toEqual([
      "https://play.google.com/store/account/subscriptions",
    ]);
  });

  it("lets the user pick the appointment that stays active after Plus", async () => {
    const { app } = await openScreen("Account", async (runtime, readCode) => {
      await grantPlus(runtime, readCode);
      await saveSchoolExample(runtime);
      await saveTrainingExample(runtime);
      await grantPlus(runtime, readCode, "expired");
    });
    expect(app.screen.getByText("Plus ist abgelaufen")).toBeOnTheScreen();
    await app.press("Termin ohne Plus");
    expect(app.screen.getByRole("radio", { name: /Schule/ })).toBeChecked();
    await app.press(/Training/, "radio");

    const { occurrences, appointments } = app.getState();
    expect(appointments).toHaveLength(2);
    expect(
      occurrences.filter(
        ({ date, status }) => date === "2027-01-19" && status === "planned",
      ),
    ).toMatchObject([{ title: "Training" }]);
  });

  it("announces the last days of a subscription that does not renew", async () => {
    const { app } = await openScreen("Account", (runtime, readCode) =>
      grantPlus(runtime, readCode, "cancelled"),
    );

    expect(
      app.screen.getByText("Plus endet am Mi, 13. Jan."),
    ).toBeOnTheScreen();
  });

  it.each([
    ["Abmelden", "Abmelden"],
    ["Konto löschen", "Löschen"],
  ])("keeps the appointments after '%s'", async (rowName, confirmationName) => {
    const { app } = await openScreen("Account", async (runtime, readCode) => {
      await signUp(runtime, readCode);
      await saveSchoolExample(runtime);
    });
    await app.press(rowName);
    await app.pressInDialog(confirmationName);

    expect(app.screen.getByText("Ganz ohne Konto")).toBeOnTheScreen();
    expect(app.getState().appointments).toHaveLength(1);
  });
});

it("signs in with an umlaut in the domain", async () => {
  const { app, readCode } = await openScreen("Account");
  await app.navigate("SignIn");
  await requestCode(app, "Jana@Müller.de");
  await app.typeText("Code", readCode("jana@xn--mller-kva.de"));

  expect(app.getState().account.snapshot.account.email).toBe("jana@müller.de");
});
