import notifee, {EventType} from '@notifee/react-native';
import type {Event, Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationGateway} from '../../../types/gateways';
import {createEventBuffer} from '../eventBuffer';
import {logger} from '../logger';

/** Starts listening immediately, because a press can arrive before `App` mounts. */
export function observeReminderPresses(): NotificationGateway['onReminderPress'] {
  const urls = createEventBuffer<string>();
  // Android can report one press both as an event and as the initial notification.
  const handledKeys = new Set<string>();

  function handlePress(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    const key = `${notification?.id}@${notification?.data?.fireAt}`;
    if (typeof url === 'string' && !handledKeys.has(key)) {
      handledKeys.add(key);
      urls.emit(url);
    }
  }

  function handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return listener => {
    // iOS reports the press that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification))
        .catch(error =>
          logger.logError('Failed to deliver the initial notification', error),
        );
    }
    return urls.subscribe(listener);
  };
}
