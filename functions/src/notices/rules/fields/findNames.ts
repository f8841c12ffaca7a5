import {hasHangul} from '../textSpans';
import type {Token} from '../textSpans';
import {
  BUSINESS_TYPE_PATTERN,
  COMMON_ENGLISH_WORDS,
  NAME_SUFFIX_PATTERN,
  NON_NAME_WORD_PATTERN,
  REGION_PATTERN,
  SITE_TAG_PATTERN,
} from '../vocabulary/names';

const WORD_PATTERN = /[\p{L}\d]+(?:['.-][A-Za-z\d]+)*/gu;

function isNameWord(word: string): boolean {
  if (NON_NAME_WORD_PATTERN.test(word)) {
    return false;
  }
  const [stem] = word.toLowerCase().split(/['-]/);
  return (
    hasHangul(word) ||
    (/^[A-Z\d]/.test(word) && !COMMON_ENGLISH_WORDS.has(stem))
  );
}

/** "는" also ends verbs, so a short word loses it only after a business type: "카페는". */
function removeSuffix(word: string): string {
  const stem = word.slice(0, -1);
  return word.endsWith('는') && BUSINESS_TYPE_PATTERN.test(stem)
    ? stem
    : word.replace(NAME_SUFFIX_PATTERN, '');
}

function maskRegionAndSiteTags(prose: string): string {
  return prose.replace(/(?<=\[)[^[\]]{1,20}(?=\])/g, tag =>
    REGION_PATTERN.test(tag) || SITE_TAG_PATTERN.test(tag)
      ? ' '.repeat(tag.length)
      : tag,
  );
}

/** Finds the runs of words that are neither grammar nor campaign vocabulary. */
export function findNames(prose: string): Token<string>[] {
  const names: Token<string>[] = [];
  for (const match of maskRegionAndSiteTags(prose).matchAll(WORD_PATTERN)) {
    const word = removeSuffix(match[0]);
    if (!isNameWord(word)) {
      continue;
    }
    const end = match.index + word.length;
    const previous = names.at(-1);
    const gap = prose.slice(previous?.end, match.index);
    if (previous && /^(?:의? | ?& ?)$/.test(gap)) {
      previous.value += gap + word;
      previous.end = end;
    } else if (!/^\d/.test(word)) {
      names.push({start: match.index, end, value: word});
    }
  }
  return names;
}
