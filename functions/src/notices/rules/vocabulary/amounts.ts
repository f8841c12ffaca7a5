import {joinPatterns} from '../textSpans';

export const AMOUNT_LABELS = {
  articleFee: joinPatterns(
    /원고[료비]|고료|게재[료비]|발행[료비]|작성[료비]|포스팅 ?비용?|사례[비금]|단가/,
    /\b(?:(?:writing |article |flat )?fee|honorarium)\b/,
  ),
  sponsorFee: joinPatterns(
    /(?:협찬|광고|제작|진행|활동|모델|출연|협업) ?(?:비용?|료|금)/,
    /\b(?:sponsor(?:ship)?|collab(?:oration)?|partnership|campaign) fee\b|\bsponsorship\b/,
  ),
  reimbursement: joinPatterns(
    /페이백|환급|캐시백|환불|구매 ?(?:비용?|대금|금액)/,
    /\b(?:reimburs\w+|refund\w*|pay you back)\b/,
  ),
  other: joinPatterns(
    /(?:교통|유류|주유|주차|거마|소품|재료|편집|활용|출장|택시|촬영|이동|숙박|의상) ?(?:지원)?비|(?<![가-힣])차비|기름값|식대|지원금(?!액)|활용료|보너스|인센티브/,
    /\b(?:(?:transport\w*|travel|fuel|taxi|cab|gas|fare|props?|usage)(?: fee)?|allowance|stipend|bonus)\b/,
  ),
  /** A fee whose type follows from the kind of campaign. */
  payment: joinPatterns(
    /비용|페이|보수|수고비|사례|건당|예산|리워드|(?<![가-힣] ?)금액/,
    /\b(?:compensation|rate|budget|pay(?:s|ing|ment)?|paid|offer|transfer|in it for you|you'll (?:receive|get)|we'll send)\b/,
  ),
  benefit: joinPatterns(
    /상당|어치|짜리|[가-힣]{2}권|정상?가|(?:소비자|판매|출고|제품)가|제공|혜택|지원 ?금액|제품|상품|코스|객실|세트|공짜|무료|증정|자유 ?이용|드시|기프티콘|카드/,
    /\b(?:worth|valued?|retails?|rrp|msrp|normally|usually|voucher|credit|gift card|provided|includes)\b/,
  ),
  unrelated: joinPatterns(
    /청구|부담|할인|추가 ?(?:비용|금액)|추가(?! ?지급)|초과|특가|예약금|보증금|계약금|위약금|잔금|회비|입장료|참가비|수강료|배송비|발송비|콜키지|적립|포인트|쿠폰|면제|빼 ?[드준주]|내셔|받습니다|이상|팔로워|조회수/,
    /\b(?:charged?|deposit|discount|off|sells?|costs?|followers|views|subscribers|(?:late|cancellation|entry|shipping|no-show|corkage|cleaning|booking) fee|(?:guests?|you) pays?)\b/,
  ),
};

export type AmountLabel = keyof typeof AMOUNT_LABELS;

export const FEE_LABEL_PATTERN = joinPatterns(
  AMOUNT_LABELS.articleFee,
  AMOUNT_LABELS.sponsorFee,
);

/** Text right after an amount that is handed to the reader. */
export const PAYING_VERB_PATTERN =
  /^(?:[은는을를도] | )?(?:(?:별도|따로|추가|함께|같이|얹어|현금으)로? )?(?:드[려리릴립]|지급|지원|입금|정산|송금|챙겨|보내)/;

/** A clause about money that the reader pays. */
export const READER_PAYS_PATTERN =
  /청구|부과|변상|배상|(?:본인|개인|직접|자) ?부담|부담하셔|내[셔시]|별도(?:입니다|예요|$)|발생|차감|\b(?:charged|waived|at your own)\b/i;

export const WITHHOLDING_PATTERN =
  /3\.3 ?(?:%|프로)|원천 ?(?:징수|세)|세전|\bwithh[oe]ld/i;

export const NO_WITHHOLDING_PATTERN =
  /(?:공제|원천 ?징수|3\.3 ?%)[은는]? ?(?:없|안 |미공제|하지 않)|\bno (?:tax )?withholding/i;

/** A clause that repeats a fee after tax. */
export const NET_AMOUNT_PATTERN =
  /실 ?(?:수령|지급|입금)|세후|(?:공제|징수) ?후 ?$|\bnet $/i;

/** Text right after an amount that is the value of goods, whatever precedes it. */
export const GOODS_SUFFIX_PATTERN =
  /^ ?(?:상당|어치|짜리|[가-힣]{0,4}권|value|retail|voucher|gift card)/i;

/** Text before an expense that has no entry in `AMOUNT_LABELS`: "대여비", "통행료". */
export const EXPENSE_NAME_PATTERN =
  /[가-힣](?:비|료|값)(?:[은는도로] | ?: ?| )$/;

/** Text after an amount that qualifies no noun. */
export const AMOUNT_END_PATTERN =
  /^(?:입니다|이에요|이요)?(?:[.,!]|$| \/ )|^ for the (?:post|reel|collab)/;

/** The word before a price: "세트(", "is". */
export const PRICE_INTRODUCTION_PATTERN = /\($|^(?:is|are|at|for)$/;

/** Matches " for parking" and not " for the post". */
export const EXPENSE_AFTER_PATTERN =
  /^ (?:for|towards?) (?!the |an? |one |two )/;

/** Text after the amount on which a negotiation ends: "14만원으로 승인 났어요". */
export const AGREED_AMOUNT_AFTER_PATTERN =
  /^(?:으?로|에) (?:최종 )?(?:[가갑갈]|맞[춰추췄]|승인|진행|확정|[하할])|^ it is\b/;
