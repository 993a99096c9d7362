/** Returns the `tel:` URL of the first number in `phone`, without its extension, or null when it has no digits. */
export function createPhoneUrl(phone: string): string | null {
  // The trunk prefix in "+49 (0)30 …" is not dialled after a country code.
  const text = phone.normalize('NFKC').replace(/(\+[\d\s]+)\(0\)/, '$1');
  const firstNumber = /\+?[\s(]*\d[\d\s()./‐-―−ー-]*/.exec(text)?.[0];
  return firstNumber ? `tel:${firstNumber.replace(/[^\d+]/g, '')}` : null;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
