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
  '아싸뷰',
  '모두의체험단',
  '클라우드리뷰',
  '슈퍼멤버스',
  '구구다스',
  '리뷰통',
  '체험단닷컴',
  '가보자체험단',
  '오마이블로그',
  '파블로체험단',
  '리뷰쉐어',
  '스토리앤미디어',
  '데일리뷰',
  '블로그원정대',
  '위블',
  '모블',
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
