/** @jest-environment node */
import {HOUR_MS} from '../../../lib/Domain/dates';
import {
  createGateways,
  delayHandler,
  EMAIL,
  failRequest,
  getOutcomeAfter,
  resetFirebaseStub,
  stallRequest,
  stubEndpoint,
} from './firebaseStub';

beforeEach(resetFirebaseStub);

function refreshToken() {
  return Response.json({
    access_token: 'new-id-token',
    refresh_token: 'refresh-token',
    expires_in: '3600',
  });
}

async function createApiWithExpiredToken() {
  const {api, auth} = createGateways();
  await auth.signInWithEmail(EMAIL, 'password');
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  return api;
}

test('sends a refreshed ID token and returns the result', async () => {
  const api = await createApiWithExpiredToken();
  stubEndpoint('token', refreshToken);
  stubEndpoint('syncPull', request =>
    Response.json({result: request.headers.Authorization}),
  );

  expect(await api.syncPull({since: null})).toBe('Bearer new-id-token');
});

test.each([
  ['requestPhoneCode', 10_000],
  ['verifyPhoneCode', 10_000],
  ['removePhone', 30_000],
  ['analyseText', 55_000],
  ['syncPull', 60_000],
  ['syncPush', 60_000],
  ['deleteAccount', 120_000],
])('times out %s at %i ms', async (functionName, timeoutMs) => {
  const {api} = createGateways();
  stubEndpoint(functionName, stallRequest);

  const call = api[functionName]({});

  expect(await getOutcomeAfter(timeoutMs - 1, call)).toBe('pending');
  expect(await getOutcomeAfter(1, call)).toBe('unavailable');
});

test('counts the token fetch towards the timeout', async () => {
  const api = await createApiWithExpiredToken();
  stubEndpoint('token', delayHandler(6000, refreshToken));
  stubEndpoint('requestPhoneCode', stallRequest);

  const call = api.requestPhoneCode({});

  expect(await getOutcomeAfter(10_000, call)).toBe('unavailable');
});

test.each([
  ['fails', failRequest],
  ['completes after the timeout', delayHandler(11_000, refreshToken)],
])('sends no request when the token fetch %s', async (_, tokenHandler) => {
  const api = await createApiWithExpiredToken();
  stubEndpoint('token', tokenHandler);
  const verifyPhoneCode = stubEndpoint('verifyPhoneCode', stallRequest);

  const call = api.verifyPhoneCode({});

  expect(await getOutcomeAfter(20_000, call)).toBe('unavailable');
  expect(verifyPhoneCode).not.toHaveBeenCalled();
});

test('sends no request when another user signs in during the token fetch', async () => {
  const {api, auth} = createGateways();
  await auth.signInWithEmail(EMAIL, 'password');
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  stubEndpoint('token', delayHandler(1000, refreshToken));
  const syncPush = stubEndpoint('syncPush', stallRequest);

  const call = api.syncPush({records: []});
  await auth.signInWithEmail('other@example.com', 'password');

  expect(await getOutcomeAfter(2000, call)).toBe('unauthenticated');
  expect(syncPush).not.toHaveBeenCalled();
});

test.each([
  ['UNAUTHENTICATED', {reason: 'accountDeleted'}, 'accountDeleted'],
  ['INVALID_ARGUMENT', {reason: 'wrongCode'}, 'wrongCode'],
  ['INVALID_ARGUMENT', {reason: 'unknownReason'}, 'invalidRequest'],
  ['UNAUTHENTICATED', null, 'unauthenticated'],
  ['INTERNAL', undefined, 'unavailable'],
])('converts %s with details %j to %s', async (status, details, reason) => {
  const {api} = createGateways();
  stubEndpoint('syncPull', () =>
    Response.json({error: {status, details}}, {status: 400}),
  );

  await expect(api.syncPull({since: null})).rejects.toMatchObject({
    name: 'ServerError',
    reason,
  });
});
