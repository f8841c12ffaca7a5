/** Composes Hangul, which macOS and iOS paste decomposed, and trims whitespace. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/**
 * Two texts have the same key when they differ only in case, spaces or Unicode
 * form. Hangul is decomposed, so a half-typed syllable such as `황ㅌ` matches too.
 */
export function toSearchKey(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(/\s+/g, '');
}
