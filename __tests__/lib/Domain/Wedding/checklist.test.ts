import {
  buildChecklist,
  listLinkedItems,
} from '../../../../lib/Domain/Wedding/checklist';
import {buildWeddingItem, NOW} from '../../../support/builders';

test('reports 0% for an empty category', () => {
  expect(buildChecklist([])[0]).toMatchObject({itemCount: 0, donePercent: 0});
});

test('stays below 100% while one item is open', () => {
  const items = Array.from({length: 300}, (_, index) =>
    buildWeddingItem({done: index > 0}),
  );

  expect(buildChecklist(items)[0].donePercent).toBe(99);
});

test('excludes a deleted item from the progress', () => {
  const items = [
    buildWeddingItem({done: true}),
    buildWeddingItem({deletedAt: NOW}),
  ];

  expect(buildChecklist(items)[0]).toMatchObject({
    itemCount: 1,
    donePercent: 100,
  });
});

test('sorts items by due date, then undated ones by creation', () => {
  const [venue] = buildChecklist([
    buildWeddingItem({id: 'newer', createdAt: NOW + 1}),
    buildWeddingItem({id: 'older'}),
    buildWeddingItem({id: 'june', dueAt: '2027-06-01'}),
    buildWeddingItem({id: 'may', dueAt: '2027-05-01', done: true}),
  ]);

  expect(venue.items.map(item => item.id)).toEqual([
    'may',
    'june',
    'older',
    'newer',
  ]);
});

test('lists the non-deleted items linked to one campaign', () => {
  const linkedItem = buildWeddingItem({campaignId: 'studio'});
  const items = [
    linkedItem,
    buildWeddingItem({campaignId: 'studio', deletedAt: NOW}),
    buildWeddingItem({campaignId: 'dress'}),
  ];

  expect(listLinkedItems(items, 'studio')).toEqual([linkedItem]);
});
