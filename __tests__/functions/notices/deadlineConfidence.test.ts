/** @jest-environment node */
import {readOnlyDraft} from './support';

async function readDeadline(...lines) {
  const draft = await readOnlyDraft(
    ['들녘화로 체험단 선정', ...lines].join('\n'),
  );
  return draft.reviewDeadline;
}

test.each(['현재 단계 3/4 리뷰 작성', 'Step 3/4: blog review'])(
  'reads no date from the counter in "%s"',
  async line => {
    expect(await readDeadline(line)).toBeNull();
  },
);

test('drops a bare number that is months away from the other dates', async () => {
  expect(await readDeadline('방문 5월 8일', '블로그 리뷰 1/2')).toBeNull();
});

test('prefers a labelled deadline to a bare number before a label', async () => {
  expect(await readDeadline('4/5 블로그 작성', '마감 5월 20일')).toBe(
    '2027-05-20',
  );
});

test('prefers an explicit review deadline to an earlier submission', async () => {
  expect(await readDeadline('등록 5/7까지', '리뷰 마감: 5/20')).toBe(
    '2027-05-20',
  );
});

test('prefers an offset to the deadline of another subject', async () => {
  expect(
    await readDeadline(
      '동의서 마감 5/9',
      '방문 5/8 2시',
      '방문 후 5일 이내 후기',
    ),
  ).toBe('2027-05-13');
});
