import {joinPatterns} from '../textSpans';
import {PLATFORM_TERMS} from './platforms';

/** In "신청 마감" and "draft due" the deadline word belongs to the word before it. */
function includeDeadlineWord(...patterns: RegExp[]): RegExp {
  const suffix =
    /(?:[은는이가을를]? ?(?:제출|전달|공유|등록|작성|요청|입력))?(?:[은는이가]? ?(?:마감|기한|(?:is |are )?due|deadline))?/;
  return new RegExp(
    `(?:${joinPatterns(...patterns).source})${suffix.source}`,
    'i',
  );
}

/** Words that name the post itself. "작성" and "마감" also apply to forms and errands. */
export const POST_NOUN_PATTERN = joinPatterns(
  ...Object.values(PLATFORM_TERMS),
  /(?<!프)리뷰(?!어)|링크|URL|후기|서평|(?:사용|착용|개봉|시승|방문)기(?![간한])|포스팅|[콘컨]텐츠|게시[물글]|(?<!식전 ?|본식 ?)영상|(?<![가-힣])글(?!자|램)/,
  /\b(?:reviews?(?! (?:campaign|your)\b)|post(?:s|ing)?|write-?up|content|video|vlog|stor(?:y|ies)|article|unboxing|(?<=submit (?:your |the )?)links?)\b/,
);

