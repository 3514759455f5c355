/** Holds at most `maxSize` results of `computeValue`, and is emptied when it is full. */
export class BoundedCache<Key, Value extends {} | null, Input = void> {
  private readonly values = new Map<Key, Value>();

  /** The key must determine the value; `Input` only saves `computeValue` from parsing the key. */
  constructor(
    private readonly maxSize: number,
    private readonly computeValue: (key: Key, input: Input) => Value,
  ) {}

  get(key: Key, input: Input): Value {
    let value = this.values.get(key);
    if (value === undefined) {
      if (this.values.size >= this.maxSize) {
        this.values.clear();
      }
      value = this.computeValue(key, input);
      this.values.set(key, value);
    }
    return value;
  }
}
