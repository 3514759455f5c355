import { existsSync } from "node:fs";
import path from "node:path";

import { findDifferences } from "../findDifferences";
import { PROJECT_DIRECTORY } from "../projectFiles";
import { findTypeDeclarations, listNodes } from "./swiftSyntax";
import {
  listSwiftFiles,
  listTargetFiles,
  readTargets,
  TARGET_DIRECTORIES,
  type XcodeTarget,
} from "./xcodeProject";

const EMBEDDED_TARGETS: Record<string, string[]> = {
  Startklar: ["StartklarWidgets", "StartklarWatch"],
  StartklarWatch: ["StartklarComplication"],
};
const PATH_SETTINGS = [
  "CODE_SIGN_ENTITLEMENTS",
  "INFOPLIST_FILE",
  "SWIFT_OBJC_BRIDGING_HEADER",
];

function findFileProblems(target: XcodeTarget): string[] {
  const settingPaths = target.buildSettings.flatMap((settings) =>
    PATH_SETTINGS.flatMap((key) =>
      settings[key] ? `ios/${settings[key]}` : [],
    ),
  );
  return [
    ...findDifferences(
      `The target ${target.name}`,
      [".swift", ".mm"].flatMap((suffix) =>
        listTargetFiles(target.name, suffix),
      ),
      target.sourcePaths,
    ),
    ...[...target.resourcePaths, ...settingPaths]
      .filter((filePath) => !existsSync(path.join(PROJECT_DIRECTORY, filePath)))
      .map((filePath) => `${target.name} refers to the missing ${filePath}`),
  ];
}

function findEmbeddingProblems(
  host: XcodeTarget,
  targets: XcodeTarget[],
): string[] {
  const expectedNames = EMBEDDED_TARGETS[host.name] ?? [];
  const prefix = `${host.buildSettings[0].PRODUCT_BUNDLE_IDENTIFIER}.`;
  return [
    ...findDifferences(
      `The copy phases of ${host.name}`,
      expectedNames,
      host.embeddedNames,
    ),
    ...findDifferences(
      `The dependencies of ${host.name}`,
      expectedNames,
      host.dependencyNames,
    ),
    ...targets
      .filter(({ name }) => expectedNames.includes(name))
      .flatMap(({ buildSettings }) => buildSettings)
      .map((settings) => settings.PRODUCT_BUNDLE_IDENTIFIER)
      .filter((bundleId) => !bundleId.startsWith(prefix))
      .map((bundleId) => `The bundle ID ${bundleId} must start with ${prefix}`),
  ];
}

export function findProjectProblems(): string[] {
  const targets = readTargets();
  return [
    ...findDifferences(
      "The project",
      Object.keys(TARGET_DIRECTORIES),
      targets.map(({ name }) => name),
    ),
    ...targets.flatMap((target) => [
      ...findFileProblems(target),
      ...findEmbeddingProblems(target, targets),
    ]),
  ];
}

/** Finds the project's types that a target uses without compiling their files. */
export function findVisibilityProblems(): string[] {
  const allTypes = findTypeDeclarations(listSwiftFiles());
  return Object.keys(TARGET_DIRECTORIES).flatMap((targetName) => {
    const filePaths = listTargetFiles(targetName, ".swift");
    const ownTypes = findTypeDeclarations(filePaths);
    return filePaths.flatMap((filePath) =>
      listNodes(filePath)
        .filter((node) => String(node.kind()).endsWith("_identifier"))
        .map((node) => node.text())
        .filter((name) => allTypes.has(name) && !ownTypes.has(name))
        .map((name) => `${filePath} uses ${name}, which ${targetName} lacks`),
    );
  });
}
