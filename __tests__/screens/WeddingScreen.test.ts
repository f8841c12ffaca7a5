import {screen} from '@testing-library/react-native';
import {buildCampaign, buildWeddingItem, NOW, TODAY} from '../support/builders';
import {
  failStorageWrites,
  launchSignedInApp,
  pickValue,
  pressControl,
} from '../support/renderApp';
import {getLabelledValue} from '../support/labelledValue';
import {openWedding} from '../support/openWedding';

function buildLinkedRecords(campaignFields = {}) {
  const campaign = buildCampaign({title: 'Sunset Film', ...campaignFields});
  return {
    campaigns: [campaign],
    weddingItems: [
      buildWeddingItem({title: 'Photo shoot', campaignId: campaign.id}),
    ],
  };
}

test('acceptance 11: ticking 2 of 4 venue items shows 50%', async () => {
  await openWedding({
    weddingItems: ['Tour', 'Quote', 'Deposit', 'Tasting'].map(title =>
      buildWeddingItem({title, category: 'venue'}),
    ),
  });

  await pressControl('Tour', 'checkbox');
  await pressControl('Quote', 'checkbox');

  expect(screen.getByText('2 / 4 · 50%')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', {name: 'Venue progress'}),
  ).toHaveAccessibilityValue({now: 50});
});

test('starts with six empty categories and a custom one', async () => {
  await openWedding();

  expect(screen.getAllByText('No items')).toHaveLength(7);
});

test('leaves an item unticked when the save fails', async () => {
  const device = await openWedding({
    weddingItems: [buildWeddingItem({title: 'Tour'})],
  });
  failStorageWrites(device);

  await pressControl('Tour', 'checkbox');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: 'Tour'})).not.toBeChecked();
});

test('hides the items of a collapsed category', async () => {
  await openWedding({weddingItems: [buildWeddingItem({title: 'Tour'})]});

  await pressControl('Venue');

  expect(screen.queryByText('Tour')).toBeNull();
});

test('counts down to a newly set wedding date', async () => {
  await openWedding();

  await pickValue('Wedding date', '2027-10-16');

  expect(screen.getByText('D-157')).toBeOnTheScreen();
});

test('clears the wedding date', async () => {
  const device = await openWedding({profile: {weddingDate: '2027-10-16'}});

  await pressControl('Clear Wedding date');

  expect(await device.readStoredRecords('profile')).toMatchObject([
    {weddingDate: null},
  ]);
});

test('shows spending against the budget', async () => {
  await openWedding({
    weddingItems: [
      buildWeddingItem({budgetKrw: 100_000, actualCostKrw: 120_000}),
    ],
  });

  expect(getLabelledValue('Spent / budget')).toHaveTextContent(
    /₩120,000 \/ ₩100,000.*₩20,000 over budget/,
  );
});

test('shows the value of a linked campaign as saved', async () => {
  await openWedding(buildLinkedRecords({benefitValueKrw: 450_000}));

  expect(getLabelledValue('Saved by campaigns')).toHaveTextContent(/₩450,000/);
});

test('opens the linked campaign, which lists the item', async () => {
  await openWedding(buildLinkedRecords());

  await pressControl('Open campaign Sunset Film');

  expect(screen.getByText('Linked wedding items')).toBeOnTheScreen();
  expect(screen.getByText('Photo shoot')).toBeOnTheScreen();
});

test("hides a campaign's wedding items while the checklist is off", async () => {
  await launchSignedInApp(
    buildLinkedRecords({reviewDeadline: TODAY, notes: 'Bring a veil'}),
  );

  await pressControl('Sunset Film');

  expect(screen.getByText('Bring a veil')).toBeOnTheScreen();
  expect(screen.queryByText('Photo shoot')).toBeNull();
});

test('keeps an item whose campaign is deleted, without the link', async () => {
  await openWedding(buildLinkedRecords({deletedAt: NOW}));

  expect(screen.getByText('Photo shoot')).toBeOnTheScreen();
  expect(screen.queryByText('Sunset Film')).toBeNull();
});
