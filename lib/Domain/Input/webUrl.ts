import {MAX_URL_LENGTH} from '../limits';

// React Native's URL class does not validate its input, so the format is matched here.
const WEB_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z0-9가-힣_-]+\.)+[a-z가-힣][a-z0-9가-힣-]+(?::\d+)?(?:[/?#]\S*)?)$/i;
const EMBEDDED_URL_PATTERN = /https?:\/\/\S+/gi;
const ZERO_WIDTH_PATTERN = /[\u200b-\u200f\ufeff]/g;

/**
 * Returns an http or https URL, or `null`. Accepts a missing scheme, and the
 * "title, then link" text that share buttons copy.
 */
export function parseWebUrl(text: string): string | null {
  const cleanText = text.replace(ZERO_WIDTH_PATTERN, '').trim();
  const embeddedUrls = cleanText.match(EMBEDDED_URL_PATTERN) ?? [];
  const candidate = embeddedUrls.length === 1 ? embeddedUrls[0] : cleanText;
  const match = WEB_URL_PATTERN.exec(candidate);
  if (!match) {
    return null;
  }
  const [, scheme = 'https', location] = match;
  const url = `${scheme.toLowerCase()}://${location}`;
  return url.length <= MAX_URL_LENGTH ? url : null;
}
