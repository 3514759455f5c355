import path from "node:path";

import { findEmitters, runCodegen } from "../codegen";
import { findDifferences } from "../findDifferences";
import type { CheckContext } from "../NativeCheck";
import { listFiles, readText } from "../projectFiles";

const MODULE_DIRECTORY = "android/app/src/main/java/de/startklar/app/modules";
const LIFECYCLE_METHODS = ["initialize()", "invalidate()"];

/** The abstract methods of a generated Java class, in Kotlin's notation. */
function readSpecSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract void (\w+)\((.*)\);/g)].map(
    ([, name, parameters]) =>
      `${name}(${parameters.replace(/(\w+) (\w+)/g, "$2: $1")})`,
  );
}

function readOverrideSignatures(source: string): string[] {
  return [...source.matchAll(/^ {4}override fun (\w+\(.*?\))/gm)]
    .map(([, signature]) => signature)
    .filter((signature) => !LIFECYCLE_METHODS.includes(signature));
}

function findModuleProblems(moduleName: string, specSource: string): string[] {
  const filePath = `${MODULE_DIRECTORY}/${moduleName}Module.kt`;
  const source = readText(filePath);
  const packageSource = readText(`${MODULE_DIRECTORY}/StartklarPackage.kt`);
  const registration = `Native${moduleName}Spec.NAME to ::${moduleName}Module`;
  return [
    ...findDifferences(
      filePath,
      [...readSpecSignatures(specSource), ...findEmitters(specSource)],
      [...readOverrideSignatures(source), ...findEmitters(source)],
    ),
    ...(packageSource.includes(registration)
      ? []
      : [`StartklarPackage.kt lacks ${registration}`]),
  ];
}

export async function findSignatureProblems(
  context: CheckContext,
): Promise<string[]> {
  const generatedFiles = listFiles(await runCodegen(context, "android"));
  return listFiles("src/core/platform/native", ".ts").flatMap((specPath) => {
    const specName = path.basename(specPath, ".ts");
    const javaPath = generatedFiles.find(
      (filePath) => path.basename(filePath) === `${specName}Spec.java`,
    );
    return javaPath
      ? findModuleProblems(specName.replace(/^Native/, ""), readText(javaPath))
      : [`Codegen generated no class for ${specPath}`];
  });
}
