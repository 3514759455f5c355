import type { SgNode } from "@ast-grep/napi";

import { findDifferences } from "../findDifferences";
import { describeJsonShapes } from "../jsonShapes";
import { findChild, findTypeDeclarations, listNodes } from "./swiftSyntax";
import { listSwiftFiles } from "./xcodeProject";

const ROOT_TYPES = [
  "AlarmSchedule",
  "DeviceCondition",
  "LocationFix",
  "WidgetSnapshot",
];
const JSON_TYPES: Record<string, string> = {
  Bool: "boolean",
  Double: "number",
  InstantMs: "number",
  Int: "number",
  String: "string",
};

type Declarations = Map<string, SgNode>;

function listChildren(node: SgNode | undefined, kind: string): SgNode[] {
  return node?.children().filter((child) => child.kind() === kind) ?? [];
}

/** The type of each stored instance property, by name. These are what `Codable` synthesizes keys for. */
function readStoredProperties(
  declaration: SgNode | undefined,
): Map<string, string> {
  const properties = listChildren(
    declaration && findChild(declaration, "class_body"),
    "property_declaration",
  ).filter(
    (property) =>
      !findChild(property, "computed_property") &&
      !findChild(property, "modifiers")?.text().includes("static"),
  );
  return new Map(
    properties.map((property) => [
      String(findChild(property, "pattern")?.text().replaceAll("`", "")),
      String(
        findChild(property, "type_annotation")?.text().replace(/^:\s*/, ""),
      ),
    ]),
  );
}

/** In the notation of `describeJsonShapes`. */
function describeType(
  declarations: Declarations,
  typeName: string,
  keyPath: string,
): string[] {
  if (typeName.endsWith("?")) {
    return describeType(declarations, typeName.slice(0, -1), `${keyPath}?`);
  }
  if (typeName.startsWith("[")) {
    return describeType(declarations, typeName.slice(1, -1), `${keyPath}[]`);
  }
  const declaration = declarations.get(typeName);
  if (!declaration) {
    return [`${keyPath}: ${JSON_TYPES[typeName] ?? typeName}`];
  }
  const caseNames = listChildren(
    findChild(declaration, "enum_class_body"),
    "enum_entry",
  )
    .flatMap((entry) => listChildren(entry, "simple_identifier"))
    .map((identifier) => identifier.text());
  if (caseNames.length > 0) {
    return [`${keyPath}: ${caseNames.sort().join("|")}`];
  }
  return [...readStoredProperties(declaration)].flatMap(([key, propertyType]) =>
    describeType(declarations, propertyType, `${keyPath}.${key}`),
  );
}

/** `DeviceEvent` is one struct with optional fields, so an event's keys are the arguments of its initializer call. */
function describeEvent(declarations: Declarations, call: SgNode): string[] {
  const properties = readStoredProperties(declarations.get("DeviceEvent"));
  const suffix = findChild(call, "call_suffix");
  const [[, eventType], ...fields] = listChildren(
    suffix && findChild(suffix, "value_arguments"),
    "value_argument",
  ).map((argument) => argument.text().split(/:\s*\.?/));
  return ["id", ...fields.map(([key]) => key)].flatMap((key) =>
    describeType(
      declarations,
      String(properties.get(key)).replace("?", ""),
      `DeviceEvent<${eventType}>.${key}`,
    ),
  );
}

export function findShapeProblems(): string[] {
  const filePaths = listSwiftFiles();
  const declarations = findTypeDeclarations(filePaths);
  const eventCalls = filePaths
    .flatMap(listNodes)
    .filter(
      (node) =>
        node.kind() === "call_expression" &&
        node.child(0)?.text() === "DeviceEvent",
    );
  return findDifferences("The Swift code", describeJsonShapes(), [
    ...ROOT_TYPES.flatMap((name) => describeType(declarations, name, name)),
    ...eventCalls.flatMap((call) => describeEvent(declarations, call)),
  ]);
}
