import {screen} from '@testing-library/react-native';
import {buildCampaign, TODAY} from '../support/builders';
import {
  enterText,
  launchSignedInApp,
  openTab,
  pressControl,
} from '../support/renderApp';

let device;

function listTitles() {
  return screen
    .queryAllByText(/^(Hotpot|Suitcase|Spa)$/)
    .map(element => element.props.children);
}

beforeEach(async () => {
  device = await launchSignedInApp({
    campaigns: [
      buildCampaign({title: 'Hotpot', reviewDeadline: TODAY}),
      buildCampaign({
        title: 'Suitcase',
        kind: 'productSponsor',
        reviewDeadline: '2027-05-20',
      }),
      buildCampaign({title: 'Spa', visitAt: '2027-06-01'}),
    ],
  });
  await openTab('Calendar');
});

test('lists the items of the tapped day', async () => {
  await pressControl(/Thursday 20 May · 1 item/);

  expect(listTitles()).toEqual(['Suitcase']);
});

test('lists the whole month on request', async () => {
  await pressControl('Month', 'radio');

  expect(listTitles()).toEqual(['Hotpot', 'Suitcase']);
});

test('filters by type', async () => {
  await pressControl('Month', 'radio');
  await pressControl('Sponsorship', 'radio');

  expect(listTitles()).toEqual(['Suitcase']);
});

test('selects the first day of the next month', async () => {
  await pressControl('Next month');

  expect(listTitles()).toEqual(['Spa']);
});

test('jumps back to today', async () => {
  await pressControl('Next month');
  await pressControl('Today');

  expect(listTitles()).toEqual(['Hotpot']);
});

test('names a public holiday', async () => {
  await pressControl(/Wednesday 5 May/);

  expect(screen.getByText(/Public holiday \(어린이날\)/)).toBeOnTheScreen();
});

test('adds a schedule that is due on the selected day', async () => {
  await pressControl(/Friday 21 May/);
  await pressControl('Add a schedule');
  await enterText('Title', 'Granola');
  await pressControl('Save');

  expect(await device.readStoredRecords('campaign')).toContainEqual(
    expect.objectContaining({title: 'Granola', reviewDeadline: '2027-05-21'}),
  );
});
