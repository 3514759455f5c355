import { setUpBrowserTests } from "./support/setUpBrowserTests";

const { openWorkbench } = setUpBrowserTests();

test("the filled example survives a reload and rings at its next alarm", async () => {
  const page = await openWorkbench();
  const phone = page.frameLocator("iframe");

  await page.getByRole("button", { name: "Filled example" }).click();
  await phone.getByText("06:53").first().waitFor();
  await page.reload();
  await page.getByRole("button", { name: "Jump to next alarm" }).click();
  await page.getByText(/^Ringing/).waitFor();

  expect(await page.locator("time").textContent()).toMatch(/^06:13/);
});

test("a link opens its screen, and a restart returns to the first tab", async () => {
  const page = await openWorkbench();
  const phone = page.frameLocator("iframe");
  await page.getByRole("button", { name: "Filled example" }).click();
  await phone.getByText("06:53").first().waitFor();

  await page.getByPlaceholder("Link").fill("startklar://family");
  await page.keyboard.press("Enter");
  await phone.getByRole("heading", { name: "Familie", exact: true }).waitFor();
  await page.getByRole("button", { name: "Restart", exact: true }).click();
  await phone.getByRole("heading", { name: "Termine", exact: true }).waitFor();

  expect(new URL(page.frames()[1].url()).pathname).toBe("/phone.html");
});
