import {MAX_REMOVED_CHILD_COUNT} from '../../../../lib/Domain/limits';
import {reviseCampaign} from '../../../../lib/Domain/revisions';
import {mergeCampaigns} from '../../../../lib/Domain/Sync/mergeCampaigns';
import {
  buildCampaign,
  buildPayment,
  buildReviewTarget,
  NOW,
} from '../../../support/builders';

const EARLIER = NOW + 1000;
const LATER = NOW + 2000;

const target = buildReviewTarget();
const payment = buildPayment();
const base = buildCampaign({reviewTargets: [target], payments: [payment]});

const SETTLE_FEE = {payments: [{...payment, settled: true}]};
const POST_REVIEW = {
  reviewTargets: [{...target, postedUrl: 'https://example.com/review'}],
};

function editCampaign(fields, now, previous = base) {
  return reviseCampaign(previous, {...previous, ...fields}, now);
}

describe.each([
  ['server', (first, second) => mergeCampaigns(first, second)],
  ['client', (first, second) => mergeCampaigns(second, first)],
])('with the first copy on the %s', (_, merge) => {
  test('keeps the later edit of the own fields', () => {
    const merged = merge(
      editCampaign({title: 'Earlier'}, EARLIER),
      editCampaign({title: 'Later'}, LATER),
    );

    expect(merged.title).toBe('Later');
  });

  test('derives the status from the children of both copies', () => {
    const merged = merge(
      editCampaign(SETTLE_FEE, EARLIER),
      editCampaign(POST_REVIEW, LATER),
    );

    expect(merged.status).toBe('settled');
  });

  test('keeps an own-field edit beside a later child edit', () => {
    const merged = merge(
      editCampaign({title: 'Renamed'}, EARLIER),
      editCampaign(SETTLE_FEE, LATER),
    );

    expect(merged).toMatchObject({
      title: 'Renamed',
      payments: [{settled: true}],
    });
  });

  test('keeps the children that each copy added', () => {
    const merged = merge(
      editCampaign({payments: [payment, buildPayment()]}, EARLIER),
      editCampaign({payments: [payment, buildPayment()]}, LATER),
    );

    expect(merged.payments).toHaveLength(3);
  });

  test('removes a child whose removal is later than its edit', () => {
    const merged = merge(
      editCampaign(SETTLE_FEE, EARLIER),
      editCampaign({payments: []}, LATER),
    );

    expect(merged).toMatchObject({
      payments: [],
      removedChildren: [{id: payment.id}],
    });
  });

  test('keeps a child whose edit is later than its removal', () => {
    const merged = merge(
      editCampaign({payments: []}, EARLIER),
      editCampaign(SETTLE_FEE, LATER),
    );

    expect(merged).toMatchObject({
      payments: [{settled: true}],
      removedChildren: [],
    });
  });

  test('keeps a removed child that a device with a slow clock added again', () => {
    const removed = editCampaign({payments: []}, LATER);
    const addedAgain = editCampaign({payments: [payment]}, EARLIER, removed);

    expect(merge(removed, addedAgain).payments).toHaveLength(1);
  });

  test('restores a deleted campaign whose child was edited later', () => {
    const merged = merge(
      editCampaign({deletedAt: EARLIER}, EARLIER),
      editCampaign(SETTLE_FEE, LATER),
    );

    expect(merged.deletedAt).toBeNull();
  });

  test('keeps an earlier child edit inside the deleted campaign', () => {
    const merged = merge(
      editCampaign(SETTLE_FEE, EARLIER),
      editCampaign({deletedAt: LATER}, LATER),
    );

    expect(merged).toMatchObject({
      deletedAt: LATER,
      payments: [{settled: true}],
    });
  });

  test('keeps a deletion by a device with a slow clock that had the child edit', () => {
    const settled = editCampaign(SETTLE_FEE, LATER);
    const deleted = editCampaign({deletedAt: EARLIER}, EARLIER, settled);

    expect(merge(settled, deleted).deletedAt).toBe(EARLIER);
  });

  test('drops the oldest removal beyond the limit', () => {
    const removedChildren = Array.from(
      {length: MAX_REMOVED_CHILD_COUNT},
      (_value, index) => ({
        id: `removed-${index}`,
        deletedAt: index,
      }),
    );

    const merged = merge(
      {...base, removedChildren},
      editCampaign({payments: []}, LATER),
    );

    expect(merged.removedChildren).toEqual([
      ...removedChildren.slice(1),
      {id: payment.id, deletedAt: LATER},
    ]);
  });
});

test.each([
  ['two own-field edits', {title: 'Server'}, {title: 'Client'}],
  ['two child edits', SETTLE_FEE, {payments: [{...payment, amountKrw: 1}]}],
  ['an edit and a removal', SETTLE_FEE, {payments: []}],
  ['a removal and an edit', {payments: []}, SETTLE_FEE],
])('gives a tie between %s to the server', (_, serverFields, clientFields) => {
  const serverCopy = editCampaign(serverFields, LATER);

  expect(mergeCampaigns(serverCopy, editCampaign(clientFields, LATER))).toEqual(
    serverCopy,
  );
});

test('changes nothing when the same client copy is merged again', () => {
  const clientCopy = editCampaign({payments: [buildPayment()]}, LATER);
  const merged = mergeCampaigns(editCampaign(POST_REVIEW, EARLIER), clientCopy);

  expect(mergeCampaigns(merged, clientCopy)).toEqual(merged);
});

test('keeps an edited child at its index', () => {
  const otherPayment = buildPayment();
  const serverCopy = editCampaign({payments: [payment, otherPayment]}, EARLIER);
  const clientCopy = editCampaign(
    {payments: [...SETTLE_FEE.payments, otherPayment]},
    LATER,
    serverCopy,
  );

  expect(mergeCampaigns(serverCopy, clientCopy).payments).toEqual(
    clientCopy.payments,
  );
});
