import { setUpBrowserTests } from "./support/setUpBrowserTests";

const { openPhone } = setUpBrowserTests();
const PERMISSION_PROMPT_COUNT = 5;
const MAX_TAP_COUNT = 15;

test("a new user gets from onboarding to a plan in at most 15 taps after the permission prompts", async () => {
  const { page, errors } = await openPhone();
  const getButton = (name) => page.getByRole("button", { name, exact: true });
  let tapCount = 0;
  async function tap(locator) {
    tapCount += 1;
    await locator.click();
  }
  async function searchAndPick(text, resultName) {
    await tap(page.getByLabel("Adresse, Schule, Haltestelle"));
    await page.keyboard.type(text);
    await tap(getButton(resultName).first());
  }

  await getButton("Los geht's").click();
  await getButton(/^Jugendliche oder Erwachsene/).click();
  for (let index = 0; index < PERMISSION_PROMPT_COUNT; index += 1) {
    await getButton("Weiter").click();
    await page.evaluate("phone.settle()");
  }
  await tap(getButton("Weiter zu deinen Orten"));
  await tap(getButton("Zuhause hinzufügen"));
  await searchAndPick("Ahornweg 12", /^Ahornweg 12/);
  await tap(getButton("Ja, speichern"));
  await tap(getButton("Wann musst du wo sein?"));
  await tap(getButton("Ziel hinzufügen"));
  await searchAndPick("Marie-Curie", /^Marie-Curie-Schule/);
  await tap(getButton("Speichern"));
  await page.getByText("Los 06:53").waitFor();
  await tap(getButton("Speichern"));
  await page.getByText("Losgehen um").waitFor();

  const screenText = await page.locator("body").innerText();
  expect(screenText).toMatch(/06:53[^]*06:13[^]*07:01[^]*Bus\s62[^]*07:23/);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(errors).toEqual([]);
});
