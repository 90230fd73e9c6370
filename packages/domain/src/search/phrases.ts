import { getStem, splitContentWords } from './words';

const MAX_PHRASE_WORD_COUNT = 4;

/** "And", "with" and "for", which Arabic attaches to the next word. */
const ARABIC_PROCLITIC = /^[وبل](?=.{3})/;

/** Values by phrase key. */
export type PhraseDictionary<Value> = ReadonlyMap<string, Value>;

/** A phrase of the dictionary with its value, or one other word. */
export interface Segment<Value> {
  words: string[];
  value: Value | undefined;
}

/** Spellings that differ only in case, accents, articles or plural endings have the same key. */
export function buildPhraseKey(phrase: string): string {
  return splitContentWords(phrase).map(getStem).join(' ');
}

export function removeArabicProclitic(word: string): string {
  return word.replace(ARABIC_PROCLITIC, '');
}

function readFirstSegment<Value>(words: string[], dictionary: PhraseDictionary<Value>): Segment<Value> {
  for (let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT); wordCount > 0; wordCount -= 1) {
    const phraseWords = words.slice(0, wordCount);
    const key = phraseWords.map(getStem).join(' ');
    const value = dictionary.get(key) ?? dictionary.get(removeArabicProclitic(key));
    if (value !== undefined) {
      return { words: phraseWords, value };
    }
  }
  return { words: words.slice(0, 1), value: undefined };
}

/** Groups `words` into the phrases of `dictionary`. The longest phrase wins: "pc portable" is not a "pc". */
export function splitSegments<Value>(words: string[], dictionary: PhraseDictionary<Value>): Segment<Value>[] {
  const segments: Segment<Value>[] = [];
  for (let index = 0; index < words.length;) {
    const segment = readFirstSegment(words.slice(index), dictionary);
    segments.push(segment);
    index += segment.words.length;
  }
  return segments;
}
