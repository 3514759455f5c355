const CHUNK_ROW_COUNT = 1 << 15;
const NO_ROW = -1;

/**
 * Collects tens of millions of integer rows that arrive in any order, and returns them by group.
 * Rows live in fixed chunks, so growing copies nothing. Each links to its group's previous row.
 */
export class GroupedRows {
  private rowCount = 0;
  private readonly chunks: Int32Array[] = [];
  private readonly lastRows: Int32Array;
  private readonly stride: number;

  /** The first of the `columnCount` columns is the sort key within a group. */
  constructor(groupCount: number, columnCount: number) {
    this.lastRows = new Int32Array(groupCount).fill(NO_ROW);
    this.stride = columnCount + 1;
  }

  addRow(group: number, values: Int32Array): void {
    const row = this.rowCount++;
    const offset = (row % CHUNK_ROW_COUNT) * this.stride;
    if (offset === 0) {
      this.chunks.push(new Int32Array(CHUNK_ROW_COUNT * this.stride));
    }
    const chunk = this.chunks[this.chunks.length - 1];
    for (let column = 0; column < values.length; column++) {
      chunk[offset + column] = values[column];
    }
    chunk[offset + this.stride - 1] = this.lastRows[group];
    this.lastRows[group] = row;
  }

  getValue(row: number, column: number): number {
    const chunk = this.chunks[Math.floor(row / CHUNK_ROW_COUNT)];
    return chunk[(row % CHUNK_ROW_COUNT) * this.stride + column];
  }

  hasEqualValues(firstRow: number, secondRow: number, column: number): boolean {
    return this.getValue(firstRow, column) === this.getValue(secondRow, column);
  }

  /** The row indexes of `group`, ascending by the first column. */
  getSortedRows(group: number): number[] {
    const rows: number[] = [];
    let isSorted = true;
    let nextKey = Infinity;
    let row = this.lastRows[group];
    while (row !== NO_ROW) {
      rows.push(row);
      const key = this.getValue(row, 0);
      isSorted &&= key <= nextKey;
      nextKey = key;
      row = this.getValue(row, this.stride - 1);
    }
    rows.reverse();
    return isSorted
      ? rows
      : rows.sort(
          (left, right) => this.getValue(left, 0) - this.getValue(right, 0),
        );
  }
}
