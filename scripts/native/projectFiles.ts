import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const PROJECT_DIRECTORY = path.join(__dirname, "../..");

/** The sorted files below a directory, recursively. All paths are relative to the project. */
export function listFiles(directory: string, suffix = ""): string[] {
  const absoluteDirectory = path.resolve(PROJECT_DIRECTORY, directory);
  if (!existsSync(absoluteDirectory)) {
    return [];
  }
  return readdirSync(absoluteDirectory, { withFileTypes: true })
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath, suffix) : [entryPath];
    })
    .filter((filePath) => filePath.endsWith(suffix))
    .sort();
}

export function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), "utf8");
}
