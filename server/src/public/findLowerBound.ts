/** Index of the first of `sortedValues` that is not less than `value`. */
export function findLowerBound(
  sortedValues: readonly string[],
  value: string,
): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
