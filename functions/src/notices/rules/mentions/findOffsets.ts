import {findTokens} from '../textSpans';
import type {Token, TokenRule} from '../textSpans';

const DAY_COUNT_WORDS: Record<string, number> = {
  하루: 1,
  이틀: 2,
  사흘: 3,
  나흘: 4,
  닷새: 5,
  엿새: 6,
  열흘: 10,
  보름: 15,
};

const NUMBER_WORDS = [
  'a one 한 일',
  'two 두 이',
  'three 세 삼',
  'four 사',
  'five 오',
  'six 육',
  'seven 칠',
  'eight',
  'nine',
  'ten 십',
].map(words => words.split(' '));

const UNIT_DAYS: Record<string, number> = {
  시간: 1 / 24,
  hour: 1 / 24,
  일: 1,
  day: 1,
  주일: 7,
  주: 7,
  week: 7,
  개월: 30,
  달: 30,
  month: 30,
};

const COUNT = String.raw`(?<count>(?<![\d./]|\d월 ?)\d{1,3}|(?<![가-힣a-z])(?:${NUMBER_WORDS.flat().join('|')}))`;
const DURATION = `(?:(?<word>${Object.keys(DAY_COUNT_WORDS).join('|')})|${COUNT} ?(?:calendar )?(?<unit>${Object.keys(UNIT_DAYS).join('|')})s?)`;
const WITHIN = '(?:이내|안으로|안(?!내)|내|[뒤후]까지)';

function countDays({groups = {}}: RegExpExecArray): number | null {
  const {word, count, unit} = groups;
  if (word) {
    return DAY_COUNT_WORDS[word];
  }
  const unitCount =
    Number(count) ||
    NUMBER_WORDS.findIndex(words => words.includes(count.toLowerCase())) + 1;
  const dayCount = unitCount * UNIT_DAYS[unit.toLowerCase()];
  return Number.isInteger(dayCount) ? dayCount : null;
}

const OFFSET_RULES: TokenRule<number>[] = [
  [new RegExp(`${DURATION} ?${WITHIN}`), countDays],
  [
    new RegExp(
      String.raw`(?<=(?:(?<!오)후|뒤|기준|[로날]부터|[문령착]일부터|받고|와서) ?\+?)${DURATION}(?! ?(?:간|동안|이상|전))(?:까지)?`,
    ),
    countDays,
  ],
  [
    new RegExp(
      String.raw`\b(?:within|you(?:'ll)? have|take up to) ${DURATION}`,
      'i',
    ),
    countDays,
  ],
  [
    new RegExp(String.raw`${DURATION}(?= (?:after|from|later)\b)`, 'i'),
    countDays,
  ],
  [
    /(?:\bD ?|(?<=(?:방문|수령|visit|delivery)일? ?))\+ ?(\d{1,3})(?:일| days?)?/i,
    ([, count]) => Number(count),
  ],
  [/(?<=[가-힣] ?)\+ ?(\d{1,3})일/, ([, count]) => Number(count)],
  [/(?:다음 ?날|익일)까지/, () => 1],
  [
    /(?<=^|[^가-힣] |(?:[은는신]|방문|수령|체험|촬영|이용) ?)당일 ?(?:까지|안에|중)/,
    () => 0,
  ],
];

/** Finds periods such as "7일 이내" and "D+5". The value is the number of days. */
export function findOffsets(text: string): Token<number>[] {
  return findTokens(text, OFFSET_RULES);
}

const EXTENSION_RULES: TokenRule<number>[] = [
  [
    new RegExp(
      `(?<!(?:면|최대) .{0,10})${DURATION} ?(?:더 (?:드[릴립려]|줌|받)|연장 ?(?:받|해 ?[드줌줬]|[합됐됨]|되었)|(?:늦춰|미뤄|늘려) ?[드줌줬])`,
    ),
    countDays,
  ],
  [
    new RegExp(
      String.raw`\b(?:push|extend)\w* (?:\w+ ){0,4}by (?:exactly )?${DURATION}`,
      'i',
    ),
    countDays,
  ],
  [/\ban extra week\b/i, () => UNIT_DAYS.week],
];

/** Finds granted extensions such as "일주일 연장해 드려요". The value is the number of days. */
export function findExtensions(text: string): Token<number>[] {
  return findTokens(text, EXTENSION_RULES);
}
