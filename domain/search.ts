// Only this block holds the accents of Latin, Greek and Cyrillic. Japanese voicing marks and Thai vowels lie outside it.
const COMBINING_ACCENT = /[\u0300-\u036f]/g;

// Letters and punctuation that Unicode does not decompose.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Folds case, accents, character width and runs of white space. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT, '')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Returns the value of a search column. A term holds no white space, so it never matches across two fields. */
export function createSearchText(fields: readonly (string | null)[]): string {
  return fields.flatMap((field) => (field ? [normalizeSearchText(field)] : [])).join('\n');
}

const MAX_QUERY_LENGTH = 200;

/** Returns the words that a record's search text must all contain. */
export function getSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH)).split(' '))].filter(Boolean);
}

// Kana, Han and Hangul.
const EAST_ASIAN_LETTER = /[\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;
const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

/** True for the scripts in which a name is written both with and without spaces. */
export function hasOptionalSpaces(term: string): boolean {
  return EAST_ASIAN_LETTER.test(term);
}

/** Returns `term` and, when it has hiragana, its katakana form: a Japanese keyboard types hiragana first. */
export function listSpellings(term: string): string[] {
  const katakana = term.replace(HIRAGANA, (letter) => String.fromCharCode(letter.charCodeAt(0) + KATAKANA_OFFSET));
  return katakana === term ? [term] : [term, katakana];
}
