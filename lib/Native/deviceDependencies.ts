import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import type {Dependencies} from '../../types/dependencies';
import {clipboardGateway} from './clipboardGateway';
import {AndroidDateTimePicker} from './DateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from './DateTimePicker/IosDateTimePicker';
import {getDeviceLocale} from './deviceLocale';
import {fileGateway} from './fileGateway';
import {createIncomingShareGateway} from './incomingShareGateway';
import {lifecycleGateway} from './lifecycleGateway';
import {linkGateway} from './linkGateway';
import {logger} from './logger';
import {createNetworkGateway} from './networkGateway';
import {createNotificationGateway} from './Notifications/notificationGateway';
import {shareSheetGateway} from './shareSheetGateway';
import {createAndroidWidgetGateway} from './Widget/androidWidgetGateway';
import {iosWidgetGateway} from './Widget/iosWidgetGateway';

type DeviceDependencies = Omit<Dependencies, 'api' | 'auth' | 'push'>;

/**
 * Call once, while the bundle loads: the notification and widget gateways register
 * background tasks, which Android runs without mounting `App`.
 */
export function createDeviceDependencies(): DeviceDependencies {
  const isAndroid = Platform.OS === 'android';
  const deviceLocale = getDeviceLocale();
  return {
    clipboard: clipboardGateway,
    clock: {getNow: () => Date.now()},
    DateTimePicker: isAndroid ? AndroidDateTimePicker : IosDateTimePicker,
    deviceLocale,
    files: fileGateway,
    generateId: () => generateUuid(),
    incomingShares: createIncomingShareGateway(),
    lifecycle: lifecycleGateway,
    links: linkGateway,
    logger,
    network: createNetworkGateway(),
    notifications: createNotificationGateway(),
    openStorage: createAsyncStorage,
    shareSheet: shareSheetGateway,
    widget: isAndroid
      ? createAndroidWidgetGateway(deviceLocale.language)
      : iosWidgetGateway,
  };
}
