import { findEmitters, runCodegen } from "../codegen";
import { findDifferences } from "../findDifferences";
import type { CheckContext } from "../NativeCheck";
import { listFiles, readText } from "../projectFiles";

const MODULE_DIRECTORY = "ios/Startklar/Modules";

function findSection(header: string, opening: string): string {
  return header.split(opening)[1]?.split("@end")[0] ?? "";
}

/** The Objective-C methods that return a promise, with their types and parameter names. */
function readSignatures(source: string): string[] {
  return (source.match(/^- \(void\)[^;{]*\)reject\b/gm) ?? []).map(
    (signature) => signature.replace(/\s+/g, " "),
  );
}

/** Such as `setSchedule:completion: -> Void`, for each call of the shim into Swift. */
function readBridgeCalls(shim: string): string[] {
  return [...shim.matchAll(/\[\w+Bridge (.*)Make(\w+)Completion\(/g)].map(
    ([, call, resultType]) =>
      `${call.match(/\w+:/g)?.join("")} -> ${resultType}`,
  );
}

/** The same notation, for each method that Swift exports. */
function readBridgeMethods(bridge: string): string[] {
  return [
    ...bridge.matchAll(
      /@objc\((.*)\)\s+static func .* async throws(?: -> (\w+))?/g,
    ),
  ].map(([, selector, resultType = "Void"]) => `${selector} -> ${resultType}`);
}

function findModuleProblems(
  header: string,
  moduleName: string,
  className: string,
): string[] {
  const spec = `Native${moduleName}Spec`;
  const shimPath = `${MODULE_DIRECTORY}/${className}.mm`;
  const bridgePath = `${MODULE_DIRECTORY}/${moduleName.replace("Startklar", "")}Bridge.swift`;
  const shim = readText(shimPath);
  const requiredTexts = [
    `@interface ${className} : ${spec}Base <${spec}>`,
    `return @"${moduleName}";`,
    `facebook::react::${spec}JSI`,
  ];
  return [
    ...findDifferences(
      shimPath,
      [
        ...requiredTexts,
        ...readSignatures(findSection(header, `@protocol ${spec} `)),
        ...findEmitters(findSection(header, `@interface ${spec}Base `)),
      ],
      [
        ...requiredTexts.filter((text) => shim.includes(text)),
        ...readSignatures(shim),
        ...findEmitters(shim),
      ],
    ),
    ...findDifferences(
      bridgePath,
      readBridgeCalls(shim),
      readBridgeMethods(readText(bridgePath)),
    ),
  ];
}

export async function findSignatureProblems(
  context: CheckContext,
): Promise<string[]> {
  const { codegenConfig } = JSON.parse(readText("package.json"));
  const classNames: Record<string, string> = codegenConfig.ios.modulesProvider;
  const [headerPath] = listFiles(
    await runCodegen(context, "ios"),
    `/${codegenConfig.name}.h`,
  );
  const header = readText(headerPath);
  return [...header.matchAll(/@protocol Native(\w+)Spec /g)].flatMap(
    ([, moduleName]) =>
      classNames[moduleName]
        ? findModuleProblems(header, moduleName, classNames[moduleName])
        : [`modulesProvider in package.json lacks ${moduleName}`],
  );
}
