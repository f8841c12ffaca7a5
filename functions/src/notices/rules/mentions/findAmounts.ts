import {parseAmountKrw} from '../../../../../lib/Domain/Input/amount';
import {findTokens} from '../textSpans';
import type {Token, TokenRule} from '../textSpans';

const NUMBER = String.raw`(?<!\d[,./]?)(?:\d{1,3}(?:,\d{3}){1,3}|\d{1,10}(?:\.\d{1,2})?)`;
const UNIT_NUMBER = String.raw`${NUMBER} ?(?:[십백천]?만(?: ?\d천|\d{4}| ?\d,\d{3})?|천)(?: ?\d백)?`;

function parseMatch([text]: RegExpExecArray): number | null {
  return parseAmountKrw(text);
}

const AMOUNT_RULES: TokenRule<number>[] = [
  [new RegExp(String.raw`(?:₩|\bKRW) ?${NUMBER}(?![\dk만])`, 'i'), parseMatch],
  [
    new RegExp(String.raw`${NUMBER} ?(?:원(?!고)|won\b|krw\b)`, 'i'),
    parseMatch,
  ],
  [
    new RegExp(
      `${UNIT_NUMBER}(?: ?원(?!고)|(?! ?(?:명|자|회|뷰|개|보)(?![가-힣]{2})))`,
    ),
    parseMatch,
  ],
  [
    /(?:(?<![가-힣\d])|(?<=[료비]))(?=[일이삼사오육칠팔구십백]{0,4}[만천])[일이삼사오육칠팔구십백천만]{1,8}(?: ?[\d일이삼사오육칠팔구]천)? ?원(?!고)/,
    parseMatch,
  ],
  // "14K" in capitals is a gold purity or a video resolution.
  [
    /₩?(?<!\d\.?)(\d{1,4}(?:\.\d)?)(?:k\b(?: (?:won|KRW|krw))?|K (?:won|KRW))/,
    ([, thousands]) => Math.round(Number(thousands) * 1000),
  ],
  [
    /(?<=(?:[료비]|fee)[은는]?[ :\t]{0,3})(?:\d{1,3}(?:,\d{3}){1,2}|\d{1,4}000)(?!\d|,\d| ?(?:P|포인트))/i,
    parseMatch,
  ],
];

/** The value is the amount in won. */
export function findAmounts(text: string): Token<number>[] {
  return findTokens(text, AMOUNT_RULES);
}
