import {joinPatterns} from '../textSpans';

const CLOCK = String.raw`(?:(?:오전|오후) ?)?\d{1,2}:\d\d(?::\d\d)?(?: ?[AP]M)?`;
const FULL_DATE = String.raw`(?:\d{4}(?:년|[./-]) ?\d{1,2}(?:월|[./-]) ?\d{1,2}[일.]?|\d{1,2}/\d{1,2}/\d{2,4}|[A-Z][a-z]{2,8} \d{1,2}, \d{4})`;

/** The message prefixes of chat exports. Each captures `speaker`, and some `date`. */
export const CHAT_PREFIX_PATTERNS = [
  String.raw`^\[(?<speaker>[^\]]{1,40})\] ?\[${CLOCK}\] ?`,
  String.raw`^\[?(?<date>${FULL_DATE}),? (?:at )?${CLOCK}(?:\]|,| -) (?<speaker>[^:]{1,40}?) ?: `,
  String.raw`^(?:\[${CLOCK}\]|${CLOCK},) (?<speaker>[^:]{1,40}?) ?: `,
  String.raw`^(?:오전|오후) \d{1,2}:\d\d[ \t](?<speaker>[가-힣A-Za-z]{1,20}(?: (?:담당자|매니저|[사실팀원점]장)님?)?)[ \t]`,
  String.raw`^\d{1,2}:\d\d [AP]M[ \t](?<speaker>Me|[A-Z]\w{1,20}(?: [A-Z]\w{1,20}(?= [A-Z]))?)[ \t](?=[A-Z])`,
].map(source => new RegExp(source));

export const CHAT_DAY_HEADER_PATTERN = new RegExp(
  String.raw`^[- ]*(?:[A-Z][a-z]+day, )?${FULL_DATE}(?: \(?.요일\)?| ?\(.\))?[- ]*$`,
);

export const NON_BUSINESS_SPEAKER_PATTERN =
  /^(?:나|저|회원님|me|you)$|대행|agency|^.{1,3}(?:[팀실과]장|대리)님?$/i;

export const SUBJECT_PREFIX_PATTERN =
  /^(?:제목|subject) ?: ?(?:(?:re|fwd?|회신|답장|전달) ?: ?)*/i;

export const SENT_DATE_HEADER_PATTERN =
  /^(?:sent|date|보낸 ?(?:날짜|시간)|받은 ?날짜|날짜) ?:.{0,30}\d{4}/i;

export const MAIL_HEADER_PATTERN =
  /^(?:from|to|cc|subject|제목|보낸 ?사람|받는 ?사람|참조) ?:/i;

/** A quoted mail starts with one marker. Readers write ">>" before their own notes. */
export const FIRST_QUOTE_PATTERN = /^>(?!>)/;

export const QUOTE_HEADER_PATTERN = joinPatterns(
  /^-+ ?(?:original message|forwarded message|원본 (?:메시지|메일)|전달된 (?:메시지|메일))/,
  /^on .{5,120} wrote:$/,
  /^\d{4}.{5,120}작성:$/,
);

/** Lines that an app or a site prints around the notice. */
export const BOILERPLATE_LINE_PATTERN = joinPatterns(
  new RegExp(
    String.raw`^(?:(?:오늘|어제|today|yesterday|\(?[월화수목금토일]\)?) )?(?:(?:오전|오후) \d{1,2}:\d\d|\d{1,2}:\d\d [AP]M)$`,
  ),
  /^\[(?:web발신|국[제외]발신|알림톡(?: 도착)?)\]$/,
  /^(?:저장한 날짜|date saved|to|cc|받는 ?사람|참조) ?:/,
  /^[\w.]+ · instagram$|^팔로워 [\d,.]+|^(?:읽음|seen|프로필 보기|로그인|비즈니스 채팅|회원님의 스토리에 답장했습니다)$/,
  /^(?:홈|home) ?[>›]|이용약관|개인정보 ?처리방침|사업자 ?등록 ?번호|all rights reserved|카카오 ?채널$/,
  /^(?:(?:홈|전체|지역|제품|맛집|뷰티|여행|숙박|문화|생활|식품|배송|기자단|체험단|커뮤니티|이벤트|공지사항|구매평|프리미엄|검색|마이페이지|로그인|회원가입|고객센터|이용가이드)(?:[\s|·]+|$)){3,}$/,
  /^(?:\[[^\]\d]{1,15}(?:확인|입력|등록|예약 변경|[보하가받]기)\] ?)+$/,
  /^(?:\d{1,2}\s){6}\d{1,2}$|^일\s월\s화\s수|^D-\d\d?$/,
);

/** What follows on a campaign page describes other campaigns. */
export const RELATED_CAMPAIGNS_PATTERN =
  /^(?:이런 (?:캠페인|체험단)|(?:추천|비슷한|관련|함께 본|인기) (?:캠페인|체험단)$)/;

