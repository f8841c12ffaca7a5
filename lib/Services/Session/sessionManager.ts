import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {Dependencies} from '../../../types/dependencies';
import type {Unsubscribe} from '../../../types/gateways';
import type {AuthUser} from '../../../types/server';
import type {ShareInbox} from '../NoticeImport/shareInbox';
import {UnsupportedFormatError} from '../Records/recordStorage';
import {createTaskQueue} from '../taskQueue';
import {markUserDeleted, openUserStorage, switchDeviceUser} from './deviceData';
import {openSession} from './session';
import type {Session} from './session';

export interface SessionState {
  status: 'loading' | 'ready' | 'storageFailed' | 'formatUnsupported';
  /** `null` with status `ready` means signed out. */
  session: Session | null;
}

/** Keeps one session open for whoever Firebase Auth reports as signed in. */
export interface SessionManager {
  state: StoreApi<SessionState>;
  start(): Unsubscribe;
  retryOpening(): void;
  /** Deletes the account on the server, then everything that it left on the device. */
  deleteAccount(): Promise<void>;
}

export function createSessionManager(
  shareInbox: ShareInbox,
  dependencies: Dependencies,
): SessionManager {
  const {api, auth, logger} = dependencies;
  const state = createStore<SessionState>(() => ({
    status: 'loading',
    session: null,
  }));
  const enqueue = createTaskQueue();
  let currentUser: AuthUser | null = null;

  async function signOutDeletedUser(userId: string): Promise<void> {
    await markUserDeleted(dependencies, userId);
    await auth.signOut();
  }

  function openUserSession(user: AuthUser): Promise<Session> {
    return openSession({
      user,
      storage: openUserStorage(dependencies, user.id),
      shareInbox,
      dependencies,
      onAccountDeleted: () =>
        signOutDeletedUser(user.id).catch(error =>
          logger.logError('Failed to sign out a deleted user', error),
        ),
    });
  }

  async function closeSession(): Promise<void> {
    const {session} = state.getState();
    state.setState({status: 'loading', session: null});
    await session?.close();
  }

  function switchUser(user: AuthUser | null): void {
    currentUser = user;
    enqueue(async () => {
      await closeSession();
      await switchDeviceUser(dependencies, user?.id ?? null);
      const session = user && (await openUserSession(user));
      state.setState({status: 'ready', session});
    }).catch(error => {
      logger.logError('Failed to open the session', error);
      const isUnsupported = error instanceof UnsupportedFormatError;
      state.setState({
        status: isUnsupported ? 'formatUnsupported' : 'storageFailed',
      });
    });
  }

  return {
    state,
    start() {
      const unsubscribe = auth.onUserChange(switchUser);
      return () => {
        unsubscribe();
        enqueue(closeSession).catch(error =>
          logger.logError('Failed to close the session', error),
        );
      };
    },
    retryOpening: () => switchUser(currentUser),
    async deleteAccount() {
      if (!currentUser) {
        throw new Error('deleteAccount requires a signed-in user');
      }
      const userId = currentUser.id;
      await api.deleteAccount();
      await signOutDeletedUser(userId);
    },
  };
}
