import fc from 'fast-check';
import {buildDigestMessage} from '../../../lib/Helpers/digestMessage';
import {
  buildCampaign,
  buildPostedTarget,
  buildReviewTarget,
  buildWeddingItem,
  NOW,
  TODAY,
} from '../../support/builders';

function buildMessage(source, profile = {}) {
  return buildDigestMessage(
    {campaigns: [], weddingItems: [], weddingEnabled: true, ...source},
    {displayName: 'Mina', language: 'en', ...profile},
    TODAY,
  );
}

function buildDueCampaigns(count, overrides = {}) {
  return Array.from({length: count}, () =>
    buildCampaign({reviewDeadline: TODAY, ...overrides}),
  );
}

test("lists today's items before overdue items", () => {
  const campaigns = [
    buildCampaign({title: 'Serum', reviewDeadline: '2027-05-10'}),
    buildCampaign({title: 'Cafe', visitAt: `${TODAY}T18:30`}),
  ];

  expect(buildMessage({campaigns}).lines).toEqual([
    '[Today] Cafe · Visit · 6:30 PM',
    '[2d overdue] Serum · Review due',
  ]);
});

test("writes in the profile's language", () => {
  const campaigns = buildDueCampaigns(1, {
    reviewTargets: [buildReviewTarget()],
  });

  const {text} = buildMessage(
    {campaigns},
    {displayName: '민아', language: 'ko'},
  );

  expect(text).toContain(
    '[마감콕] 5월 12일 수요일 일정\n민아님, 오늘 챙길 일정이에요.\n\n[오늘] 황토가마 장어 · 블로그 마감\n\n',
  );
});

test.each([
  ['due tomorrow', {reviewDeadline: '2027-05-13'}],
  ['posted', {reviewTargets: [buildPostedTarget()]}],
  ['cancelled', {cancelledAt: NOW}],
  ['deleted', {deletedAt: NOW}],
])('returns null when the only campaign is %s', (_, overrides) => {
  expect(buildMessage({campaigns: buildDueCampaigns(1, overrides)})).toBeNull();
});

test('lists a wedding item only while the checklist is enabled', () => {
  const weddingItems = [buildWeddingItem({title: 'Tour', dueAt: TODAY})];

  expect(buildMessage({weddingItems}).lines).toEqual(['[Today] Tour · Venue']);
  expect(buildMessage({weddingItems, weddingEnabled: false})).toBeNull();
});

test('lists ten items without a remainder', () => {
  const {lines, text} = buildMessage({campaigns: buildDueCampaigns(10)});

  expect(lines).toHaveLength(10);
  expect(text).not.toContain('more');
});

test('counts the items after the tenth', () => {
  const {lines, text} = buildMessage({campaigns: buildDueCampaigns(13)});

  expect(lines).toHaveLength(10);
  expect(text).toContain(`${lines[9]}\nand 3 more\n`);
});

test('keeps a 120-character title whole when the message has room', () => {
  const title = '가'.repeat(120);

  expect(
    buildMessage({campaigns: buildDueCampaigns(2, {title})}).text,
  ).toContain(title);
});

test('fits ten 120-character titles in 1,000 characters', () => {
  const campaigns = buildDueCampaigns(10, {title: '가'.repeat(120)});

  const {lines, text} = buildMessage({campaigns});

  expect(text.length).toBeLessThanOrEqual(1000);
  expect(lines).toEqual(
    Array(10).fill(expect.stringMatching(/^\[Today\] 가{40,}… · Review due$/)),
  );
});

test('stays within 1,000 well-formed characters for the longest fields', () => {
  const emojiText = maxLength =>
    fc
      .nat(maxLength / 2)
      .map(count => '가'.repeat(count) + '💐'.repeat((maxLength - count) / 2));

  fc.assert(
    fc.property(
      fc.record({
        count: fc.integer({min: 1, max: 15}),
        displayName: emojiText(60),
        language: fc.constantFrom('ko', 'en'),
        otherName: emojiText(60),
        reviewDeadline: fc.constantFrom(TODAY, '2000-01-01'),
        title: emojiText(120),
      }),
      ({count, displayName, language, otherName, ...fields}) => {
        const reviewTargets = [
          buildReviewTarget({platform: 'other', otherName}),
        ];
        const campaigns = buildDueCampaigns(count, {...fields, reviewTargets});

        const {text} = buildMessage({campaigns}, {displayName, language});

        expect(text.length).toBeLessThanOrEqual(1000);
        expect(text.isWellFormed()).toBe(true);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test('keeps a title with line breaks on one line', () => {
  const campaigns = buildDueCampaigns(1, {
    title: 'One\r\nTwo\u2028Three\u0085Four',
  });

  expect(buildMessage({campaigns}).lines).toEqual([
    '[Today] One Two Three Four · Review due',
  ]);
});

test('treats template syntax in a title or a name as text', () => {
  const title = '#{name} {{date}} $t(digest.button) $&';

  const {text} = buildMessage(
    {campaigns: buildDueCampaigns(1, {title})},
    {displayName: title},
  );

  expect(text).toContain(`\n${title}, here is`);
  expect(text).toContain(`[Today] ${title} · Review due`);
});
