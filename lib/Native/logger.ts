import type {Logger} from '../../types/dependencies';

/** React Native forwards the console to logcat and to the iOS system log. */
export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};
