import {
  getPresetRange,
  isRangeValid,
} from '../../../../lib/Domain/Export/exportRequest';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-05-12', '2027-01-01', '2027-12-31'],
  ['lastYear', '2027-05-12', '2026-01-01', '2026-12-31'],
])('resolves %s on %s as %s to %s', (preset, today, start, end) => {
  expect(getPresetRange(preset, today)).toEqual({start, end});
});

test('accepts a range of one day', () => {
  expect(isRangeValid({start: '2027-05-12', end: '2027-05-12'})).toBe(true);
});
