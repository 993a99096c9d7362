// expo-file-system leaves square brackets unescaped in a URI, which Android then refuses to parse.
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f/\\:*?"<>|%#[\]\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// At 4 bytes each in UTF-8, this many characters and an extension fit the 255 bytes that file systems allow.
const MAX_CHARACTER_COUNT = 60;
const FALLBACK_NAME = 'Siteslip';

function isLoneSurrogate(character: string): boolean {
  return /^[\ud800-\udfff]$/.test(character);
}

/** Joins `parts` into a name that is safe as a path segment and in a URI, such as `Invoice INV-0031 Harlow Bakery.pdf`. */
export function createFileName(parts: readonly (string | null)[], extension: string): string {
  const safeText = parts.join(' ').normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
  const baseName = [...safeText]
    .filter((character) => !isLoneSurrogate(character))
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(/\.{2,}/g, '.')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || FALLBACK_NAME}.${extension}`;
}
