import {findVisitConflict} from '../../../lib/Domain/visitConflicts';
import {buildCampaign, NOW} from '../../support/builders';

const dinner = buildCampaign({title: 'Dinner', visitAt: '2027-05-22T23:00'});

test.each(['2027-05-22T21:01', '2027-05-23T00:30'])(
  'finds the visit that overlaps %s',
  visitAt => {
    expect(findVisitConflict([dinner], visitAt, null)).toEqual({
      title: 'Dinner',
      time: '23:00',
    });
  },
);

test.each(['2027-05-22T21:00', '2027-05-21T23:00', '2027-05-22'])(
  'finds no conflict at %s',
  visitAt => {
    expect(findVisitConflict([dinner], visitAt, null)).toBeNull();
  },
);

test('ignores the campaign that is being edited', () => {
  expect(findVisitConflict([dinner], dinner.visitAt, dinner.id)).toBeNull();
});

test('ignores a cancelled campaign', () => {
  const cancelled = buildCampaign({visitAt: dinner.visitAt, cancelledAt: NOW});

  expect(findVisitConflict([cancelled], dinner.visitAt, null)).toBeNull();
});
