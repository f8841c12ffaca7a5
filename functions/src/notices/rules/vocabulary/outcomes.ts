import {joinPatterns} from '../textSpans';
import {REVIEW_PERIOD_PATTERN} from './campaigns';
import {createSignal} from './signals';
import type {SignalTable} from './signals';

/** One strong signal reaches this score, and a decisive one does so despite weak counter-evidence. */
export const MIN_SIGNAL_SCORE = 3;
const WEAK = 1;
const MODERATE = 2;
const STRONG = 3;
const DECISIVE = 4;

/** Overrides both signal tables. */
export const ADDRESSED_SELECTION_PATTERN = joinPatterns(
  /(?<!미|다른 \S{1,6} )(?:(?:선정|당첨)(?:되셨|되었|됐|됨| 완료)|뽑히셨)(?!던|으나|지만|는데)|(?:선정|당첨)을? 축하|^\[?추가 선정|체험단(?:으로 확정|(?:만| 하나) 됐)/,
  /\byou(?:'ve| have|'re| were| are)(?: been)? (?:selected|picked|chosen|accepted)|\nselected - |\byou're (?:in|off the wait-? ?list)\b/,
);

export const DIRECT_REQUEST_PATTERN = joinPatterns(
  /(?:올려|써|남겨|(?:작성|등록|업로드|발행|게[재시])해) ?주(?:세요|십시오|시면 [되돼됩])|부탁(?:드립니다|드려요|해요|합니다)|충분[합해]/,
  /\bplease (?:post|publish|upload|have)\b/,
);

/** A rule about what may happen, as opposed to what has happened. */
export const CONDITION_PATTERN = joinPatterns(
  /[으하되시다지기리나]면 |경우|(?<![다역혹드일스])시[ ,에]|수 있(?:습|어요|으)|양도|불이익|(?:선정|탈락|당첨)자|분들?(?:께는|에게는|은) /,
  /\b(?:if|unless|otherwise|in case)\b/,
);

/** Only a reader who has the work is asked to post, given an appointment or an extension, or sent a product. */
const WORK_SIGNALS: SignalTable = {
  postRequest: createSignal(
    -STRONG,
    /(?:까지|이내)[^.\n]{0,20}(?:(?:올려|써|남겨|(?:작성|등록|업로드|발행)해) ?주(?!시면 [^되돼됩])|부탁)/,
    /\bplease (?:post|publish|upload)\b/,
  ),
  arrangement: createSignal(
    -WEAK,
    /방문(?:일시?|은)?[ :]+\d[^~\n]{2,12}(?:시|:\d\d|,)|\d시 방문|보내 ?드[릴립]|발송 ?예정|송장|로 (?:연장|변경)/,
    /\b(?:we're sending|we'll (?:send|ship)|tracking|see you on)\b/,
  ),
};

/** Evidence that the reader has no work: not selected, not yet selected, cancelled or finished. */
export const REJECTION_SIGNALS: SignalTable = {
  notSelected: createSignal(
    DECISIVE,
    /(?:선정|당첨|선발)(?:되지|되시지|하지|해 ?드리지) (?:않|못)|(?:모시지|함께하지|뽑히지) 못|(?<![이가] |(?:컨펌|승인|허락).{0,8})떨어[졌짐]|(?:대상|명단)에서 제외(?:되[셨었]|하였)|명단에는? (?:\S+이 )?(?:없|포함되지)|선정 없이/,
    /다른 \S{1,8} (?:기회가 )?(?:돌아갔|함께하게|진행하게|선정[되됐])|다음 기회에/,
    /(?:미선정|미당첨|탈락|낙첨|불합격)(?:되|하셨|했|이[에지라]|입니| 안내| 처리)|(?:결과|상태|여부)[ :|\t]+(?:미선정|미당첨|탈락)|\[(?:미선정|탈락)\]/,
    /(?:\bnot|(?<!have|has)n't|n't been|not been) (?:selected|chosen|picked|successful|among|on the list|make the (?:cut|list))\b|\b(?:unsuccessful|(?:went|gone|go|work) (?:with|to) other)\b/,
  ),
  cancelled: createSignal(
    DECISIVE,
    /(?:체험단|기자단|캠페인|협찬|협업|선정|진행)(?: ?건)?[이가은는을를]? ?(?:\S{1,6}(?<![은는이가]) ){0,2}(?:취소|중단|무산|철회|보류)(?:되었|됐|됨|하게|하기로)|^\[?(?:캠페인|체험단|기자단|협찬) ?취소 안내|없던 일|진행하지 않기로/,
    /\b(?:(?:campaign|collab\w*|sponsorship|partnership)\b[^.\n]{0,40} (?:cancell?ed|on hold)|called off|(?:won't|not) be (?:moving|going) (?:forward|ahead))/,
  ),
  pending: createSignal(
    DECISIVE,
    /(?:신청|지원|응모)서?[이가]? ?(?:정상(?:적으로)? )?(?:접수|완료)(?:되었|됐)|(?<!현재 |출고 )(?:예비|대기) ?(?:\d{1,2}(?:번|순위)|명단|순번|번호|후보)/,
    /\b(?:wait-? ?list\w*|received your application|application (?:was |has been )?received)\b/,
  ),
  finished: createSignal(
    STRONG,
    /(?:리뷰|후기|포스팅)[이가]? ?(?:(?:검수|등록|승인)[이가]? ?완료|(?:최종 )?승인)(?:되었|됐)/,
    /\b(?:review|post) (?:has been|was) approved\b/,
  ),
  application: createSignal(
    WEAK,
    /(?:신청|지원|응모)(?:해 ?주[셔신]|하신|에 감사)|관심\S? ?(?:가져|보여|감사)|(?:심사|선정|모집|신청) ?결과|\[결과/,
    /\b(?:for applying|your (?:application|interest))\b/,
  ),
  regret: createSignal(
    WEAK,
    /아쉽|아쉬[운워]|안타깝|유감|송구/,
    /\b(?:unfortunately|regret\w*|sadly)\b/,
  ),
  negatedOutcome: createSignal(
    MODERATE,
    /(?<!아직.{0,20})지 (?:않았|않으셨|못했|못하[게였셨])|수 없(?:었|게 되)|어렵게 되/,
    /\b(?:can't|cannot|couldn't|(?:un|weren't |aren't )able to) (?:\w+ )?(?:you|everyone)\b/,
  ),
  otherApplicants: createSignal(
    WEAK,
    /다른 (?:분|지원자|신청자|블로거|리뷰어|크리에이터|인플루언서)|(?:정원|인원|자리)[이가]? ?(?:모두 |다 )?(?:[찼차]|마감|한정)|한정된 인원|경쟁[률이]|지원자가 많/,
    /\b(?:(?:an)?other (?:creator|applicant|reviewer|blogger)s?|(?:been|are|is) (?:now )?(?:filled|full)|different direction)\b/,
  ),
  thisTime: createSignal(WEAK, /이번(?:에는|엔)/, /\bthis (?:time|round)\b/),
  nextTime: createSignal(
    WEAK,
    /다음 ?(?:기회|번|기수|캠페인|체험단|모집|지원|신청)|다음(?:에는|엔|에 꼭)|(?:더 좋은|다른) (?:기회|캠페인)|재도전/,
    /\b(?:next (?:time|round)|future (?:campaigns?|opportunit\w+)|keep you in mind)\b/,
  ),
  ...WORK_SIGNALS,
};

/** Evidence that the text addresses the public, and not a reader who was selected. */
export const ADVERTISEMENT_SIGNALS: SignalTable = {
  legalTag: createSignal(
    DECISIVE,
    /^(?:\[web발신\]\s)?(?:제목: )?[([]광고[)\]]/,
  ),
  optOut: createSignal(STRONG, /수신 ?거부|\bunsubscribe\b/),
  callToApply: createSignal(
    STRONG,
    /(?:지금|어서|서둘러) (?:바로 )?(?:신청|지원|응모|가입)|(?<!(?:연장|취소|출금|변경)[을를]? ?)(?:신청|지원|응모|도전)(?:하세요|해 ?보세요)|(?:댓글|링크|폼)(?:로|으로|에서) (?:신청|지원)(?!하신|해 ?주신)|(?:신청|지원)하러|많은 (?:신청|지원)/,
    /\b(?:sign up|apply|enter) (?:today|now|here)\b|\b(?:link|tap|click) to apply\b/,
  ),
  prizeDraw: createSignal(
    STRONG,
    /(?:올려|남겨|참여|응모).{0,6}면 .{0,15}추첨/,
    /\b(?:for a chance to|to win)\b/,
  ),
  recruitment: createSignal(
    MODERATE,
    /(?:체험단|기자단|리뷰어|서포터즈).{0,10}(?:모집 ?(?:중|합니다|해요|시작|!)|찾습니다|비법)|(?:신규|새로운) (?:체험단|캠페인)|맞춤 추천/,
    /\b(?:now recruiting|looking for (?:\d+ )?(?:reviewers|creators|testers)|new campaigns|applications are open)\b/,
  ),
  salesPitch: createSignal(
    WEAK,
    /놓치[면지]|선착순|얼리버드|서두르세요|수강료/,
    /\b(?:spots? left|don't miss|limited time|last chance|free trial)\b/,
  ),
  reviewPeriod: createSignal(-WEAK, REVIEW_PERIOD_PATTERN),
  ...WORK_SIGNALS,
};