export const DATE_LABELS = {
  announcement: joinPatterns(
    /발표|시상|(?:우수|베스트) ?(?:리뷰|후기)|(?:우수작|리뷰어|자료) 공개|선정(?=[일자:\t]| [:후])|(?<=^ ?|리뷰어 )선정(?= )|당첨(?=일|자| ?후)/,
    /\b(?:announce\w*|selection|(?:selected|drawn)(?= (?:on )?$)|results?|winners?|(?:best|favou?rite) (?:review|post)s?)\b/,
  ),
  unrelated: includeDeadlineWord(
    /신청|모집|접수|응모|회신|답장|답변|알려 ?주|(?:참석|진행|가능|참여) ?여부|취소|문의|고객센터|피드백|캡처|인사이트|계약서|서류/,
    /발송|출고|배송(?! ?(?:형|체험|완료|받|캠페인|[),\]]))|택배|퀵|전화 ?드|송장|주소|보내 ?드|보냈|파손|교환|반납|회수|설치|골라|사이즈|샘플/,
    /할인|세일|특가|프로모션|이벤트|쿠폰|판매|예매|구매(?! ?(?:평|후기|리뷰))|주문|결제|잔금|(?:행사|축제|전시|활용|운영) ?(?:기간|종료)|영업/,
    /출시(?!(?: 당)?일인)|런칭|론칭|오픈|개장|개최|개막|개강|열[리립려](?!는 $)|진행되는|이어지는|문을 연|예식|본식|결혼식|상견례|입주(?! ?청소)|생[신일]|체크 ?아웃|퇴실|라이브|방송/,
    /(?:소비|유통|신고|납부) ?기한|출금|탈퇴|2차 ?활용|시험|출장|비행기|기차|KTX/,
    /^작성[일자] (?![:~])|올리신|올려 ?주신|쓰신|작성하신|연락(?! ?드[려립])|까지 연락/,
    /\b(?:appl(?:y|ications?)|rsvp|reply|respond|confirm by|let (?:us|me) know|tell us|sign(?:ed)?|invoices?|insights?|feedback|(?<!had a |someone (?:just )?)cancel\w*)\b/,
    /\b(?:ship\w*|dispatch\w*|warehouse|courier|(?:goes|went) out|mail(?:ed|ing)|we(?:'ll|'re| will| are)? post(?:ed|ing)?|sending|eta|returns?(?! we))\b/,
    /\b(?:launch\w*|sale|discount|code|expires?|opens?|runs|check-?out|departure|leave on|I'm (?:in|there)|message us|away|your \w+ from)\b/,
  ),
  payment: includeDeadlineWord(
    /입금|정산|지급|송금|이체|페이백|환급/,
    /\b(?:pa(?:y|id|yable|yment|yout)|wired?|transfer\w*|settle\w*)\b/,
  ),
  receipt: joinPatterns(
    /수령|도착|배송(?: ?완료|[되됩])|배송일(?=로?부터| 기준)|(?<![가-힣])(?:(?:배송|택배|퀵)(?:으?로)? ?)?받(?:았|음|은|으[신셨시실십]|고|아 ?보)|(?:택배 ?|(?<=^ ))(?:옴|왔)/,
    /\b(?:deliver(?:ed|y)|arriv(?:es?|ed|ing)|receiv(?:ed|ing)|reached you|got to you|signed for|left at your door|receipt(?! review))\b/,
  ),
  draft: includeDeadlineWord(
    /(?:(?:블로그|인스타|릴스|영상) )?초안|초고|시안|가안|가편집본?|검수|컨펌|원고(?= ?(?:제출|전달))/,
    /\b(?:drafts?|for approval|preview link)\b/,
  ),
  window: joinPatterns(
    /(?:체험|방문|이용|사용|유효|식사|투숙|숙박|촬영|예약)[은는이]? ?(?:가능 ?(?:기간|일)?|기간|기한)/,
    // Right after a date, "방문 마감" is two labels: "5/12 방문 마감 5/19".
    /(?<!^ )(?:체험|방문) ?마감/,
    /\b(?:(?:visit(?:ing)?|experience|booking) (?:window|period)|redeem|valid(?: for visits?)?)\b/,
  ),
  booking: includeDeadlineWord(
    /예약(?! ?발행)|잡아 ?[뒀두둘드]/,
    /\b(?:book(?:ed|ing)?|reserv\w+)\b/,
  ),
  visit: joinPatterns(
    /방문(?!형|자)|(?<!배송 ?|제품 ?)체험(?! ?단)|이용(?!권)|일시|(?<!\d)회차|행사|내원|내방|참석|관람|투어|픽업|체크 ?인|입실|투숙|숙박(?!권)|승선|탑승|시승|입장(?!료)/,
    /(?:시술|관리|상담|진료|강습|수업|레슨|케어) ?받[가-힣]+/,
    /촬영(?!권)|상담|피팅|가봉|시술|수업|클래스|레슨|강습|시식|시음|식사(?!권)|디너(?!의)|(?<!브)런치/,
    /오[시신세셔]|와 ?주|찾아 ?주|들[러르]|뵙|뵐|모[시실십]|다녀|갔다|(?<!반)드시|갈게|(?<![가-힣])가[기야]|오십|만나|자리|초[대청]/,
    /\b(?:visit\w*|invit\w+|host\w*|join us|have you|see you|com(?:e|ing)(?! your way)|went|going|check-?in|(?<!of )arrival|moved? you|stay|table|appointment|session|class|workshop|shoot|fitting|tasting|dinner|lunch|meal|event)\b/,
  ),
  deadline: joinPatterns(
    /마감|기한|데드라인|닫[힙혀히]|(?:등록|제출|작성) ?(?:마지막 ?날|종료)|(?<=^[이가] )마지막 ?날|(?<=까지로? )연장|언제까지 (?:쓰|써|올[리려])\S*/,
    /\b(?:due|deadline|cut-?off|(?:review|submission|post)(?:s| form)? closes?)\b|^(?:and )?no later than/,
  ),
  publish: joinPatterns(
    /발행|게재(?!료)|게시(?![물글])|업로드|업뎃|송출|(?<!비|일반 )공개|올[려리릴]|(?:포스팅|등록) ?(?:지정)?(?:일|날짜)|지정일/,
    /\b(?:publi(?:sh\w*|cation)|upload\w*|live|go(?:es)? up|releas(?:e it|ed)|(?:to|must) (?:run|drop|appear|go out)|(?:is|be|put) up|(?:must|should|to) be posted|post(?:ing date| it| on| date))\b/,
  ),
  content: joinPatterns(
    /(?:리뷰|후기|포스팅|게시[물글]) ?(?:주소|접수)|미션 ?(?:수행|완료|기간)|활동 ?기간|캠페인 ?종료/,
    POST_NOUN_PATTERN,
    /작성|등록|제출|써|쓰[면기]|남겨|\b(?:share|submi\w+)\b/,
  ),
};

export type DateLabel = keyof typeof DATE_LABELS;

export const POST_PATTERN = joinPatterns(
  POST_NOUN_PATTERN,
  DATE_LABELS.publish,
);

/** Unlike "업로드", these words do not apply to documents. */
export const PUBLICATION_PATTERN =
  /발행|게[재시]|원고|업로드 ?일|\bpubli(?:sh|cation)/i;

