import { execFile } from "node:child_process";
import { existsSync, realpathSync } from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "./projectFiles";

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** The real path of a program on PATH. */
export function findTool(name: string): string {
  const toolPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
  if (!toolPath) {
    throw new Error(`${name} is not on PATH; see docs/android.md`);
  }
  return realpathSync(toolPath);
}

/** Runs a program in the project's directory. Resolves to its stdout, or rejects with all its output. */
export function runTool(toolPath: string, args: string[]): Promise<string> {
  const options = { cwd: PROJECT_DIRECTORY, maxBuffer: MAX_OUTPUT_BYTES };
  return new Promise((resolve, reject) => {
    execFile(toolPath, args, options, (error, stdout, stderr) => {
      if (error) {
        const summary = `${path.basename(toolPath)} failed with ${error.code}`;
        reject(new Error(`${summary}\n${stdout}${stderr}`));
      } else {
        resolve(stdout);
      }
    });
  });
}
