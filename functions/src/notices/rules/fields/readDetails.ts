import type {StatedCampaign} from '../../noticeExtractor';
import type {ParsedSentence} from '../mentions/findMentions';
import {SITE_NAME_PATTERN} from '../vocabulary/campaigns';
import {PHONE_PATTERN, URL_PATTERN} from '../vocabulary/layout';

type Details = Pick<
  StatedCampaign,
  'siteName' | 'sourceUrl' | 'address' | 'contactPhone' | 'keywords'
>;

const STREET_ADDRESS_PATTERN =
  /(?<![가-힣])(?:(?:서울|경기|인천|부산|대구|대전|광주|울산|세종|강원|충[북남청]|전[북남라]|경[북남상]|제주)[가-힣]{0,5} )?(?:[가-힣]{1,5}[시군구] ){1,2}(?:[가-힣]{1,5}[읍면] )?[가-힣\d]{1,10}[로길동] ?(?:\d{1,4}번?길 )?\d{1,4}(?:-\d{1,4})?(?:,? (?:지하 ?|B)?\d{1,4}[층호]){0,2}/;
const LABELLED_ADDRESS_PATTERN =
  /(?<=^(?:(?:방문 |매장 )?(?:주소|위치)|장소|address|location) ?[:|▸\t] ?)\S.*/im;
const KEYWORD_LABEL_PATTERN =
  /^(?:(?:필수|검색|제목|메인|서브|본문) ?)?(?:키워드|keywords?)(?: 정보)?(?: ?[:|▸\t] ?|$)/i;
const HASHTAG_PATTERN = /(?<!\S)#(?!\d+\b(?![가-힣]))[\p{L}\d_]+/gu;
const DISCLOSURE_TAG_PATTERN =
  /^(?:협찬|광고|유료광고|제품제공|ad|sponsored|gifted)$/i;

function readListedKeywords({text, heading}: ParsedSentence): string[] {
  if (
    !KEYWORD_LABEL_PATTERN.test(text) &&
    !KEYWORD_LABEL_PATTERN.test(heading)
  ) {
    return [];
  }
  // "복사" is the copy button beside the list on a campaign page.
  return text
    .replace(KEYWORD_LABEL_PATTERN, '')
    .replace(/복사$|\(.*/, '')
    .split(/[,/|·#]/);
}

function readKeywords(sentence: ParsedSentence): string[] {
  const hashtags = sentence.text.match(HASHTAG_PATTERN) ?? [];
  return [...readListedKeywords(sentence), ...hashtags]
    .map(keyword => keyword.replace(/[#'"]/g, '').trim())
    .filter(keyword => keyword !== '' && !DISCLOSURE_TAG_PATTERN.test(keyword));
}

export function readDetails(sentences: ParsedSentence[]): Details {
  const text = sentences.map(sentence => sentence.text).join('\n');
  // "강남맛집" is a site and also a common keyword.
  const siteSentence = sentences.find(
    sentence =>
      SITE_NAME_PATTERN.test(sentence.text) &&
      readKeywords(sentence).length === 0,
  );
  return {
    siteName: siteSentence?.text.match(SITE_NAME_PATTERN)?.[0] ?? null,
    sourceUrl: text.match(URL_PATTERN)?.[0] ?? null,
    address:
      (text.match(LABELLED_ADDRESS_PATTERN) ??
        text.match(STREET_ADDRESS_PATTERN))?.[0] ?? null,
    contactPhone: text.match(PHONE_PATTERN)?.[0] ?? null,
    keywords: sentences.flatMap(readKeywords),
  };
}
