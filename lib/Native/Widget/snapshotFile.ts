import {exists, readFile, writeFile} from '@dr.pogodin/react-native-fs';
import type {WidgetSnapshot} from '../../../types/widget';
import {createTaskQueue} from '../../Services/taskQueue';
import {logger} from '../logger';
import {prepareSharedFiles} from '../sharedFiles';

// Keeps writes in order, and keeps the widget task from reading a partial write.
const enqueueTask = createTaskQueue();

export function writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  return enqueueTask(async () => {
    const {widgetSnapshot} = await prepareSharedFiles();
    await writeFile(widgetSnapshot, JSON.stringify(snapshot), 'utf8');
  });
}

/** Returns `null` when no snapshot has been written or the file is unreadable. */
export function readSnapshot(): Promise<WidgetSnapshot | null> {
  return enqueueTask(async () => {
    try {
      const {widgetSnapshot} = await prepareSharedFiles();
      return (await exists(widgetSnapshot))
        ? (JSON.parse(await readFile(widgetSnapshot, 'utf8')) as WidgetSnapshot)
        : null;
    } catch (error) {
      logger.logError('Failed to read the widget snapshot', error);
      return null;
    }
  });
}
