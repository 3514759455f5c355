/** Holds at most `maxSize` computed values, and is emptied when it is full. */
export class BoundedCache<Key, Value extends {} | null> {
  private readonly values = new Map<Key, Value>();

  constructor(private readonly maxSize: number) {}

  getOrCompute(key: Key, computeValue: () => Value): Value {
    const cachedValue = this.values.get(key);
    if (cachedValue !== undefined) {
      return cachedValue;
    }
    if (this.values.size >= this.maxSize) {
      this.values.clear();
    }
    const value = computeValue();
    this.values.set(key, value);
    return value;
  }
}
