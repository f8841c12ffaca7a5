/** Composes Hangul, which macOS and iOS paste decomposed, and trims whitespace. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Two texts have the same key when they differ only in case, spaces or Unicode form. */
export function toSearchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}