export const NUMBER_MARKER_PATTERN =
  /^(?:\(?(?:\d{1,2}|[A-Ja-j])\) ?|[A-J]\. |\[\d{1,2}\] ?|(?:STEP|Step) ?\d\.? |\d{1,2}\.(?: (?!\d{1,2}[.( ])|(?=[가-힣[])))/;

export const BULLET_MARKER_PATTERN =
  /^(?:[-*•·■□◆◇○●▸※☐✓→]+|ㄴ(?= )|[가나다라마바]\.(?= )) ?/;

/** The kind and the platform above the title of a campaign card. */
export const CARD_TAG_LINE_PATTERN =
  /^(?:(?:방문|배송|구매|제품|체험단|기자단|협찬|블로그|인스타(?:그램)?|릴스|유튜브|쇼츠|클립|네이버)형?[ ·|/]*){1,5}$/;

export const PROSE_ENDING_PATTERN =
  /(?:[^가-힣]\.|[!?,:]|[다요]\.?)[~^ㅠㅜㅎㅋ]*$/;

export const SENTENCE_BREAK_PATTERN = new RegExp(
  [
    /(?<=[!?]) /,
    /(?<=[가-힣)]\.) |(?<=[다요]\.{2,3})(?=[가-힣])/,
    /(?<=[\w%]\.) (?=[A-Z](?!M\b))|(?<=(?:[a-z]{4}|\d[ap]m)\.) |(?<=\d\.) (?=[a-z]{3})/,
    /(?<=(?:니다|[어아에예해세게네고려돼와봐져나까구데]요)[~^ㅠㅜㅎ]{0,4}) /,
    // Two campaigns on one line.
    /(?<=[^요다], | \/ )(?=(?:[가-힣]{1,12} ){1,3}(?:배송|제품|방문)?(?:체험단|기자단|협찬(?!비)))/,
    /(?<=(?:까지|마감)(?:이?고)?, )(?=(?:[가-힣]{1,12} )?[가-힣]{2,12}[은는] )/,
    /(?<=[은는] [^,]{0,12}(?:\d일?,|까지고?) )(?=[가-힣]{1,12}[은는] [^,]{0,20}\d)/,
    /(?<=(?:까지|\d\)), |\d일 \/ )(?!블로그|인스타|릴스|원고료|협찬비|마감|방문)(?=(?:[가-힣]{2,12} ){0,2}[가-힣]{2,12}(?: |\(마감 )\d\d?[/월일])/,
    /(?<=\), )(?=\d\d?\/\d)/,
    /(?<=체험단[가-힣 ]{0,12}(?::| -) )(?=[가-힣][^,/]{4,30}(?:\d\/)?[^,/]{0,12}(?:,| \/) [가-힣])/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
);

export const CLAUSE_BREAK_PATTERN = joinPatterns(
  // After a field name, a slash stands for a colon: "등록 / 5.19".
  /(?<!^(?!까지)[가-힣]{2,6}) \/ /,
  // An arrow between the steps of a schedule: "4/12 발행 → 4/30 정산".
  /(?<=^(?:까지)?(?: \S+){0,4} [가-힣]+) → /,
  /[,;] | \+ | (?:and(?! including)|but|then|so|plus) /,
  /(?<=[가-힣])(?<![원광출참공재최입창신])고요? /,
  /(?:[하이되으리]며|[는인은한]데|니까|[이라]라서|이라|(?<!까)지만|테니|[있없]어서|때문에|더니|느라) /,
);

export const URL_PATTERN = /https?:\/\/[!-'*-;=?-Z^-~]+(?<![.,!?])/;

export const PHONE_PATTERN =
  /(?<![\d-])(?:0\d{1,3}[-. ]\d{3,4}[-. ]\d{4}|01\d{8,9}|1[5-8]\d\d-\d{4})(?![\d-])/;

/** Text whose digits and words are not part of the prose. */
export const NON_PROSE_PATTERN = joinPatterns(
  URL_PATTERN,
  PHONE_PATTERN,
  /(?:(?<=^|\| )(?:인스타(?:그램)?|instagram|ig)[ :]+|[\w.+-]{0,40})@[\w.-]+/,
  // A site also uses hashtags for the kind and the platform.
  /#(?!(?:(?:방문|배송|제품)(?:체험단|협찬)|체험단|기자단|(?:네이버)?블로그|인스타(?:그램)?)(?![^\s#])|[^\s#]{1,10} ?:)[^\s#]+/,
  /(?<=[시구군동읍면] [가-힣\d]{1,10}(?:로|길) ?)\d+(?:-\d+)?/,
);

/** Below the top of a mail, this header starts a quoted one. */
export const SENDER_HEADER_PATTERN = /^(?:from|보낸 ?사람) ?:/i;
