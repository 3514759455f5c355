/** A copy of `record` with the entries that `isKept` accepts. */
export function filterRecord<Value>(
  record: Record<string, Value>,
  isKept: (key: string, value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(record).filter(([key, value]) => isKept(key, value)),
  );
}

export function omitKey<Value>(
  record: Record<string, Value>,
  omittedKey: string,
): Record<string, Value> {
  return filterRecord(record, (key) => key !== omittedKey);
}
