import {createStore} from 'zustand/vanilla';
import {ServerError} from '../../lib/Domain/serverError';

/** One device's `auth` and `api`, connected to a fake backend. */
export function createFakeServerGateways(backend, isOnline) {
  const authState = createStore(() => ({user: null}));
  const getUserId = () => authState.getState().user?.id;

  function requireNetwork(call) {
    return async (...parameters) => {
      if (!isOnline()) {
        throw new ServerError('unavailable', 'The device is offline');
      }
      return call(...parameters);
    };
  }

  function signIn({id, email}) {
    if (id !== getUserId()) {
      authState.setState({user: {id, email}});
    }
  }

  const auth = {
    onUserChange(listener) {
      listener(authState.getState().user);
      return authState.subscribe(({user}) => listener(user));
    },
    signUpWithEmail: requireNetwork((email, password) => {
      if (backend.findAccount('email', email)) {
        throw new ServerError('emailInUse', `${email} is in use`);
      }
      signIn(backend.addAccount({email, password}));
    }),
    signInWithEmail: requireNetwork((email, password) => {
      const account = backend.findAccount('email', email);
      if (!account || account.password !== password) {
        throw new ServerError('invalidCredentials', 'Credentials do not match');
      }
      signIn(account);
    }),
    signInWithCustomToken: requireNetwork(token =>
      signIn(backend.findAccount('id', token)),
    ),
    sendPasswordReset: requireNetwork(() => {}),
    signOut: async () => authState.setState({user: null}),
  };

  const {syncServer} = backend;
  const api = {
    analyseText: requireNetwork(backend.analyseText),
    syncPull: requireNetwork(request =>
      syncServer.syncPull(getUserId(), request),
    ),
    syncPush: requireNetwork(request =>
      syncServer.syncPush(getUserId(), request),
    ),
    requestPhoneCode: requireNetwork(() => {}),
    verifyPhoneCode: requireNetwork(request =>
      backend.verifyPhoneCode(getUserId(), request),
    ),
    removePhone: requireNetwork(() => backend.removePhone(getUserId())),
    deleteAccount: requireNetwork(() => syncServer.deleteUser(getUserId())),
  };

  return {auth, api};
}
