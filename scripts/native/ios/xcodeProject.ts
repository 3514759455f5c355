import path from "node:path";

import { parse } from "@bacons/xcode/json";

import { listFiles, readText } from "../projectFiles";

/** The directories below ios/ whose sources each target compiles. */
export const TARGET_DIRECTORIES: Record<string, string[]> = {
  Startklar: ["Startklar", "Shared"],
  StartklarWidgets: ["StartklarWidgets", "SharedWidgets", "Shared"],
  StartklarWatch: ["StartklarWatch", "Shared"],
  StartklarComplication: ["StartklarComplication", "SharedWidgets", "Shared"],
};

/** The fields that the checks read, of all kinds of object. A string that is no name or path is an object's ID. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  mainGroup: string;
  targets: string[];
  target: string;
  dependencies: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

/** File paths are relative to the repository. */
export interface XcodeTarget {
  name: string;
  sourcePaths: string[];
  resourcePaths: string[];
  dependencyNames: string[];
  /** The product names, without their extensions. */
  embeddedNames: string[];
  /** One entry per build configuration. */
  buildSettings: Record<string, string>[];
}

export function listTargetFiles(targetName: string, suffix: string): string[] {
  return (TARGET_DIRECTORIES[targetName] ?? []).flatMap((directory) =>
    listFiles(`ios/${directory}`, suffix),
  );
}

/** Leaves out what CocoaPods and Xcode generate. */
export function listSwiftFiles(): string[] {
  const targetNames = Object.keys(TARGET_DIRECTORIES);
  return [
    ...new Set(targetNames.flatMap((name) => listTargetFiles(name, ".swift"))),
  ];
}

export function readTargets(): XcodeTarget[] {
  const project = parse(readText("ios/Startklar.xcodeproj/project.pbxproj"));
  const objects = project.objects as unknown as Record<string, ProjectObject>;
  const filePaths = new Map<string, string>();

  function getObject(id: string): ProjectObject {
    if (!objects[id]) {
      throw new Error(`project.pbxproj refers to the missing object id=${id}`);
    }
    return objects[id];
  }

  function collectPaths(id: string, parentPath: string): void {
    const { path: ownPath = "", children = [] } = getObject(id);
    const filePath = path.posix.join(parentPath, ownPath);
    filePaths.set(id, filePath);
    children.forEach((childId) => collectPaths(childId, filePath));
  }

  function listPhaseFiles(target: ProjectObject, phaseKind: string): string[] {
    return target.buildPhases
      .map(getObject)
      .filter(({ isa }) => isa === `PBX${phaseKind}BuildPhase`)
      .flatMap(({ files }) => files.map(getObject))
      .map(({ fileRef }) => filePaths.get(fileRef) ?? `ungrouped ${fileRef}`);
  }

  const root = getObject(String(project.rootObject));
  collectPaths(root.mainGroup, "ios");
  return root.targets.map(getObject).map((target) => ({
    name: String(target.name),
    sourcePaths: listPhaseFiles(target, "Sources"),
    resourcePaths: listPhaseFiles(target, "Resources"),
    dependencyNames: target.dependencies.map((id) =>
      String(getObject(getObject(id).target).name),
    ),
    embeddedNames: listPhaseFiles(target, "CopyFiles").map(
      (filePath) => path.parse(filePath).name,
    ),
    buildSettings: getObject(
      target.buildConfigurationList,
    ).buildConfigurations.map((id) => getObject(id).buildSettings),
  }));
}
