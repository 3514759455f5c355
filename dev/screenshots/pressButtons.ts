import type { Page } from "playwright-core";

/** Presses the first button that contains each name, and lets the app settle in between. */
export async function pressButtons(
  page: Page,
  ...names: string[]
): Promise<void> {
  for (const name of names) {
    await page.getByRole("button", { name }).first().click();
    await page.evaluate("phone.settle()");
  }
}
