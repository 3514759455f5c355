import { findDifferences } from "../findDifferences";
import {
  APPLICATION_MODULES,
  getManifestPath,
  type KotlinFile,
  LIBRARY_MODULES,
  readElements,
  readKotlinFiles,
} from "./androidProject";

const COMPONENT_TAGS = ["application", "activity", "service", "receiver"];
const COMPONENT_CLASS =
  /^class (\w+) : \w*(?:Application|Activity|Service|Receiver|WidgetProvider)\(/gm;
const PUBLIC_DECLARATION =
  /^(?!private)(?:\w+ )*(?:class|interface|object|typealias|val|fun(?: <.*?>)?) (?:[\w<*>]+\.)?(\w+)/gm;
/** Codegen and the resource compiler generate these. */
const GENERATED_NAME = /\.(R|specs\.\w+)$/;

function findQualifiedNames(files: KotlinFile[], pattern: RegExp): string[] {
  return files.flatMap(({ packageName, source }) =>
    [...source.matchAll(pattern)].map(([, name]) => `${packageName}.${name}`),
  );
}

export function findManifestProblems(): string[] {
  return APPLICATION_MODULES.flatMap((moduleName) => {
    const manifestPath = getManifestPath(moduleName);
    const componentNames = readElements(manifestPath)
      .filter(({ tagName }) => COMPONENT_TAGS.includes(tagName))
      .flatMap((element) => element.getAttribute("android:name") ?? [])
      .map((name) => `de.startklar.${moduleName}${name}`);
    return findDifferences(
      manifestPath,
      findQualifiedNames(readKotlinFiles(moduleName), COMPONENT_CLASS),
      componentNames,
    );
  });
}

export function findImportProblems(): string[] {
  return APPLICATION_MODULES.flatMap((moduleName) => {
    const files = [moduleName, ...LIBRARY_MODULES].flatMap(readKotlinFiles);
    const declaredNames = findQualifiedNames(files, PUBLIC_DECLARATION);
    return files.flatMap(({ filePath, source }) =>
      [...source.matchAll(/^import (de\.startklar\.\S+)/gm)]
        .map(([, name]) => name)
        .filter((name) => !GENERATED_NAME.test(name))
        .filter((name) => !declaredNames.includes(name))
        .map((name) => `${filePath} imports the undeclared ${name}`),
    );
  });
}
