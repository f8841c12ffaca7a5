import {HOUR_MS} from '../../../lib/Domain/dates';
import {buildReminder, loadNotificationGateway} from './support/notifeeHost';

const CHANNEL_NAME = '마감 알림';

describe.each(['android', 'ios'])('on %s', platform => {
  test('leaves only the new reminders pending', async () => {
    const {gateway, nativeModule} = loadNotificationGateway({platform});
    await gateway.replaceReminders(
      [buildReminder('a'), buildReminder('b')],
      CHANNEL_NAME,
    );

    await gateway.replaceReminders(
      [buildReminder('b'), buildReminder('c')],
      CHANNEL_NAME,
    );

    expect([...nativeModule.triggers.keys()]).toEqual(['b', 'c']);
  });

  test('skips a reminder whose time has passed and schedules the rest', async () => {
    const {gateway, nativeModule} = loadNotificationGateway({platform});

    await gateway.replaceReminders(
      [buildReminder('past', {fireAt: Date.now()}), buildReminder('future')],
      CHANNEL_NAME,
    );

    expect([...nativeModule.triggers.keys()]).toEqual(['future']);
  });
});

describe('a trigger that Android has not fired on time', () => {
  const reminder = buildReminder('a', {body: 'A&B\nBlog review'});

  async function rescheduleAfterFireTime(delayMs: number) {
    const host = loadNotificationGateway();
    await host.gateway.replaceReminders([reminder], CHANNEL_NAME);
    jest.setSystemTime(reminder.fireAt + delayMs);
    await host.gateway.replaceReminders([], CHANNEL_NAME);
    return host;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is displayed when the reminders are replaced', async () => {
    const {nativeModule} = await rescheduleAfterFireTime(HOUR_MS / 2);

    expect(nativeModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        id: reminder.id,
        title: reminder.title,
        body: 'A&amp;B<br>Blog review',
        data: expect.objectContaining({url: reminder.url}),
      }),
    );
  });

  test('is not displayed again by the next replacement', async () => {
    const {gateway, nativeModule} = await rescheduleAfterFireTime(HOUR_MS / 2);

    await gateway.replaceReminders([], CHANNEL_NAME);

    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('is discarded after its day has ended', async () => {
    const {nativeModule} = await rescheduleAfterFireTime(15 * HOUR_MS);

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
    expect(nativeModule.triggers.size).toBe(0);
  });
});

test('does not display a reminder that is removed before its time', async () => {
  const {gateway, nativeModule} = loadNotificationGateway();
  await gateway.replaceReminders([buildReminder('a')], CHANNEL_NAME);

  await gateway.replaceReminders([], CHANNEL_NAME);

  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

test('keeps only the later of two overlapping plans', async () => {
  const {gateway, nativeModule} = loadNotificationGateway();

  await Promise.all([
    gateway.replaceReminders([buildReminder('a')], CHANNEL_NAME),
    gateway.replaceReminders([buildReminder('b')], CHANNEL_NAME),
  ]);

  expect([...nativeModule.triggers.keys()]).toEqual(['b']);
});

test('clears a plan that is still being scheduled', async () => {
  const {gateway, nativeModule} = loadNotificationGateway();

  await Promise.all([
    gateway.replaceReminders([buildReminder('a')], CHANNEL_NAME),
    gateway.clearReminders(),
  ]);

  expect(nativeModule.triggers.size).toBe(0);
});

test.each([
  ['SET_AND_ALLOW_WHILE_IDLE', false],
  ['SET_EXACT_AND_ALLOW_WHILE_IDLE', true],
])(
  'uses %s when canScheduleExactAlarms is %s',
  async (alarmType, canScheduleExactAlarms) => {
    const {gateway, nativeModule, notifee} = loadNotificationGateway({
      canScheduleExactAlarms,
    });
    const reminder = buildReminder('a');

    await gateway.replaceReminders([reminder], CHANNEL_NAME);

    expect(nativeModule.triggers.get('a').trigger).toMatchObject({
      timestamp: reminder.fireAt,
      alarmManager: {type: notifee.AlarmType[alarmType]},
    });
  },
);

test('posts to an audible channel with the given name', async () => {
  const {gateway, nativeModule} = loadNotificationGateway();

  await gateway.replaceReminders([buildReminder('a')], CHANNEL_NAME);

  const {channelId} = nativeModule.triggers.get('a').notification.android;
  expect(nativeModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: channelId,
      name: CHANNEL_NAME,
      sound: 'default',
    }),
  );
});

test.each([
  ['android', '&lt;A&amp;B&gt; 카페<br>블로그 마감'],
  ['ios', '<A&B> 카페\n블로그 마감'],
])(
  'encodes markup characters and line breaks for %s',
  async (platform, expectedBody) => {
    const {gateway, nativeModule} = loadNotificationGateway({platform});

    await gateway.replaceReminders(
      [buildReminder('a', {body: '<A&B> 카페\n블로그 마감'})],
      CHANNEL_NAME,
    );

    expect(nativeModule.triggers.get('a').notification.body).toBe(expectedBody);
  },
);
