import { existsSync, writeFileSync } from "node:fs";
import path from "node:path";

import { findDifferences } from "../findDifferences";
import { describeJsonShapes } from "../jsonShapes";
import type { CheckContext } from "../NativeCheck";
import { findTool, runTool } from "../tools";
import { generateScheduleVectors } from "./scheduleVectors";

/** `kotlinVersion` in android/build.gradle. */
const LANGUAGE_VERSION = "2.1";

/** Finds a file of a tool's installation: conda-forge's layout first, then the plain distribution's. */
function findToolFile(toolName: string, relativePaths: string[]): string {
  const toolPath = findTool(toolName);
  const filePath = relativePaths
    .map((relativePath) => path.join(path.dirname(toolPath), relativePath))
    .find((candidate) => existsSync(candidate));
  if (!filePath) {
    throw new Error(`None of ${relativePaths} exists relative to ${toolPath}`);
  }
  return filePath;
}

function findKotlinLibrary(fileName: string): string {
  return findToolFile("kotlinc", [
    `../libexec/kotlin/lib/${fileName}`,
    `../lib/${fileName}`,
  ]);
}

/** ktlint's archive includes kotlinx.serialization, which spares this check a Maven repository. */
function findSerializationLibrary(): string {
  return findToolFile("ktlint", [
    "../libexec/ktlint/ktlint-cli-all.jar",
    "ktlint",
  ]);
}

export async function findCoreProblems({
  temporaryDirectory,
}: CheckContext): Promise<string[]> {
  const classDirectory = path.join(temporaryDirectory, "classes");
  const vectorPath = path.join(temporaryDirectory, "scheduleVectors.json");
  const libraries = [
    findKotlinLibrary("kotlin-stdlib.jar"),
    findKotlinLibrary("kotlin-test.jar"),
    findSerializationLibrary(),
  ];
  const runMain = (className: string, ...args: string[]) =>
    runTool(findTool("kotlin"), [
      "-classpath",
      [classDirectory, ...libraries].join(path.delimiter),
      `de.startklar.core.${className}`,
      ...args,
    ]);

  await runTool(findTool("kotlinc"), [
    `-Xplugin=${findKotlinLibrary("kotlinx-serialization-compiler-plugin.jar")}`,
    "-language-version",
    LANGUAGE_VERSION,
    "-classpath",
    libraries.join(path.delimiter),
    "-d",
    classDirectory,
    "android/core/src",
    "test/native/android",
  ]);
  writeFileSync(vectorPath, JSON.stringify(await generateScheduleVectors()));
  await runMain("CoreTestsKt", temporaryDirectory, vectorPath);

  const shapes = await runMain("JsonShapesKt");
  return findDifferences(
    "android/core",
    describeJsonShapes(),
    shapes.trim().split(/\r?\n/),
  );
}
