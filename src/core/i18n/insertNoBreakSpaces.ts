import { TRANSLATIONS } from "./translations";

/** Patterns, in both languages. */
const UNITS = [
  "Std|Stunden?|Min|Minuten?|Sek|Sekunden?|Tage?n?|Uhr",
  "h|hours?|min|minutes?|s|seconds?|days?",
  "km|m|%",
];

const MONTHS = Object.values(TRANSLATIONS).flatMap(({ format }) =>
  format.shortMonths.map((month) => month.replace(".", "")),
);

const SPACE_AFTER_NUMBER_PATTERN = new RegExp(
  `(\\d\\.?) (?=(?:${[...UNITS, ...MONTHS].join("|")})(?![a-zäöüß]))`,
  "g",
);

const SPACE_BEFORE_NUMBER_PATTERN = /\b(Bus|Tram|[Uu]m|at) (?=\d)/g;

/** Replaces the space in "7 Min.", "12. Jan.", "Bus 62" or "um 07:30" by one at which a line does not break. */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(SPACE_AFTER_NUMBER_PATTERN, "$1\u00a0")
    .replace(SPACE_BEFORE_NUMBER_PATTERN, "$1\u00a0");
}

/** Keeps all of `text` on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}
