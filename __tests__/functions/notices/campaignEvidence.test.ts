/** @jest-environment node */
import {readDrafts, readOnlyDraft} from './support';

test.each(
  Object.entries({
    'a to-do list whose deadline and platform are separate items':
      '과제 마감 5/14\n블로그 스킨 바꾸기',
    'a mail with a platform in its footer':
      'Three books are due May 17.\nFind us on Instagram.',
    'a rejection in a status field':
      '솔바람 캠핑장 체험단\n리뷰 마감 5/20\n결과: 미선정',
    'an indirect rejection':
      '신청해 주셔서 감사합니다. 달빛초밥 체험단(리뷰 마감 5/20)은 이번에는 인연이 닿지 않았습니다.',
    'a rejection that lists several campaigns':
      '아래 체험단에 선정되지 않았습니다\n1. 달빛초밥 블로그 5/20까지\n2. 단비카페 인스타 5/22까지',
    'a waiting list': '하람 필라테스 체험단 예비 3번입니다. 리뷰 마감 5/25',
    'a cancelled sponsorship':
      'The Birch Soap sponsorship (blog due May 20) was cancelled.',
    'an approved review':
      '다온 족발 체험단 리뷰가 승인되었습니다. 리뷰 마감 5/5',
    'a tagged advertisement with a review period':
      '(광고) 햇살 선크림 체험단\n리뷰 기간 5/10~5/25',
    'a question about campaigns':
      '블로그 초보인데 체험단은 몇 명부터 붙나요? 5월 말까지 글 50개 쓰는 게 목표예요',
    'a declined pitch':
      '협찬 제안 주신 것 잘 읽었습니다. 5/20 게시 건은 예산이 끝나서 진행이 어렵습니다.',
    'a change to the terms of a site':
      '약관 개정 안내\n5월 20일부터 체험단 리뷰 유지 기간이 바뀝니다.',
    'a table of rejected applications':
      '캠페인\t리뷰 마감\t결과\n달빛초밥 체험단\t5/20\t미선정\n단비카페 체험단\t5/22\t미선정',
    'a prize draw':
      '5/31까지 인스타에 후기를 올려주시면 추첨을 통해 쿠폰을 드립니다',
  }),
)('returns no draft for %s', async (_description, text) => {
  expect(await readDrafts(text)).toEqual([]);
});

test.each(
  Object.entries({
    'a note whose deadline has no subject': '들녘화로\n블로그\n마감 5/20',
    'a notice with a conditional cancellation':
      '들녘화로 체험단\n리뷰 마감 5/20\n지각 시 선정 취소됨',
    'a note that names no kind and no platform': '들녘화로 후기 5/20까지',
    'a selection from the waiting list':
      '[추가 선정] 예비 2번이셨는데 자리가 났어요\n들녘화로 체험단 블로그 5/20까지',
    'a request below a rejection':
      '아쉽지만 1지망에는 선정되지 않았습니다.\n대신 솔솔 핸드크림을 협찬해 드리니 블로그 후기는 5/20까지 부탁드립니다.',
    'a payback campaign':
      '고소미 누룽지 결제 완료, 페이백 건\n쿠팡 후기 5/20까지',
    'an offer with small talk':
      '요즘 날이 덥네요. 솔솔 핸드크림 협찬 블로그 후기는 5/20까지 부탁드려요.',
    'an offer that expresses regret':
      '아쉽지만 이번엔 제품만 제공돼요. 솔솔 핸드크림 협찬, 인스타 마감 5/20',
    'a request that quotes a call to apply':
      "미래코딩 기자단입니다. '지금 신청하세요' 문구를 넣어서 블로그 5/20까지 올려주세요.",
  }),
)('keeps the deadline of %s', async (_description, text) => {
  const draft = await readOnlyDraft(text);

  expect(draft.reviewDeadline).toBe('2027-05-20');
});
