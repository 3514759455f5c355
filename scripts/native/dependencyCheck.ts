import { readdirSync } from "node:fs";
import path from "node:path";

import { dependencies } from "../../package.json";
import type { NativeCheck } from "./NativeCheck";
import { NATIVE_LIBRARIES } from "./nativeLibraries";
import { listFiles, PROJECT_DIRECTORY, readText } from "./projectFiles";

const OWN_BUILD_FILES = [
  "android/app/build.gradle",
  "android/application.gradle",
  "android/core/build.gradle",
  "android/design/build.gradle",
  "android/wear/build.gradle",
  "ios/Podfile",
];

const GRADLE_STATEMENT = /^\s*(?:api|implementation|runtimeOnly)\b.*/gm;
/** Both `"group:artifact:version"` and `group: "group", name: "artifact"`. */
const MAVEN_COORDINATE = /["']([\w.-]+)(?::|["'],\s*name:\s*["'])([\w.-]+)/;
const POD_STATEMENT = /^\s*(?:pod|\w+\.dependency)[ (]+["']([^"'/]+)/gm;

/** React Native and the other npm packages, whose notices come from npm. */
const NPM_PACKAGE_PARTS = [
  /^(com\.facebook\.react:react-(android|native)|React(-.+)?|RCT.+)$/,
  /^(app\.notifee:core|(RN)?NotifeeCore)$/,
  /^io\.github\.react-native-async-storage:/,
  /^(react-native-.+|RNWorklets)$/,
];

function listBuildFiles(packageName: string): string[] {
  const directory = `node_modules/${packageName}`;
  return [
    ...listFiles(`${directory}/android`).filter((filePath) =>
      /\.gradle(\.kts)?$/.test(filePath),
    ),
    ...readdirSync(path.join(PROJECT_DIRECTORY, directory))
      .filter((fileName) => fileName.endsWith(".podspec"))
      .map((fileName) => `${directory}/${fileName}`),
  ];
}

function readLibraryIds(filePath: string): string[] {
  const source = readText(filePath);
  return [
    ...(source.match(GRADLE_STATEMENT) ?? []).flatMap(
      (statement) => MAVEN_COORDINATE.exec(statement)?.slice(1).join(":") ?? [],
    ),
    ...[...source.matchAll(POD_STATEMENT)].map(([, podName]) => podName),
  ].filter((id) => !NPM_PACKAGE_PARTS.some((pattern) => pattern.test(id)));
}

function findDependencyProblems(): string[] {
  const declarations = [
    ...OWN_BUILD_FILES,
    ...Object.keys(dependencies)
      .filter((packageName) => packageName !== "react-native")
      .flatMap(listBuildFiles),
  ].flatMap((filePath) =>
    readLibraryIds(filePath).map((id) => ({ filePath, id })),
  );
  return [
    ...declarations
      .filter(
        ({ id }) => !NATIVE_LIBRARIES.some(({ pattern }) => pattern.test(id)),
      )
      .map(({ filePath, id }) => `${filePath} links the unlisted ${id}`),
    ...NATIVE_LIBRARIES.filter(
      ({ pattern }) => !declarations.some(({ id }) => pattern.test(id)),
    ).map(({ name }) => `Nothing links the listed ${name}`),
  ];
}

export const dependencyCheck: NativeCheck = {
  name: "Each linked library is listed in nativeLibraries.ts",
  findProblems: findDependencyProblems,
};
