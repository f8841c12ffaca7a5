import {buildReminder, loadNotificationGateway} from './support/notifeeHost';
import {flushPromises} from './support/platformEvents';

const REMINDER = buildReminder('a');

let host;
let listener;

async function buildPressEvent(reminder = REMINDER) {
  await host.gateway.replaceReminders([reminder], 'Reminders');
  const {notification} = host.nativeModule.triggers.get(reminder.id);
  return {type: host.notifee.EventType.PRESS, detail: {notification}};
}

beforeEach(() => {
  host = loadNotificationGateway();
  listener = jest.fn();
});

test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
  'delivers the URL of a press from %s',
  async emitterName => {
    host.gateway.onReminderPress(listener);

    await host[emitterName](await buildPressEvent());

    expect(listener.mock.calls).toEqual([[REMINDER.url]]);
  },
);

test('holds a press that iOS reports before the app subscribes', async () => {
  host = loadNotificationGateway({platform: 'ios'});
  host.emitForegroundEvent(await buildPressEvent());

  host.gateway.onReminderPress(listener);

  expect(listener.mock.calls).toEqual([[REMINDER.url]]);
});

describe('when a reminder launches the Android app', () => {
  let pressEvent;

  beforeEach(async () => {
    pressEvent = await buildPressEvent();
    host.nativeModule.getInitialNotification.mockResolvedValue(
      pressEvent.detail,
    );
  });

  test('delivers the initial notification', async () => {
    host.gateway.onReminderPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[REMINDER.url]]);
  });

  test('delivers it once although it also arrives as an event', async () => {
    await host.emitBackgroundEvent(pressEvent);

    host.gateway.onReminderPress(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not deliver it again when the app remounts', async () => {
    const unsubscribe = host.gateway.onReminderPress(jest.fn());
    await flushPromises();
    unsubscribe();

    host.gateway.onReminderPress(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});

test('delivers a later reminder that reuses an id', async () => {
  host.gateway.onReminderPress(listener);
  host.emitForegroundEvent(await buildPressEvent());

  host.emitForegroundEvent(
    await buildPressEvent({...REMINDER, fireAt: REMINDER.fireAt + 1000}),
  );

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a dismissed notification', async () => {
  host.gateway.onReminderPress(listener);
  const {detail} = await buildPressEvent();

  host.emitForegroundEvent({type: host.notifee.EventType.DISMISSED, detail});

  expect(listener).not.toHaveBeenCalled();
});
