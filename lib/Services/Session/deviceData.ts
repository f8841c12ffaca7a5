import type {Dependencies} from '../../../types/dependencies';
import type {KeyValueStorage} from '../../../types/gateways';
import {REMINDER_FIRE_TIMES_KEY} from '../Reminders/reminderService';
import {removeSyncedData} from '../Sync/removeSyncedData';
import {buildSignedOutSnapshot} from '../Widget/widgetSnapshot';

// Both keys outlive a crash, so an interrupted clean-up finishes at the next launch.
const ACTIVE_USER_KEY = 'activeUserId';
const DELETED_USER_KEY = 'deletedUserId';

export function openDeviceStorage(dependencies: Dependencies): KeyValueStorage {
  return dependencies.openStorage('device');
}

export function openUserStorage(
  dependencies: Pick<Dependencies, 'openStorage'>,
  userId: string,
): KeyValueStorage {
  return dependencies.openStorage(`user-${userId}`);
}

/** Makes the next user switch remove everything of `userId`, unsynced changes included. */
export function markUserDeleted(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  return openDeviceStorage(dependencies).setMany({[DELETED_USER_KEY]: userId});
}

async function clearRemindersAndWidget({
  deviceLocale,
  logger,
  notifications,
  widget,
}: Dependencies): Promise<void> {
  await Promise.all([
    notifications.clearReminders(),
    widget.publishSnapshot(buildSignedOutSnapshot(deviceLocale.language)),
  ]).catch(error =>
    logger.logError('Failed to clear reminders or the widget', error),
  );
}

async function removeUserData(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const deviceStorage = openDeviceStorage(dependencies);
  const userStorage = openUserStorage(dependencies, userId);
  if ((await deviceStorage.getItem(DELETED_USER_KEY)) === userId) {
    await userStorage.clear();
  } else {
    await userStorage.removeMany([REMINDER_FIRE_TIMES_KEY]);
    await removeSyncedData(userStorage, dependencies.logger);
  }
  await dependencies.files.removeExportFiles();
  await deviceStorage.removeMany([ACTIVE_USER_KEY, DELETED_USER_KEY]);
}

/** Removes what the previous user left on the device; `userId` is `null` when signed out. */
export async function switchDeviceUser(
  dependencies: Dependencies,
  userId: string | null,
): Promise<void> {
  const deviceStorage = openDeviceStorage(dependencies);
  const previousUserId = await deviceStorage.getItem(ACTIVE_USER_KEY);
  if (userId !== null && userId === previousUserId) {
    return;
  }
  await clearRemindersAndWidget(dependencies);
  if (previousUserId !== null) {
    await removeUserData(dependencies, previousUserId);
  }
  if (userId !== null) {
    await deviceStorage.setMany({[ACTIVE_USER_KEY]: userId});
  }
}
