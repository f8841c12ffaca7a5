import {joinPatterns} from '../textSpans';
import type {Vocabulary} from '../textSpans';

/** A key other than `blog` and `instagram` is the `otherName` of a review target. */
export const PLATFORM_TERMS: Vocabulary<string> = {
  blog: /(?<!포|오마이)블로그|블로거|티스토리|(?<![가-힣])블(?:로|록)(?![가-힣])|\bblog\b/i,
  instagram:
    /인스타(?:그램)?|인별|릴스|(?<!스)피드(?!백)|(?<![가-힣])스토리(?!텔링)|\b(?:insta(?:gram)?|ig|reels?|feed post|your feed|carousel)\b/i,
  유튜브: /유튜브|유툽|쇼츠|숏츠/,
  YouTube: /\b(?:youtube|yt|shorts)\b/i,
  틱톡: /틱톡/,
  TikTok: /\btik ?toks?\b/i,
  스레드: /[스쓰]레드/,
  Threads: /\bthreads\b/i,
  '네이버 클립': /(?<![가-힣])(?:네이버 ?)?클립|\bnaver clip\b/i,
  '영수증 리뷰':
    /영수증 ?(?:리뷰|후기)|(?:플레이스|방문자) ?(?:리뷰|후기)|\breceipt review/i,
  '지도 리뷰': /카카오 ?맵|구글 ?(?:맵|지도|리뷰)|\bgoogle (?:maps|review)/i,
  구매평:
    /구매 ?(?:평|후기|리뷰)|상품평|(?:쿠팡|스토어|자사몰|쇼핑몰|올리브영|화해) ?(?:포토 ?)?(?:리뷰|후기)/,
  '카페 후기':
    /(?:맘|웨딩|네이버|다이렉트|결혼 ?준비) ?카페|카페 ?(?:후기|글|게시글)/,
  '온라인 서점': /(?:온라인|인터넷) ?서점/,
  오늘의집: /오늘의 ?집/,
  페이스북: /페이스북|페북/,
  Facebook: /\bfacebook\b/i,
  X: /트위터|\btwitter\b/i,
};

/** A clause that names a platform without asking for a post on it. */
export const UNREQUESTED_PLATFORM_PATTERN = joinPatterns(
  /안 ?(?:하|올리|쓰)셔도|지 않으셔도|필요 ?(?:없(?!이)|하지 않)|대체 ?불가|인정되지|(?:올리|오|하|쓰)지 ?마|선택 ?사항|필수 ?(?:아님|는 아)|가산점|있으시면/,
  /잘 ?보고|봤|보고 (?:연락|반해|디엠|DM|제안)|보다가|예뻐서|좋아서|인상 ?깊|팔로우|공식 ?(?:계정|인스타|블로그)/,
  /\b(?:do not|don't|no need|not required|optional|follow us|handle|(?:loved?|enjoyed|saw|found|came across) your)\b/,
);

export const REPLACED_PLATFORM_PATTERN =
  /^(?:[은는이가] ?| )?(?:말고|대신|아니|제외|빼고|보고 |X\b|DM|디엠)/;
