/** Abbreviations and synonyms, normalized as by `normalizeWord`. */
const FULL_FORMS = new Map(
  Object.entries({
    abzw: "abzweig",
    abzweigung: "abzweig",
    airport: "flughafen",
    bgm: "burgermeister",
    bln: "berlin",
    cologne: "koln",
    dr: "doktor",
    erzgeb: "erzgebirge",
    ev: "evangelische",
    evang: "evangelische",
    fa: "firma",
    gasth: "gasthaus",
    gh: "gasthaus",
    gymn: "gymnasium",
    hanover: "hannover",
    hh: "hamburg",
    kath: "katholische",
    krzg: "kreuzung",
    meckl: "mecklenburg",
    mfr: "mittelfranken",
    munich: "munchen",
    nuremberg: "nurnberg",
    oberpf: "oberpfalz",
    odw: "odenwald",
    ofr: "oberfranken",
    opf: "oberpfalz",
    prof: "professor",
    rhld: "rheinland",
    st: "sankt",
    thur: "thuringen",
    ufr: "unterfranken",
    vogtl: "vogtland",
    westf: "westfalen",
    wurtt: "wurttemberg",
    zob: "busbahnhof",
  }),
);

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

/** A number is a word of its own, also in "Hauptstraße12" and "B27". */
export function splitWords(text: string): string[] {
  return text.match(/\p{L}[\p{L}\p{M}]*|\p{N}+/gu) ?? [];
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
  return splitWords(text).map(normalizeWord);
}

function expandAbbreviation(normalizedWord: string): string {
  return (
    FULL_FORMS.get(normalizedWord) ??
    normalizedWord
      .replace(/str$/, "strasse")
      .replace(/pl$/, "platz")
      .replace(/hbf$/, "hauptbahnhof")
      .replace(/bh?f$/, "bahnhof")
  );
}

/** Makes "Bahnhofstraße", "Bahnhofstr" and "Bahnhofsstraße" equal. */
export function getFullForm(normalizedWord: string): string {
  return expandAbbreviation(normalizedWord).replace(/s+trasse$/, "strasse");
}

export function isCompoundHead(term: string): boolean {
  return COMPOUND_HEADS.includes(term);
}

/** The terms under which a word of a name is indexed. The first is its full form. */
export function getIndexTerms(normalizedWord: string): string[] {
  const fullForm = getFullForm(normalizedWord);
  const terms = [fullForm];
  const head = COMPOUND_HEADS.find((suffix) => fullForm.endsWith(suffix));
  if (head && head !== fullForm) {
    terms.push(head);
  }
  // Every prefix of the word as written must match too.
  for (const form of [expandAbbreviation(normalizedWord), normalizedWord]) {
    if (!terms.some((term) => term.startsWith(form))) {
      terms.push(form);
    }
  }
  return terms;
}
