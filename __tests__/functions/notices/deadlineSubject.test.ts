/** @jest-environment node */
import {readOnlyDraft} from './support';

const OTHER_LIMITS = [
  '설문 마감은 5/9입니다.',
  '주소가 필요해요. 5/6까지 부탁드립니다.',
  '통장 사본은 5/25까지 보내주세요.',
  '문구 입력 5/6까지',
  '게시물은 11/19까지 내리시면 안 됩니다.',
  '5/31까지 열리는 전시를 글에 소개해 주세요.',
  '5/10까지 올려주시면 선물을 드려요.',
  '블로그 계정은 5/6까지 연결해 주세요.',
  '콘텐츠 2차 활용은 12/31까지입니다.',
  'The survey is due May 9.',
  'Could you pick a colour by May 6?',
  'Leave the post up through Nov 19.',
];

test.each(OTHER_LIMITS)(
  'keeps a stated deadline before "%s"',
  async sentence => {
    const draft = await readOnlyDraft(
      `들녘화로 블로그 체험단 선정\n리뷰 마감: 5/19\n${sentence}`,
    );

    expect(draft.reviewDeadline).toBe('2027-05-19');
  },
);

test.each(OTHER_LIMITS)('reads no deadline from "%s"', async sentence => {
  const draft = await readOnlyDraft(`들녘화로 블로그 체험단 선정\n${sentence}`);

  expect(draft.reviewDeadline).toBeNull();
});

test.each([
  '5/19까지 부탁드려요',
  '기한은 설 연휴를 감안해 5/19로 잡았습니다',
  '등록 기한: 5/19',
  'Any time up to May 19 is fine.',
])('reads the deadline from "%s", which has no subject', async sentence => {
  const draft = await readOnlyDraft(`들녘화로 블로그 체험단 선정\n${sentence}`);

  expect(draft.reviewDeadline).toBe('2027-05-19');
});
