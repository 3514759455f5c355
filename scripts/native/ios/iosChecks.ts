import type { NativeCheck } from "../NativeCheck";
import { findProjectProblems, findVisibilityProblems } from "./projectChecks";
import {
  findResourceProblems,
  findTranslationProblems,
} from "./resourceChecks";
import { findShapeProblems } from "./shapeCheck";
import { findSignatureProblems } from "./signatureCheck";
import { findSyntaxProblems } from "./swiftSyntax";

export const iosChecks: NativeCheck[] = [
  {
    name: "iOS: the Turbo Modules implement the generated specs",
    findProblems: findSignatureProblems,
  },
  { name: "iOS: Swift syntax", findProblems: findSyntaxProblems },
  {
    name: "iOS: the Xcode project holds each file in its targets",
    findProblems: findProjectProblems,
  },
  {
    name: "iOS: each target compiles the project's types that it uses",
    findProblems: findVisibilityProblems,
  },
  {
    name: "iOS: sounds, fonts, background tasks and the App Group are declared",
    findProblems: findResourceProblems,
  },
  {
    name: "iOS: each text and usage description is translated",
    findProblems: findTranslationProblems,
  },
  {
    name: "iOS: the Swift models match the schemas",
    findProblems: findShapeProblems,
  },
];
