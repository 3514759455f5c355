import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { EXAMPLE_START_MS } from "../../../dev/examples/exampleTime";
import { launchChromium } from "../../../dev/screenshots/launchChromium";
import { openPhonePage } from "../../../dev/screenshots/openPhonePage";

const BROWSER_TEST_TIMEOUT_MS = 240_000;

/**
 * Starts Chromium and the dev environment for the tests of one file, on Monday 2027-01-11 at 20:00.
 * With `getDatabaseUrl` the account API uses PostgreSQL.
 * The environment has its own process, because Jest cannot load Vite.
 */
export function setUpBrowserTests({ getDatabaseUrl = async () => "" } = {}) {
  let browser;
  let environmentProcess;
  let previewUrl;

  jest.setTimeout(BROWSER_TEST_TIMEOUT_MS);

  beforeAll(async () => {
    browser = await launchChromium();
    environmentProcess = fork(
      path.join(__dirname, "environmentMain.ts"),
      [await getDatabaseUrl()],
      {
        execArgv: ["--import", "tsx"],
        env: { ...process.env, NODE_ENV: "development" },
      },
    );
    previewUrl = await new Promise((resolve, reject) => {
      environmentProcess.once("message", resolve);
      environmentProcess.once("exit", (exitCode) =>
        reject(
          new Error(`The dev environment ended with exitCode=${exitCode}`),
        ),
      );
    });
  });

  beforeEach(() =>
    fetch(`${previewUrl}/api/dev/clock`, {
      method: "PUT",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ nowMs: EXAMPLE_START_MS }),
    }),
  );

  afterAll(async () => {
    await browser?.close();
    if (environmentProcess?.connected) {
      environmentProcess.disconnect();
      await once(environmentProcess, "exit");
    }
  });

  return {
    /** A new phone before onboarding, whose clock stands still. `page.evaluate` reaches it as `window.phone`. */
    openPhone: () => openPhonePage(browser, previewUrl),
    /** The preview with its control panels, as `npm run dev` shows it. */
    async openWorkbench() {
      const page = await browser.newPage({
        viewport: { width: 1500, height: 950 },
      });
      page.setDefaultTimeout(BROWSER_TEST_TIMEOUT_MS / 4);
      await page.goto(previewUrl);
      return page;
    },
  };
}
