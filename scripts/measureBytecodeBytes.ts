import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "./buildReleaseBundle";

/** For the minified Android release bundle. */
export const MAX_BYTECODE_BYTES = 6_700_000;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

/** Compiles the bundle with `hermesc -O`, to a file beside it. */
export function measureBytecodeBytes(bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`No hermesc for platform=${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      PROJECT_DIRECTORY,
      "node_modules/hermes-compiler/hermesc",
      hermescPath,
    ),
    ["-O", "-w", "-emit-binary", "-out", bytecodePath, bundlePath],
    { stdio: "inherit" },
  );
  return statSync(bytecodePath).size;
}
