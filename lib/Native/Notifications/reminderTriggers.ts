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
import {HOUR_MS} from '../../Domain/dates';

export const REMINDER_CHANNEL_ID = 'deadline-reminders';

// From 09:00 to midnight, after which a title such as "Due tomorrow" is wrong.
const MAX_DISPLAY_DELAY_MS = 15 * HOUR_MS;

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

function addPlatformOptions(content: Notification): Notification {
  return {
    ...content,
    android: {
      channelId: REMINDER_CHANNEL_ID,
      color: THEMES.light.colors.primary,
      // A late alarm can fire while `removeUnplannedTriggers` displays the same id.
      onlyAlertOnce: true,
      pressAction: {id: 'default'},
      smallIcon: 'ic_notification',
      style: {type: AndroidStyle.BIGTEXT, text: content.body ?? ''},
    },
    ios: {sound: 'default'},
  };
}

function buildNotification(reminder: Reminder): Notification {
  return addPlatformOptions({
    id: reminder.id,
    title: encodeText(reminder.title),
    body: encodeText(reminder.body),
    data: {url: reminder.url, fireAt: String(reminder.fireAt)},
  });
}

/** Exact alarms need no permission before Android 12. Notifee drops one that is not allowed. */
async function chooseAlarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

function isDue(notification: Notification): boolean {
  const delayMs = Date.now() - Number(notification.data?.fireAt);
  return delayMs >= 0 && delayMs < MAX_DISPLAY_DELAY_MS;
}

/**
 * A reminder leaves the plan at `fireAt`, but an inexact alarm can still be pending then.
 * It is displayed here instead of left pending, because a force stop removes its alarm.
 */
async function removeUnplannedTriggers(reminders: Reminder[]): Promise<void> {
  const plannedIds = new Set(reminders.map(reminder => reminder.id));
  for (const {notification} of await notifee.getTriggerNotifications()) {
    if (notification.id && !plannedIds.has(notification.id)) {
      await notifee.cancelTriggerNotification(notification.id);
      if (isDue(notification)) {
        await notifee.displayNotification(addPlatformOptions(notification));
      }
    }
  }
}

export async function replaceTriggers(
  reminders: Reminder[],
  channelName: string,
): Promise<void> {
  await removeUnplannedTriggers(reminders);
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
