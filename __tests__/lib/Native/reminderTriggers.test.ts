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
