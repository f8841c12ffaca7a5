import {exists, readdir, readFile, unlink} from '@dr.pogodin/react-native-fs';
import {type} from 'arktype';
import {Linking} from 'react-native';
import type {IncomingShareGateway} from '../../types/gateways';
import {createTaskQueue} from '../Services/taskQueue';
import {createEventBuffer} from './eventBuffer';
import {lifecycleGateway} from './lifecycleGateway';
import {logger} from './logger';
import {prepareSharedFiles} from './sharedFiles';

// A share target queues each share as `<timestamp>-<uuid>.json`: its subject, text and link.
const parseShareFile = type('string.json.parse').to('string[]');

/** Sending apps often repeat the subject or the link inside the text. */
function joinShareParts(parts: string[]): string {
  const uniqueParts = [...new Set(parts.map(part => part.trim()))];
  return uniqueParts
    .filter(
      part =>
        !uniqueParts.some(other => other !== part && other.includes(part)),
    )
    .join('\n');
}

async function listShareFiles(): Promise<string[]> {
  const {incomingSharesDirectory} = await prepareSharedFiles();
  if (!(await exists(incomingSharesDirectory))) {
    return [];
  }
  const fileNames = await readdir(incomingSharesDirectory);
  return fileNames
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName => `${incomingSharesDirectory}/${fileName}`);
}

async function drainShareFiles(
  emitText: (text: string) => void,
): Promise<void> {
  for (const filePath of await listShareFiles()) {
    const parts = parseShareFile(await readFile(filePath, 'utf8'));
    await unlink(filePath);
    if (parts instanceof type.errors) {
      logger.logError('Discarded a malformed share file', {filePath});
    } else {
      emitText(joinShareParts(parts));
    }
  }
}

export function createIncomingShareGateway(): IncomingShareGateway {
  const texts = createEventBuffer<string>();
  const enqueueTask = createTaskQueue();

  function checkForShares(): void {
    enqueueTask(() => drainShareFiles(texts.emit)).catch(error =>
      logger.logError('Failed to read incoming shares', error),
    );
  }

  return {
    subscribe(listener) {
      const unsubscribeFromTexts = texts.subscribe(listener);
      const unsubscribeFromForeground =
        lifecycleGateway.onForeground(checkForShares);
      // A share from inside the app changes no app state on iOS; the extension's link signals it.
      const linkSubscription = Linking.addEventListener('url', checkForShares);
      checkForShares();
      return () => {
        unsubscribeFromTexts();
        unsubscribeFromForeground();
        linkSubscription.remove();
      };
    },
  };
}
