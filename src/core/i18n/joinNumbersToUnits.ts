const SPACE_BEFORE_UNIT_PATTERN =
  /(\d) (?=(?:Std|Min|Sek|Uhr|h|min|s|km|m)(?![\wäöüß])|%)/g;

/** Replaces the space in "7 Min." or "350 m" by one at which a line does not break. */
export function joinNumbersToUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, "$1\u00a0");
}
