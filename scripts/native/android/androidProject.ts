import { DOMParser, type Element, onWarningStopParsing } from "@xmldom/xmldom";

import { listFiles, readText } from "../projectFiles";

export const APPLICATION_MODULES = ["app", "wear"];
/** Both applications depend on these. */
export const LIBRARY_MODULES = ["core", "design"];

export interface KotlinFile {
  filePath: string;
  packageName: string;
  source: string;
}

export function readKotlinFiles(moduleName: string): KotlinFile[] {
  return listFiles(`android/${moduleName}/src`, ".kt").map((filePath) => {
    const source = readText(filePath);
    const packageName = /^package (\S+)/.exec(source)?.[1] ?? "";
    return { filePath, packageName, source };
  });
}

export function getManifestPath(moduleName: string): string {
  return `android/${moduleName}/src/main/AndroidManifest.xml`;
}

/** All elements of an XML file, in document order. Throws if the file is malformed. */
export function readElements(filePath: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    const document = parser.parseFromString(readText(filePath), "text/xml");
    return [...document.getElementsByTagName("*")];
  } catch (cause) {
    throw new Error(`${filePath} is malformed: ${cause}`, { cause });
  }
}
