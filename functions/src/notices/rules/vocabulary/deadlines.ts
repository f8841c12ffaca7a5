import {joinPatterns} from '../textSpans';
import {DATE_LABELS} from './dates';

/** English words that can surround a deadline without giving it a subject other than the post. */
export const NEUTRAL_ENGLISH_WORDS = new Set(
  `a actually all and any anytime as be before both but by can close closes could cut date day deadline do done due extend extended
  final fine for get has have how about i in including instead is it just later let let's ll long make meant move moved must need new no now off
  ok on online oops period please provided push pushed reset s say should so sorry submission submissions submit sure take than that the then till time
  to typo until up ve wait we will yes you your yours`.split(/\s+/),
);

/** Korean words of the same kind. */
export const NEUTRAL_KOREAN_WORD_PATTERN =
  /^(?:(?:최종|정확히|현재|새|실제|변경|승인|연장|등록|작성|제출|원고|업로드|발행|게[재시]|공개|종료|미션|활동|마감|기한|기간|날짜|일정|데드라인|일시?|건|그건|이건|나|저|이번)+[은는이가을를도만]?|늦어도|아뇨|아니요?|그냥|대신|다만|그럼|그리고|그래서|원래대로|넉넉(?:히|하게)|오타요?|[둘셋다]|모두)$/;

/** The start of a clause, up to the end of a tag, a reason or an introduction. */
export const PREAMBLE_PATTERN =
  /^.*(?:[\]ㅋㅠㅜㅎ]|[해어아겨려]서? |으니 |: (?=\w+ \w+ ))/;

/** A word that makes the deadline the topic of its clause. */
export const DEADLINE_TOPIC_PATTERN =
  /^(?:(?:마감|기한)일?[은이을도]|(?:업로드|발행|게[재시])[은는]|언제까지)$/;

export const CONNECTIVE_ENDING_PATTERN = /[서고니데라며어아져돼해로가이]$/;

/** A noun that is the topic or the object of its clause. */
export const TOPIC_PARTICLE_PATTERN = /[가-힣][은는을를만]$/;

const ADVERB_PATTERN =
  /꼭|좀|안|더|다시|편하게|자동|\d회|한 번만?|전|(?:안에|안으로|전에|전까지|자정|오[전후]|밤|넉넉)\S*/;
const DEADLINE_VERB_PATTERN = joinPatterns(
  /부탁|미?(?:등록|제출|작성)|완료|올[라려리릴]|[써쓰쓸]|남[겨기음았]|보내|해 ?[주드볼줌]|하[겠시죠]|할[게까]/,
  /마감(?!으로)|마지막|기한|연장|기다[려리릴]|드[릴립려]|받[습아]|[되돼됩될]|괜찮|가능|충분|맞[습아]|좋|아무|언제든|천천히|그대로|고정|지나면|넘기|잡았/,
);

/** What a Korean clause about the post says after its date, if anything. */
export const DEADLINE_PREDICATE_PATTERN = new RegExp(
  `^(?: (?:${ADVERB_PATTERN.source}))* ?(?:${DEADLINE_VERB_PATTERN.source}|$)`,
);

/** Text after a limit on something else, although the post is named: "5/31까지 열리는 행사를 글에". */
export const OTHER_LIMIT_AFTER_PATTERN = joinPatterns(
  /^까지 (?:\S+ )?(?!올[리려]|쓰|써|되)\S*[하리지시]는 /,
  /^까지 (?:\S+ ){0,2}(?:계약|가입|구매|주문|예약|결제)하시?면 /,
  /^까지 .*(?:시면|분께는) .*(?:선물|증정|보너스|더 드[려립])/,
  /^까지 .*(?:연락처|성함|배송지|번호)[을를] /,
  /^까지(?!.*(?:넘기|늦|잊|놓치|까먹)).*(?:실 수 없|지 ?(?:마세|말아)|면 안 ?[되돼됩]|제한)/,
);

/** Text before such a limit: "블로그 계정은", "loved your blog, we're in Seoul". */
export const OTHER_LIMIT_BEFORE_PATTERN =
  /(?:계정|가이드|아이디|이벤트)[은는을를] $|\b(?:I'm|we're) (?:in|coming to|visiting) \w+ (?:from |until |till )?$/i;

/** Something other than the post that a sender asks for. */
export const OTHER_TASK_PATTERN = joinPatterns(
  DATE_LABELS.draft,
  /주소|배송지|사이즈|사본|설문|서명|동의서|계좌|회신|예약제|\b(?:address|survey|size)\b/,
);

export const QUESTION_PATTERN = /(?:[까나]요|\?)[?!ㅠㅜ~"]*$/;

/** The start of an answer that grants a request. */
export const ACCEPTANCE_PATTERN =
  /^(?:아 )?(?:[네넵넹예응](?![가-힣])|네네|ㅇㅇ|ㅇㅋ|그럼요|그러세요|물론|좋[아습]|맞[아습]|가능|괜찮|(?:yes|yep|sure|ok|okay|fine|fair|deal|done|of course|no problem|that works|that's fine)\b)/i;

export const DENIAL_PATTERN = /^(?:앗 )?(?:아뇨|아니(?:요|에요)?(?![가-힣]))/;

/** Words that keep a date as it was. */
export const REFUSAL_PATTERN = joinPatterns(
  /(?:연장|변경|조정|늦추는 건|미루는 건|그건)[은이]? ?(?:안 ?[되된돼됩]|어렵|어려|불가|힘[들듭])|(?:원래|기존|처음) ?(?:날짜|기한|일정)?(?:대로|[에를]? (?:맞|지켜))/,
  /\b(?:can't|cannot|unable to) (?:extend|move)\b/,
);

/** Words that take back an earlier statement. */
export const RETRACTION_PATTERN = joinPatterns(
  /\d[월일] 아니[고라]|오타(?:요|예요|네요|였| ?났)|정정[합할]|바로잡[았습]|\d[이가] 빠졌|되돌[려렸]|다시 정[합했]/,
  /(?:, |that's |that is )wrong\b|\b(?:a typo|disregard|moves too)\b/,
);

export const EXTENSION_TOPIC_PATTERN = joinPatterns(
  DATE_LABELS.deadline,
  /\bdate\b/,
);
