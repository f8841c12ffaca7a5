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
    'a period for fixing typos in the post': '오타는 5/29까지 고치시면 됩니다',
    'a period for exchanging the product':
      '[들녘화로] [오후 1:01] 불량은 수령 후 14일 이내 새 제품으로 바꿔드립니다',
  }),
)('keeps the deadline after %s', async (_description, messages) => {
  expect(await readDeadlineAfter(messages)).toBe('2027-05-19');
});
