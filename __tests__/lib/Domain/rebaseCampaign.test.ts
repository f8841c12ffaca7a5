import {rebaseCampaign} from '../../../lib/Domain/rebaseCampaign';
import {buildCampaign, buildPayment} from '../../support/builders';

const base = buildCampaign({payments: [buildPayment()]});
const [payment] = base.payments;

function rebaseFields(editedFields, latestFields) {
  return rebaseCampaign({
    base,
    edited: {...base, ...editedFields},
    latest: {...base, ...latestFields},
  });
}

test('keeps a field that a sync changed during the edit', () => {
  expect(rebaseFields({title: 'Edited'}, {notes: 'Synced'})).toMatchObject({
    title: 'Edited',
    notes: 'Synced',
  });
});

test('keeps a settlement that a sync delivered while the amount was edited', () => {
  const {payments} = rebaseFields(
    {payments: [{...payment, amountKrw: 1}]},
    {payments: [{...payment, settled: true}]},
  );

  expect(payments).toMatchObject([{amountKrw: 1, settled: true}]);
});

test('keeps the children that both sides added', () => {
  const {payments} = rebaseFields(
    {payments: [payment, buildPayment()]},
    {payments: [payment, buildPayment()]},
  );

  expect(payments).toHaveLength(3);
});

test('removes a child that the edit removed', () => {
  expect(rebaseFields({payments: []}, {}).payments).toEqual([]);
});

test('does not restore a child that a sync removed', () => {
  expect(rebaseFields({title: 'Edited'}, {payments: []}).payments).toEqual([]);
});
