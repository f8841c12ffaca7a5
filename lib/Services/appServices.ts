import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {Dependencies} from '../../types/dependencies';
import type {Unsubscribe} from '../../types/gateways';
import {parseAppLink} from '../Domain/appLinks';
import type {AppLink} from '../Domain/appLinks';
import type {Language} from '../Domain/profile';
import {createShareInbox} from './NoticeImport/shareInbox';
import type {RecordState} from './Records/recordState';
import {openDeviceStorage} from './Session/deviceData';
import {createSessionManager} from './Session/sessionManager';
import type {SessionManager, SessionState} from './Session/sessionManager';
import {createTodayTracker} from './todayTracker';
import type {TodayTracker} from './todayTracker';

export interface AppState {
  isOnline: boolean;
  /** The profile's language, or the device's until there is a profile. */
  language: Language;
  /** Waits here until the signed-in navigator can open it. */
  pendingLink: AppLink | null;
}

/** The services that live as long as the app, signed in or not. */
export interface AppServices {
  dependencies: Dependencies;
  state: StoreApi<AppState>;
  sessions: SessionManager;
  todayTracker: TodayTracker;
  start(): Unsubscribe;
}

export function createAppServices(dependencies: Dependencies): AppServices {
  const {deviceLocale, incomingShares, links, logger, network, notifications} =
    dependencies;
  const state = createStore<AppState>(() => ({
    isOnline: true,
    language: deviceLocale.language,
    pendingLink: null,
  }));
  const shareInbox = createShareInbox(
    openDeviceStorage(dependencies),
    dependencies,
  );
  const sessions = createSessionManager(shareInbox, dependencies);
  const todayTracker = createTodayTracker(dependencies);

  function applyProfile({profile}: RecordState): void {
    const {language, timezone} = profile ?? deviceLocale;
    state.setState({language});
    todayTracker.setTimezone(timezone);
  }

  function followSession({session}: SessionState): void {
    if (session) {
      applyProfile(session.records.state.getState());
      session.records.state.subscribe(applyProfile);
    }
  }

  function receiveUrl(url: string): void {
    const pendingLink = parseAppLink(url);
    if (pendingLink) {
      state.setState({pendingLink});
    }
  }

  function logInboxFailure(error: unknown): void {
    logger.logError('Failed to read or write the share inbox', error);
  }

  function start(): Unsubscribe {
    shareInbox.loadShares().catch(logInboxFailure);
    const subscriptions = [
      shareInbox.state.subscribe(({shares}) => {
        if (shares.length > 0) {
          state.setState({pendingLink: {target: 'import'}});
        }
      }),
      incomingShares.subscribe(text => {
        shareInbox.addShare(text).catch(logInboxFailure);
      }),
      links.subscribe(receiveUrl),
      notifications.onReminderPress(receiveUrl),
      network.subscribe(isOnline => state.setState({isOnline})),
      todayTracker.start(),
      sessions.state.subscribe(followSession),
      sessions.start(),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {dependencies, state, sessions, todayTracker, start};
}
