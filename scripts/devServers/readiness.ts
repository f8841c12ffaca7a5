import {setTimeout as sleep} from 'node:timers/promises';
import {inMemoryPersistence} from 'firebase/auth';
import {createDevCallables} from '../../dev/devCallables';
import {createEmulatorClient, LOOPBACK_HOST} from '../../dev/emulatorClient';
import {METRO_PORT, PREVIEW_PORT} from './serverCommands';

// The first run downloads the Firestore emulator.
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 500;

async function waitUntilReady(
  serverName: string,
  sendRequest: () => Promise<unknown>,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  let lastError: unknown;
  while (Date.now() < deadline) {
    try {
      await sendRequest();
      return;
    } catch (error) {
      lastError = error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
  throw new Error(
    `${serverName} did not respond in ${START_TIMEOUT_MS} ms: ${lastError}`,
  );
}

async function requestPath(port: number, path: string): Promise<void> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}${path}`);
  if (!response.ok) {
    throw new Error(`GET ${path} returned status ${response.status}`);
  }
}

export async function waitForServers(): Promise<void> {
  const {functions} = createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence);
  await Promise.all([
    // The Firebase CLI loads the functions last, after it imports the saved data.
    waitUntilReady('emulators', createDevCallables(functions).devListOutbox),
    waitUntilReady('metro', () => requestPath(METRO_PORT, '/status')),
    waitUntilReady('preview', () => requestPath(PREVIEW_PORT, '/app.html')),
  ]);
}
