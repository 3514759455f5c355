import { CsvRow } from "./CsvRow";
import { CsvTokenizer } from "./CsvTokenizer";
import { FeedError } from "./FeedError";

const MAX_RECORD_BYTES = 1 << 20;
const BYTE_ORDER_MARK = Buffer.from("\uFEFF");
const FINAL_LINE_END = Buffer.from("\n");

export interface CsvTable {
  fileName: string;
  requiredColumns: string[];
}

/** Drops a byte order mark, and terminates the last line. */
async function* normalizeChunks(chunks: AsyncIterable<Buffer>) {
  let isFirstChunk = true;
  for await (const chunk of chunks) {
    const hasMark =
      isFirstChunk && BYTE_ORDER_MARK.equals(chunk.subarray(0, 3));
    yield hasMark ? chunk.subarray(BYTE_ORDER_MARK.length) : chunk;
    isFirstChunk = false;
  }
  yield FINAL_LINE_END;
}

function hasValueFrom(tokenizer: CsvTokenizer, firstField: number): boolean {
  for (let field = firstField; field < tokenizer.fieldCount; field++) {
    if (tokenizer.fieldStarts[field] < tokenizer.fieldEnds[field]) {
      return true;
    }
  }
  return false;
}

function readHeader(tokenizer: CsvTokenizer, table: CsvTable): string[] {
  const { buffer, fieldCount, fieldEnds, fieldStarts, lineNumber } = tokenizer;
  const columnNames = fieldStarts
    .slice(0, fieldCount)
    .map((start, field) => buffer.toString("utf8", start, fieldEnds[field]))
    .map((name) => name.toLowerCase());
  const missingColumn = table.requiredColumns.find(
    (name) => !columnNames.includes(name),
  );
  if (missingColumn) {
    const header = JSON.stringify(columnNames.join(",").slice(0, 200));
    throw new FeedError(
      `the required column is missing; expected a comma-separated UTF-8 header, got ${header}`,
      { fileName: table.fileName, lineNumber, columnName: missingColumn },
    );
  }
  return columnNames;
}

/** Calls `handleRow` for each non-blank record after the header, always with the same object. */
export async function readCsv(
  chunks: AsyncIterable<Buffer>,
  table: CsvTable,
  handleRow: (row: CsvRow) => void,
): Promise<void> {
  const { fileName } = table;
  const tokenizer = new CsvTokenizer();
  let columnNames: string[] = [];
  let row: CsvRow | undefined;

  function createRecordError(reason: string, field: number): FeedError {
    const columnName = columnNames[field] ?? String(field + 1);
    const { lineNumber } = tokenizer;
    return new FeedError(reason, { fileName, lineNumber, columnName });
  }

  function handleRecords(): void {
    while (tokenizer.readRecord()) {
      if (!hasValueFrom(tokenizer, 0)) {
        continue;
      }
      if (!row) {
        columnNames = readHeader(tokenizer, table);
        const columnIndexes = new Map(
          columnNames.map((name) => [name, columnNames.indexOf(name)]),
        );
        row = new CsvRow(fileName, tokenizer, columnIndexes);
      } else if (hasValueFrom(tokenizer, columnNames.length)) {
        throw createRecordError(
          `expected ${columnNames.length} fields, got ${tokenizer.fieldCount}; a value with a comma must be quoted`,
          columnNames.length,
        );
      } else {
        handleRow(row);
      }
    }
  }

  for await (const chunk of normalizeChunks(chunks)) {
    tokenizer.appendChunk(chunk);
    handleRecords();
    if (tokenizer.pendingByteCount > MAX_RECORD_BYTES) {
      throw createRecordError(
        `the record exceeds ${MAX_RECORD_BYTES} bytes; a closing quote may be missing`,
        tokenizer.fieldCount,
      );
    }
  }
  if (tokenizer.pendingByteCount > 0) {
    throw createRecordError("the quote is never closed", tokenizer.fieldCount);
  }
}
