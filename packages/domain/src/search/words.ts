import { foldText } from '../text';

const ELISION = /(?<!\p{L})(?:[cdjlmnst]|qu)['’‘`](?=\p{L})/gu;

/**
 * A run of digits, of Arabic letters or of other letters, so that `iphone13` is two words.
 * The length limit keeps every word within the size of a PostgreSQL index entry.
 */
const WORD = /\d{1,24}|[\u0621-\u064A\u0671-\u06D3]{1,24}|[^\P{L}\u0621-\u06D3]{1,24}/gu;

/** Three letters must remain, because words such as بالون only look as if they had an article. */
const ARABIC_ARTICLE = /^(?:وال|بال|ال|لل)+(?=.{3})/;
const LATIN_PLURAL_ENDING = /(?<=[a-z]{2}[a-rt-z])s$|(?<=[ae]u|ou)x$/;

const LINKING_WORDS = new Set('a an au aux de des du en la le les of the un une'.split(' '));

/** Splits `text` into words without case, accents, vowel marks, punctuation or elided articles. */
export function splitWords(text: string): string[] {
  return foldText(text).replace(ELISION, '').match(WORD) ?? [];
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** True for an article or a preposition that people type or omit at will: "machine (à) laver". */
function isLinkingWord(word: string): boolean {
  return LINKING_WORDS.has(word);
}

export function removeArabicArticle(word: string): string {
  return word.replace(ARABIC_ARTICLE, '');
}

/** Returns the form that `word` shares with its French or English plural, and with its Arabic definite form. */
export function getStem(word: string): string {
  return removeArabicArticle(word).replace(LATIN_PLURAL_ENDING, '');
}

export function splitContentWords(text: string): string[] {
  return splitWords(text).filter(word => !isLinkingWord(word));
}
