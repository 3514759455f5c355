const ABBREVIATIONS = new Map([
  ["abzw", "abzweig"],
  ["bf", "bahnhof"],
  ["bhf", "bahnhof"],
  ["gymn", "gymnasium"],
  ["hbf", "hauptbahnhof"],
  ["pl", "platz"],
  ["st", "sankt"],
]);

/** Words that German writes both joined to a name and apart from it. */
const COMPOUND_HEADS = [
  "strasse",
  "platz",
  "weg",
  "allee",
  "gasse",
  "schule",
  "gymnasium",
  "bahnhof",
];

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Makes "München", "Muenchen" and "munchen" equal. */
export function normalizeWord(word: string): string {
  return word
    .toLowerCase()
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .replaceAll("ß", "ss")
    .replace(/([aou])e/g, "$1");
}

export function splitNormalizedWords(text: string): string[] {
  return splitWords(text).map(normalizeWord).filter(Boolean);
}

export function expandAbbreviation(normalizedWord: string): string {
  return (
    ABBREVIATIONS.get(normalizedWord) ??
    normalizedWord.replace(/str$/, "strasse").replace(/bh?f$/, "bahnhof")
  );
}

export function isCompoundHead(term: string): boolean {
  return COMPOUND_HEADS.includes(term);
}

/** The terms under which a word of a name is indexed. The first is its full form. */
export function getIndexTerms(normalizedWord: string): string[] {
  const fullForm = expandAbbreviation(normalizedWord);
  const head = COMPOUND_HEADS.find((suffix) => fullForm.endsWith(suffix));
  const terms = [fullForm];
  if (head && head !== fullForm) {
    terms.push(head);
  }
  if (!fullForm.startsWith(normalizedWord)) {
    terms.push(normalizedWord);
  }
  return terms;
}

const ALPHABET = "abcdefghijklmnopqrstuvwxyz";

/** The words that one deleted, swapped, replaced or inserted letter leads to. */
export function listTypoVariants(word: string): string[] {
  const variants = new Set<string>();
  for (let index = 0; index < word.length; index++) {
    const start = word.slice(0, index);
    const end = word.slice(index + 1);
    variants.add(start + end);
    variants.add(start + end.slice(0, 1) + word[index] + end.slice(1));
    for (const letter of ALPHABET) {
      variants.add(start + letter + end);
      variants.add(start + letter + word[index] + end);
    }
  }
  return [...variants];
}
