import type { Browser, BrowserContextOptions, Page } from "playwright-core";

/** Covers Vite's first bundling of the dependencies on a busy machine. */
const LAUNCH_TIMEOUT_MS = 180_000;

/**
 * The browser logs every refused request, also one that the app expects. Vite's client reports after
 * four minutes that the server has no WebSocket, which is off on purpose.
 */
const IGNORED_ERROR_SOURCES = ["/api/", "/@vite/client"];

export interface PhonePage {
  page: Page;
  /** Uncaught exceptions and console errors, oldest first. */
  errors: string[];
}

/** Opens the app alone at phone size, and resolves once `window.phone` is set. */
export async function openPhonePage(
  browser: Browser,
  previewUrl: string,
  options: BrowserContextOptions = {},
): Promise<PhonePage> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    reducedMotion: "reduce",
    timezoneId: "Europe/Berlin",
    ...options,
  });
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (
      message.type() === "error" &&
      !IGNORED_ERROR_SOURCES.some((source) =>
        message.location().url.includes(source),
      )
    ) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });

  const launchFailure = new Promise<never>((_, reject) => {
    page.once("pageerror", reject);
    page.on("response", (response) => {
      if (
        response.status() >= 400 &&
        response.request().resourceType() === "script"
      ) {
        reject(
          new Error(
            `Module url=${response.url()} failed with status=${response.status()}`,
          ),
        );
      }
    });
  });
  const launch = page
    .goto(`${previewUrl}/phone.html`, {
      waitUntil: "commit",
      timeout: LAUNCH_TIMEOUT_MS,
    })
    .then(() =>
      page.waitForFunction("window.phone !== undefined", null, {
        timeout: LAUNCH_TIMEOUT_MS,
      }),
    );
  await Promise.race([launch, launchFailure]);
  return { page, errors };
}
