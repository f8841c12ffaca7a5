import {joinPatterns} from '../textSpans';

export const ORDINAL_PATTERN =
  /^(?:(?:또|다른|그리고|나머지) )?(?:하나는|한 ?[건곳]은|[첫두세네] ?번째|[첫둘셋넷]째|먼저|다음은|마지막|(?:(?:the )?(?:first|second|third)|finally|also|separately|the other|one is)\b)/i;

export const CONJUNCTION_PATTERN = /^(?:먼저|(?:아 )?그리고|And) /;

/** The field name or the result that starts each entry. */
export const ENTRY_PREFIX_PATTERN =
  /^(?:(?:캠페인|업체|매장|건)명?|campaign|brand|client) ?:|^(?:X |not )?(?:미?선정|미?당첨|selected) [|-] /i;

/** A sentence that applies to every campaign in the text. */
export const SHARED_SENTENCE_PATTERN = joinPatterns(
  /^(?:전부|모두) |^.{0,12}(?:(?<!(?:블로그|인스타|릴스|클립|쇼츠) )[둘셋넷] 다|[두세네] ?(?:건|곳|군데|개|캠페인) (?:다|모두)|공통|\b(?:both|all three)\b)/,
  /^(?:\S+ )?(?:후기|리뷰|마감)[은는] .*(?:업체별|각각|마다|따로|모두)|\bof each (?:visit|delivery)/,
);

export const COUNT_WORDS: Partial<Record<string, number>> = {
  두: 2,
  세: 3,
  네: 4,
  다섯: 5,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
};

const COUNT = `(?<![가-힣\\w]|(?:블로그|릴스|피드|스토리|게시물) )(?:${Object.keys(COUNT_WORDS).join('|')}|[2-9])`;
const COUNTED_NOUN = joinPatterns(
  / ?(?:건|곳|군데|개(?:예요|요|입니다|$| 있| 됐| 다 | 전달))|(?<=(?:체험단|기자단|협찬|원고) \S) ?(?:개|가지)/,
  / (?:[\w-]+ ){0,2}(?:campaigns|deals|bookings|jobs|assignments|collabs|articles|advertorials|sponsorships|invitations|new ones|pre-?written \w+)/,
).source;

/** Matches the number in words that announce several campaigns. */
export const CAMPAIGN_COUNT_PATTERN = new RegExp(
  `${COUNT}(?=${COUNTED_NOUN})`,
  'im',
);

/** The result beside one entry of a list of applications. */
export const REJECTED_ENTRY_PATTERN =
  /(?:^|[→|:([X\t-] ?)(?:미선정|미당첨|탈락|신청 ?취소|not selected|withdrawn)(?:$| ?[|:)\]-])/i;

/** A line above the entries that have this result. Captures the negation. */
export const RESULT_HEADING_PATTERN =
  /^\[?(미|not )?(?:선정|당첨|selected)\]?(?: ?\(?\d+건?\)?)?:?$/i;

/** Captures the number or a word of an entry that the reader turns down: "2번은 빼주세요". */
export const DECLINED_ENTRY_PATTERN =
  /(?:(?<!\d)(\d)번[은만]?|([가-힣]{2,10})[은는]) (?:\S+서 )?(?:빼[고주]|[안못] ?할|패스|다른 분)/g;

/** Matches "한복" in "한복은". */
export const TOPIC_WORD_PATTERN = /(?<![가-힣])[가-힣]{1,12}(?=[은는만] )/g;
