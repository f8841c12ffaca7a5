/** @jest-environment node */
import {
  acceptSignIn,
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

test('times out a stalled sign-in at 10 s', async () => {
  const {auth} = createGateways();
  stubEndpoint('signInWithPassword', stallRequest);

  const signIn = auth.signInWithEmail(EMAIL, 'password');

  expect(await getOutcomeAfter(9999, signIn)).toBe('pending');
  expect(await getOutcomeAfter(1, signIn)).toBe('unavailable');
});

test('never reports a user whose sign-in completes after the timeout', async () => {
  const {auth} = createGateways();
  const listener = jest.fn();
  auth.onUserChange(listener);
  stubEndpoint('signInWithPassword', delayHandler(11_000, acceptSignIn));

  const signIn = auth.signInWithEmail(EMAIL, 'password');

  expect(await getOutcomeAfter(20_000, signIn)).toBe('unavailable');
  expect(listener.mock.calls).toEqual([[null]]);
});

test('keeps the current user when an earlier sign-in completes late', async () => {
  const {auth, client} = createGateways();
  stubEndpoint('signInWithPassword', delayHandler(15_000, acceptSignIn));
  await getOutcomeAfter(
    10_000,
    auth.signInWithEmail('late@example.com', 'password'),
  );
  stubEndpoint('signInWithPassword', acceptSignIn);

  await auth.signInWithEmail(EMAIL, 'password');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(client.auth.currentUser.email).toBe(EMAIL);
});

test('leaves no user on signInAuth after a sign-in', async () => {
  const {auth, client} = createGateways();

  await auth.signInWithEmail(EMAIL, 'password');

  expect(client.signInAuth.currentUser).toBeNull();
});

test('reports an unreachable server as unavailable', async () => {
  const {auth} = createGateways();
  stubEndpoint('signInWithPassword', failRequest);

  await expect(auth.signInWithEmail(EMAIL, 'password')).rejects.toMatchObject({
    name: 'ServerError',
    reason: 'unavailable',
  });
});

test.each([
  ['INVALID_LOGIN_CREDENTIALS', 'invalidCredentials'],
  ['TOO_MANY_ATTEMPTS_TRY_LATER', 'rateLimited'],
  ['USER_DISABLED', 'invalidCredentials'],
  ['INTERNAL_ERROR', 'unavailable'],
])('converts the sign-in error %s to %s', async (message, reason) => {
  const {auth} = createGateways();
  stubEndpoint('signInWithPassword', () =>
    Response.json({error: {message}}, {status: 400}),
  );

  await expect(auth.signInWithEmail(EMAIL, 'password')).rejects.toMatchObject({
    reason,
  });
});

test('requests the password reset email in the given language', async () => {
  const {auth} = createGateways();
  const sendOobCode = stubEndpoint('sendOobCode', () => Response.json({}));

  await auth.sendPasswordReset(EMAIL, 'ko');

  expect(sendOobCode.mock.calls[0][0].headers['X-Firebase-Locale']).toBe('ko');
});
