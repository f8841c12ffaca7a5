import {REVIEW_PERIOD_PATTERN, SITE_NAME_PATTERN} from './campaigns';
import {ADDRESSED_SELECTION_PATTERN} from './outcomes';
import {createSignal} from './signals';
import type {SignalTable} from './signals';

/** Words of a notice that gives the reader work. */
export const ASSIGNMENT_SIGNALS: SignalTable = {
  tradeTerm: createSignal(
    3,
    /체험단|기자단|협찬|보도 ?자료|서포터즈|평가단|배송 ?체험|페이백|구매평|(?:받은|제공) 원고/,
    /\b(?:review campaign|sponsor(?:ship|ed| you)|tester|buy-and-review|collab\w*|gift(?:ed|ing| you)|brand deal|partner(?:ship|ing)|advertorial|press release|pre-?written|supplied article)/,
  ),
  specificKind: createSignal(
    2,
    /(?:배송|방문|제품|숙박|촬영|구매) ?(?:형|체험|협찬)|\b(?:review campaign|product sponsorship|supplied article)/,
  ),
  selection: createSignal(
    2,
    ADDRESSED_SELECTION_PATTERN,
    /배정|선정되신|(?:체험단|기자단|협찬)(?:으로)? ?(?:최종 )?(?:되셨|됐(?!어\?)|됨|확정|당첨|예약|방문|수업|명단|건|선정(?![률돼]| 발표))/,
  ),
  campaignSite: createSignal(3, SITE_NAME_PATTERN),
  reviewPeriod: createSignal(1, REVIEW_PERIOD_PATTERN),
  jargon: createSignal(1, /캠페인|미션|등록 ?(?:기[간한]|마감)/),
  postRequest: createSignal(
    1,
    /(?:올려|써|남겨|적어|넣어|찍어|(?:작성|등록|업로드|발행|게[재시])해) ?주(?:세요|십|시[면고기]|심|셔야)|부탁|써 ?줘|(?:올리|쓰)시?면 ?[돼되됩]/,
    /\b(?:in (?:return|exchange)|we(?:'d)? ask|please (?:post|publish|upload|share)|(?:put|get|have) (?:\w+ ){0,3}up)\b/,
  ),
  reschedule: createSignal(2, /로 (?:변경|연장|옮[겨겼]|바[꿔꿨])/),
  offer: createSignal(
    1,
    /상당|어치|제공|보내 ?드|초[대청]|모시|대접|무상/,
    /\b(?:worth|retail|rrp|value|on the house|on us|our guest|host(?:ing)? you|invit\w+|complimentary|comped|our treat|send(?:ing)? you|post you|(?:its|your|the) way|ships)\b/,
  ),
};

/** Topics that share words and dates with campaigns. */
export const OTHER_TOPIC_SIGNALS: SignalTable = {
  noWork: createSignal(
    -7,
    /하나도 (?:안 (?:잡|해요|[됐돼되])|신청)|(?:우리|그냥) 돈 내|[하주]실 (?:일은|건|리뷰는) 없|(?<!더 이상 )(?:내역|캠페인|체험단)이 없습/,
  ),
  declined: createSignal(
    -6,
    /거절(?![될되])|사양[하할]|철회|광탈|안 뽑혔|안 됐대|안 (?:하겠|한다고)|지 못(?:했|하게)/,
    /예산.{0,12}(?:소진|끝|없|부족)|(?:협찬|진행|광고|함께|모시)\S* (?:\S+ )?(?:\S*지 않[습고]|어[렵려]|힘[들듭]|불가)/,
    /\b(?:have to pass|declin(?:e|ing)|turned (?:us|you|it) down|didn't get|(?:gone|went|gave .{0,20}) to (?:other|another|creators)|won't be sending)\b/,
  ),
  campaignDiscussion: createSignal(
    -5,
    /(?:체험단|기자단|협찬)(?:이야\?|임\?|이냐|인가 |인 줄|이던데|이 뭐| 같은 [거건]| 해\?| 해보|은 (?:보통|방문자|몇|어떻게))|궁금[해합]|초보(?:인데|예요)|조언|수다방/,
  ),
  readersPitch: createSignal(
    -4,
    /제안서? ?주[셔신]|주신 (?:협찬 )?(?:제안|견적)|제안[은도]? 감사(?:합니다만|하지만)|미디어 ?킷/,
    /\b(?:(?:your|the) pitch|media kit)\b/,
  ),
  siteOperation: createSignal(
    -4,
    /약관|서버|(?:시스템|정기) ?점검|개정|탈퇴|휴면|출금|비밀번호|인증 ?번호|만료|연동|다시 (?:로그인|연결)|회원 여러분|전체 회원|서비스 종료|사칭|^공지사항|^.{0,30}고객센터 (?:운영|휴무)|^.{0,20}자주 묻는/,
    /\b(?:domain|billing|renew(?:s|al))\b/,
  ),
  tax: createSignal(
    -3,
    /귀속|세액|명세|소득세 ?신고|원천징수 ?영수증|결산/,
    /\b(?:earnings|tax withheld)\b/,
  ),
  blogMaintenance: createSignal(
    -3,
    /스킨(?!케어)|카테고리 정리|목표|(?<![가-힣])해지|갱신|백업|애드포스트|방문자(?! ?(?:리뷰|후기))|상위 ?노출|이웃/,
  ),
  schoolOrJob: createSignal(
    -3,
    /논문|(?<![가-힣])과제|팀플|면접|이력서|자소서|채용|정규직|대타|인사팀|(?:코드|성과) ?리뷰/,
    /\b(?:(?:self|code|peer|performance)[ -]review|exam|manuscript|full-time)\b/,
  ),
  newsOrCharity: createSignal(
    -3,
    /후원|기부|헌혈|[했혔있었]다\./,
    /\b(?:fundrais\w+|donat\w+|chip in)\b/,
  ),
  purchase: createSignal(
    -3,
    /(?:주문|계약)하신|주문 ?(?:확인|일)|결제 ?(?:완료|일|예정|했)|잔금|계약금|적립금|반품|환불|납부|(?<![가-힣])회비|얼리버드|선정률/,
    /\b(?:your (?:order|card)|deposit|refund\w*|charged)\b/,
  ),
  shopReward: createSignal(-3, /(?:리뷰|후기|구매평|상품평).{0,20}적립금/),
  informalChat: createSignal(
    -3,
    /요즘|요[새샌]|다들 |다며|더라|내돈내산/,
    /\b(?:omg|lol|owe (?:you|me))\b/,
  ),
};
