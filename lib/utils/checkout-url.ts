/** The authority may hold no credentials or backslash, which would let a URL display one host and load another. */
const SECURE_URL_PATTERN = /^https:\/\/([^\s/?#@\\:]+)(?::\d{1,5})?(?:[/?#]|$)/i;

/** The host of an HTTPS URL, and undefined for any other URL. */
export function getSecureHost(url: string): string | undefined {
  return SECURE_URL_PATTERN.exec(url)?.[1]?.toLowerCase();
}
