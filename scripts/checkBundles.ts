/** Builds both release bundles, checks their contents and size, and launches them. Usage: npm run check:bundles */
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

import { name as appName } from "../app.json";
import { launchBundle } from "../dev/releaseBundle/launchBundle";
import { runMain } from "../server/src/shared/serverProcess";
import { buildReleaseBundle, type ReleaseBundle } from "./buildReleaseBundle";
import {
  MAX_BYTECODE_BYTES,
  measureBytecodeBytes,
} from "./measureBytecodeBytes";

/** `react-native-paper/src` is a second copy of Paper, from an import that its Babel plugin skips. */
const FORBIDDEN_SOURCE_PATTERN =
  /^(bench|dev|scripts|server|test|node_modules\/(react-dom|react-native-web|react-native-paper\/src))\//;
const FIRST_SCREEN_TITLE = "Willkommen bei Startklar";
const LAUNCH_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

function checkSources({ bundlePath, sourcePaths }: ReleaseBundle): void {
  assert.ok(
    sourcePaths.includes("index.js"),
    `The source map of ${bundlePath} does not list index.js`,
  );
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `${bundlePath} contains ${forbiddenPaths.join(", ")}`,
  );
}

function checkSize({ bundlePath }: ReleaseBundle): void {
  const bytecodeBytes = measureBytecodeBytes(bundlePath);
  assert.ok(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `${bundlePath} compiles to bytecodeBytes=${bytecodeBytes}; the limit is ${MAX_BYTECODE_BYTES}`,
  );
}

/** The entry point itself throws unless Berlin's offsets are right. */
async function checkLaunch({ bundlePath }: ReleaseBundle): Promise<void> {
  const app = launchBundle(readFileSync(bundlePath, "utf8"), appName);
  const deadlineMs = performance.now() + LAUNCH_TIMEOUT_MS;
  while (app.texts.length === 0 && performance.now() < deadlineMs) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  app.stop();

  assert.deepEqual(app.errors, []);
  assert.ok(
    app.texts.includes(FIRST_SCREEN_TITLE),
    `${bundlePath} rendered texts=${JSON.stringify(app.texts)}`,
  );
  for (const language of ["de", "en"]) {
    const pluralForms = app.evaluate(
      `[0, 1, 2].map((count) => new Intl.PluralRules("${language}").select(count)).join()`,
    );
    assert.equal(pluralForms, "other,one,other");
  }
}

runMain(async () => {
  for (const platform of ["android", "ios"] as const) {
    const bundle = buildReleaseBundle(platform);
    checkSources(bundle);
    if (platform === "android") {
      checkSize(bundle);
    }
    await checkLaunch(bundle);
    console.log(
      `${platform}: ${bundle.sourcePaths.length} modules, none from dev/, test/ or server/; renders its first screen`,
    );
  }
});
