/** A map from integer keys below `keyCount`. Clearing takes constant time, whatever `keyCount`. */
export class SparseMap<T> {
  size = 0;
  /** The first `size` elements of `keys` and `values` are the entries, in insertion order. */
  readonly keys: number[] = [];
  readonly values: T[] = [];
  private readonly positions: Int32Array;

  constructor(keyCount: number) {
    this.positions = new Int32Array(keyCount);
  }

  has(key: number): boolean {
    const position = this.positions[key];
    return position < this.size && this.keys[position] === key;
  }

  /** `key` must be present. */
  get(key: number): T {
    return this.values[this.positions[key]];
  }

  set(key: number, value: T): void {
    if (!this.has(key)) {
      this.positions[key] = this.size;
      this.keys[this.size++] = key;
    }
    this.values[this.positions[key]] = value;
  }

  clear(): void {
    this.size = 0;
  }
}
