type Elements = Uint8Array | Int32Array;

/** Entry `i` is `elements[offsets[i]]` up to `elements[offsets[i + 1]]`, exclusive. */
interface PoolArrays<T extends Elements> {
  elements: T;
  offsets: Int32Array;
  /** Hash table with linear probing. A slot holds an entry's index, or `NOT_FOUND`. */
  slots: Int32Array;
}

export const NOT_FOUND = -1;

const INITIAL_SLOT_COUNT = 16;
const FNV_OFFSET_BASIS = 0x811c9dc5 | 0;
const FNV_PRIME = 0x01000193;

function hashRange(source: Elements, start: number, end: number): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = start; index < end; index++) {
    hash = Math.imul(hash ^ source[index], FNV_PRIME);
  }
  return hash ^ (hash >>> 15);
}

function ensureCapacity<T extends Elements>(array: T, length: number): T {
  if (length <= array.length) {
    return array;
  }
  const ArrayType = array.constructor as new (length: number) => T;
  const grownArray = new ArrayType(Math.max(length, array.length * 2));
  grownArray.set(array);
  return grownArray;
}

/**
 * Stores each distinct sequence once and numbers the sequences in insertion order. Unlike a `Map`,
 * it looks up a range of a buffer without allocating, and is saved and loaded as three arrays.
 */
class InternPool<T extends Elements> {
  size: number;
  elements: T;
  offsets: Int32Array;
  private slots: Int32Array;

  constructor({ elements, offsets, slots }: PoolArrays<T>) {
    this.size = offsets.length - 1;
    this.elements = elements;
    this.offsets = offsets;
    this.slots = slots;
  }

  /** Returns the index of the entry that equals the range, or `NOT_FOUND`. */
  findRange(source: T, start: number, end: number): number {
    return this.slots[this.findSlot(source, start, end)];
  }

  /** Returns the index of the entry that equals the range, which is added if it is new. */
  internRange(source: T, start: number, end: number): number {
    const slot = this.findSlot(source, start, end);
    if (this.slots[slot] !== NOT_FOUND) {
      return this.slots[slot];
    }
    const index = this.size++;
    const offset = this.offsets[index];
    this.elements = ensureCapacity(this.elements, offset + end - start);
    for (let position = start; position < end; position++) {
      this.elements[offset + position - start] = source[position];
    }
    this.offsets = ensureCapacity(this.offsets, index + 2);
    this.offsets[index + 1] = offset + end - start;
    this.slots[slot] = index;
    if (this.size * 2 > this.slots.length) {
      this.growSlots();
    }
    return index;
  }

  getEntry(index: number): T {
    const { elements, offsets } = this;
    return elements.subarray(offsets[index], offsets[index + 1]) as T;
  }

  toArrays(): PoolArrays<T> {
    return {
      elements: this.elements.subarray(0, this.offsets[this.size]) as T,
      offsets: this.offsets.subarray(0, this.size + 1),
      slots: this.slots,
    };
  }

  private findSlot(source: T, start: number, end: number): number {
    const { slots } = this;
    const mask = slots.length - 1;
    let slot = hashRange(source, start, end) & mask;
    while (
      slots[slot] !== NOT_FOUND &&
      !this.equalsRange(slots[slot], source, start, end)
    ) {
      slot = (slot + 1) & mask;
    }
    return slot;
  }

  private equalsRange(index: number, source: T, start: number, end: number) {
    const { elements, offsets } = this;
    let offset = offsets[index];
    if (offsets[index + 1] - offset !== end - start) {
      return false;
    }
    for (let position = start; position < end; position++) {
      if (elements[offset++] !== source[position]) {
        return false;
      }
    }
    return true;
  }

  private growSlots(): void {
    const { elements, offsets } = this;
    this.slots = new Int32Array(this.slots.length * 4).fill(NOT_FOUND);
    for (let index = 0; index < this.size; index++) {
      const slot = this.findSlot(elements, offsets[index], offsets[index + 1]);
      this.slots[slot] = index;
    }
  }
}

function createEmptyArrays<T extends Elements>(elements: T): PoolArrays<T> {
  return {
    elements,
    offsets: new Int32Array(1),
    slots: new Int32Array(INITIAL_SLOT_COUNT).fill(NOT_FOUND),
  };
}

export class IntegerPool extends InternPool<Int32Array> {
  constructor() {
    super(createEmptyArrays(new Int32Array(0)));
  }
}

const textDecoder = new TextDecoder();

/** A pool of UTF-8 strings. */
export class TextPool extends InternPool<Uint8Array> {
  constructor(arrays = createEmptyArrays<Uint8Array>(new Uint8Array(0))) {
    super(arrays);
  }

  findText(text: string): number {
    const bytes = Buffer.from(text);
    return this.findRange(bytes, 0, bytes.length);
  }

  internText(text: string): number {
    const bytes = Buffer.from(text);
    return this.internRange(bytes, 0, bytes.length);
  }

  getText(index: number): string {
    return textDecoder.decode(this.getEntry(index));
  }
}
