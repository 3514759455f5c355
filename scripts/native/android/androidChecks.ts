import type { NativeCheck } from "../NativeCheck";
import { findTool, runTool } from "../tools";
import { findCoreProblems } from "./coreCheck";
import { findImportProblems, findManifestProblems } from "./declarationChecks";
import {
  findResourceProblems,
  findTranslationProblems,
} from "./resourceChecks";
import { findSignatureProblems } from "./signatureCheck";

async function findStyleProblems(): Promise<string[]> {
  await runTool(findTool("ktlint"), [
    "--editorconfig=android/.editorconfig",
    "--relative",
    "android/*/src/**/*.kt",
    "test/native/android/**/*.kt",
  ]);
  return [];
}

export const androidChecks: NativeCheck[] = [
  {
    name: "Android: the Turbo Modules implement the generated specs",
    findProblems: findSignatureProblems,
  },
  {
    name: "Android: manifest components and their classes match",
    findProblems: findManifestProblems,
  },
  {
    name: "Android: each import of the project's own code resolves",
    findProblems: findImportProblems,
  },
  {
    name: "Android: each resource reference has its resource",
    findProblems: findResourceProblems,
  },
  {
    name: "Android: each text is translated, with the same arguments",
    findProblems: findTranslationProblems,
  },
  { name: "Android: ktlint", findProblems: findStyleProblems },
  {
    name: "Android: the core compiles, passes its tests and matches the schemas",
    findProblems: findCoreProblems,
  },
];
