import sortBy from "lodash-es/sortBy";
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Lowercase letters that differ from their search form but have no Unicode decomposition. */
const LETTER_FOLDINGS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDINGS).join("")}]`, "g");
const APOSTROPHE_PATTERN = /[‘’‛ʼ`´′]/g;
/** Combining marks on an ASCII letter. In other scripts a mark can make a different letter, as in й and ジ. */
const LATIN_ACCENT_PATTERN = /([a-z])[\u0300-\u036F]+/g;
/** A list separator in Latin, CJK or Arabic text. A comma between two digits belongs to a number. */
const COMMA_PATTERN = /(?<!\d),|,(?!\d)|[，、،]/;
/** Quotation marks, parentheses and sentence punctuation around a word. */
const OUTER_PUNCTUATION_PATTERN = /^["“”„«»「(]+|["“”«»」).。:;!?]+$/g;
/** Captures both parts of a polish code such as "n-214". One digit is too common to keep the Journal's search fast. */
const CODE_PATTERN = /^([a-z]+)-?(\d\d.*)$/;
/** Captures a surrogate pair, and matches an unpaired surrogate without capturing it. */
const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return trimText(text).replace(/\s+/g, " ");
}

/** Trims `text`. Removes NUL, at which SQLite's string functions stop, and unpaired surrogates, which UTF-8 lacks. */
export function trimText(text: string): string {
  return text.replace(SURROGATE_PATTERN, "$1").replaceAll("\0", "").trim();
}

/** Returns the key under which salon, tag and polish names are equal. */
export function getNameKey(name: string): string {
  return collapseWhitespace(name.normalize("NFKC")).toLowerCase();
}

/** Folds case, character width, Latin accents and apostrophe style. */
export function normalizeSearchText(text: string): string {
  return getNameKey(text.replace(APOSTROPHE_PATTERN, "'"))
    .normalize("NFD")
    .replace(LATIN_ACCENT_PATTERN, "$1")
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDINGS[letter] ?? letter)
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize("NFC");
}

/** Returns `items` in alphabetical order. Unlike SQLite, it sorts "Été" under E and "Trip 2" before "Trip 10". */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return sortBy(items, ({ name }) => normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(10, "0")));
}

/** Returns the entries of the comma-separated list `text` that are not blank, with collapsed whitespace. */
export function splitAtCommas(text: string): string[] {
  return text
    .split(COMMA_PATTERN)
    .map(collapseWhitespace)
    .filter((entry) => entry !== "");
}

/** Returns the normalized words of `query` without their outer punctuation. Punctuation alone stays a term. */
export function getSearchTerms(query: string): string[] {
  const words = splitAtCommas(normalizeSearchText(query)).flatMap((entry) => entry.split(" "));
  return [...new Set(words.map((word) => word.replace(OUTER_PUNCTUATION_PATTERN, "") || word))];
}

/**
 * Returns the substrings that satisfy `term`: "n214", "n-214" and " n 214" for a code, else only `term`.
 * The leading space excludes "neon 214", so the searched text must also start with one.
 */
export function getTermSpellings(term: string): string[] {
  const [, letters, number] = CODE_PATTERN.exec(term) ?? [];
  return number === undefined ? [term] : [`${letters}${number}`, `${letters}-${number}`, ` ${letters} ${number}`];
}

/** Parses `query` once, and returns a predicate that is true when a text contains every term. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const spellingsByTerm = getSearchTerms(query).map(getTermSpellings);
  return (text) => {
    const searchedText = ` ${normalizeSearchText(text)}`;
    return spellingsByTerm.every((spellings) => spellings.some((spelling) => searchedText.includes(spelling)));
  };
}

export function exceedsLength(text: string, maxGraphemeCount: number): boolean {
  return text.length > maxGraphemeCount && countGraphemes(text) > maxGraphemeCount;
}

export function truncateGraphemes(text: string, maxGraphemeCount: number): string {
  return [...splitGraphemes(text)].slice(0, maxGraphemeCount).join("");
}

/** `toLocaleString` creates a native formatter on each call, and every card and star has a count in its label. */
const NUMBER_FORMAT = new Intl.NumberFormat("en-US");

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats an English count, such as "1 photo" or "2,000 photos". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats an English list, such as "a, b and c", omitting each false entry. Hermes has no `Intl.ListFormat`. */
export function formatList(entries: readonly (string | false)[]): string {
  const phrases = entries.filter((entry) => entry !== false);
  return phrases.length > 1 ? `${phrases.slice(0, -1).join(", ")} and ${phrases.at(-1)}` : phrases.join("");
}
