import type { Entry } from './entries';
import { getEntryName } from './entryTypes';

/** Characters that Unicode does not decompose, and the apostrophe that iOS substitutes. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower case without accents: "Crème" and "creme" give the same result. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** An entry matches when its name and note together contain every word of `searchText`. */
export function createEntryMatcher(searchText: string): (entry: Entry) => boolean {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  // Names repeat thousands of times in a long diary, so each distinct text is tested once.
  const resultsByText = new Map<string, boolean>();
  return (entry) => {
    const text = `${getEntryName(entry) ?? ''} ${entry.note}`;
    let isMatch = resultsByText.get(text);
    if (isMatch === undefined) {
      const normalizedText = normalizeSearchText(text);
      isMatch = words.every((word) => normalizedText.includes(word));
      resultsByText.set(text, isMatch);
    }
    return isMatch;
  };
}
