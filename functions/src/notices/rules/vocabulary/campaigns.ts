import {KNOWN_SITE_NAMES} from '../../../../../lib/Domain/campaignSites';
import {joinPatterns} from '../textSpans';

// Senders write both "디너의여왕" and "디너의 여왕".
const SITE_NAME_SOURCES = KNOWN_SITE_NAMES.map(name =>
  name.replace(/(?=(?:체험단|여왕)$)/, ' ?'),
);

export const SITE_NAME_PATTERN = new RegExp(
  `(?<![가-힣#])(?:REVU|${SITE_NAME_SOURCES.join('|')})`,
);

export const ARTICLE_PATTERN = joinPatterns(
  /기자단|보도 ?자료|원고 ?(?:배포|배정|게재|발행|제공)|(?:완성된|첨부한|준비된|이번|드린|드리는) 원고(?![료비])|원고[는를가도랑와]? ?(?:사진 )?(?:다 |모두 |저희가 )?(?:있|드[리릴려립]|보내|전달|준비|나와)/,
  /(?:글|사진|이미지|문구)[과와랑] (?:글|사진|이미지|문구|원고)[은는을를] (?:저희|모두|다 |드|제공|보내|전달)|복붙|그대로 (?:올[리려]|게[재시]|발행|붙여)/,
  /\b(?:paste|text and (?:images|photos)|we've written|copy(?:'s| is) (?:done|ready|attached)|press release|advertorials?|guest posts?|(?:pre-?|fully )written|ready-made|placement|(?<!blog )articles?|(?:finished|supplied|attached) (?:copy|post|text))\b/,
);

export const EXPERIENCE_PATTERN = joinPatterns(
  /체험단|리뷰어|서포터즈|평가단|리뷰단/,
  /\b(?:review campaign|reviewers?|testers?|(?:tasting|trial|experience) (?:campaign|group|panel))\b/,
);

export const SPONSORSHIP_PATTERN = joinPatterns(
  /협찬|협업|광고비|초[대청]|대접|모시(?:고 싶|는 자리)|모십니다|선물로 보내|시딩|콜라보/,
  /\b(?:sponsor\w*|collab\w*|partnership|gift(?:ed|ing)?|pr (?:box|package)|brand deals?|invit\w+|complimentary|comped|on the house|on us|host you|our guest|a free|free from|(?:our|my) treat|hosting you|we'd (?:love|like))\b/,
);

export const CAMPAIGN_TYPE_PATTERN = joinPatterns(
  ARTICLE_PATTERN,
  EXPERIENCE_PATTERN,
  SPONSORSHIP_PATTERN,
);

export const SELECTION_PATTERN = joinPatterns(
  /선정|당첨|뽑[히혔힘]|배정|(?:체험단|기자단|협찬) ?(?:되셨|됐|됨|확정)/,
  /\b(?:selected|picked|chosen|you're in)\b/,
);

export const VISIT_OFFER_PATTERN = joinPatterns(
  /(?:방문|숙박|촬영|시술|식사) ?협찬|초[대청]|모시|모셔|대접|방문|다녀가/,
  /\b(?:invit\w+|host you|our guest|stay|visit\w*|come)\b/,
);

export const DELIVERY_PATTERN = joinPatterns(
  /배송|발송|택배|출고|수령|제품|보내 ?드|부[쳐치]/,
  /\b(?:ship\w*|deliver(?:y|ed)|send(?:ing)?|sent|mail\w*|gift\w*|courier|dispatch\w*|(?:its|your) way)\b/,
);

export const REVIEW_PATTERN =
  /리뷰|후기|포스팅|원고|업로드|발행|마감|\b(?:review(?! your\b)|post|article|video)\b/i;

/** Words with which a business addresses the reader directly. */
export const OFFER_PATTERN =
  /저희|(?:드릴|둘)게요|드리고 싶|드리려|\b(?:we|our|us)\b/i;

export const REVIEW_PERIOD_PATTERN =
  /(?:리뷰|후기|콘텐츠|포스팅) ?(?:등록|작성|제출|업로드)? ?(?:기간|마감|기한)|\breview (?:period|deadline|due)/i;
