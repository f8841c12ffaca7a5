import fc from 'fast-check';
import {
  countDaysBetween,
  getMonthRange,
  getZonedDate,
  isLocalDateTime,
  shiftDate,
  shiftMonth,
  toTimestamp,
} from '../../../lib/Domain/dates';

test.each([
  ['Asia/Seoul', '2027-05-12'],
  ['UTC', '2027-05-11'],
  ['America/Los_Angeles', '2027-05-11'],
])('reads midnight in Seoul as the date in %s', (timezone, expected) => {
  expect(getZonedDate(Date.parse('2027-05-11T15:00:00Z'), timezone)).toBe(
    expected,
  );
});

test.each([
  ['2027-03-13', '2027-03-13T17:00:00Z'],
  ['2027-03-14', '2027-03-14T16:00:00Z'],
])(
  'keeps 09:00 on %s in Los Angeles across daylight saving',
  (date, expected) => {
    expect(toTimestamp(date, '09:00', 'America/Los_Angeles')).toBe(
      Date.parse(expected),
    );
  },
);

test.each([
  ['2027-12-28', 7, '2028-01-04'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-11-08', -2, '2027-11-06'],
])('shifts %s by %i days', (date, dayCount, expected) => {
  expect(shiftDate(date, dayCount)).toBe(expected);
});

test('counts the days that shiftDate added', () => {
  fc.assert(
    fc.property(fc.integer({min: -4000, max: 4000}), dayCount => {
      const end = shiftDate('2027-05-12', dayCount);
      expect(countDaysBetween('2027-05-12', end)).toBe(dayCount);
    }),
    {seed: 1},
  );
});

test('shifts a month across New Year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({
    start: '2028-02-01',
    end: '2028-02-29',
  });
});

test.each([
  '2027-02-30',
  '2027-5-1',
  '2027-05-12T24:00',
  '2027-05-12 10:00',
  '1999-12-31',
  '',
])('rejects %j as a date', value => {
  expect(isLocalDateTime(value)).toBe(false);
});
