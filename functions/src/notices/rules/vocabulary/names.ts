import {joinPatterns} from '../textSpans';
import {SITE_NAME_PATTERN} from './campaigns';

function toAlternation(words: string): string {
  return words.trim().split(/\s+/).join('|');
}

const JOB_TITLES = toAlternation(`
  담당자 담당 대표 사장 원장 실장 팀장 점장 과장 대리 주임 매니저 마케터 주인 운영자 본사
  마케팅팀 마케팅 홍보팀 홍보실 브랜드팀 운영팀 예약실 공식 MD 드림`);

/** Words that describe any campaign, and therefore name none. */
const GENERIC_NOUNS = toAlternation(`
  체험단 기자단 협찬 협업 캠페인 서포터즈 리뷰어 인플루언서 크리에이터 블로거 회원 고객 작가 신부 신랑 예신 예비
  사람 언니 오빠 누나 엄마 아빠 동생 친구 남편 아내 짝꿍 예랑
  블로그 인스타그램 인스타 릴스 피드 스토리 유튜브 쇼츠 클립 틱톡 스레드 네이버 영수증 구매평 스마트스토어 자사몰 쿠팡 카카오톡 알림톡
  리뷰 후기 포스팅 콘텐츠 게시물 영상 글 원고 원고료 원고비 고료 협찬비 광고비 초안 보도자료 가이드라인 가이드 미션 키워드
  방문 배송 구매 재택 체험 예약 발송 출고 수령 등록 작성 제출 업로드 발행 게재 게시 배포 배정 진행 촬영 숙박 상담 시식
  응모 지원 참여 접수 확인 입력 임박 현재 현황 단계 대기 명단 배송지
  선정 당첨 발표 결과 모집 신청 확정 완료 변경 정정 수정 연장 취소 안내 알림 공지 소식 요청 의뢰 제안 문의 전달 정리 축하 감사 초대 초청 홍보 알리기
  마감 기한 기간 일정 날짜 일시 시간 장소 위치 주소 채널 매체 유형 구분 상태 번호 정보 상세 내역 내용 조건 사항 제공 혜택 검색 커뮤니티 마이페이지 홈
  브랜드 업체 매장 제품 상품 광고주 대행사 주최자 쇼핑몰 회사 가게 전문 신상 신제품 신메뉴 관련 최종 필수 메모 대화 도착 주제
  가격 정가 정산 개당 베스트 형태 결제 금액 오타 다행 부담 입장 주차 지정일 희망일 공유 비용 유의 개봉 언박싱 레시피 희망 승인 개봉기 사용기 사진 배정표 에이전시 타임라인 브리핑 메일 문자 발신 전용
  오전 오후 저녁 점심 이번 지난 지난번 저번 다음 당일 하루 연말 행사 아까 건 형 명 일 자 중 님 분 주 달 곳 개 거 것 군데 번째 하나`);

const FUNCTION_WORDS = toAlternation(`
  네 넵 예 아니 아니요 아뇨 아 앗 오 저 나 내 제 저희 우리 여기 이 그 또 및 외 등 첫 한 두 세 둘 총 각 더 꼭 잘 안 다 새 새로 연 된 온 할 갈 감 함 됨 나온 밀린 작은 다른 모든 모두
  아침 언제 어디 뭐 무슨 어느 어떤 몇 위 아래 이상 이하 받은 보낸 쓴 가서 와서
  그리고 그럼 혹시 먼저 다시 직접 아직 이미 바로 너무 정말 역시 같은 나의 좋은 위한 대한 여보 자기 자기야 그거 이거 이건 그건 여긴 이쪽은 때 쪽 게 데 수 본 셋 전부 제가 헉 근데 다들 요즘 이렇게 그대로 됐어 맞아 있어 했어 문을 후 전 뒤 후에 전에 뒤에 내가 대신 때문 대로`);

const PARTICLES =
  '으로|에서|에게|께서|이랑|이고|이라|인데|이야|이요|[은는이가을를의에엔로와과도만랑야요인해]';

