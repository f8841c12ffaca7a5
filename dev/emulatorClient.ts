import {connectAuthEmulator} from 'firebase/auth';
import type {Persistence} from 'firebase/auth';
import {connectFunctionsEmulator} from 'firebase/functions';
import firebaseConfig from '../firebase.dev.json';
import {createFirebaseClient} from '../lib/Apis/firebaseClient';
import type {FirebaseClient} from '../lib/Apis/firebaseClient';

// The `demo-` prefix keeps the Firebase CLI from using any real project.
export const EMULATOR_PROJECT_ID = 'demo-magamkok';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

export function createEmulatorClient(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const client = createFirebaseClient(
    {apiKey: 'demo-api-key', projectId: EMULATOR_PROJECT_ID},
    persistence,
    appName,
  );
  for (const auth of [client.auth, client.signInAuth]) {
    connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
      disableWarnings: true,
    });
  }
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
  return client;
}
