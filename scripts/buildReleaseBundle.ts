import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");

export interface ReleaseBundle {
  bundlePath: string;
  /** The bundled files, relative to the project directory. */
  sourcePaths: string[];
}

/** Runs Metro as a release build does, and writes to `out/bundles/`. */
export function buildReleaseBundle(platform: "android" | "ios"): ReleaseBundle {
  const bundlePath = path.join(
    PROJECT_DIRECTORY,
    "out/bundles",
    `${platform}.js`,
  );
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  const options = {
    platform,
    dev: "false",
    minify: "true",
    "entry-file": "index.js",
    "bundle-output": bundlePath,
    "sourcemap-output": sourceMapPath,
  };
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync("npx", ["react-native", "bundle", ...optionArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: "inherit",
  });
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, "utf8"),
  );
  return {
    bundlePath,
    sourcePaths: sources.map((source) =>
      path.relative(PROJECT_DIRECTORY, source),
    ),
  };
}