export const NON_NAME_WORD_PATTERN = joinPatterns(
  new RegExp(`^(?:${GENERIC_NOUNS}|${JOB_TITLES}){1,4}(?:${PARTICLES}){0,2}$`),
  new RegExp(
    `^(?:${FUNCTION_WORDS}|${PARTICLES}|${SITE_NAME_PATTERN.source})$`,
  ),
  // Verb and adjective endings.
  /(?:니다|니까|[어아에예해세게네고려돼나까구데지]요|[는던죠께]|[하되으주오가리드보]신|[하되]실|[해어아라셔와돼려]서|[는인]데|[하되으시]면|[하이되]며|[하되시리이]고|드[린릴]|[보하으]러|지만|으로|부터|까지|님|대행사|대리|[팀실과]장|주임|..팀|사무국|를|(?<=..)(?<![마노가고])을)$/,
  /^[가-힣]{2}[한된할](?<=(?:단장|준비|오픈|첨부|위치|신청|선정|당첨|확정|출시|진행|안내|예약|요청|완성|방문|발표|배정).)$/,
  /^[\d.,]+(?:건|편|회|명|개|월|년|일|인|차)?$|^[ㄱ-ㅣ]+$/,
);

/** A particle or copula that ends a name: "밤비늘이에요", "백송메밀의". */
export const NAME_SUFFIX_PATTERN =
  /(?<=[가-힣A-Za-z\d]{2})(?:입니[다더]|이에요|예요|에요|인데요|이고요|이라[고는]|에서는?|의|(?<![뜰틀]리)에|(?<=[가-힣]{4})(?<![하되리시있없오가드주않서지터에로다라])는)$/;

export const COMMON_ENGLISH_WORDS = new Set(
  `a about after all also an and any are as at be before best both but by can could dear do done first for from good great
  have hello here hey hi how i if in is it its just kindly let may me my need new next no not now of ok okay on once one
  oops or our perfect please re regards second see send so sorry sure thank thanks that the their then there they third this to todo
  two until us warmly we welcome what when will with would yes you your
  agency applications article booking bookings brand brief campaign channel collab collaboration compensation confirmation
  confirmed congrats congratulations content creator creators date deadline deliverables details draft due fee gift gifted
  guest invitation invite marketing media note offer paid partnership partnerships payment platform post pr press product
  type submit ships drawn item qty total delivered dispatch provided publish shipped reminder review reviewer reviewers selected sponsored sponsorship status subject team timeline update visit
  blog ig instagram naver reel reels short shorts sns story stories threads tiktok youtube am pm dm krw kst url vat web x d
  january february march april june july august september october november december jan feb mar apr jun jul aug sep oct nov dec`.split(
    /\s+/,
  ),
);

const REGION = `(?:${toAlternation(`
  서울 경기 인천 부산 대구 대전 광주 울산 세종 강원 충북 충남 전북 전남 경북 경남 제주
  수원 성남 분당 판교 용인 고양 일산 부천 안양 안산 화성 동탄 평택 파주 김포 하남 남양주 의정부 가평 양평 송도
  청주 천안 전주 여수 순천 포항 경주 창원 김해 춘천 원주 강릉 속초 해운대 서면
  강남 강북 강동 강서 서초 송파 잠실 마포 홍대 합정 연남 망원 신촌 성수 건대 종로 을지로 용산 이태원 한남 압구정 청담 신사 역삼 여의도 영등포 노원`)})[시구동역]?(?![가-힣])`;

/** Campaign sites put the district in brackets before the name. */
export const REGION_PATTERN = new RegExp(`^${REGION}`);

/** A sender tag that names a campaign site, known or not: "[모두의리뷰]", "[체험마당 알림]". */
export const SITE_TAG_PATTERN =
  /^\S*(?:리뷰|체험|블로그|캠페인)\S*(?: 알림| 안내)?$/;

interface NameContext {
  before?: RegExp;
  after?: RegExp;
  score: number;
}

