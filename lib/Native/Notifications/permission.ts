import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import type {NotificationPermission} from '../../../types/gateways';
import {REMINDER_CHANNEL_ID} from './reminderTriggers';

const ANDROID_13_API_LEVEL = 33;
const HAS_REQUESTED_KEY = 'hasRequestedPermission';

const storage = createAsyncStorage('notifications');

/** Android reports DENIED both before the first prompt and after a refusal. */
async function isAndroidPromptAvailable(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    (await storage.getItem(HAS_REQUESTED_KEY)) === null
  );
}

export async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAndroidPromptAvailable()) ? 'undetermined' : 'denied';
  }
  const isChannelBlocked = await notifee.isChannelBlocked(REMINDER_CHANNEL_ID);
  return isChannelBlocked ? 'denied' : 'granted';
}

export async function requestPermission(): Promise<NotificationPermission> {
  // Stored first: closing Android's prompt raises a foreground event, which reads the permission.
  await storage.setItem(HAS_REQUESTED_KEY, 'true');
  await notifee.requestPermission();
  return getPermission();
}

export function openSystemSettings(): Promise<void> {
  // `openNotificationSettings` does nothing on iOS.
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}
