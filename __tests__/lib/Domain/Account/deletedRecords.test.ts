import {
  countRetentionDays,
  listDeletedRecords,
} from '../../../../lib/Domain/Account/deletedRecords';
import {DAY_MS} from '../../../../lib/Domain/dates';
import {buildCampaign, NOW} from '../../../support/builders';

test('lists only deleted records, most recently deleted first', () => {
  const records = listDeletedRecords('campaign', [
    buildCampaign({title: 'Older', deletedAt: NOW - 1}),
    buildCampaign({title: 'Not deleted'}),
    buildCampaign({title: 'Newer', deletedAt: NOW}),
  ]);

  expect(records.map(({title}) => title)).toEqual(['Newer', 'Older']);
});

test.each([
  [-365, 30],
  [0, 30],
  [1, 29],
  [29.9, 1],
  [30, 0],
  [365, 0],
])('%d days after deletedAt, %d days remain', (elapsedDays, expected) => {
  expect(countRetentionDays(NOW, NOW + elapsedDays * DAY_MS)).toBe(expected);
});
