import { splitSegments } from './phrases';
import { SYNONYM_DICTIONARY, SYNONYM_GROUPS } from './synonyms';
import { getStem, isNumber, removeArabicArticle, splitContentWords, splitWords } from './words';

const MAX_PREFIX_LENGTH = 12;

/** The terms that a title must all have. */
type Alternative = string[];

/** For each word or phrase of a query, its alternatives. A title must match one alternative of each. */
export type TextQuery = Alternative[][];

/** A synonym matches whole words only: "voiture" finds "car" and not "carte". */
function buildWholeWordTerm(stem: string): string {
  return `=${stem}`;
}

function buildPrefixTerm(word: string, length = MAX_PREFIX_LENGTH): string {
  return isNumber(word) ? word : [...word].slice(0, length).join('');
}

function listPrefixTerms(word: string): string[] {
  return [...word].slice(0, MAX_PREFIX_LENGTH).map((_letter, index) => buildPrefixTerm(word, index + 1));
}

function listWordTerms(word: string): string[] {
  if (isNumber(word)) {
    return [word];
  }
  const forms = new Set([word, removeArabicArticle(word)]);
  return [...[...forms].flatMap(listPrefixTerms), buildWholeWordTerm(getStem(word))];
}

/** Returns the terms under which `title` is indexed. They do not depend on the synonym table. */
export function listTitleTerms(title: string): string[] {
  return [...new Set(splitWords(title).flatMap(listWordTerms))];
}

function buildPhraseAlternative(phraseKey: string): Alternative {
  return phraseKey.split(' ').map(stem => (isNumber(stem) ? stem : buildWholeWordTerm(stem)));
}

function listWordAlternatives(word: string): Alternative[] {
  const bareWord = removeArabicArticle(word);
  const stem = getStem(word);
  const prefixAlternative = [buildPrefixTerm(bareWord)];
  return stem === bareWord ? [prefixAlternative] : [prefixAlternative, [buildWholeWordTerm(stem)]];
}

/** Linking words count only when there is no other word, as in "la" on the way to "lampe". */
function splitQueryWords(query: string): string[] {
  const contentWords = splitContentWords(query);
  return contentWords.length > 0 ? contentWords : splitWords(query);
}

/** A term holds letters, digits and `=` only. The result is empty for a `query` without a letter or a digit. */
export function parseTextQuery(query: string): TextQuery {
  return splitSegments(splitQueryWords(query), SYNONYM_DICTIONARY).map(({ words, value: synonymGroup }) => {
    if (!synonymGroup) {
      return words.flatMap(listWordAlternatives);
    }
    const typedKey = words.map(getStem).join(' ');
    return [...new Set([typedKey, ...synonymGroup])].map(buildPhraseAlternative);
  });
}

function hasAlternative(titleTerms: Set<string>, alternatives: Alternative[]): boolean {
  return alternatives.some(terms => terms.every(term => titleTerms.has(term)));
}

export function matchesTextQuery(title: string, query: string): boolean {
  const titleTerms = new Set(listTitleTerms(title));
  return parseTextQuery(query).every(alternatives => hasAlternative(titleTerms, alternatives));
}

const INDEX_KEY_LENGTH = 3;

/** Ignores every letter that could be an Arabic article or proclitic, so all forms of a word share its key. */
function buildIndexKey(word: string): string {
  return buildPrefixTerm(word.replace(/^[وبال]+/, ''), INDEX_KEY_LENGTH);
}

/** Returns the key under which a saved `query` is indexed. It does not depend on the synonym table. */
export function getQueryIndexKey(query: string): string {
  return buildIndexKey(splitQueryWords(query)[0] ?? '');
}

/** The result includes the index key of every query that matches `title`, the empty query among them. */
export function listQueryIndexKeys(title: string): string[] {
  const titleTerms = new Set(listTitleTerms(title));
  const synonymWords = SYNONYM_GROUPS.filter(group =>
    hasAlternative(titleTerms, group.map(buildPhraseAlternative)),
  ).flatMap(group => group.flatMap(phraseKey => phraseKey.split(' ')));
  return [...new Set(['', ...titleTerms, ...synonymWords].map(buildIndexKey))];
}