/** A deadline with no subject of its own, which therefore is the subject of the whole text. */
export const DEADLINE_FIELD_PATTERN =
  /^\P{L}*(?:까지|(?:(?:최종|작성|등록|제출) ?)?(?:마감|기한)|(?:the |y?our |it's )?(?:due|deadline))/iu;

/** A step, a rating or a ratio that is written like a date: "단계 3/4", "평점 4.5". */
export const NON_DATE_NUMBER_PATTERN = joinPatterns(
  /(?<=(?:(?<!\d ?)단계|현황|진행[률도]|평점|별점|점수|만족도|비율|버전|[★☆]|\b(?:step|page|progress|rat(?:ed|ing|io)|score|ver(?:sion|\.)?))[은는]?[ :(\t]{0,3})\d\d?[./]\d\d?(?![\d.]| ?(?:까지|마감|~|\([월화수목금토일]))/,
  /(?<![\d./])\d\d?[./]\d\d?(?= ?(?:단계|페이지|만점|out of))/,
);

/** In the date's own clause, these cancel any label: "게시물은 12/31까지 유지". */
export const DATE_EXCLUSION_PATTERN = joinPatterns(
  /유지|보관|삭제|(?:전체 )?공개로 (?:두|부탁)|휴[무관진업점]|연휴(?![가를라])|공휴일(?!인| ?(?:관계|상관|포함))|연장 시|쉽니다|쉬는|쉬어|쉬$|만석|꽉 ?[찼차]|예약[이은]? ?마감|대관|제외|(?:방문|체험|예약|이용)[은는이가을]? ?(?:불가|어렵|어려|받지 않|안 ?[돼되됩])|영업 ?시간|운영 ?시간/,
  /(?:노출|공개|올리)(?:하)?시?면 안 ?[되돼됩]/,
  /우천 ?시|비 ?오면|(?:변경|연기|취소|거절)될 수/,
  /\b(?:(?<!to )keep|leave (?:it|the|them|your)|remain|stay (?:up|live|public)|avoid|exclusiv\w+|closed|unavailable|fully booked|blackout|rain date|if it rains)\b/,
);

export const LIMIT_BEFORE_PATTERN =
  /(?:(?<![가-힣~])~|~(?! )|늦어도|\b(?:(?<!(?:come|stop|drop|swing|pop) )by|before|until|till|through|up to(?: and including)?|no later than)\b:?(?: the)?) ?$/i;

export const LIMIT_AFTER_PATTERN =
  /^[) ]{0,2}(?:(?:자정|정오|밤|오전|오후|저녁|이?전) ?){0,2}(?:까지|까진|限|안에|안으로|내로|내에|이내|전에|이전|[을를]? ?넘기|[이가] 지나면|at the latest)/;

/** Text before a value that is no longer valid. */
export const SUPERSEDED_BEFORE_PATTERN =
  /^\(오\)|(?:기존|원래|당초|처음엔|변경 ?전|요청한)(?!대로|처럼|[과와] (?:같|동일))[^,→]{0,8}$|\b(?:instead of|rather than|originally|previously:?|was|not) $/i;

/** Text after a value that is no longer valid. */
export const SUPERSEDED_AFTER_PATTERN =
  /^\)?(?:까지)? ?(?:말고|아님|\(?X\b|(?:\S{1,4} )?취소(?:$|[하되됐됨,])|[이가] ?아니|아니[고라]|대신|인 줄|(?:으?로|이?라고) 잘못|이?[였었](?:는데|지만|으나|던)|[은는] (?:무시|적용하지)|으?로 (?:\S*드렸|\S+ 있)(?:던|는데|지만))/;

/** The whole text between an old value and its replacement. */
export const REPLACEMENT_GAP_PATTERN = /^\)?(?:까지)? ?(?:→|에서|to) ?~?$/;

export const REVISION_PATTERN = joinPatterns(
  /변경(?! ?(?:불가|문의|시|은))|바[꿔꿀꾸뀌뀜뀐꿨]|옮[겨기김겼길]|미[뤄루룰뤘룸]|늦[춰추췄]|당[겨기겼]|늘[려렸]|연장(?! ?(?:불가|은|이 필요|신청))|연기|조정|고쳐|정정|수정(?=[합했됐되됨]|해 ?드|사항)|그럼|^(?:아|앗|헉|oops),? /,
  /로 ?(?:할[게께]|하[겠죠]|하$|다시|새로|해 ?[주드둘]|맞[춰추]|확정|부탁)/,
  /(?<!you (?:can|may) )\b(?:mov(?:e|ed|ing)|push\w*|chang\w+|resched\w+|extend\w*|postpon\w+|instead|meant|correction|make (?:it|that)|works|could we (?:do|say)|raised?|bump\w*|is now)\b/,
);

/** Every value in a line with one of these replaces an earlier one. */
export const CORRECTION_LINE_PATTERN =
  /오타(?![는나를]|가? ?(?:[없있]|수정|확인))|정정합|[이가] 맞습니다|잘못 (?:적|썼|보냈|안내)|\d[이가] 빠졌|\b(?:typo|correction)\b|(?:^|[\]:] )\*(?:[a-z]{3,9} |\d\d?\/)\d\d?(?:$|,? sorry)/i;

export const NON_VISIT_TIME_PATTERN =
  /영업|운영|브레이크|라스트|가능 ?시간|평일|주말|매일|문의|고객센터|셔틀|체크 ?아웃|퇴실|마감|까지|이후|\b(?:(?<!is )open|clos\w+|hours|check-?out|until|by)\b/i;

/** A field name that says only that a date follows. */
export const NEUTRAL_DATE_LABEL_PATTERN =
  /^(?:날짜|일정|일자|date|when)[ :|▸\t]+$/i;

/** Text before a weekday that does not count from the day of writing. */
export const UNANCHORED_WEEK_PATTERN =
  /(?:째 ?주|마지막 ?주?|매주|신 주의?(?: 다음)?|\b(?:every|each|following)) ?$|(?<![가-힣])그 $/i;

/** An arrival that is only an estimate is no base for a deadline. */
export const ESTIMATE_PATTERN =
  /예정|예상|못 받|수도 |몰라|미정|쯤|즈음|전후|듯|\b(?:around|about|should|estimated|expected)\b/i;

/** Text after a date on which something happens, as opposed to a date by which it does. */
export const ON_DAY_AFTER_PATTERN =
  /^\)? ?(?:(?:아침|오전|오후|저녁|밤) ?)?(?:에(?![는서])|당일|고정|지정|exactly)/;

