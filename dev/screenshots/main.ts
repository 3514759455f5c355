import path from "node:path";
import { parseArgs } from "node:util";

import type { Browser } from "playwright-core";

import { EXAMPLE_START_MS } from "../examples/exampleTime";
import { startDevEnvironment } from "../servers/startDevEnvironment";
import { launchChromium } from "./launchChromium";
import { loadCatalogue, type LoadedEntry } from "./loadCatalogue";
import { openPhonePage } from "./openPhonePage";
import { takeScreenshot } from "./takeScreenshot";
import { getVariantName, selectVariants, type Variant } from "./variants";
import { writeContactSheets } from "./writeContactSheets";

// Usage: npm run screenshots -- [ID prefix...] [--quick] [--variant dark-en-320]... [--sheet]

const OUTPUT_DIRECTORY = "out/screenshots";
const INTERACTION_TIMEOUT_MS = 8000;
const MAX_PROBLEM_LENGTH = 500;

async function takeScreenshots(
  browser: Browser,
  previewUrl: string,
  entries: LoadedEntry[],
  variants: Variant[],
): Promise<string[]> {
  const phonePage = await openPhonePage(browser, previewUrl, {
    deviceScaleFactor: 2,
  });
  phonePage.page.setDefaultTimeout(INTERACTION_TIMEOUT_MS);
  const imagePaths: string[] = [];
  for (const entry of entries) {
    for (const variant of variants) {
      const imagePath = path.join(
        OUTPUT_DIRECTORY,
        `${entry.id}.${getVariantName(variant)}.png`,
      );
      const problems = new Set(
        await takeScreenshot(phonePage, entry, variant, imagePath),
      );
      imagePaths.push(imagePath);
      console.log(imagePath);
      for (const problem of problems) {
        console.log(`  ${problem.slice(0, MAX_PROBLEM_LENGTH)}`);
        process.exitCode = 1;
      }
    }
  }
  return imagePaths;
}

async function main(): Promise<void> {
  const { positionals: filters, values } = parseArgs({
    allowPositionals: true,
    options: {
      quick: { type: "boolean" },
      sheet: { type: "boolean" },
      variant: { type: "string", multiple: true, default: [] },
    },
  });
  const variants = selectVariants(
    values.quick ? ["light-de-390", ...values.variant] : values.variant,
  );
  const entries = await loadCatalogue(filters);
  if (entries.length === 0) {
    throw new Error(
      `No catalogue entry has an ID that starts with ${filters.join(" or ")}`,
    );
  }

  const environment = await startDevEnvironment({
    port: 0,
    nowMs: EXAMPLE_START_MS,
  });
  const browser = await launchChromium();
  try {
    const imagePaths = await takeScreenshots(
      browser,
      environment.url,
      entries,
      variants,
    );
    if (values.sheet) {
      const sheetPaths = await writeContactSheets(
        browser,
        imagePaths,
        path.join(OUTPUT_DIRECTORY, `sheet-${filters[0] ?? "all"}`),
      );
      console.log(sheetPaths.join("\n"));
    }
  } finally {
    await browser.close();
    await environment.close();
  }
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
