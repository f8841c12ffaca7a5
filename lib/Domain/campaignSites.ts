import {toSearchKey} from './Input/text';

/** Korean campaign sites, roughly by popularity. */
export const KNOWN_SITE_NAMES = [
  '레뷰',
  '리뷰노트',
  '디너의여왕',
  '강남맛집',
  '미블',
  '서울오빠',
  '리뷰플레이스',
  '포블로그',
  '놀러와체험단',
  '링블',
  '티블',
  '체험뷰',
];

const MAX_SUGGESTION_COUNT = 4;

/** The user's own sites come before the known ones. */
export function suggestSiteNames(
  usedSiteNames: string[],
  typedText: string,
): string[] {
  const typedKey = toSearchKey(typedText);
  return Array.from(new Set([...usedSiteNames, ...KNOWN_SITE_NAMES]))
    .filter(
      siteName =>
        siteName !== typedText && toSearchKey(siteName).includes(typedKey),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
