/** A set of integers below `keyCount`. Clearing takes time in proportion to its size, whatever `keyCount`. */
export class SparseSet {
  size = 0;
  /** The first `size` elements are the members, in insertion order. */
  readonly keys: Int32Array;
  private readonly memberFlags: Uint8Array;

  constructor(keyCount: number) {
    this.keys = new Int32Array(keyCount);
    this.memberFlags = new Uint8Array(keyCount);
  }

  has(key: number): boolean {
    return this.memberFlags[key] === 1;
  }

  add(key: number): void {
    if (this.memberFlags[key] === 0) {
      this.memberFlags[key] = 1;
      this.keys[this.size++] = key;
    }
  }

  clear(): void {
    while (this.size > 0) {
      this.memberFlags[this.keys[--this.size]] = 0;
    }
  }
}
