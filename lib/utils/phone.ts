const WORD_JOINER = '\u2060';

/** Groups a mobile number that was typed without hyphens, and prevents a line break inside any number. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(01\d)(\d{3,4})(\d{4})$/, '$1-$2-$3').replace(/-/g, `-${WORD_JOINER}`);
}
