import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildCampaign,
  buildWeddingItem,
  NOW,
  USER_ID,
} from '../support/builders';
import {
  advanceTimers,
  emitEvent,
  enterText,
  failStorageWrites,
  pickValue,
  pressControl,
} from '../support/renderApp';
import {openWedding} from '../support/openWedding';

const ITEM = buildWeddingItem({title: 'Tour'});

async function openNewItem(campaigns = []) {
  const device = await openWedding({campaigns});
  await pressControl('Add item to Dress');
  return device;
}

async function openItem(item = ITEM, campaigns = []) {
  const device = await openWedding({weddingItems: [item], campaigns});
  await pressControl(item.title);
  return device;
}

async function submitTitle(title) {
  await enterText('Title', title);
  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  await advanceTimers();
}

async function receiveRemoteEdit(device, fields) {
  await device.backend.syncServer.syncPush(USER_ID, {
    records: [
      {type: 'weddingItem', data: {...ITEM, ...fields, updatedAt: NOW + 1}},
    ],
  });
  await emitEvent(device.enterForeground);
  expect(await device.readStoredRecords('weddingItem')).toMatchObject([fields]);
}

test('saves every field of a new item', async () => {
  const campaign = buildCampaign({title: 'Atelier'});
  const device = await openNewItem([campaign]);

  await enterText('Title', ' Fitting ');
  await pressControl('Done', 'checkbox');
  await pickValue('Due date', '2027-06-01');
  await enterText('Budget', '150만');
  await enterText('Actual cost', '1,200,000');
  await pressControl(/^Linked campaign, /);
  await pressControl('Atelier');
  await enterText('Notes', 'Bring shoes');
  await pressControl('Save');

  expect(await device.readStoredRecords('weddingItem')).toMatchObject([
    {
      title: 'Fitting',
      category: 'dress',
      done: true,
      dueAt: '2027-06-01',
      budgetKrw: 1_500_000,
      actualCostKrw: 1_200_000,
      campaignId: campaign.id,
      notes: 'Bring shoes',
    },
  ]);
});

test('adds consecutive items to one category with the return key', async () => {
  const device = await openNewItem();
  await pressControl('Household', 'radio');

  await submitTitle('Fridge');
  await submitTitle('Sofa');

  expect(await device.readStoredRecords('weddingItem')).toMatchObject([
    {title: 'Fridge', category: 'household'},
    {title: 'Sofa', category: 'household'},
  ]);
});

test('clears the fields for the next item', async () => {
  await openNewItem();
  await enterText('Title', 'Fitting');
  await enterText('Budget', '5000');

  await pressControl('Save and add next');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Budget')).toHaveDisplayValue('');
});

test('closes without a confirmation after adding an item', async () => {
  await openNewItem();
  await submitTitle('Fitting');

  await pressControl('Close');

  expect(screen.getByRole('checkbox', {name: 'Fitting'})).toBeOnTheScreen();
});

test('adds one item when the return key is pressed twice', async () => {
  const device = await openNewItem();
  await enterText('Title', 'Fitting');

  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  await advanceTimers();

  expect(await device.readStoredRecords('weddingItem')).toHaveLength(1);
});

test.each([
  ['a blank title', 'Title', '  ', /is required/],
  ['a long title', 'Title', 'a'.repeat(121), /at most 120 characters/],
  ['a negative budget', 'Budget', '-1', /whole amount/],
  ['a fractional budget', 'Budget', '10.5', /whole amount/],
  ['an oversized cost', 'Actual cost', '10000000001', /at most 10 billion/],
])('rejects %s', async (_, label, text, expectedError) => {
  const device = await openNewItem();
  await enterText('Title', 'Fitting');

  await enterText(label, text);
  await pressControl('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(await device.readStoredRecords('weddingItem')).toEqual([]);
});

test.each(['Save', 'Save and add next'])(
  'keeps the typed text when "%s" fails',
  async controlName => {
    failStorageWrites(await openNewItem());
    await enterText('Title', 'Fitting');

    await pressControl(controlName);

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fitting');
  },
);

test('asks before leaving an edited form', async () => {
  await openItem();
  await enterText('Title', 'Second tour');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('keeps a field that another device changed while the form was open', async () => {
  const device = await openItem();
  await enterText('Title', 'Second tour');
  await receiveRemoteEdit(device, {done: true});

  await pressControl('Save');

  expect(await device.readStoredRecords('weddingItem')).toMatchObject([
    {title: 'Second tour', done: true},
  ]);
});

test('keeps an edit of an item that another device deleted while the form was open', async () => {
  const device = await openItem();
  await enterText('Notes', 'Ask about parking');
  await receiveRemoteEdit(device, {deletedAt: NOW});

  await pressControl('Save');

  expect(await device.readStoredRecords('weddingItem')).toMatchObject([
    {notes: 'Ask about parking', deletedAt: null},
  ]);
});

test('soft-deletes an item', async () => {
  const device = await openItem();

  await pressControl('Delete');

  expect(await device.readStoredRecords('weddingItem')).toMatchObject([
    {deletedAt: NOW},
  ]);
});

test('restores a deleted item with Undo', async () => {
  await openItem();
  await pressControl('Delete');

  await pressControl('Undo');

  expect(screen.getByRole('checkbox', {name: 'Tour'})).toBeOnTheScreen();
});

test('searches the non-deleted campaigns in the picker', async () => {
  await openNewItem([
    buildCampaign({title: 'Sunset Film'}),
    buildCampaign({title: 'Forest Film'}),
    buildCampaign({title: 'Old Sunset Film', deletedAt: NOW}),
  ]);
  await pressControl(/^Linked campaign, /);

  await enterText('Search campaigns', 'sunset');

  expect(screen.getByText(/Film/)).toHaveTextContent('Sunset Film');
});

test('removes the link to a campaign', async () => {
  const campaign = buildCampaign();
  const device = await openItem({...ITEM, campaignId: campaign.id}, [campaign]);

  await pressControl('Clear Linked campaign');
  await pressControl('Save');

  expect(await device.readStoredRecords('weddingItem')).toMatchObject([
    {campaignId: null},
  ]);
});
