import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { readText } from "../projectFiles";
import { listSwiftFiles } from "./xcodeProject";

registerDynamicLanguage({ swift });

function listDescendants(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(listDescendants)];
}

/** All nodes of a file's syntax tree, in source order. */
export function listNodes(filePath: string): SgNode[] {
  return listDescendants(parse("swift", readText(filePath)).root());
}

export function findChild(node: SgNode, kind: string): SgNode | undefined {
  return node.children().find((child) => child.kind() === kind);
}

/** The structs, classes and enums of the files, by name. */
export function findTypeDeclarations(filePaths: string[]): Map<string, SgNode> {
  return new Map(
    filePaths
      .flatMap(listNodes)
      .filter((node) => node.kind() === "class_declaration")
      .flatMap((node) => {
        // An extension has a `user_type` in place of the identifier.
        const name = findChild(node, "type_identifier")?.text();
        return name ? [[name, node] as const] : [];
      }),
  );
}

/** The parser recovers from an error by skipping text, or by inserting an empty node. */
export function findSyntaxProblems(): string[] {
  return listSwiftFiles().flatMap((filePath) =>
    listNodes(filePath)
      .filter((node) => node.kind() === "ERROR" || node.text() === "")
      .map((node) => `${filePath}:${node.range().start.line + 1} is invalid`),
  );
}