export const ON_DAY_BEFORE_PATTERN = /(?: on|\bschedule .* for) (?:the )?$/;

/** Text after a date that is a reason or another appointment: "20일은 상견례니까". */
export const ASIDE_AFTER_PATTERN =
  /^(?:이?(?:시니|니까|라서?|시라)|에 \S+다는 |(?:[은는엔]|에는|부터) (?!(?:약 )?\d+(?:시간|분)|.*(?:[되돼됩될]|가능|어[때떠]|괜찮|밖에|예약|방문|체험)))/;

/** Text after a date that is proposed or accepted in a conversation. */
export const AGREEMENT_AFTER_PATTERN =
  /^(?:까지)?[은는도이가]? ?(?:어[때떠떨]|괜찮|맞[아습]|좋[아습]|될까|(?:is )?(?:ok|fine|good|works|then)\b|, same time)/i;

export const STAY_PATTERN = /\d박|\b(?:\d|one|two|three)[ -]nights?\b/i;

export const MIDNIGHT_AFTER_PATTERN = /^ ?(?:자정|midnight)/;

/** Text after a date whose content word asks for no post: "블로그 체험단", "글에 나온". */
export const DESCRIPTIVE_CONTENT_AFTER_PATTERN = /체험단|^ ?\S+(?:에|에서|의) /;

/** The text between a label and its date in "방문은 5/20" and "방문일: 5/20". */
export const SUBJECT_GAP_PATTERN = /^[일은는이가 :|▸~\t]*$/;

export const CHOICE_OF_DAY_PATTERN = /중|사이|\b(?:any|between)\b/;

export const CHOICE_OF_SLOT_PATTERN =
  /어느|언제가|시나 \d|중에? (?:편하|골라|선택|하나)|\b(?:which|either|pick one)\b/i;

/** Text after the time in "7시 반에 와주세요". */
export const ARRIVAL_REQUEST_AFTER_PATTERN = /^에 (?:와|오[세시]|[뵈뵐뵙봬])/;

/** Text before a date in a clause whose topic is the post: "후기는 이벤트 내용을 넣어". */
export const POST_TOPIC_PATTERN =
  /(?:리뷰|후기|포스팅|링크|블로그|인스타|릴스)[은는] /;

/** Text that the post must mention: "할인된다고 써주세요", "5/31까지 열리는 행사". */
export const REPORTED_SPEECH_PATTERN =
  /^까지 [가-힣]{1,4}는 |[다라][고는] |것도|점[을도]|소식|언급|\bmention/i;

/** Text before a date inside copy for the post: "본문에 '5/31 신고 마감'". */
export const QUOTED_COPY_BEFORE_PATTERN =
  /(?:본문|제목|캡션)[^'"]* ['"][^'"]*$|(?:^|에 )['"]$/;

export const NEW_SUBJECT_PATTERN = /\b(?:I|we)\b/i;

/** Text after a date that only describes a noun: "9월 20일에 나온 신제품". */
export const MODIFIER_AFTER_PATTERN =
  /^에? (?:나온|시작한|출간[된한]|출시[된한]|개봉[한하]는?) /;
