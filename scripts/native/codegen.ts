import path from "node:path";

import type { CheckContext } from "./NativeCheck";
import { runTool } from "./tools";

/** Runs React Native's codegen, and resolves to the directory that holds its output. */
export async function runCodegen(
  { temporaryDirectory }: CheckContext,
  platform: "android" | "ios",
): Promise<string> {
  const outputDirectory = path.join(temporaryDirectory, `codegen-${platform}`);
  await runTool(process.execPath, [
    "node_modules/react-native/cli.js",
    "codegen",
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
    "--source=library",
  ]);
  return outputDirectory;
}

/** The event emitters that generated code declares, or that a module calls. */
export function findEmitters(source: string): string[] {
  return source.match(/\bemitOn\w+/g) ?? [];
}
