import path from "node:path";

import type { Page } from "playwright-core";

import { createI18n } from "../../src/core/i18n/createI18n";
import type * as browserSteps from "./browserSteps";
import type { LoadedEntry } from "./loadCatalogue";
import type { PhonePage } from "./openPhonePage";
import type { Variant } from "./variants";

/** For transitions that ignore reduced motion. */
const TRANSITION_WAIT_MS = 300;

type BrowserSteps = typeof browserSteps;

/** The call is source text, because the bundler of this process would rewrite a dynamic import. */
function runBrowserStep<Name extends keyof BrowserSteps>(
  page: Page,
  name: Name,
  ...stepArguments: Parameters<BrowserSteps[Name]>
): Promise<Awaited<ReturnType<BrowserSteps[Name]>>> {
  const moduleUrl = `/@fs${path.join(__dirname, "browserSteps.ts")}`;
  return page.evaluate(
    `import(${JSON.stringify(moduleUrl)}).then((steps) => steps.${name}(...${JSON.stringify(stepArguments)}))`,
  );
}

async function showEntry(
  page: Page,
  entry: LoadedEntry,
  { colorScheme, language, width, height, fontScale }: Variant,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await runBrowserStep(page, "reportFontScale", fontScale);
  await runBrowserStep(
    page,
    "setUpEntry",
    entry.filePath,
    entry.name,
    language,
  );
  await entry.interact?.(page, createI18n(language).t);
  await page.evaluate("document.activeElement?.blur(); phone.settle()");
  if (fontScale !== 1) {
    await runBrowserStep(page, "scaleFonts", fontScale);
  }
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_WAIT_MS);
}

/** Writes the image even if the entry fails, and returns the problems found, one line each. */
export async function takeScreenshot(
  { page, errors }: PhonePage,
  entry: LoadedEntry,
  variant: Variant,
  imagePath: string,
): Promise<string[]> {
  const problems: string[] = [];
  try {
    await showEntry(page, entry, variant);
    problems.push(
      ...(await runBrowserStep(page, "findAccessibilityViolations")),
      ...(await runBrowserStep(page, "findSmallTouchTargets")),
    );
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: imagePath });
  const consoleErrors = errors.splice(0);
  return entry.expectsConsoleErrors
    ? problems
    : [...consoleErrors, ...problems];
}
