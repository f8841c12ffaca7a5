import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  TriggerType,
} from '@notifee/react-native';
import type {Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import {THEMES} from '../../../styles/theme';
import type {Reminder} from '../../../types/gateways';

export const REMINDER_CHANNEL_ID = 'deadline-reminders';

/** Notifee parses Android text as HTML, which drops `<brand>` and collapses line breaks. */
function encodeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

function buildNotification(reminder: Reminder): Notification {
  const body = encodeText(reminder.body);
  return {
    id: reminder.id,
    title: encodeText(reminder.title),
    body,
    data: {url: reminder.url, fireAt: String(reminder.fireAt)},
    android: {
      channelId: REMINDER_CHANNEL_ID,
      color: THEMES.light.colors.primary,
      pressAction: {id: 'default'},
      smallIcon: 'ic_notification',
      style: {type: AndroidStyle.BIGTEXT, text: body},
    },
    ios: {sound: 'default'},
  };
}

/** Exact alarms need no permission before Android 12. Notifee drops one that is not allowed. */
async function chooseAlarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function cancelObsoleteTriggers(reminders: Reminder[]): Promise<void> {
  const plannedIds = new Set(reminders.map(reminder => reminder.id));
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!plannedIds.has(id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
}

export async function replaceTriggers(
  reminders: Reminder[],
  channelName: string,
): Promise<void> {
  await cancelObsoleteTriggers(reminders);
  await notifee.createChannel({
    id: REMINDER_CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const alarmType = await chooseAlarmType();
  // Unchanged triggers are written again: a force stop removes alarms that Notifee still lists.
  for (const reminder of reminders) {
    // Notifee throws for a timestamp that is not in the future.
    if (reminder.fireAt > Date.now()) {
      await notifee.createTriggerNotification(buildNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.fireAt,
        alarmManager: {type: alarmType},
      });
    }
  }
}
