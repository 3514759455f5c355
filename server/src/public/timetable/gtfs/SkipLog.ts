import { FeedError, type FeedLocation } from "./FeedError";

/** Rows of one file that were left out for one reason. */
export interface SkippedRows {
  reason: string;
  rowCount: number;
  firstLocation: FeedLocation;
}

/** Counts the well-formed rows that cannot be used. Every large feed has some. */
export class SkipLog {
  private readonly entries = new Map<string, SkippedRows>();

  recordSkip(location: FeedLocation, reason: string): void {
    const key = `${location.fileName} ${location.columnName} ${reason}`;
    const entry = this.entries.get(key);
    if (entry) {
      entry.rowCount++;
    } else {
      this.entries.set(key, { reason, rowCount: 1, firstLocation: location });
    }
  }

  getEntries(): SkippedRows[] {
    return [...this.entries.values()];
  }

  /** Refuses the feed if more than half of a file's rows were skipped. */
  checkSkippedShare(fileName: string, totalRowCount: number): void {
    const entries = this.getEntries()
      .filter(({ firstLocation }) => firstLocation.fileName === fileName)
      .sort((left, right) => right.rowCount - left.rowCount);
    const skippedCount = entries.reduce(
      (sum, { rowCount }) => sum + rowCount,
      0,
    );
    if (skippedCount * 2 > totalRowCount) {
      throw new FeedError(
        `${entries[0].reason}; ${skippedCount} of the file's ${totalRowCount} rows are unusable, so the feed is incomplete`,
        entries[0].firstLocation,
      );
    }
  }
}
