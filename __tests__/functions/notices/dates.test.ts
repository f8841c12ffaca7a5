/** @jest-environment node */
import {readOnlyDraft} from './support';

function readSchedule(text, today) {
  return readOnlyDraft(`들녘화로 체험단\n${text}`, today);
}

describe('written forms', () => {
  test.each([
    ['5/19', '2027-05-19'],
    ['5.19(수)', '2027-05-19'],
    ['5월19일', '2027-05-19'],
    ['27.05.19', '2027-05-19'],
    ['2027. 5. 19.', '2027-05-19'],
    ['May 19th', '2027-05-19'],
    ['19일', '2027-05-19'],
    ['05.04 ~ 05.19', '2027-05-19'],
    ['5/4~19', '2027-05-19'],
    ['내일', '2027-05-04'],
    ['다음주 금요일', '2027-05-14'],
    ['이달 말', '2027-05-31'],
    ['6월 말', '2027-06-30'],
  ])('reads the deadline %s as %s', async (phrase, expected) => {
    const draft = await readSchedule(`리뷰 마감: ${phrase}`);

    expect(draft.reviewDeadline).toBe(expected);
  });

  test.each([
    ['저녁6시반', '18:30'],
    ['오전 열한시', '11:00'],
    ['낮 11시', '11:00'],
    ['7시', '19:00'],
    ['08:30', '08:30'],
    ['PM 4:00', '16:00'],
    ['at 6:30 pm', '18:30'],
    ['noon', '12:00'],
  ])('reads the visit time %s as %s', async (phrase, expected) => {
    const draft = await readSchedule(`방문 5/12 ${phrase}`);

    expect(draft.visitAt).toBe(`2027-05-12T${expected}`);
  });

  test.each(['2/30', '2월 30일', 'Feb 30', '13월 5일', '13/45', '2027-02-29'])(
    'gives no date for %s',
    async phrase => {
      const draft = await readSchedule(`리뷰 마감: ${phrase}`);

      expect(draft.reviewDeadline).toBeNull();
    },
  );
});

describe('a missing year', () => {
  test('is this year for today', async () => {
    const draft = await readSchedule('리뷰 5/3까지');

    expect(draft.reviewDeadline).toBe('2027-05-03');
  });

  test('is decided by a written weekday', async () => {
    const draft = await readSchedule('리뷰 4/30(금)까지');

    expect(draft.reviewDeadline).toBe('2027-04-30');
  });

  test('spans New Year in a range that has started', async () => {
    const draft = await readSchedule('체험기간 12/28~1/5', '2027-12-30');

    expect(draft).toMatchObject({
      visitWindowStart: '2027-12-28',
      visitWindowEnd: '2028-01-05',
    });
  });

  test('keeps a past visit before its deadline', async () => {
    const draft = await readSchedule('방문 5/12, 마감 5/19', '2027-05-13');

    expect(draft).toMatchObject({
      visitAt: '2027-05-12',
      reviewDeadline: '2027-05-19',
      previousYearValues: null,
    });
  });

  test('keeps a past platform deadline in the year of the next one', async () => {
    const draft = await readSchedule('인스타 5/1까지, 블로그 5/9까지');

    expect(draft.reviewTargets[0].deadline).toBe('2027-05-01');
    expect(draft.reviewDeadline).toBe('2027-05-09');
  });

  test('offers the previous year for a date 301 days ahead', async () => {
    const draft = await readSchedule('리뷰 2/28까지');

    expect(draft.reviewDeadline).toBe('2028-02-28');
    expect(draft.previousYearValues.reviewDeadline).toBe('2027-02-28');
  });

  test('offers no other year for a date 300 days ahead', async () => {
    const draft = await readSchedule('리뷰 2/27까지');

    expect(draft.previousYearValues).toBeNull();
  });
});

test('offers no other year for a written year', async () => {
  const draft = await readSchedule('리뷰 2028.04.30까지');

  expect(draft).toMatchObject({
    reviewDeadline: '2028-04-30',
    previousYearValues: null,
  });
});

