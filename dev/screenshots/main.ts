import path from "node:path";
import { parseArgs } from "node:util";

import type { Browser } from "playwright-core";

import { EXAMPLE_START_MS } from "../examples/exampleTime";
import { startDevEnvironment } from "../servers/startDevEnvironment";
import { launchChromium } from "./launchChromium";
import { loadCatalogue, type LoadedEntry } from "./loadCatalogue";
import { openPhonePage } from "./openPhonePage";
import {
  README_IMAGE_PATH,
  README_SCREENS,
  writeReadmeImage,
} from "./readmeImage";
import { takeScreenshot } from "./takeScreenshot";
import { getVariantName, selectVariants, type Variant } from "./variants";
import { writeContactSheets } from "./writeContactSheets";

// Usage: npm run screenshots -- [ID prefix...] [--quick] [--variant dark-en-320]... [--sheet]
//        npm run screenshots -- --readme

const OUTPUT_DIRECTORY = "out/screenshots";
const INTERACTION_TIMEOUT_MS = 8000;
const MAX_PROBLEM_LENGTH = 500;

interface Shot {
  entry: LoadedEntry;
  variant: Variant;
}

async function selectShots(
  filters: string[],
  variantNames: string[],
): Promise<Shot[]> {
  const variants = selectVariants(variantNames);
  const entries = await loadCatalogue(filters);
  if (entries.length === 0) {
    throw new Error(
      `No catalogue entry has an ID that starts with ${filters.join(" or ")}`,
    );
  }
  return entries.flatMap((entry) =>
    variants.map((variant) => ({ entry, variant })),
  );
}

async function selectReadmeShots(): Promise<Shot[]> {
  const entries = await loadCatalogue([]);
  return README_SCREENS.map(({ id, variantName }) => {
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) {
      throw new Error(`No catalogue entry has id=${id}`);
    }
    return { entry, variant: selectVariants([variantName])[0] };
  });
}

async function takeScreenshots(
  browser: Browser,
  previewUrl: string,
  shots: Shot[],
): Promise<string[]> {
  const phonePage = await openPhonePage(browser, previewUrl, {
    deviceScaleFactor: 2,
  });
  phonePage.page.setDefaultTimeout(INTERACTION_TIMEOUT_MS);
  const imagePaths: string[] = [];
  for (const { entry, variant } of shots) {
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
  return imagePaths;
}

async function main(): Promise<void> {
  const { positionals: filters, values } = parseArgs({
    allowPositionals: true,
    options: {
      quick: { type: "boolean" },
      readme: { type: "boolean" },
      sheet: { type: "boolean" },
      variant: { type: "string", multiple: true, default: [] },
    },
  });
  const shots = values.readme
    ? await selectReadmeShots()
    : await selectShots(
        filters,
        values.quick ? ["light-de-390", ...values.variant] : values.variant,
      );

  const environment = await startDevEnvironment({
    port: 0,
    nowMs: EXAMPLE_START_MS,
  });
  const browser = await launchChromium();
  try {
    const imagePaths = await takeScreenshots(browser, environment.url, shots);
    if (values.readme) {
      await writeReadmeImage(browser, imagePaths);
      console.log(README_IMAGE_PATH);
    }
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
