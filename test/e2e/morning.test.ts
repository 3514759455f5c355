import { setUpBrowserTests } from "./support/setUpBrowserTests";

const { openWorkbench } = setUpBrowserTests();

async function openAtWakeAlarm() {
  const page = await openWorkbench();
  const phone = page.frameLocator("iframe");
  await page.getByRole("button", { name: "Filled example" }).click();
  await phone.getByText("06:53").first().waitFor();
  await page.getByRole("button", { name: "Jump to next alarm" }).click();
  await phone.getByRole("heading", { name: "Guten Morgen" }).waitFor();
  return { page, phone };
}

test("a morning goes from the wake alarm to the arrival", async () => {
  const { page, phone } = await openAtWakeAlarm();
  const press = (name: string) => phone.getByRole("button", { name }).click();
  const setTime = (time: string) =>
    page.evaluate(`workbench.setNowMs(Date.parse("2027-01-12T${time}+01:00"))`);

  await press("Ich bin wach");
  await press("Waschen: Los geht's");
  for (const label of [
    "Waschen",
    "Anziehen",
    "Frühstücken",
    "Zähne putzen",
    "Schuhe und Jacke",
  ]) {
    await press(`${label}: Fertig`);
  }
  await phone.getByText("Du bist startklar!").waitFor();

  await setTime("06:53");
  await phone.getByRole("heading", { name: "Jetzt los!" }).waitFor();
  await press("Kurz leise (noch 3/3)");
  await page.getByRole("button", { name: "Walk out 200 m" }).click();
  await phone.getByText("Abfahrt in").waitFor();

  await setTime("07:18");
  await phone.getByText("Aussteigen in").waitFor();
  await page.getByText("Gleich aussteigen").waitFor();

  await setTime("07:23");
  await page.getByRole("button", { name: "At the destination" }).click();
  await phone.getByRole("heading", { name: "Pünktlich da!" }).waitFor();

  expect(await phone.getByText("Schule · Ankunft 07:23").isVisible()).toBe(
    true,
  );
  expect(await page.getByText(/^Ringing/).count()).toBe(0);
});

test("the preview plays a morning with a missed bus by itself", async () => {
  const { page, phone } = await openAtWakeAlarm();
  await page.evaluate(
    'workbench.setNowMs(Date.parse("2027-01-12T06:58+01:00"))',
  );

  await page.getByRole("button", { name: "Miss the bus" }).click();
  await phone.getByText("Nimm Bus 62 um 07:21. Ankunft: 07:43").waitFor();
  await page.getByRole("button", { name: "Stop playing" }).click();

  expect(await page.evaluate("workbench.getSpeed()")).toBe(1);
});
