/** @jest-environment node */
import {readOnlyDraft} from './support';

const OPENING = '[들녘화로] [오후 1:00] 체험단 블로그 마감은 5/19입니다';

async function readDeadlineAfter(messages) {
  const draft = await readOnlyDraft(`${OPENING}\n${messages}`);
  return draft.reviewDeadline;
}

test.each(
  Object.entries({
    'a corrected typo': '[들녘화로] [오후 1:01] 헉 오타예요 5/29까지요',
    'a date after an asterisk': '[들녘화로] [오후 1:01] *5/29',
    'a later statement': '[들녘화로] [오후 5:00] 5/29까지는 꼭 올려주세요',
    'an extension by a period':
      '[들녘화로] [오후 1:01] 마감을 열흘 연장해 드릴게요',
    'a granted extension':
      '[나] [오후 1:01] 5/29까지는 안 될까요?\n[들녘화로] [오후 1:02] 네 괜찮습니다',
  }),
)('moves the deadline after %s', async (_description, messages) => {
  expect(await readDeadlineAfter(messages)).toBe('2027-05-29');
});

test.each(
  Object.entries({
    'a refused extension':
      '[나] [오후 1:01] 5/29까지는 안 될까요?\n[들녘화로] [오후 1:02] 연장은 어렵습니다',
    'an unanswered request': '[나] [오후 1:01] 5/29까지는 안 될까요?',
    'an extension of the voucher':
      '[들녘화로] [오후 1:01] 이용권은 열흘 연장해 드립니다',
    'an offer to extend':
      '[들녘화로] [오후 1:01] 마감은 최대 열흘 연장해 드립니다',
    'a period for fixing typos in the post': '오타는 5/29까지 고치시면 됩니다',
    'a period for exchanging the product':
      '[들녘화로] [오후 1:01] 불량은 수령 후 14일 이내 새 제품으로 바꿔드립니다',
  }),
)('keeps the deadline after %s', async (_description, messages) => {
  expect(await readDeadlineAfter(messages)).toBe('2027-05-19');
});

test('leaves the deadline empty after a correction that has no readable date', async () => {
  expect(
    await readDeadlineAfter('[들녘화로] [오후 1:01] 헉 5월 아니고 6월이요'),
  ).toBeNull();
});

test('adds no extension to a deadline that already includes it', async () => {
  const draft = await readOnlyDraft(
    '들녘화로 체험단 마감을 일주일 연장해 드립니다.\n리뷰 마감: 5/26',
  );

  expect(draft.reviewDeadline).toBe('2027-05-26');
});
