import type {NotificationGateway} from '../../../types/gateways';
import type {DeviceStore} from '../deviceStore';

const SYSTEM_SETTINGS_URL = 'app-settings:';

export function createBrowserNotifications(
  store: DeviceStore,
  onReminderPress: NotificationGateway['onReminderPress'],
): NotificationGateway {
  return {
    getPermission: async () => store.getState().notificationPermission,
    // A phone prompts only once. The stand-in accepts that prompt.
    async requestPermission() {
      if (store.getState().notificationPermission === 'undetermined') {
        store.setState({notificationPermission: 'granted'});
      }
      return store.getState().notificationPermission;
    },
    async openSystemSettings() {
      store.setState({lastOpenedUrl: SYSTEM_SETTINGS_URL});
    },
    async replaceReminders(reminders) {
      store.setState({reminders});
    },
    async clearReminders() {
      store.setState({reminders: []});
    },
    onReminderPress,
  };
}
