import path from "node:path";

import { createTemporaryDatabase } from "../../dev/account/createTemporaryDatabase";
import {
  SAMPLE_PLACES,
  SAMPLE_STOPS,
  SAMPLE_TOWN,
} from "../../dev/region/samplePlaces";
import { dumpDatabase, findSampleCoordinates } from "../support/dumpDatabase";
import { setUpBrowserTests } from "./support/setUpBrowserTests";

const EMAIL = "mama@example.org";
const EXAMPLE_MODULE_URL = `/@fs${path.resolve(__dirname, "../../dev/examples/schoolExample.ts")}`;

let database;

const { openPhone, openWorkbench } = setUpBrowserTests({
  async getDatabaseUrl() {
    database = await createTemporaryDatabase();
    return database.url;
  },
});

afterAll(() => database?.drop());

async function openOnboardedPhone() {
  const { page, errors } = await openPhone();
  await page.evaluate(
    'phone.reset({ permissionStatus: "granted", settings: { isOnboardingComplete: true } })',
  );
  return {
    page,
    errors,
    press: (name, role = "button") =>
      page.getByRole(role, { name }).last().click(),
    typeText: (name, text) => page.getByRole("textbox", { name }).fill(text),
    waitForText: (text) => page.getByText(text).last().waitFor(),
    /** The phone's clock stands still, so it polls only when it returns to the foreground. */
    bringToForeground: () =>
      page.evaluate(
        "phone.device.lifecycle.setInForeground(true); phone.settle()",
      ),
  };
}

async function enterProfile(phone, name, birthYear, submitLabel) {
  await phone.typeText("Name", name);
  await phone.typeText("Geburtsjahr", birthYear);
  await phone.press(submitLabel);
}

async function signInByMail(parent) {
  await parent.press("Familie", "tab");
  await parent.press("Anmelden und loslegen");
  await parent.typeText("E-Mail-Adresse", EMAIL);
  await parent.press("Code schicken");
  await parent.waitForText("Schau in dein Postfach");
  const { mails } = await parent.page.evaluate('phone.sendControl("/inbox")');
  await parent.typeText(
    "Code",
    mails.find(({ to }) => to === EMAIL).text.match(/\d{6}/)[0],
  );
  await enterProfile(parent, "Mama", "1986", "Weiter");
}

async function foundFamilyWithTrial(parent) {
  await parent.press("Familie gründen");
  await parent.waitForText("Deine Familie ist bereit");
  await parent.press("Plus ansehen");
  await parent.press("7 Tage gratis testen");
  await parent.press("Weiter");
}

async function inviteChild(parent, child) {
  await parent.press("Jemanden einladen");
  await parent.press("Ein Kind");
  await parent.press("Link teilen");
  await child.press("Familie", "tab");
  await child.press("Einladung scannen");
  await child.typeText(
    "Oder Link einfügen",
    await parent.page.evaluate("phone.device.sharing.sharedTexts[0]"),
  );

  await enterProfile(child, "Mia", "2015", "Familie beitreten");
  await child.waitForText("Fast geschafft");
  await parent.bringToForeground();
  await parent.press("Bestätigen");
}

async function giveConsent(parent) {
  await parent.press("Ansehen und zustimmen");
  await parent.press("Ich bin für Mia sorgeberechtigt", "checkbox");
  await parent.press(/^Zustimmen$/);
  await parent.waitForText("Mia darf jetzt Fahrten teilen.");
}

async function shareSchoolTrip(child) {
  await child.bringToForeground();
  await child.page
    .evaluate(`import(${JSON.stringify(EXAMPLE_MODULE_URL)}).then((example) => example.saveSchoolExample(phone.runtime, {
    shareWith: [phone.runtime.dispatcher.getState().account.snapshot.family.members[0].id], shareMode: "liveMap" }))`);
}

async function moveChild(parent, child, timeOfDay, { lat, lon }) {
  for (const { page } of [parent, child]) {
    await page.evaluate(`phone.setTime("${timeOfDay}", "2027-01-12")`);
  }
  await child.page.evaluate(
    `phone.device.location.setPosition({ lat: ${lat}, lon: ${lon} }, "walking"); phone.settle()`,
  );
  await parent.bringToForeground();
}

test("from sign-in by mail through invite and consent to a parent watching a child's trip", async () => {
  const parent = await openOnboardedPhone();
  const child = await openOnboardedPhone();
  await signInByMail(parent);
  await foundFamilyWithTrial(parent);
  await inviteChild(parent, child);
  await giveConsent(parent);
  await shareSchoolTrip(child);

  await moveChild(parent, child, "06:58", SAMPLE_STOPS.lindenplatz);
  await child.waitForText(
    "Mama sieht deinen Status und unterwegs deinen Standort",
  );
  await parent.waitForText("Mia ist unterwegs");
  await parent.waitForText("Ende-zu-Ende verschlüsselt · gerade eben");
  const databaseText = await dumpDatabase(database);
  await moveChild(parent, child, "07:23", SAMPLE_PLACES.school);
  await parent.waitForText("Mia ist angekommen");

  expect(databaseText).toContain("underway");
  expect(findSampleCoordinates(databaseText, SAMPLE_TOWN)).toEqual([]);
  expect(await database.runQuery("select id from trips")).toEqual([]);
  expect([...parent.errors, ...child.errors]).toEqual([]);
});

test("the preview's sample family shows the child on the first phone", async () => {
  const page = await openWorkbench();
  await page.getByRole("switch", { name: "Second phone" }).click();
  await page.getByRole("button", { name: "Sample family" }).first().click();
  const parent = page.frameLocator("iframe[title='Phone 1']");
  await parent.getByText("Mitglieder · 2 von 6").waitFor();

  await page.evaluate(
    'workbench.setNowMs(Date.parse("2027-01-12T06:13:00+01:00"))',
  );
  await parent.getByText("Mia macht sich fertig").waitFor();

  expect(await parent.getByText("Schule · Los um 06:53").count()).toBe(1);
});
