const JAPANESE_LEGAL_FORM = /株式会社|有限会社|合同会社/g;

/** Returns the first letter or digit of each of the first two words of `name`. */
export function getInitials(name: string): string {
  return name
    .replace(JAPANESE_LEGAL_FORM, '')
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
