import {DAY_MS, HOUR_MS, shiftDate} from '../../lib/Domain/dates';
import {
  buildCampaign,
  buildPostedTarget,
  NOW,
  TODAY,
  USER_ID,
} from '../support/builders';
import {
  emitEvent,
  enterText,
  launchSignedInApp,
  pickValue,
  pressControl,
} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

function getReminderTime(date) {
  return Date.parse(`${date}T09:00:00+09:00`);
}

function listFireTimes(device) {
  return device.reminders.map(reminder => reminder.fireAt);
}

function launchWithDeadlines(
  deadlines,
  reminderLeadDays,
  device = createTestDevice(),
) {
  const campaigns = deadlines.map(reviewDeadline =>
    buildCampaign({reviewDeadline}),
  );
  return launchSignedInApp({campaigns, profile: {reminderLeadDays}}, device);
}

test.each([
  [0, '2027-05-20'],
  [3, '2027-05-17'],
])(
  'fires at 09:00, %i days before the deadline',
  async (leadDays, expectedDate) => {
    const device = await launchWithDeadlines(['2027-05-20'], leadDays);

    expect(listFireTimes(device)).toEqual([getReminderTime(expectedDate)]);
  },
);

test('covers the deadlines of one day with one notification', async () => {
  const device = await launchWithDeadlines(['2027-05-20', '2027-05-20'], 1);

  expect(device.reminders).toMatchObject([
    {title: '2 deadlines are coming up', url: 'magamkok://home'},
  ]);
});

test('uses the next 09:00 for a deadline entered after its reminder time', async () => {
  const device = Object.assign(createTestDevice(), {now: NOW + 3 * HOUR_MS});
  await launchWithDeadlines(['2027-05-14'], 3, device);

  expect(listFireTimes(device)).toEqual([getReminderTime('2027-05-13')]);
});

test('schedules no reminder after the deadline', async () => {
  const device = Object.assign(createTestDevice(), {now: NOW + 3 * HOUR_MS});
  await launchWithDeadlines([TODAY], 1, device);

  expect(device.reminders).toEqual([]);
});

test('does not repeat a reminder that has fired', async () => {
  const device = await launchWithDeadlines(['2027-05-15'], 3);

  device.now += 3 * HOUR_MS;
  await emitEvent(device.enterForeground);

  expect(device.reminders).toEqual([]);
});

describe('with 200 future deadlines', () => {
  const deadlines = Array.from({length: 200}, (_, index) =>
    shiftDate(TODAY, index),
  );

  test('schedules the nearest 50', async () => {
    const device = await launchWithDeadlines(deadlines, 0);

    expect(listFireTimes(device)).toEqual(
      deadlines.slice(0, 50).map(getReminderTime),
    );
  });

  test('schedules the later ones as time passes', async () => {
    const device = await launchWithDeadlines(deadlines, 0);

    device.now += 40 * DAY_MS;
    await emitEvent(device.enterForeground);

    expect(listFireTimes(device)).toEqual(
      deadlines.slice(40, 90).map(getReminderTime),
    );
  });
});

test.each([
  ['posted', {reviewTargets: [buildPostedTarget()]}, []],
  ['cancelled', {cancelledAt: NOW}, []],
  ['deleted', {deletedAt: NOW}, []],
  ['moved', {reviewDeadline: '2027-05-25'}, ['2027-05-25']],
])(
  'follows a campaign that another device %s',
  async (_name, changes, expectedDates) => {
    const device = await launchWithDeadlines(['2027-05-20'], 0);
    const [campaign] = await device.readStoredRecords('campaign');
    const data = buildCampaign({...campaign, ...changes, updatedAt: NOW + 1});

    await device.backend.syncServer.syncPush(USER_ID, {
      records: [{type: 'campaign', data}],
    });
    await emitEvent(device.enterForeground);

    expect(listFireTimes(device)).toEqual(expectedDates.map(getReminderTime));
  },
);

test('follows a campaign that this device cancelled', async () => {
  const device = await launchWithDeadlines(['2027-05-15'], 0);

  await pressControl('황토가마 장어');
  await pressControl('Cancel campaign');

  expect(device.reminders).toEqual([]);
});

describe('permission', () => {
  function createDevice(notificationPermission) {
    return Object.assign(createTestDevice(), {notificationPermission});
  }

  test('is not requested before there is a deadline', async () => {
    const device = await launchWithDeadlines(
      [],
      1,
      createDevice('undetermined'),
    );

    expect(device.notificationPermission).toBe('undetermined');
  });

  test('is requested when the first deadline is saved', async () => {
    const device = await launchWithDeadlines(
      [],
      1,
      createDevice('undetermined'),
    );

    await pressControl('Add manually');
    await enterText('Title', 'Hotpot');
    await pickValue('Review deadline', '2027-05-20');
    await pressControl('Save');

    expect(listFireTimes(device)).toEqual([getReminderTime('2027-05-19')]);
  });

  test('is checked again on foreground after a denial', async () => {
    const device = await launchWithDeadlines(
      ['2027-05-20'],
      1,
      createDevice('denied'),
    );

    device.notificationPermission = 'granted';
    await emitEvent(device.enterForeground);

    expect(device.reminders).toHaveLength(1);
  });
});
