const NON_WESTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const MARKS_AND_TATWEEL = /[\p{M}\u0640]/gu;

/** Letters that people type interchangeably, mapped to one spelling. */
const FOLDED_LETTERS: Record<string, string> = {
  ة: 'ه',
  ى: 'ي',
  ڨ: 'ق',
  گ: 'ق',
  ڤ: 'ف',
  پ: 'ب',
  œ: 'oe',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

/** Converts Arabic-Indic and Persian digits to 0–9, and removes invisible characters and outer spaces. */
export function normalizeTypedInput(text: string): string {
  // Both digit blocks start at a multiple of 16, so the remainder is the digit's value.
  return text
    .normalize('NFKC')
    .replace(NON_WESTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(FORMAT_CHARACTERS, '')
    .trim();
}

/** Reduces `text` to a form for comparison that ignores case, accents, vowel marks and spelling variants. */
export function foldText(text: string): string {
  return normalizeTypedInput(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_TATWEEL, '')
    .replace(FOLDED_LETTER_PATTERN, letter => FOLDED_LETTERS[letter] ?? letter);
}

/** Wraps `text` in first-strong isolates, so that its direction cannot reorder the surrounding sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export function hasArabicLetters(text: string): boolean {
  return /[\u0620-\u06FF]/.test(text);
}
