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
