import {screen} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS} from '../../lib/Domain/dates';
import {
  buildCampaign,
  buildPayment,
  buildPostedTarget,
  buildWeddingItem,
  TODAY,
} from '../support/builders';
import {
  advanceTimers,
  emitEvent,
  launchSignedInApp,
  pickValue,
  pressControl,
} from '../support/renderApp';

function getRow(title) {
  return screen.getByRole('button', {name: title});
}

test('acceptance 1: shows the empty state and no records for a new account', async () => {
  const device = await launchSignedInApp();

  expect(screen.getByText('Add your first campaign')).toBeOnTheScreen();
  expect(await device.readStoredRecords('campaign')).toEqual([]);
});

test('counts the items due today and the overdue ones', async () => {
  await launchSignedInApp({
    campaigns: [
      buildCampaign({reviewDeadline: TODAY}),
      buildCampaign({visitAt: `${TODAY}T18:30`}),
      buildCampaign({reviewDeadline: '2027-05-10'}),
    ],
  });

  expect(screen.getByText('2 today · 1 overdue')).toBeOnTheScreen();
});

test('groups the items due today by type', async () => {
  await launchSignedInApp({
    campaigns: [
      buildCampaign({
        title: 'Suitcase',
        kind: 'productSponsor',
        reviewDeadline: TODAY,
      }),
      buildCampaign({title: 'Eel grill', reviewDeadline: TODAY}),
    ],
  });

  const texts = screen
    .getAllByText(/^(Campaign|Sponsorship|Suitcase|Eel grill)$/)
    .map(element => element.props.children);
  expect(texts).toEqual(['Campaign', 'Eel grill', 'Sponsorship', 'Suitcase']);
});

test('shows how many days an item is overdue', async () => {
  await launchSignedInApp({
    campaigns: [buildCampaign({title: 'Hotpot', reviewDeadline: '2027-05-10'})],
  });

  expect(getRow('Hotpot')).toHaveTextContent(/D\+2/);
});

test('keeps an item finished today, marked as done', async () => {
  await launchSignedInApp({
    campaigns: [
      buildCampaign({
        title: 'Hotpot',
        reviewDeadline: TODAY,
        reviewTargets: [buildPostedTarget()],
      }),
    ],
  });

  expect(getRow('Hotpot')).toHaveTextContent(/Done/);
});

test('shows a due wedding item for an account with no campaign', async () => {
  await launchSignedInApp({
    profile: {weddingEnabled: true},
    weddingItems: [buildWeddingItem({title: 'Dress tour', dueAt: TODAY})],
  });

  expect(getRow('Dress tour')).toBeOnTheScreen();
});

test('lists an open campaign that has no deadline', async () => {
  await launchSignedInApp({
    campaigns: [buildCampaign({kind: 'productSponsor', deadlineOffsetDays: 7})],
  });

  expect(screen.getByText('No deadline yet')).toBeOnTheScreen();
});

test('shows the new day when the app resumes next morning', async () => {
  const device = await launchSignedInApp();

  device.now += DAY_MS;
  await emitEvent(device.enterForeground);

  expect(screen.getByText('Thursday 13 May')).toBeOnTheScreen();
});

test('shows the new day at midnight while the app stays open', async () => {
  const device = await launchSignedInApp();

  device.now += 17 * HOUR_MS;
  await advanceTimers(17 * HOUR_MS);

  expect(screen.getByText('Thursday 13 May')).toBeOnTheScreen();
});

test("uses the profile's timezone instead of the device's", async () => {
  await launchSignedInApp({profile: {timezone: 'America/Los_Angeles'}});

  expect(screen.getByText('Tuesday 11 May')).toBeOnTheScreen();
});

test('books a visit from the list and derives its deadline', async () => {
  const device = await launchSignedInApp({
    campaigns: [
      buildCampaign({
        title: 'Hotpot',
        visitWindowEnd: '2027-05-30',
        deadlineOffsetDays: 7,
      }),
    ],
  });

  await pressControl('Hotpot Set date');
  await pickValue('Visit date', '2027-05-20');
  await pickValue('Visit time', '18:30');
  await pressControl('Save');

  expect(await device.readStoredRecords('campaign')).toMatchObject([
    {
      status: 'scheduled',
      visitAt: '2027-05-20T18:30',
      reviewDeadline: '2027-05-27',
    },
  ]);
});

test('refuses to book a visit after the review deadline', async () => {
  await launchSignedInApp({
    campaigns: [
      buildCampaign({
        title: 'Spa',
        kind: 'visitSponsor',
        reviewDeadline: '2027-05-25',
      }),
    ],
  });

  await pressControl('Spa Set date');
  await pickValue('Visit date', '2027-05-26');
  await pressControl('Save');

  expect(screen.getByText(/after the review deadline/)).toBeOnTheScreen();
});

test('settles a late payment in one tap', async () => {
  const device = await launchSignedInApp({
    campaigns: [
      buildCampaign({
        title: 'Granola',
        reviewTargets: [buildPostedTarget()],
        payments: [buildPayment({expectedAt: '2027-05-07'})],
      }),
    ],
  });

  await pressControl('Mark Granola as settled', 'checkbox');

  expect(await device.readStoredRecords('campaign')).toMatchObject([
    {status: 'settled', payments: [{settled: true, settledAt: TODAY}]},
  ]);
});
