import { NOT_FOUND, type TextPool } from "../collections/InternPool";
import type { CsvRow } from "./CsvRow";
import { FeedError } from "./FeedError";
import type { FeedSource } from "./openFeed";
import { type CsvTable, readCsv } from "./readCsv";
import type { SkipLog } from "./SkipLog";

export interface ImportProgress {
  /** A file name, or `download`, `compile` or `write`. */
  step: string;
  /** The completed share of the step, from 0 to 1. */
  ratio: number;
}

/** Reads the tables of one feed, reporting progress and logging the rows that it skips. */
export class FeedReader {
  constructor(
    private readonly source: FeedSource,
    readonly skipLog: SkipLog,
    private readonly onProgress: (progress: ImportProgress) => void,
  ) {}

  hasFile(fileName: string): boolean {
    return this.source.files.has(fileName);
  }

  /** Returns the number of rows, which is 0 if the file is absent. */
  async readOptionalTable(
    table: CsvTable,
    handleRow: (row: CsvRow) => void,
  ): Promise<number> {
    const { onProgress } = this;
    const file = this.source.files.get(table.fileName);
    if (!file) {
      return 0;
    }
    const { readChunks, sizeBytes } = file;
    async function* reportChunks() {
      let readBytes = 0;
      for await (const chunk of readChunks()) {
        yield chunk;
        readBytes += chunk.length;
        onProgress({ step: table.fileName, ratio: readBytes / sizeBytes });
      }
    }
    let rowCount = 0;
    await readCsv(reportChunks(), table, (row) => {
      rowCount++;
      handleRow(row);
    });
    return rowCount;
  }

  /** Returns the number of rows; throws if there are none. */
  async readRequiredTable(
    table: CsvTable,
    handleRow: (row: CsvRow) => void,
  ): Promise<number> {
    const { fileName } = table;
    const rowCount = await this.readOptionalTable(table, handleRow);
    if (rowCount === 0) {
      const state = this.hasFile(fileName) ? "has no rows" : "is missing";
      throw new FeedError(`the required file ${state}`, { fileName });
    }
    return rowCount;
  }

  /** Adds the row's ID to `pool`. For a repeated ID it logs the row as skipped and returns false. */
  defineId(row: CsvRow, columnName: string, pool: TextPool): boolean {
    const nextIndex = pool.size;
    const isNew = row.internId(columnName, pool) === nextIndex;
    if (!isNew) {
      this.skipLog.recordSkip(row.getLocation(columnName), "duplicate ID");
    }
    return isNew;
  }

  /** Returns the index of the ID in `pool`, or logs the row as skipped and returns `NOT_FOUND`. */
  resolveId(row: CsvRow, columnName: string, pool: TextPool): number {
    const index = row.findId(columnName, pool);
    if (index === NOT_FOUND) {
      this.skipLog.recordSkip(row.getLocation(columnName), "undefined ID");
    }
    return index;
  }
}
