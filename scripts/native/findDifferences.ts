/** Names each expected item that the actual list lacks. */
export function findMissing(
  subject: string,
  expectedItems: string[],
  actualItems: string[] = [],
): string[] {
  return expectedItems
    .filter((item) => !actualItems.includes(item))
    .map((item) => `${subject} lacks ${item}`);
}

/** Names each item that only one of the two lists holds. */
export function findDifferences(
  subject: string,
  expectedItems: string[],
  actualItems: string[],
): string[] {
  return [
    ...findMissing(subject, expectedItems, actualItems),
    ...actualItems
      .filter((item) => !expectedItems.includes(item))
      .map((item) => `${subject} has the unexpected ${item}`),
  ];
}
