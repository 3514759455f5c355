import type { Language } from "../../src/core/i18n/createI18n";

export interface Variant {
  colorScheme: "light" | "dark";
  language: Language;
  width: number;
  height: number;
  fontScale: number;
}

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const ALL_VARIANTS: Variant[] = [
  ...[REGULAR_PHONE, SMALL_PHONE].flatMap((size) =>
    (["de", "en"] as const).flatMap((language) =>
      (["light", "dark"] as const).map((colorScheme) => ({
        ...size,
        language,
        colorScheme,
        fontScale: 1,
      })),
    ),
  ),
  { ...REGULAR_PHONE, language: "de", colorScheme: "light", fontScale: 2 },
];

/** `light-de-390`, or `light-de-390-large` at 200% font size. */
export function getVariantName({
  colorScheme,
  language,
  width,
  fontScale,
}: Variant): string {
  return `${colorScheme}-${language}-${width}${fontScale > 1 ? "-large" : ""}`;
}

/** All variants if `names` is empty. */
export function selectVariants(names: string[]): Variant[] {
  if (names.length === 0) {
    return ALL_VARIANTS;
  }
  return names.map((name) => {
    const variant = ALL_VARIANTS.find(
      (candidate) => getVariantName(candidate) === name,
    );
    if (!variant) {
      throw new Error(
        `Unknown variant=${name}; expected one of ${ALL_VARIANTS.map(getVariantName).join(", ")}`,
      );
    }
    return variant;
  });
}
