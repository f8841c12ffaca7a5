import {randomUUID} from 'node:crypto';

let handlerByEndpoint = {};

// Firebase Auth captures the global fetch when it loads, so the stub is set first.
global.fetch = async (url, request) => {
  const endpoint = new URL(url).pathname.split(/[/:]/).pop();
  return handlerByEndpoint[endpoint](request);
};

const {inMemoryPersistence} = require('firebase/auth');
const {createEmulatorClient} = require('../../../dev/emulatorClient');
const {createServerGateways} = require('../../../lib/Apis/serverGateways');

export const EMAIL = 'reviewer@example.com';

/** `endpoint` is the last segment of a URL's path. Returns the handler's mock. */
export function stubEndpoint(endpoint, handler) {
  handlerByEndpoint[endpoint] = jest.fn(handler);
  return handlerByEndpoint[endpoint];
}

export function delayHandler(delayMs, handler) {
  return async request => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return handler(request);
  };
}

export function stallRequest() {
  return new Promise(() => {});
}

export function failRequest() {
  throw new TypeError('Network request failed');
}

/** The email doubles as the ID token and the user id. */
export function acceptSignIn(request) {
  const {email} = JSON.parse(request.body);
  return Response.json({
    localId: email,
    idToken: email,
    refreshToken: 'refresh-token',
    expiresIn: '3600',
  });
}

function lookUpUser(request) {
  const {idToken} = JSON.parse(request.body);
  return Response.json({users: [{localId: idToken, email: idToken}]});
}

export function resetFirebaseStub() {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  handlerByEndpoint = {signInWithPassword: acceptSignIn, lookup: lookUpUser};
}

export function createGateways(appName = randomUUID(), cacheDependencies) {
  const client = createEmulatorClient(
    '127.0.0.1',
    inMemoryPersistence,
    appName,
  );
  return {client, ...createServerGateways(client, cacheDependencies)};
}

/** Returns the reason of the rejection, `'resolved'` or `'pending'`. */
export async function getOutcomeAfter(elapsedMs, promise) {
  let outcome = 'pending';
  promise.then(
    () => (outcome = 'resolved'),
    error => (outcome = error.reason),
  );
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return outcome;
}
