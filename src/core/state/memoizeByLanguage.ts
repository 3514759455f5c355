import type { i18n as I18n } from "i18next";

/** Caches a translated value per immutable object, such as an occurrence, until the language changes. */
export function memoizeByLanguage<Source extends object, Value>(
  buildValue: (i18n: I18n, source: Source) => Value,
): (i18n: I18n, source: Source) => Value {
  const cache = new WeakMap<Source, { language: string; value: Value }>();
  return (i18n, source) => {
    const { language } = i18n;
    let entry = cache.get(source);
    if (entry?.language !== language) {
      entry = { language, value: buildValue(i18n, source) };
      cache.set(source, entry);
    }
    return entry.value;
  };
}
