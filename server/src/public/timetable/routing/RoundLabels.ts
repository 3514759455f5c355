/** At most 3 transfers. */
export const MAX_RIDE_COUNT = 4;

/** Larger than any time or duration, and small enough to add to one without overflow. */
export const UNREACHABLE_SEC = 1 << 29;

/**
 * The lowest value per stop or call with at most a given number of rounds. Resetting takes time in
 * proportion to the keys that were touched, whatever the size of the network.
 */
export class RoundLabels {
  private readonly values: Int32Array;
  private readonly touchedKeys: Int32Array;
  private touchedCount = 0;

  constructor(keyCount: number) {
    this.values = new Int32Array(keyCount * MAX_RIDE_COUNT);
    this.values.fill(UNREACHABLE_SEC);
    this.touchedKeys = new Int32Array(keyCount);
  }

  get(key: number, round: number): number {
    return this.values[key * MAX_RIDE_COUNT + round];
  }

  /** Lowers the label for `round` and all later rounds. Returns false if it was as low already. */
  improve(key: number, round: number, value: number): boolean {
    const { values } = this;
    const end = (key + 1) * MAX_RIDE_COUNT;
    let index = key * MAX_RIDE_COUNT + round;
    if (values[index] <= value) {
      return false;
    }
    if (values[end - 1] === UNREACHABLE_SEC) {
      this.touchedKeys[this.touchedCount++] = key;
    }
    while (index < end && values[index] > value) {
      values[index++] = value;
    }
    return true;
  }

  reset(): void {
    while (this.touchedCount > 0) {
      const start = this.touchedKeys[--this.touchedCount] * MAX_RIDE_COUNT;
      for (let round = 0; round < MAX_RIDE_COUNT; round++) {
        this.values[start + round] = UNREACHABLE_SEC;
      }
    }
  }
}
