import { readFile } from "node:fs/promises";

import { type Info, parse } from "csv-parse/sync";
import type { z } from "zod";

import { ConfigurationError } from "../../shared/configuration";

const MIN_COLUMN_COUNT = 3;

/** Reads and parses a file that the operator supplies. Any failure names the file. */
export async function readOperatorFile<Content>(
  filePath: string,
  parseText: (text: string) => Content,
  encoding: "utf-8" | "latin1" = "utf-8",
): Promise<Content> {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    return parseText(decoder.decode(await readFile(filePath)));
  } catch (error) {
    throw new ConfigurationError(`${filePath}: ${(error as Error).message}`);
  }
}

function parseHeader(names: string[]): string[] {
  if (names.filter(Boolean).length < MIN_COLUMN_COUNT) {
    throw new Error(
      `the first line must be the header, found "${names.join(" ").trim()}"`,
    );
  }
  return names.map((name) => name.trim().toLowerCase().replaceAll(" ", "_"));
}

/**
 * Parses CSV with a header into rows of `rowSchema`, whose keys are the column names in lower
 * case. The delimiter is the first comma, semicolon or tab of the header. Umlauts are composed,
 * and no-break spaces become plain ones.
 */
export function parseCsvRows<Schema extends z.ZodType>(
  text: string,
  rowSchema: Schema,
): z.output<Schema>[] {
  const plainText = text.normalize().replaceAll("\u00A0", " ");
  const rows = parse<{ record: Record<string, string>; info: Info }>(
    plainText,
    {
      columns: parseHeader,
      delimiter: /[,;\t]/.exec(text)?.[0],
      record_delimiter: ["\r\n", "\n", "\r"],
      info: true,
      relax_column_count_less: true,
      relax_quotes: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    },
  );
  if (rows.length === 0) {
    throw new Error("has no data rows");
  }
  return rows.map(({ record, info }) => {
    const result = rowSchema.safeParse(record);
    if (result.success) {
      return result.data;
    }
    const [{ path, message }] = result.error.issues;
    const column = String(path[0]);
    const problem =
      column in record ? `${message}, found "${record[column]}"` : "is missing";
    throw new Error(`line ${info.lines}, column ${column}: ${problem}`);
  });
}
