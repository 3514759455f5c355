import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Browser } from "playwright-core";

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 2 * COLUMN_COUNT;

async function renderFigure(imagePath: string): Promise<string> {
  const base64 = await readFile(imagePath, "base64");
  return `<div>${path.parse(imagePath).name}<br><img srcset="data:image/png;base64,${base64} 2x" style="border-radius:24px"></div>`;
}

/** Writes `<pathPrefix>-1.png` and so on, each with ten screenshots, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({
    viewport: { width: 2100, height: 900 },
  });
  const sheetPaths: string[] = [];
  for (let offset = 0; offset < imagePaths.length; offset += IMAGES_PER_SHEET) {
    const figures = await Promise.all(
      imagePaths.slice(offset, offset + IMAGES_PER_SHEET).map(renderFigure),
    );
    const columnCount = Math.min(figures.length, COLUMN_COUNT);
    await page.setContent(
      `<main style="display:inline-grid;grid-template-columns:repeat(${columnCount},auto);gap:12px;padding:12px;background:#C9C7D6;font:13px/22px sans-serif">${figures.join("")}</main>`,
    );
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator("main").screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
