import notifee from '@notifee/react-native';
import type {NotificationGateway} from '../../../types/gateways';
import {createTaskQueue} from '../../Services/taskQueue';
import {
  getPermission,
  openSystemSettings,
  requestPermission,
} from './permission';
import {observeReminderPresses} from './reminderPresses';
import {replaceTriggers} from './reminderTriggers';

export function createNotificationGateway(): NotificationGateway {
  // Overlapping replacements would leave a mix of both plans.
  const enqueueTask = createTaskQueue();
  return {
    getPermission,
    requestPermission,
    openSystemSettings,
    replaceReminders: (reminders, channelName) =>
      enqueueTask(() => replaceTriggers(reminders, channelName)),
    clearReminders: () => enqueueTask(() => notifee.cancelAllNotifications()),
    onReminderPress: observeReminderPresses(),
  };
}
