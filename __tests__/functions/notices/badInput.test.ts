/** @jest-environment node */
import fc from 'fast-check';
import {analyseNotice} from '../../../functions/src/notices/analyseNotice';
import {ruleExtractor} from '../../../functions/src/notices/rules/ruleExtractor';
import {campaignSchema} from '../../../lib/Domain/campaign';
import {deriveReviewDeadline} from '../../../lib/Domain/campaignDates';
import {readCases} from '../../../scripts/evalNotices/evaluateCases';
import {
  buildCampaign,
  buildPayment,
  buildReviewTarget,
} from '../../support/builders';
import {readDrafts, TODAY} from './support';

const cases = readCases('__tests__/fixtures/notices/development.jsonl');

test.each([
  ['CRLF line endings', text => text.replace(/\r?\n/g, '\r\n')],
  ['decomposed Hangul', text => text.normalize('NFD')],
  [
    'full-width digits',
    text => text.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
  ],
  ['non-breaking spaces', text => text.replace(/ /g, '\u00a0')],
  ['zero-width characters', text => `\ufeff${text.replace(/ /g, ' \u200b')}`],
  ['emoji around lines', text => text.replace(/^.+$/gm, '👩🏻‍🍳 $& ❤️')],
  ['emoji between words', text => text.replace(/ /g, ' 🎉 ')],
  ['blank lines', text => text.replace(/\n/g, '\n \n\n')],
])('gives the same drafts for text with %s', async (_name, transformText) => {
  for (const {text, today} of cases) {
    expect(await readDrafts(transformText(text), today)).toEqual(
      await readDrafts(text, today),
    );
  }
});

test.each([
  ['empty text', ''],
  ['whitespace and emoji', ' \n🎉\t'],
  ['a bare link', 'https://blog.example.com/review/5/12?deadline=5.19'],
  ['a private note', '6/9 치과 오후 3시 반\n관리비 18만원 25일까지'],
  [
    'a rejection',
    '아쉽지만 들녘화로 체험단에 선정되지 않으셨어요. 5/10에 다시 신청해 주세요',
  ],
  ['an advertisement', '(광고) 블로그 체험단 특강 5/29 오후 2시'],
])('invents no campaign for %s', async (_name, text) => {
  expect(await analyseNotice(ruleExtractor, text, TODAY)).toEqual({drafts: []});
});

describe('a long list', () => {
  function analyseList(campaignCount) {
    const lines = Array.from(
      {length: campaignCount},
      (_, index) =>
        `${index + 1}. 들녘화로 ${index + 1}호점 체험단 블로그 5/19까지`,
    );
    return analyseNotice(ruleExtractor, lines.join('\n'), TODAY);
  }

  test('is complete with 10 campaigns', async () => {
    const response = await analyseList(10);

    expect(response.drafts).toHaveLength(10);
    expect(response.isTruncated).toBeUndefined();
  });

  test('is truncated to the first 10 of 11 campaigns', async () => {
    const response = await analyseList(11);

    expect(response.drafts.at(-1).title).toBe('들녘화로 10호점');
    expect(response.isTruncated).toBe(true);
  });
});

test('gives drafts that fit campaignSchema for any mixture of notice fragments', async () => {
  const fragments = cases.flatMap(({text}) => text.split(/\n|, /));
  const textArbitrary = fc
    .array(
      fc.tuple(
        fc.oneof(fc.constantFrom(...fragments), fc.string({unit: 'binary'})),
        fc.constantFrom('\n', ' ', ''),
      ),
      {maxLength: 30, size: 'max'},
    )
    .map(parts => parts.flat().join(''));
  const campaign = buildCampaign();

  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      for (const draft of await readDrafts(text)) {
        const fields = Object.fromEntries(
          Object.entries(draft).filter(([field]) => field in campaign),
        );
        const reviewTargets = draft.reviewTargets.map(
          ({platform, otherName, deadline}) =>
            buildReviewTarget({platform, otherName, deadline}),
        );
        const payments = draft.fees.map(({type, amountKrw, expectedAt}) =>
          buildPayment({type, amountKrw, expectedAt}),
        );

        expect(() =>
          campaignSchema.assert({
            ...campaign,
            ...fields,
            reviewTargets,
            payments,
          }),
        ).not.toThrow();
        expect(deriveReviewDeadline(draft)).toBe(draft.reviewDeadline);
      }
    }),
    {seed: 20270503, numRuns: 200},
  );
});