/** Evidence that the words between `before` and `after` name the campaign. Scores add up. */
export const NAME_CONTEXTS: NameContext[] = [
  {
    before:
      /^(?:(?:캠페인|체험단|업체|매장|상호|가게|브랜드|건) ?(?:명|정보)?|광고주|주제|campaign|brand|client|business)(?: ?[:|▸\t)]|은|(?<=명) ) ?(?:\[[^\]]*\] ?)?['"[]?$/i,
    score: 12,
  },
  {
    before:
      /^(?:(?:상품|제품)명?|장소|주최자?|product|venue)(?: ?[:|▸\t] ?| )$/i,
    score: 4,
  },
  {before: /\] ?$/, score: 4},
  {before: new RegExp(String.raw`\[${REGION}[^\]]*\] ?$`), score: 9},
  {before: /[[<]$/, after: /^[\]>]/, score: 4},
  {before: /['"「『《]$/, after: /^['"」』》]/, score: 4},
  {before: /(?:브랜드|업체|쇼핑몰|회사|가게|전문|여기) '?$/, score: 4},
  {
    after:
      /^['"\]]? ?(?:(?:블로그|인스타|릴스|배송|방문|구매|제품|숙박|촬영|상담)형? ?){0,2}(?:체험단|기자단|캠페인)/,
    score: 7,
  },
  {
    after:
      /^['"\]]? ?(?:(?:방문|제품|숙박|촬영) ?)?(?:협찬(?!비)|초[대청]|원고(?!료)|보도자료|건(?:[ 으은이인]|$))/,
    score: 4,
  },
  {
    after: new RegExp(`^의? (?:${JOB_TITLES}|[가-힣]{2,4}팀|\\S*사무국)`),
    score: 7,
  },
  {
    after:
      /^['"]? ?(?:입니[다더]|이에요|예요|인데요|이?라고 (?:합니다|해요)|이?라는 )/,
    score: 7,
  },
  // After a topic, the copula states a fact and introduces nobody: "주차는 건물 지하입니다".
  {
    before: /^(?:[이본] )?(?!저|여기|이름|브랜드|업체|매장|제품)\S+[은는] $/,
    after: /^(?:입니다|이에요|예요)/,
    score: -7,
  },
  // A breadcrumb names a category.
  {before: /^[^<]+ > $/, score: -7},
  {before: /(?:체험단|기자단|캠페인) ['"「『<]$/, score: 4},
  {after: /^에서 /, score: 3},
  // A note starts with the name and continues with the schedule.
  {before: /^$/, after: /^ (?:방문|블로그|인스타|릴스)/, score: 2},
  {
    before:
      /(?:체험단|기자단|협찬|제안|요청|안내|초대|초청|협업|니다|placement|invitation|collaboration|details|you) ?(?:[-:|] |\()$/i,
    score: 8,
  },
  {
    before:
      /\b(?:from|it's|this is|we're|we are|at|with|for|for the|on the|about|(?:client|brand) is) (?:the )?$/i,
    score: 3,
  },
  {
    after:
      /^ \(?(?:here|review campaign|campaign|collab|team|supplied|article|sponsor)/i,
    score: 4,
  },
];

const BUSINESS_TYPES = toAlternation(`
  공방 스튜디오 카페 식당 베이커리 호텔 리조트 펜션 스테이 글램핑 살롱 헤어 네일 의원 치과 병원 학원 필라테스 요가 스파
  주얼리 테일러 드레스 한복 컨벤션 웨딩홀 사진관 미술관 연구소 전자 식품 가구 침구 농원 농장 횟집 커피`);

const CATEGORIES = toAlternation(`
  맛집 뷰티 여행 숙소 화장품 웨딩 신혼 예물 예복 스냅 부케 반지 청첩장 메이크업 혼수 살림 가전 댄스 팝업 스토어
  결혼 준비 예비부부 신혼부부 결준 답례품 육아맘 육아 주부 대학생 직장인 반려동물 반려견 강아지 고양이 간식 스킨케어 생활 리빙 주방 용품 패션 디지털 건강 디저트
  봄 여름 가을 겨울 시즌 맞이 신년 새해 설 추석 선물 세트 주말 평일 무료 오픈 기념 할인 이벤트 시식회 투어
  프리미엄 숏폼 도서 서평 원데이 클래스 관람 관리 프로필 새학기 퍼스널컬러 운세 리허설`);

/** The last word of a business name. */
export const BUSINESS_TYPE_PATTERN = new RegExp(`(?:${BUSINESS_TYPES})$`);

/** A kind of business or product, with no proper name. */
export const CATEGORY_ONLY_PATTERN = new RegExp(
  `^(?:(?:${BUSINESS_TYPES}|${CATEGORIES}) ?){1,4}(?:${PARTICLES})?$`,
);
