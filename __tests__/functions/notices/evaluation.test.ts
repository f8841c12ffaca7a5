/** @jest-environment node */
import {ruleExtractor} from '../../../functions/src/notices/rules/ruleExtractor';
import {
  evaluateCase,
  readCases,
} from '../../../scripts/evalNotices/evaluateCases';
import {scoreCase} from '../../../scripts/evalNotices/scoreCase';

test.each(['development', 'regression'])(
  'the rule extractor keeps its scores on %s.jsonl',
  async name => {
    const cases = readCases(`__tests__/fixtures/notices/${name}.jsonl`);
    const results = await Promise.all(
      cases.map(noticeCase => evaluateCase(ruleExtractor, noticeCase)),
    );
    const getRate = scoreName =>
      results.filter(({score}) => score[scoreName]).length / results.length;

    expect(getRate('deadline')).toBeGreaterThanOrEqual(0.99);
    expect(getRate('schedule')).toBeGreaterThanOrEqual(0.9);
    expect(getRate('title')).toBeGreaterThanOrEqual(0.9);
    expect(getRate('kind')).toBeGreaterThanOrEqual(0.9);
    expect(getRate('wrongDeadline')).toBeLessThanOrEqual(0.002);
  },
);

describe('scoreCase', () => {
  const schedule = {
    visitDate: null,
    visitTime: null,
    publishAt: null,
    reviewDeadline: '2027-05-19',
    platforms: ['blog'],
    fees: [],
  };
  const expected = [
    {...schedule, titleIncludes: '들녘', kinds: ['experience']},
  ];
  const draft = {...schedule, title: '들녘화로', kind: 'experience'};
  const perfectScore = {
    deadline: true,
    schedule: true,
    title: true,
    kind: true,
    wrongDeadline: false,
  };

  test.each([
    [{}, {}],
    [{reviewDeadline: null}, {deadline: false, schedule: false}],
    [
      {reviewDeadline: '2027-05-20'},
      {deadline: false, schedule: false, wrongDeadline: true},
    ],
    [{fees: [{amountKrw: 1000}]}, {schedule: false}],
    [{title: '들녘'.padEnd(41, '가')}, {title: false}],
    [{kind: 'visitSponsor'}, {kind: false}],
  ])('scores the difference %j as %j', (difference, scoreDifference) => {
    expect(scoreCase([{...draft, ...difference}], expected)).toEqual({
      ...perfectScore,
      ...scoreDifference,
    });
  });

  test('fails the deadline score for an extra draft', () => {
    expect(scoreCase([draft, draft], expected).deadline).toBe(false);
  });
});