describe('a relative deadline', () => {
  test.each([
    ['방문 후 7일 이내', 7],
    ['다녀가시고 열흘 안에', 10],
    ['방문일 D+5', 5],
    ['within two weeks of your visit', 14],
  ])('counts "%s" from the visit', async (phrase, dayCount) => {
    const draft = await readSchedule(`방문 5/10\n블로그 ${phrase}`);

    expect(draft).toMatchObject({
      deadlineOffsetDays: dayCount,
      reviewDeadline: `2027-05-${10 + dayCount}`,
    });
  });

  test('counts from the day of receipt', async () => {
    const draft = await readSchedule('어제 배송 완료\n수령 후 2주 안에 블로그');

    expect(draft).toMatchObject({
      receivedAt: '2027-05-02',
      reviewDeadline: '2027-05-16',
    });
  });

  test('keeps only the offset while there is no base date', async () => {
    const draft = await readSchedule(
      '체험기간 5/4~5/17\n블로그는 방문 후 5일 이내',
    );

    expect(draft).toMatchObject({
      visitAt: null,
      deadlineOffsetDays: 5,
      reviewDeadline: null,
    });
  });

  test('does not count a receipt offset from the visit', async () => {
    const draft = await readSchedule(
      '촬영 5/10\n블로그는 보정본 수령 후 7일 이내',
    );

    expect(draft).toMatchObject({
      deadlineOffsetDays: null,
      reviewDeadline: null,
    });
  });

  test('counts a relative day from the timestamp of a chat message', async () => {
    const draft = await readOnlyDraft(
      '2027년 5월 1일 오후 5:02, 온기담 : 협찬 블로그 리뷰는 모레까지입니다',
    );

    expect(draft.reviewDeadline).toBe('2027-05-03');
  });
});

test.each([
  '신청기간 5/1~5/9',
  '리뷰어 발표 5/10',
  '캠페인 결과발표 5/30',
  '신청 마감 5/9',
  '체험기간 5/11~5/25',
  '게시물은 12/31까지 유지해 주세요',
  '선정 후 3일 이내 예약해 주세요',
])('takes no deadline from "%s"', async phrase => {
  const draft = await readSchedule(phrase);

  expect(draft).toMatchObject({
    reviewDeadline: null,
    deadlineOffsetDays: null,
    visitAt: null,
  });
});

test('drops a deadline that precedes the visit', async () => {
  const draft = await readSchedule('방문 5/20\n리뷰 마감 5/19');

  expect(draft).toMatchObject({visitAt: '2027-05-20', reviewDeadline: null});
});

test.each([
  '마감 5/19 → 5/26',
  '마감은 5/19가 아니라 5/26입니다',
  '리뷰 마감이 5월 19일에서 5월 26일로 변경되었습니다',
  '5/26까지 주세요\n> 리뷰 마감: 5/19',
])('takes the corrected deadline from %j', async phrase => {
  const draft = await readSchedule(phrase);

  expect(draft.reviewDeadline).toBe('2027-05-26');
});

test('counts from a chat timestamp with a two-digit year', async () => {
  const draft = await readOnlyDraft(
    '[5/2/27, 6:02 PM] Saffron Kite: Your sponsored blog post is due the day after tomorrow',
  );

  expect(draft.reviewDeadline).toBe('2027-05-04');
});

test('keeps the deadline when a mission mentions a later date', async () => {
  const draft = await readOnlyDraft(
    '들녘화로 체험단\n리뷰 마감 5/19\n6월 6일 예약을 받는다는 내용 한 줄',
  );

  expect(draft).toMatchObject({visitAt: null, reviewDeadline: '2027-05-19'});
});

test('takes no deadline from a clause about something else', async () => {
  const draft = await readOnlyDraft(
    '숲내음 캠핑장 체험단에 선정되셨습니다. 5월 말까지 주말 객실이 만실이에요.',
  );

  expect(draft.reviewDeadline).toBeNull();
});

test('keeps a past visit in this year while the deadline that counts from it is open', async () => {
  const draft = await readOnlyDraft(
    '들녘화로 체험단 5/1 방문, 블로그 방문 후 7일 이내',
  );

  expect(draft).toMatchObject({
    visitAt: '2027-05-01',
    reviewDeadline: '2027-05-08',
  });
});

test('resolves a receipt day without a month to the nearest occurrence', async () => {
  const draft = await readOnlyDraft(
    '솔솔 핸드크림 협찬 1일에 수령, 블로그 수령 후 7일 이내',
  );

  expect(draft.receivedAt).toBe('2027-05-01');
});

test('reads no visit from a choice of time slots', async () => {
  const draft = await readOnlyDraft(
    '들녘화로 블로그 체험단 선정! 5/8 2시, 5/10 5시 중 언제가 편하세요?',
  );

  expect(draft.visitAt).toBeNull();
});
