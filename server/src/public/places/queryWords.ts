import { splitNormalizedWords } from "./searchTerms";

const MAX_WORD_COUNT = 14;
/** As in "Bad Homburg vor der Höhe", without its connectives. */
const MAX_TOWN_WORD_COUNT = 3;
/** A number after a shorter word is part of a name, as in "B 27" and "U6". */
const MIN_STREET_WORD_LENGTH = 3;

function createWordSet(words: string): Set<string> {
  return new Set(splitNormalizedWords(words));
}

/** One town is "Frankfurt an der Oder", "Frankfurt a. d. Oder", "Frankfurt (Oder)" and "Frankfurt/Oder". */
const CONNECTIVES = createWordSet(
  "a am an auf b bei beim d dem den der des i im in o ob und unter v vor vorm",
);
/** Words that say nothing about which place is meant. */
const STOP_WORDS = createWordSet(
  "Bushaltestelle Deutschland Germany Haltestelle",
);
/** Words that only introduce the number or name after them. */
const LABEL_WORDS = createWordSet("Gleis Hansestadt Hausnummer Nr Ortsteil OT");
/** Words that people add to a station's name, and that only some feeds have. */
const STATION_WORDS = createWordSet(
  "Bahn Bahnhof Bf Bhf Bus SBahn Station Steig Tram UBahn",
);

/** All words are normalized. */
export interface QueryWords {
  allWords: string[];
  requiredWords: string[];
  /** A name that has these ranks higher. */
  optionalWords: string[];
}

interface TownSplit {
  townWords: string[];
  otherWords: string[];
}

export function isPostcode(word: string): boolean {
  return /^\d{5}$/.test(word);
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

function isConnective(word: string): boolean {
  return CONNECTIVES.has(word);
}

/** Whether the word alone says something about a name, unlike a number, an initial or a connective. */
export function isNameWord(word: string): boolean {
  return word.length > 1 && !isNumber(word) && !isConnective(word);
}

export function isStationWord(word: string): boolean {
  return STATION_WORDS.has(word);
}

/** Also true for the rest of "12a" and "12-14". */
function isHouseNumber(words: string[], index: number): boolean {
  if (index === 0 || isPostcode(words[index])) {
    return false;
  }
  const previousWord = words[index - 1];
  return isNumber(words[index])
    ? previousWord.length >= MIN_STREET_WORD_LENGTH ||
        isOptional(words, index - 1)
    : words[index].length === 1 && isNumber(previousWord);
}

/** A connective belongs to the name if it comes first, or before a number as in "Nesow B 104". */
function isOptionalConnective(words: string[], index: number): boolean {
  const nextWord = words[index + 1];
  return (
    index > 0 &&
    isConnective(words[index]) &&
    (!isNumber(nextWord) || isPostcode(nextWord))
  );
}

/** The last word may be incomplete: "Berlin Ot" is the start of "Berlin Ottostraße". */
function isOptional(words: string[], index: number): boolean {
  const isComplete = index < words.length - 1;
  return (
    (isComplete && isOptionalConnective(words, index)) ||
    (isComplete && LABEL_WORDS.has(words[index])) ||
    STOP_WORDS.has(words[index]) ||
    isHouseNumber(words, index)
  );
}

export function parseQueryWords(text: string): QueryWords {
  const allWords = splitNormalizedWords(text).slice(0, MAX_WORD_COUNT);
  const optionalWords = allWords.filter((_, index) =>
    isOptional(allWords, index),
  );
  // "Haltestelle 1" has nothing else to match.
  if (optionalWords.length === allWords.length) {
    return { allWords, requiredWords: allWords, optionalWords: [] };
  }
  const requiredWords = allWords.filter(
    (_, index) => !isOptional(allWords, index),
  );
  return { allWords, requiredWords, optionalWords };
}

/** The words that follow an inner connective, such as the river in "Frankfurt am Main". After "in" comes a town. */
export function listQualifiers(words: string[]): string[] {
  const nameIndex = words.findIndex((word) => !isConnective(word));
  return words.filter(
    (_, index) =>
      index > nameIndex &&
      isConnective(words[index - 1]) &&
      words[index - 1] !== "in",
  );
}

/** The ways to take a town's name from the start or the end of `words`, the longest name first. */
export function listTownSplits(words: string[]): TownSplit[] {
  const splits: TownSplit[] = [];
  const maxCount = Math.min(words.length - 1, MAX_TOWN_WORD_COUNT);
  for (let count = maxCount; count > 0; count--) {
    splits.push(
      { townWords: words.slice(0, count), otherWords: words.slice(count) },
      { townWords: words.slice(-count), otherWords: words.slice(0, -count) },
    );
  }
  return splits;
}
