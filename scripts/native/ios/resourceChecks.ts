import path from "node:path";

import plist from "@expo/plist";

import { findDifferences, findMissing } from "../findDifferences";
import { listFiles, readText } from "../projectFiles";
import { listSwiftFiles, readTargets, type XcodeTarget } from "./xcodeProject";

/** Its pod copies it into the app. */
const ICON_FONT = "MaterialDesignIcons.ttf";

/** A literal that SwiftUI, Foundation or App Intents looks up in the string catalog. */
const LOCALIZED_LITERAL =
  /(?:\bText\(|\bButton\(|\blocalized: |\.configurationDisplayName\(|\.description\(|@Parameter\(title: |LocalizedStringResource = )"(.*?)"/g;

interface StringCatalog {
  strings: Record<
    string,
    {
      localizations: Record<
        string,
        { stringUnit: { value: string } } | undefined
      >;
    }
  >;
}

function findMatches(filePaths: string[], pattern: RegExp): string[] {
  return filePaths.flatMap((filePath) =>
    [...readText(filePath).matchAll(pattern)].map(([, text]) => text),
  );
}

function readPlist(
  target: XcodeTarget,
  settingName: string,
): Record<string, string[] | undefined> {
  return plist.parse(readText(`ios/${target.buildSettings[0][settingName]}`));
}

function findTargetProblems(target: XcodeTarget): string[] {
  const { name, sourcePaths, resourcePaths } = target;
  const info = readPlist(target, "INFOPLIST_FILE");
  const entitlements = readPlist(target, "CODE_SIGN_ENTITLEMENTS");
  const isPhoneApp = name === "Startklar";
  const fileNames = resourcePaths.map((filePath) => path.basename(filePath));
  const fontNames = fileNames.filter((fileName) => fileName.endsWith(".ttf"));
  const soundPaths = [
    ...listFiles("assets/sounds"),
    ...listFiles("ios/Startklar/Sounds"),
  ];
  return [
    ...findMissing(name, isPhoneApp ? soundPaths : [], resourcePaths),
    ...findMissing(
      name,
      isPhoneApp ? listFiles("assets/fonts", ".ttf") : [],
      resourcePaths,
    ),
    ...findMissing(name, findMatches(sourcePaths, /"(\w+\.wav)"/g), fileNames),
    ...findMissing(
      name,
      findMatches(sourcePaths, /Font\.custom\("(.*?)"/g).map(
        (font) => `${font}.ttf`,
      ),
      fontNames,
    ),
    ...findDifferences(
      `UIAppFonts of ${name}`,
      isPhoneApp ? [...fontNames, ICON_FONT] : fontNames,
      info.UIAppFonts ?? [],
    ),
    ...findMissing(
      `BGTaskSchedulerPermittedIdentifiers of ${name}`,
      findMatches(sourcePaths, /let taskId = "(.*?)"/g),
      info.BGTaskSchedulerPermittedIdentifiers,
    ),
    ...findMissing(
      `The App Group entitlement of ${name}`,
      findMatches(sourcePaths, /"(group\..*?)"/g),
      entitlements["com.apple.security.application-groups"],
    ),
  ];
}

export function findResourceProblems(): string[] {
  return readTargets().flatMap(findTargetProblems);
}

/** The keys that have a text in both languages. */
function readTranslatedKeys(catalogPath: string | undefined): string[] {
  if (!catalogPath) {
    return [];
  }
  const { strings } = JSON.parse(readText(catalogPath)) as StringCatalog;
  return Object.keys(strings).filter((key) =>
    ["de", "en"].every(
      (language) => strings[key].localizations[language]?.stringUnit.value,
    ),
  );
}

export function findTranslationProblems(): string[] {
  const catalogPath = "ios/Shared/Localizable.xcstrings";
  const usedKeys = findMatches(listSwiftFiles(), LOCALIZED_LITERAL).map(
    (literal) => literal.replace(/\\\(.*\)/, "%@"),
  );
  return [
    ...findDifferences(catalogPath, usedKeys, readTranslatedKeys(catalogPath)),
    ...readTargets().flatMap((target) => [
      ...findMissing(target.name, [catalogPath], target.resourcePaths),
      ...findMissing(
        `InfoPlist.xcstrings of ${target.name}`,
        Object.keys(readPlist(target, "INFOPLIST_FILE")).filter((key) =>
          key.endsWith("UsageDescription"),
        ),
        readTranslatedKeys(
          target.resourcePaths.find((filePath) =>
            filePath.endsWith("/InfoPlist.xcstrings"),
          ),
        ),
      ),
    ]),
  ];
}
