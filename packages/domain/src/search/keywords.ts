import { WILAYAS } from '../wilayas';
import { buildPhraseKey, removeArabicProclitic, splitSegments, type PhraseDictionary } from './phrases';
import {
  COMPLEMENT_MARKERS,
  EXCLUSION_MARKERS,
  LIST_SEPARATORS,
  POSSESSIVE_MARKERS,
  STOP_WORD_TABLE,
} from './stop-words';
import { BROADER_NAMES } from './synonym-table';
import { SYNONYM_GROUPS } from './synonyms';
import { getStem, isNumber, splitContentWords } from './words';

// A keyword is a word or a phrase that can name a product, and synonyms share one keyword.
// A wish names an item when it has a keyword in common with the item's title.

const MAX_TITLE_KEYWORDS = 5;
const MAX_WISH_KEYWORDS = 15;
const MIN_UNLISTED_KEYWORD_LENGTH = 3;

/** "PS:" starts a postscript, and is not a PlayStation. */
const CLAUSE_SEPARATOR = /[.,;!?()\n،؛؟]|\bps ?:/i;

type MarkerKind = 'stop' | 'complement' | 'exclusion' | 'possessive' | 'neutral';
type Token = { kind: 'product'; keywords: string[] } | { kind: MarkerKind };

function listMarkerEntries(kind: MarkerKind, lines: string[]): [string, Token][] {
  return lines.flatMap(line => line.split(',')).map(phrase => [buildPhraseKey(phrase), { kind }]);
}

function listProductEntries(group: string[]): [string, Token][] {
  return group.map(key => [key, { kind: 'product', keywords: group.slice(0, 1) }]);
}

const WILAYA_NAMES = WILAYAS.flatMap(({ nameAr, nameFr, nameEn }) => [nameAr, nameFr, nameEn]);

const KEYWORD_DICTIONARY: PhraseDictionary<Token> = new Map([
  ...listMarkerEntries('stop', [...STOP_WORD_TABLE, ...WILAYA_NAMES]),
  ...listMarkerEntries('complement', [COMPLEMENT_MARKERS]),
  ...listMarkerEntries('exclusion', [EXCLUSION_MARKERS]),
  ...listMarkerEntries('possessive', [POSSESSIVE_MARKERS]),
  ...listMarkerEntries('neutral', [LIST_SEPARATORS]),
  ...SYNONYM_GROUPS.flatMap(listProductEntries),
]);

const BROADER_KEYWORDS = new Map(
  Object.entries(BROADER_NAMES).map(([name, broaderName]) => [
    buildPhraseKey(name),
    buildPhraseKey(broaderName),
  ]),
);

/** Changes whenever an edit of the tables can change the keywords of a text. */
export function serializeKeywordTables(): string {
  return JSON.stringify([...KEYWORD_DICTIONARY, ...BROADER_KEYWORDS]);
}

function addBroaderKeywords(keyword: string): string[] {
  const broaderKeyword = BROADER_KEYWORDS.get(keyword);
  return broaderKeyword ? [keyword, ...addBroaderKeywords(broaderKeyword)] : [keyword];
}

function classifyUnlistedWord(word: string): Token {
  if (isNumber(word) || word.length < MIN_UNLISTED_KEYWORD_LENGTH) {
    return { kind: 'neutral' };
  }
  // The first letter of an unlisted Arabic word may or may not be a proclitic, so both readings count.
  const stem = getStem(word);
  return { kind: 'product', keywords: [stem, removeArabicProclitic(stem)] };
}

function splitTokens(text: string): Token[] {
  return splitSegments(splitContentWords(text), KEYWORD_DICTIONARY).flatMap(
    ({ words, value }) => value ?? words.map(classifyUnlistedWord),
  );
}

export function listTitleKeywords(title: string): string[] {
  const keywords: string[] = [];
  for (const token of splitTokens(title)) {
    if (token.kind === 'product') {
      keywords.push(...token.keywords.flatMap(addBroaderKeywords));
    } else if (token.kind === 'complement' && keywords.length > 0) {
      break;
    }
  }
  return [...new Set(keywords)].slice(0, MAX_TITLE_KEYWORDS);
}

function listClauseKeywords(clause: string): string[] {
  const tokens = splitTokens(clause);
  const keywords: string[] = [];
  let isExcluded = false;
  for (const [index, token] of tokens.entries()) {
    if (token.kind === 'product') {
      const isOwnItem = tokens[index + 1]?.kind === 'possessive';
      keywords.push(...(isExcluded || isOwnItem ? [] : token.keywords));
    } else if (token.kind !== 'neutral') {
      // Any other word ends an exclusion: "pas cher", "mon vélo contre un PC".
      isExcluded = token.kind === 'exclusion';
    }
  }
  return keywords;
}

export function listWishKeywords(wishes: string): string[] {
  const keywords = wishes.split(CLAUSE_SEPARATOR).flatMap(listClauseKeywords);
  return [...new Set(keywords)].slice(0, MAX_WISH_KEYWORDS);
}
