import path from "node:path";

import { findDifferences } from "../findDifferences";
import { listFiles, readText } from "../projectFiles";
import {
  APPLICATION_MODULES,
  readElements,
  readKotlinFiles,
} from "./androidProject";

/** The template's text field background refers to these. */
const APP_COMPAT_RESOURCE = /^\w+\/abc_/;

/** The resources that a file defines, each as `type/name`. */
function readDefinitions(filePath: string): string[] {
  const [type, qualifier] = path.basename(path.dirname(filePath)).split("-");
  if (type === "values" && qualifier) {
    // A value needs a default, which other languages and themes fall back to.
    return [];
  }
  if (type === "values") {
    return readElements(filePath)
      .filter(({ parentNode }) => parentNode?.nodeName === "resources")
      .map((element) => {
        const valueType = element.tagName.replace(/^\w+-array$/, "array");
        return `${valueType}/${element.getAttribute("name")}`;
      });
  }
  const viewIds =
    type === "layout" ? readText(filePath).match(/(?<=@\+)id\/\w+/g) : null;
  return [`${type}/${path.parse(filePath).name}`, ...(viewIds ?? [])];
}

/** The resources that Gradle copies from assets/ into a module. */
function listCopiedResources(moduleName: string): string[] {
  const toNames = (type: string, filePaths: string[]) =>
    filePaths.map((filePath) =>
      `${type}/${path.parse(filePath).name}`.toLowerCase().replace("-", "_"),
    );
  switch (moduleName) {
    case "app":
      return toNames("raw", listFiles("assets/sounds", ".wav"));
    case "design":
      return toNames("font", listFiles("assets/fonts", ".ttf"));
    default:
      return [];
  }
}

function listResources(moduleName: string): string[] {
  return [
    ...listFiles(`android/${moduleName}/src/main/res`).flatMap(readDefinitions),
    ...listCopiedResources(moduleName),
  ];
}

function readXmlReferences(filePath: string): string[] {
  return readElements(filePath)
    .flatMap((element) => [
      element.firstChild?.nodeValue ?? "",
      ...[...element.attributes].map(({ value }) => value),
    ])
    .flatMap((value) => /^@(\w+\/[\w.]+)$/.exec(value)?.[1] ?? [])
    .filter((reference) => !APP_COMPAT_RESOURCE.test(reference));
}

function findKotlinReferences(source: string, className: string): string[] {
  const pattern = new RegExp(`\\b${className}\\.(\\w+)\\.(\\w+)`, "g");
  return [...source.matchAll(pattern)].map(
    ([, type, name]) => `${type}/${name}`,
  );
}

function findUndefined(
  filePath: string,
  references: string[],
  resources: string[],
): string[] {
  return references
    .filter((reference) => !resources.includes(reference))
    .map((reference) => `${filePath} refers to the undefined ${reference}`);
}

/** XML sees the merged resources, whereas each `R` class holds only its own module's. */
export function findResourceProblems(): string[] {
  const designResources = listResources("design");
  return [...APPLICATION_MODULES, "design"].flatMap((moduleName) => {
    const ownResources = listResources(moduleName);
    const xmlPaths = listFiles(`android/${moduleName}/src`, ".xml");
    return [
      ...xmlPaths.flatMap((filePath) =>
        findUndefined(filePath, readXmlReferences(filePath), [
          ...ownResources,
          ...designResources,
        ]),
      ),
      ...readKotlinFiles(moduleName).flatMap(({ filePath, source }) => [
        ...findUndefined(
          filePath,
          findKotlinReferences(source, "R"),
          ownResources,
        ),
        ...findUndefined(
          filePath,
          findKotlinReferences(source, "DesignR"),
          designResources,
        ),
      ]),
    ];
  });
}

/** Each translatable text as its name and its format arguments. */
function describeTexts(filePath: string): string[] {
  return readElements(filePath)
    .filter(({ tagName }) => tagName === "string")
    .filter((element) => element.getAttribute("translatable") !== "false")
    .map((element) => {
      const formats = element.textContent?.match(/%\d\$\w/g) ?? [];
      return `${element.getAttribute("name")}(${[...formats].sort()})`;
    });
}

export function findTranslationProblems(): string[] {
  return APPLICATION_MODULES.flatMap((moduleName) => {
    const directory = `android/${moduleName}/src/main/res`;
    const germanPath = `${directory}/values-de/strings.xml`;
    return findDifferences(
      germanPath,
      describeTexts(`${directory}/values/strings.xml`),
      describeTexts(germanPath),
    );
  });
}
