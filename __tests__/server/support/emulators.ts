import {randomUUID} from 'node:crypto';
import * as adminApp from 'firebase-admin/app';
import {getAuth as getAdminAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {emulators} from '../../../firebase.dev.json';
import {FUNCTIONS_REGION} from '../../../lib/Domain/functionsRegion';

export const PROJECT_ID = 'demo-magamkok';

// Without these variables the Admin SDK would contact Google's servers.
for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
  if (!process.env[name]) {
    throw new Error(`${name} must be set; run "npm run test:server"`);
  }
}

/** A `ServerContext` on the emulators, for calling a handler in this process. */
export function createServerContext({getNow = () => Date.now()} = {}) {
  const app =
    adminApp.getApps()[0] ?? adminApp.initializeApp({projectId: PROJECT_ID});
  return {auth: getAdminAuth(app), firestore: getFirestore(app), getNow};
}

/** The request that a handler receives. A `null` `userId` is a signed-out caller. */
export function buildCallableRequest(userId, data = null) {
  return {auth: userId === null ? undefined : {uid: userId}, data};
}

/** `callFunction` resolves with the callable's result or rejects with a `FunctionsError`. */
export function createSignedOutClient() {
  const app = initializeApp(
    {apiKey: 'emulator', projectId: PROJECT_ID},
    randomUUID(),
  );
  const auth = getAuth(app);
  connectAuthEmulator(
    auth,
    `http://${emulators.auth.host}:${emulators.auth.port}`,
    {disableWarnings: true},
  );
  const functions = getFunctions(app, FUNCTIONS_REGION);
  const {host, port} = emulators.functions;
  connectFunctionsEmulator(functions, host, port);

  async function callFunction(name, data = null) {
    const result = await httpsCallable(functions, name)(data);
    return result.data;
  }
  return {app, auth, callFunction};
}

/** A client that is signed in to a new email account. */
export async function createSignedInClient() {
  const client = createSignedOutClient();
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  const {user} = await createUserWithEmailAndPassword(
    client.auth,
    email,
    password,
  );
  return {...client, email, password, userId: user.uid};
}

/** Removes every Firestore document and every Auth user. */
export async function clearEmulators() {
  const {FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST} = process.env;
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  for (const url of [
    `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ]) {
    const response = await fetch(url, {method: 'DELETE'});
    if (!response.ok) {
      throw new Error(`DELETE ${url} returned status ${response.status}`);
    }
  }
}

/** Pass it to `afterAll`, so that no connection keeps Jest running. */
export async function closeConnections() {
  await Promise.all([
    ...getApps().map(app => deleteApp(app)),
    ...adminApp.getApps().map(async app => {
      await getFirestore(app).terminate();
      await adminApp.deleteApp(app);
    }),
  ]);
}
