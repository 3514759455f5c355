import { readFile } from "node:fs/promises";

import type { Browser } from "playwright-core";

export const README_IMAGE_PATH = "docs/images/screens.png";

/** From left to right. */
export const README_SCREENS = [
  { id: "planner-tab", variantName: "light-de-390" },
  { id: "planner-detail", variantName: "light-de-390" },
  { id: "morning-steps-child", variantName: "light-de-390" },
  { id: "morning-alarm-leave-tight", variantName: "light-de-390" },
  { id: "morning-trip-riding", variantName: "dark-de-390" },
];

export async function writeReadmeImage(
  browser: Browser,
  imagePaths: string[],
): Promise<void> {
  const images = await Promise.all(
    imagePaths.map(
      async (imagePath) =>
        `<img src="data:image/png;base64,${await readFile(imagePath, "base64")}" style="width:360px;height:779px;border-radius:36px">`,
    ),
  );
  const page = await browser.newPage({
    viewport: { width: 2100, height: 900 },
  });
  await page.setContent(
    `<main style="display:inline-flex;gap:24px;padding:24px;background:#C9C7E6">${images.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path: README_IMAGE_PATH });
}
